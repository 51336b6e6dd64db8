const {createHash} = require('node:crypto');
const sharp = require('sharp');
const {expect, test} = require('./support/fixtures');
const {
  capturePhoto,
  getButton,
  getVisibleText,
  openCamera,
  openJob,
  openStaffPhone,
} = require('./support/staffPhone');

const STAMP_PATTERN =
  /^44\.05207, -123\.08675 ±6 m · 418 Alder Street, Eastbrook · \d{4}-\d\d-\d\d \d\d:\d\d:\d\d \(UTC[+-]\d\d:\d\d\)$/;

/** The fractions of near-black and near-white pixels in a horizontal strip. */
const measureStrip = async (bytes, topFraction, bottomFraction) => {
  const {data, info} = await sharp(bytes)
    .greyscale()
    .raw()
    .toBuffer({resolveWithObject: true});
  const getOffset = fraction => Math.round(info.height * fraction) * info.width;
  const pixels = data.subarray(
    getOffset(topFraction),
    getOffset(bottomFraction),
  );
  return {
    darkFraction: pixels.filter(value => value < 30).length / pixels.length,
    lightFraction: pixels.filter(value => value > 200).length / pixels.length,
  };
};

test('acceptance 3: starting a job without a shift prompts for one', async ({
  api,
  openApp,
}) => {
  const {page, loadJob} = await openStaffPhone(
    {api, openApp},
    {create: 'createJob'},
  );
  await openJob(page);

  await getButton(page, 'Start job').click();

  await expect(
    page.getByRole('dialog', {name: 'Start your shift first'}),
  ).toBeVisible();
  expect((await loadJob()).status).toBe('assigned');

  await getButton(page, 'Start shift and job').click();
  await getButton(page, 'Agree and start shift').click();

  await expect(
    getVisibleText(page, 'On shift · your location is being shared'),
  ).toBeVisible();
  await expect.poll(async () => (await loadJob()).status).toBe('in_progress');
});

test('acceptance 4: a 120 m fix disables the shutter', async ({
  api,
  openApp,
}) => {
  const {page, device} = await openStaffPhone(
    {api, openApp},
    {settings: {accuracyM: 120}},
  );
  await openJob(page);

  await openCamera(page, 'before');

  await expect(getVisibleText(page, /Accuracy is ±120 m/)).toBeVisible();
  await expect(getVisibleText(page, 'Waiting for GPS')).toBeVisible();
  await expect(getButton(page, 'Take photo')).toBeDisabled();

  await device.updateSettings({accuracyM: 50});

  await expect(getButton(page, 'Take photo')).toBeEnabled();
});

test('acceptance 5: a photo is stamped and stored with a matching hash', async ({
  api,
  openApp,
  storage,
}) => {
  const {page, loadJob} = await openStaffPhone({api, openApp});
  await openJob(page);
  await openCamera(page, 'before');
  await expect(getVisibleText(page, STAMP_PATTERN)).toBeVisible();

  await getButton(page, 'Take photo').click();
  await getButton(page, 'Done').click();

  await expect(getButton(page, 'Before 1 of 1, Verified')).toBeVisible();
  const [media] = (await loadJob()).media;
  expect(media.stampText).toMatch(STAMP_PATTERN);
  const storedFile = storage
    .listKeys(media.id)
    .map(storage.readObject)
    .find(
      bytes =>
        createHash('sha256').update(bytes).digest('hex') === media.sha256,
    );
  expect(storedFile, 'a stored file has the phone’s hash').toBeDefined();
  const band = await measureStrip(storedFile, 0.93, 1);
  expect(band.darkFraction).toBeGreaterThan(0.75);
  expect(band.lightFraction).toBeGreaterThan(0.02);
  const scene = await measureStrip(storedFile, 0.75, 0.82);
  expect(scene.darkFraction).toBeLessThan(0.25);
});

test('acceptance 7: Complete is disabled until an after item exists', async ({
  api,
  openApp,
}) => {
  const {page, loadJob} = await openStaffPhone(
    {api, openApp},
    {job: {media: [{phase: 'before'}]}},
  );
  await openJob(page);
  await expect(getButton(page, 'Complete')).toBeDisabled();

  await capturePhoto(page, 'after');
  await getButton(page, 'Complete').click();
  await getButton(page, 'Complete job').click();

  await expect.poll(async () => (await loadJob()).status).toBe('completed');
});

test('acceptance 12: staff do not see a colleague’s job', async ({
  api,
  openApp,
}) => {
  const {page, owner, staff} = await openStaffPhone(
    {api, openApp},
    {create: 'createJob'},
  );
  const colleague = await api.createStaff(owner, {name: 'Daniel Okafor'});
  const otherJob = await api.createJob(owner, {
    assignee: colleague,
    title: 'Patio clean-up',
  });
  await api.createJob(owner, {assignee: staff, title: 'Window clean'});

  await page.reload();

  await expect(getVisibleText(page, 'Window clean')).toBeVisible();
  await expect(page.getByText('Patio clean-up')).toHaveCount(0);
  await expect(
    api.request(staff, `GET /jobs/${otherJob.id}`),
  ).rejects.toMatchObject({status: 404});
});

test('a video goes from capture to stamped playback', async ({
  api,
  openApp,
}) => {
  test.slow();
  const {page, loadJob} = await openStaffPhone({api, openApp});
  await openJob(page);
  await openCamera(page, 'before');

  await page.getByRole('tab', {name: 'Video'}).click();
  await getButton(page, 'Start recording').click();
  await expect(page.getByRole('timer')).toHaveText(
    /0:(0[2-9]|[1-5]\d) \/ 1:00/,
  );
  await getButton(page, 'Stop recording').click();
  await getButton(page, 'Done').click();

  await expect
    .poll(async () => (await loadJob()).media, {timeout: 60000})
    .toMatchObject([
      {kind: 'video', integrityStatus: 'verified', processingState: 'ready'},
    ]);
  await page.getByRole('button', {name: 'Before 1 of 1, Verified'}).click();
  await getButton(page, 'Play video').click();
  const video = page.locator('video').filter({visible: true});
  await expect(video).toHaveAttribute('src', /\/files\//);
  await expect
    .poll(() => video.evaluate(element => element.currentTime))
    .toBeGreaterThan(0.5);
});

test('a deleted photo leaves a record on the job', async ({api, openApp}) => {
  const {page, loadJob} = await openStaffPhone(
    {api, openApp},
    {job: {media: [{phase: 'before'}]}},
  );
  await openJob(page);

  await getButton(page, 'More actions').click();
  await getButton(page, 'Delete a photo or video').click();
  await getButton(page, 'Delete Before 1 of 1').click();
  await getButton(page, 'Delete').click();

  await expect(getButton(page, 'Capture before')).toBeVisible();
  await expect.poll(loadJob).toMatchObject({media: [], deletedMediaCount: 1});
});

test('a job assigned during a shift is announced and marked', async ({
  api,
  openApp,
}) => {
  const {page, device, owner, staff} = await openStaffPhone({api, openApp});

  await api.createJob(owner, {assignee: staff, title: 'Window clean'});

  await expect(getVisibleText(page, 'New')).toBeVisible();
  await expect
    .poll(async () => (await device.getActivity()).shownNotifications)
    .toMatchObject([{title: 'New job: Window clean'}]);
});
