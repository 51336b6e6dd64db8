import {EntryType} from '@domain/queueEntries';
import {dropConnection} from '../../../dev/fakes/server/fakeServer';
import {buildJob} from '../../../dev/testing/builders';
import {
  advanceTime,
  buildRunningJob,
  launchStaffPhone,
  installFakeTimers,
} from '../../../dev/testing/fieldWork';

installFakeTimers();

const launchWithJob = async () => {
  const job = buildRunningJob();
  const otherJob = buildRunningJob();
  return {
    job,
    otherJob,
    phone: await launchStaffPhone({jobs: [job, otherJob]}),
  };
};

const countUploads = ({server}) => server.listRequests('POST /media').length;

const listWrites = ({server}) =>
  server
    .listRequests()
    .map(({route}) => route)
    .filter(route => route.startsWith('POST'));

describe('retry', () => {
  test('waits 30 s after the first failure and 60 s after the second', async () => {
    const {phone, job} = await launchWithJob();
    phone.server.failRoute('POST /media');
    await phone.capture(job);

    const uploadCounts = [];
    for (const durationMs of [29999, 1, 59999, 1]) {
      await advanceTime(durationMs);
      uploadCounts.push(countUploads(phone));
    }

    expect(uploadCounts).toEqual([1, 2, 2, 3]);
  });

  test.each([408, 429, 500, 503])('retries status %i', async status => {
    const {phone, job} = await launchWithJob();
    phone.server.failRoute('POST /media', status);
    await phone.capture(job);
    phone.server.restoreRoute('POST /media');

    await advanceTime(30000);

    expect(phone.server.state.media).toHaveLength(1);
  });

  test('retries on a connected network whose requests fail', async () => {
    const {phone, job} = await launchWithJob();
    phone.server.overrideRoute('POST /media', dropConnection);
    await phone.capture(job);
    await advanceTime(24 * 60 * 60 * 1000);
    phone.server.restoreRoute('POST /media');

    await advanceTime(30 * 60 * 1000);

    expect(phone.server.state.media).toHaveLength(1);
  });

  test.each([
    ['reconnect', phone => phone.services.connectivity.setConnected(true)],
    ['foreground', phone => phone.services.appLifecycle.setActive(true)],
    ['sendNow', phone => phone.getQueue().sendNow()],
    ['relaunch', phone => phone.relaunch()],
  ])('%s ends the backoff', async (name, trigger) => {
    const {phone, job} = await launchWithJob();
    phone.server.failRoute('POST /media');
    await phone.capture(job);

    await trigger(phone);
    await advanceTime();

    expect(countUploads(phone)).toBe(2);
  });

  test('resending after a lost response leaves one media item', async () => {
    const {phone, job} = await launchWithJob();
    phone.server.overrideRoute('POST /media', (request, runRoute) =>
      runRoute().then(dropConnection),
    );
    await phone.capture(job);
    phone.server.restoreRoute('POST /media');

    await advanceTime(30000);

    expect(phone.server.state.media).toHaveLength(1);
    expect(phone.listEntries('pending')).toEqual([]);
  });

  test('every attempt carries the same idempotency key and event time', async () => {
    const phone = await launchStaffPhone();
    phone.server.failRoute('POST /shifts');
    await phone.startShift();

    await advanceTime(30000);

    const [first, second] = phone.server.listRequests('POST /shifts');
    expect(first.idempotencyKey).toHaveLength(36);
    expect([second.idempotencyKey, second.body]).toEqual([
      first.idempotencyKey,
      first.body,
    ]);
  });
});

describe('the local file', () => {
  test.each([
    ['a 500', server => server.failRoute('POST /media')],
    ['a 413', server => server.failRoute('POST /media', 413)],
    ['an HTML 200', server => server.overrideRoute('POST /media', () => '<p>')],
    [
      'integrity_failed',
      server =>
        server.overrideRoute('POST /media', ({body}, runRoute) => {
          body.file.bytes = Uint8Array.of(1);
          return runRoute();
        }),
    ],
    [
      'a confirmation of another hash',
      server =>
        server.overrideRoute('POST /media', async (request, runRoute) => ({
          ...(await runRoute()),
          sha256: '0'.repeat(64),
        })),
    ],
  ])('is kept after %s', async (name, arrangeServer) => {
    const {phone, job} = await launchWithJob();
    arrangeServer(phone.server);

    await phone.capture(job, {kind: 'video'});

    expect(phone.services.files.contents.size).toBe(1);
  });

  test('of a video is deleted once the server confirms its hash', async () => {
    const {phone, job} = await launchWithJob();

    await phone.capture(job, {kind: 'video'});

    expect(phone.services.files.contents.size).toBe(0);
    expect(phone.getQueue().getEntries()).toEqual([]);
  });

  test('of an uploaded photo is kept until its job is completed', async () => {
    const {phone, job} = await launchWithJob();
    await phone.capture(job);
    await phone.capture(job, {phase: 'after'});
    const fileCountWhileRunning = phone.services.files.contents.size;

    await phone.enqueueJobAction(EntryType.jobCompletion, job, {note: null});

    expect(fileCountWhileRunning).toBe(2);
    expect(phone.services.files.contents.size).toBe(0);
  });

  test('uploads after the document directory has moved', async () => {
    const {phone, job} = await launchWithJob();
    await phone.setConnected(false);
    await phone.capture(job);
    phone.services.files.setDocumentDirectory('/updated');
    await phone.relaunch();

    await phone.setConnected(true);

    expect(phone.server.state.media).toHaveLength(1);
  });

  test('is not uploaded as an empty part when it is missing', async () => {
    const {phone, job} = await launchWithJob();
    await phone.setConnected(false);
    await phone.capture(job);
    phone.services.files.contents.clear();

    await phone.setConnected(true);

    expect(countUploads(phone)).toBe(0);
    expect(phone.listEntries('rejected')[0].error.code).toBe('file_missing');
  });
});

