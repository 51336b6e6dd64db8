import {randomUUID} from 'node:crypto';
import {EntryType} from '@domain/queueEntries';
import {buildJob, buildMedia} from './builders';
import {createTestEnvironment, launchRuntime} from './testRuntime';

/** The store notifies its subscribers from a microtask, so those stay real. */
export const installFakeTimers = () =>
  jest.useFakeTimers({doNotFake: ['queueMicrotask']});

/** With fake timers, lets `durationMs` pass and every resulting promise settle. */
export const advanceTime = (durationMs = 0) =>
  jest.advanceTimersByTimeAsync(durationMs);

export const buildRunningJob = overrides =>
  buildJob({
    status: 'in_progress',
    startedAt: new Date().toISOString(),
    ...overrides,
  });

/** A `Capture` for the capture pipeline, whose file has unique content. */
export const buildCapture = (services, job, metadata) => {
  const {kind, phase, capturedAt, lat, lon, accuracyM, address, stampText} =
    buildMedia();
  return {
    label: job.title,
    metadata: {
      ...{kind, phase, capturedAt, lat, lon, accuracyM, address, stampText},
      jobId: job.id,
      isMockLocation: false,
      ...metadata,
    },
    writeFile: path =>
      services.files.writeFile(path, new TextEncoder().encode(randomUUID())),
  };
};

/**
 * Drives a staff member's runtime without screens. It needs `installFakeTimers`.
 *
 * @param {object} [state] The fake server's records.
 */
export const launchStaffPhone = async state => {
  const environment = createTestEnvironment(state);
  const {services} = environment;
  const getUserRuntime = () => phone.runtime.sessionManager.getUserRuntime();
  const awaitAndFlush = async promise => {
    const result = await promise;
    await advanceTime();
    return result;
  };

  const phone = {
    ...environment,
    runtime: await awaitAndFlush(launchRuntime(environment, 'staff')),
    getQueue: () => getUserRuntime().queue,
    listEntries: status =>
      getUserRuntime()
        .queue.getEntries()
        .filter(entry => entry.status === status),
    enqueue: (type, payload) =>
      awaitAndFlush(getUserRuntime().queue.enqueue({type, payload})),
    enqueueJobAction: (type, job, fields) =>
      phone.enqueue(type, {
        jobId: job.id,
        occurredAt: new Date().toISOString(),
        ...fields,
      }),
    startShift: async () => {
      const shift = {id: randomUUID(), startedAt: new Date().toISOString()};
      await phone.enqueue(EntryType.shiftStart, shift);
      return shift;
    },
    capture: (job, metadata) =>
      awaitAndFlush(
        getUserRuntime().saveCapture(buildCapture(services, job, metadata)),
      ),
    setConnected: isConnected =>
      awaitAndFlush(services.connectivity.setConnected(isConnected)),
    relaunch: async () => {
      await phone.runtime.stop();
      phone.runtime = await awaitAndFlush(launchRuntime(environment));
    },
  };
  return phone;
};
