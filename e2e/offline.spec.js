const {expect, test} = require('./support/fixtures');
const {
  capturePhoto,
  getButton,
  getVisibleText,
  openJob,
  openStaffPhone,
} = require('./support/staffPhone');

const HOUR_MS = 60 * 60 * 1000;

const completeJob = async page => {
  await capturePhoto(page, 'before');
  await capturePhoto(page, 'after');
  await getButton(page, 'Complete').click();
  await getButton(page, 'Complete job').click();
  await expect(getVisibleText(page, 'Pending')).toBeVisible();
};

test('acceptance 6: an offline photo is pending, then uploads', async ({
  api,
  openApp,
}) => {
  const {page, device, loadJob} = await openStaffPhone({api, openApp});
  await openJob(page);
  await device.setConnected(false);

  await capturePhoto(page, 'before');
  await getButton(page, 'Before 1 of 1, Pending').click();

  await expect(page.getByRole('dialog')).toContainText('Address unavailable');
  expect((await loadJob()).media).toEqual([]);

  await getButton(page, 'Close').click();
  await device.setConnected(true);

  await expect(getButton(page, 'Before 1 of 1, Verified')).toBeVisible();
  expect((await loadJob()).media).toMatchObject([
    {address: null, stampText: expect.stringContaining('Address unavailable')},
  ]);
});

test('a day that starts and ends offline syncs with its original times', async ({
  api,
  openApp,
}) => {
  test.slow();
  const {page, device, owner, staff, loadJob} = await openStaffPhone(
    {api, openApp},
    {create: 'createJob'},
  );
  const dayStartMs = Date.now() - 8 * HOUR_MS;
  const getTime = hour => new Date(dayStartMs + hour * HOUR_MS);
  const setHour = hour => page.clock.setFixedTime(getTime(hour));
  const convertToHour = time => (Date.parse(time) - dayStartMs) / HOUR_MS;
  await device.setConnected(false);
  await setHour(0);
  await device.restartApp();

  await page.getByRole('switch', {name: 'Shift'}).click();
  await getButton(page, 'Agree and start shift').click();
  await expect(getVisibleText(page, '0 m away')).toBeVisible();
  await setHour(1);
  await openJob(page);
  await getButton(page, 'Start job').click();
  await expect(getButton(page, 'Capture before')).toBeVisible();
  await setHour(3);
  await completeJob(page);
  await device.restartApp();
  await setHour(7);
  await page.getByRole('switch', {name: 'Shift'}).click();
  await getButton(page, 'End shift').click();
  await expect(getButton(page, '6 waiting')).toBeVisible();
  await page.clock.setSystemTime(new Date());
  await device.restartApp();
  await device.setConnected(true);

  await expect(getButton(page, 'All sent')).toBeVisible();
  const job = await loadJob();
  const [{id: shiftId}] = (await api.request(staff, 'GET /shifts')).items;
  const shift = await api.request(owner, `GET /shifts/${shiftId}`);
  expect(
    [shift.startedAt, job.startedAt, job.completedAt, shift.endedAt].map(
      convertToHour,
    ),
  ).toEqual([0, 1, 3, 7]);
  expect(job.media.map(({capturedAt}) => convertToHour(capturedAt))).toEqual([
    3, 3,
  ]);
  expect(job.media.flatMap(({reviewFlags}) => reviewFlags)).toEqual([]);
  await expect
    .poll(async () => (await device.getActivity()).filePaths)
    .toEqual([]);
});

test('photos still arrive when the job was cancelled meanwhile', async ({
  api,
  openApp,
  allowHttpStatus,
}) => {
  allowHttpStatus(422);
  const {page, device, owner, job, loadJob} = await openStaffPhone({
    api,
    openApp,
  });
  await device.setConnected(false);
  await openJob(page);
  await completeJob(page);
  await api.request(owner, `POST /jobs/${job.id}/cancel`);

  await device.setConnected(true);

  await expect(getVisibleText(page, "1 item couldn't be sent.")).toBeVisible();
  await expect(
    getVisibleText(page, 'This job was cancelled. Your photos were saved.'),
  ).toBeVisible();
  expect(await loadJob()).toMatchObject({
    status: 'cancelled',
    beforeCount: 1,
    afterCount: 1,
  });
});