describe('order', () => {
  test('an offline job is sent in order, after its shift start', async () => {
    const job = buildJob();
    const phone = await launchStaffPhone({jobs: [job]});
    await phone.setConnected(false);
    await phone.startShift();
    await phone.enqueueJobAction(EntryType.jobStart, job);
    await phone.capture(job);
    await phone.capture(job, {phase: 'after', kind: 'video'});
    await phone.enqueueJobAction(EntryType.jobCompletion, job, {note: null});
    await phone.relaunch();

    await phone.setConnected(true);

    expect(listWrites(phone)).toEqual([
      'POST /shifts',
      'POST /jobs/{id}/start',
      'POST /media',
      'POST /media',
      'POST /jobs/{id}/complete',
    ]);
  });

  test('pings and job starts wait while their shift start is failing', async () => {
    const job = buildJob();
    const phone = await launchStaffPhone({jobs: [job]});
    phone.server.failRoute('POST /shifts');
    await phone.startShift();

    phone.services.location.emitFix();
    await phone.enqueueJobAction(EntryType.jobStart, job);

    expect(listWrites(phone)).toEqual(['POST /shifts']);
  });

  test('a stalled upload does not block another job', async () => {
    const {phone, job, otherJob} = await launchWithJob();
    phone.server.pauseRoute('POST /media');
    await phone.capture(job, {kind: 'video'});
    phone.server.restoreRoute('POST /media');

    const mediaId = await phone.capture(otherJob);

    expect(phone.server.state.media.map(({id}) => id)).toEqual([mediaId]);
  });

  test('videos upload one at a time', async () => {
    const {phone, job, otherJob} = await launchWithJob();
    phone.server.pauseRoute('POST /media');

    await phone.capture(job, {kind: 'video'});
    await phone.capture(otherJob, {kind: 'video'});

    expect(countUploads(phone)).toBe(1);
  });

  test('a rejected start does not block the media of its job', async () => {
    const job = buildJob({status: 'cancelled'});
    const phone = await launchStaffPhone({jobs: [job]});
    await phone.setConnected(false);
    await phone.enqueueJobAction(EntryType.jobStart, job);
    await phone.capture(job);

    await phone.setConnected(true);

    expect(phone.listEntries('rejected')[0].error.code).toBe('job_cancelled');
    expect(phone.server.state.media).toHaveLength(1);
  });

  test('a job waits for the creation of its customer', async () => {
    const phone = await launchStaffPhone();
    phone.server.failRoute('POST /customers');
    await phone.enqueue(EntryType.customerCreation, {id: 'a'});

    await phone.enqueue(EntryType.jobCreation, {id: 'b', customerId: 'a'});

    expect(listWrites(phone)).toEqual(['POST /customers']);
  });
});

describe('rejection', () => {
  test.each([403, 413, 422])(
    'status %i is not retried, even after a relaunch, and blocks nothing',
    async status => {
      const {phone, job} = await launchWithJob();
      phone.server.failRoute('POST /media', status);
      const rejectedId = await phone.capture(job);
      phone.server.restoreRoute('POST /media');
      await phone.relaunch();

      const nextId = await phone.capture(job);

      expect(phone.listEntries('rejected')).toMatchObject([{id: rejectedId}]);
      expect(phone.server.state.media).toMatchObject([{id: nextId}]);
    },
  );
});

describe('deleting a pending item', () => {
  const deleteMedia = (phone, job, mediaId) =>
    phone.enqueueJobAction(EntryType.mediaDeletion, job, {
      mediaId,
      kind: 'photo',
      phase: 'before',
      sha256: '0'.repeat(64),
    });

  test('cancels its upload, logs the deletion and lets the job complete', async () => {
    const {phone, job} = await launchWithJob();
    await phone.setConnected(false);
    const deletedId = await phone.capture(job);
    await phone.capture(job);
    await phone.capture(job, {phase: 'after'});
    await deleteMedia(phone, job, deletedId);
    await phone.enqueueJobAction(EntryType.jobCompletion, job, {note: null});

    await phone.setConnected(true);

    expect(countUploads(phone)).toBe(2);
    expect(phone.server.state.deletedMediaIds).toEqual([deletedId]);
    expect(phone.server.state.jobs[0].status).toBe('completed');
  });

  test('does not wait for its stalled upload', async () => {
    const {phone, job} = await launchWithJob();
    phone.server.pauseRoute('POST /media');
    const mediaId = await phone.capture(job);

    await deleteMedia(phone, job, mediaId);

    expect(phone.server.state.deletedMediaIds).toEqual([mediaId]);
    expect(phone.services.files.contents.size).toBe(0);
  });
});

test('an unreadable entry stays in storage and does not stop the others', async () => {
  const {phone, job} = await launchWithJob();
  await phone.setConnected(false);
  await phone.capture(job);
  const {items} = phone.services.keyValueStorage;
  const queueKey = [...items.keys()].find(key => key.startsWith('queue:'));
  items.set(`${queueKey}-truncated`, '{"version":1,"rec');
  items.set(`${queueKey}-newer`, '{"version":2,"record":{}}');
  await phone.relaunch();

  await phone.setConnected(true);

  expect(phone.server.state.media).toHaveLength(1);
  expect(items.has(`${queueKey}-newer`)).toBe(true);
});
