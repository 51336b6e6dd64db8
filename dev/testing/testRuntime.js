import {startRuntime} from '../../src/runtime';
import {createFakeServer} from '../fakes/server/fakeServer';
import {createSession} from '../fakes/server/sessionRoutes';
import {createFakeServices} from '../fakes/services';
import {listContractViolations} from './apiContract';

const runningRuntimes = new Set();
const contractViolations = new Set();

afterEach(async () => {
  await Promise.all([...runningRuntimes].map(runtime => runtime.stop()));
  runningRuntimes.clear();
  const violations = [...contractViolations];
  contractViolations.clear();
  expect(violations).toEqual([]);
});

/**
 * A fake server, and fake device services that talk to it. An exchange that
 * differs from `server/openapi.json` fails the test.
 *
 * @param {object} [state] The server's records, such as `{jobs: [buildJob()]}`.
 * @param {Partial<import('@services/types').Services>} [serviceOverrides]
 */
export const createTestEnvironment = (state, serviceOverrides) => {
  const server = createFakeServer(state, exchange =>
    listContractViolations(exchange).forEach(violation =>
      contractViolations.add(violation),
    ),
  );
  const services = createFakeServices({
    httpAdapter: server.adapter,
    ...serviceOverrides,
  });
  return {server, services};
};

/**
 * Launches the app without its screens. It is stopped after the test.
 *
 * @param {ReturnType<typeof createTestEnvironment>} environment
 * @param {'owner' | 'staff' | null} [role] Signs in the first user with this role.
 *   Without it, the launch restores what `services` holds.
 */
export const launchRuntime = async ({server, services}, role) => {
  const runtime = startRuntime(services);
  runningRuntimes.add(runtime);
  await runtime.sessionRestored;
  if (role) {
    const user = server.state.users.find(candidate => candidate.role === role);
    await runtime.sessionManager.startSession(
      createSession(server.state, user),
    );
  }
  return runtime;
};
