import {
  advanceTime,
  buildCapture,
  buildRunningJob,
  launchStaffPhone,
  installFakeTimers,
} from '../../dev/testing/fieldWork';

installFakeTimers();

const job = buildRunningJob();

const waitForever = () => new Promise(() => {});

const startCapture = (phone, wrapWriteFile) => {
  const capture = buildCapture(phone.services, job, {kind: 'video'});
  return phone.runtime.sessionManager.getUserRuntime().saveCapture({
    ...capture,
    writeFile: path => wrapWriteFile(() => capture.writeFile(path)),
  });
};

const listDraftKeys = ({services}) =>
  [...services.keyValueStorage.items.keys()].filter(key =>
    key.startsWith('capture:'),
  );

test('uploads a clip whose recording was interrupted by a kill', async () => {
  const phone = await launchStaffPhone({jobs: [job]});
  startCapture(phone, writeFile => writeFile().then(waitForever));
  await advanceTime();

  await phone.relaunch();

  expect(phone.server.state.media).toMatchObject([
    {kind: 'video', capturedAt: '2027-01-12T18:42:07Z'},
  ]);
});

test('drops the draft of a capture that was killed before it had a file', async () => {
  const phone = await launchStaffPhone({jobs: [job]});
  startCapture(phone, waitForever);
  await advanceTime();

  await phone.relaunch();

  expect(listDraftKeys(phone)).toEqual([]);
  expect(phone.getQueue().getEntries()).toEqual([]);
});

test('leaves no file when the camera fails', async () => {
  const phone = await launchStaffPhone({jobs: [job]});

  await expect(
    startCapture(phone, async writeFile => {
      await writeFile();
      throw new Error('camera closed');
    }),
  ).rejects.toThrow('camera closed');
  expect(phone.services.files.contents.size).toBe(0);
});

test('does not confirm a capture whose entry cannot be stored, and recovers it', async () => {
  const phone = await launchStaffPhone({jobs: [job]});

  await expect(
    startCapture(phone, writeFile => {
      jest
        .spyOn(phone.services.keyValueStorage, 'setItem')
        .mockRejectedValueOnce(new Error('disk full'));
      return writeFile();
    }),
  ).rejects.toThrow('disk full');
  await phone.relaunch();

  expect(phone.server.state.media).toHaveLength(1);
});

test('saves a clip that ends after a forced sign-out', async () => {
  const phone = await launchStaffPhone({jobs: [job]});

  const mediaId = await startCapture(phone, async writeFile => {
    await phone.runtime.sessionManager.endSession({code: 'unauthorized'});
    await writeFile();
  });

  expect([...phone.services.keyValueStorage.items.keys()]).toEqual([
    `queue:${job.assigneeId}:${mediaId}`,
  ]);
});
