import fc from 'fast-check';
import {EntryType} from '@domain/queueEntries';
import {dropConnection} from '../../../dev/fakes/server/fakeServer';
import {Problem} from '../../../dev/fakes/server/problems';
import {createSession} from '../../../dev/fakes/server/sessionRoutes';
import {buildUser, STAFF_MEMBER} from '../../../dev/testing/builders';
import {
  advanceTime,
  buildCapture,
  buildRunningJob,
  installFakeTimers,
} from '../../../dev/testing/fieldWork';
import {createKillableServices} from '../../../dev/testing/killableServices';
import {createTestEnvironment} from '../../../dev/testing/testRuntime';
import {startRuntime} from '../../runtime';

installFakeTimers();

const USERS = [STAFF_MEMBER, buildUser()];

const FAULT_HANDLERS = {
  lostRequest: dropConnection,
  lostResponse: (request, runRoute) => runRoute().then(dropConnection),
  slowResponse: async (request, runRoute) => {
    const result = await runRoute();
    await new Promise(resolve => setTimeout(resolve, 10000));
    return result;
  },
  captivePortal: () => '<html>',
  serverError: () => Promise.reject(new Problem(503, 'service_unavailable')),
  refusal: () => Promise.reject(new Problem(422, 'validation_failed')),
  corruption: ({body}, runRoute) => {
    body.file = {bytes: Uint8Array.of(0)};
    return runRoute();
  },
};

const FAULTY_ROUTES = ['POST /media', 'POST /jobs/{id}/complete'];

const createSimulation = () => {
  const jobs = USERS.flatMap(({id}) => [
    buildRunningJob({assigneeId: id}),
    buildRunningJob({assigneeId: id}),
  ]);
  const {server, services} = createTestEnvironment({users: USERS, jobs});
  const confirmedCaptures = [];
  let process;
  let runtime;
  let userIndex = 0;

  const getUserRuntime = () => runtime.sessionManager.getUserRuntime();
  const getJob = jobIndex => jobs[userIndex * 2 + jobIndex];

  // No command awaits the app, because a killed process never answers.
  const commands = {
    relaunch: () => {
      process?.killAfter(0);
      jest.clearAllTimers();
      process = createKillableServices(services);
      runtime = startRuntime(process.services);
    },
    killAfter: callCount => process.killAfter(callCount),
    signIn: index => {
      userIndex = index;
      runtime.sessionManager.startSession(
        createSession(server.state, USERS[index]),
      );
    },
    signOut: () => runtime.sessionManager.endSession(),
    capture: ({jobIndex, ...metadata}) => {
      const takenBy = runtime.store.getState().session.profile?.user.id;
      getUserRuntime()
        ?.saveCapture(
          buildCapture(process.services, getJob(jobIndex), metadata),
        )
        .then(id => confirmedCaptures.push({id, takenBy}));
    },
    complete: jobIndex =>
      getUserRuntime()?.queue.enqueue({
        type: EntryType.jobCompletion,
        payload: {
          jobId: getJob(jobIndex).id,
          occurredAt: new Date().toISOString(),
          note: null,
        },
      }),
    setFault: name =>
      FAULTY_ROUTES.forEach(route =>
        name
          ? server.overrideRoute(route, FAULT_HANDLERS[name])
          : server.restoreRoute(route),
      ),
    setConnected: services.connectivity.setConnected,
    expireAccessTokens: server.expireAccessTokens,
    revokeTokens: () => {
      server.expireAccessTokens();
      server.revokeRefreshTokens();
    },
    reassign: index => {
      const job = server.state.jobs[index];
      job.assigneeId = USERS.find(({id}) => id !== job.assigneeId).id;
    },
  };

  const runCommand = async ([name, argument, waitMs = 0]) => {
    commands[name](argument);
    await advanceTime(waitMs);
  };

  /** Removes every fault and signs each user in, returning what is still unsent. */
  const drainQueues = async () => {
    const unsentEntries = [];
    await runCommand(['setFault', null]);
    await runCommand(['setConnected', true]);
    await runCommand(['relaunch']);
    for (const index of USERS.keys()) {
      await runCommand(['signIn', index]);
      const entries = getUserRuntime().queue.getEntries();
      unsentEntries.push(...entries.filter(({status}) => status !== 'sent'));
    }
    await runCommand(['signOut']);
    await runtime.stop();
    return unsentEntries;
  };

  return {server, services, confirmedCaptures, runCommand, drainQueues};
};

const buildCommand = (weight, name, argument = fc.constant(null)) => ({
  weight,
  arbitrary: fc.tuple(
    fc.constant(name),
    argument,
    fc.constantFrom(0, 0, 0, 5000, 120000),
  ),
});

const commandArbitrary = fc.oneof(
  buildCommand(
    10,
    'capture',
    fc.record({
      jobIndex: fc.nat(1),
      kind: fc.constantFrom('photo', 'video'),
      phase: fc.constantFrom('before', 'after'),
    }),
  ),
  buildCommand(1, 'complete', fc.nat(1)),
  buildCommand(3, 'killAfter', fc.nat(20)),
  buildCommand(4, 'relaunch'),
  buildCommand(3, 'signIn', fc.nat(1)),
  buildCommand(1, 'signOut'),
  buildCommand(
    4,
    'setFault',
    fc.constantFrom(null, null, ...Object.keys(FAULT_HANDLERS)),
  ),
  buildCommand(2, 'setConnected', fc.boolean()),
  buildCommand(2, 'expireAccessTokens'),
  buildCommand(1, 'revokeTokens'),
  buildCommand(1, 'reassign', fc.nat(3)),
);

test('every confirmed capture arrives once under its author, or is rejected with its file', async () => {
  const outcomeCounts = {arrived: 0, rejected: 0};

  await fc.assert(
    fc.asyncProperty(
      fc.array(commandArbitrary, {maxLength: 50, size: 'max'}),
      async commands => {
        const simulation = createSimulation();
        for (const command of [['relaunch'], ['signIn', 0], ...commands]) {
          await simulation.runCommand(command);
        }
        const unsentEntries = await simulation.drainQueues();

        const {media} = simulation.server.state;
        const rejectedUploads = unsentEntries.filter(
          ({payload}) => payload.path,
        );
        simulation.confirmedCaptures.forEach(({id, takenBy}) => {
          const authorIds = media
            .filter(item => item.id === id)
            .map(item => item.takenBy);
          const isRejected = rejectedUploads.some(entry => entry.id === id);
          expect([[takenBy], isRejected && []]).toContainEqual(authorIds);
          outcomeCounts[authorIds.length ? 'arrived' : 'rejected'] += 1;
        });
        expect(
          unsentEntries.filter(({status}) => status !== 'rejected'),
        ).toEqual([]);
        expect(new Set(media.map(({sha256}) => sha256)).size).toBe(
          media.length,
        );
        expect([...simulation.services.files.contents.keys()].sort()).toEqual(
          rejectedUploads.map(({payload}) => payload.path).sort(),
        );
      },
    ),
    {seed: 20270112, numRuns: 200},
  );

  expect(outcomeCounts.arrived).toBeGreaterThan(500);
  expect(outcomeCounts.rejected).toBeGreaterThan(20);
});
