const {findAddress, moveNorth} = require('../../dev/demo/town');
const {captureState, expect} = require('../support/screenshots');
const {
  capturePhoto,
  getButton,
  getVisibleText,
  openCamera,
  openJob,
  openStaffPhone,
} = require('../support/staffPhone');

const HOUR_MS = 60 * 60 * 1000;

const BEFORE_MEDIA = [
  {phase: 'before', scene: 'kitchen'},
  {phase: 'before', scene: 'livingRoom'},
];

const getTimeFromNow = hours =>
  new Date(Date.now() + hours * HOUR_MS).toISOString();

const waitForText = (page, text) =>
  expect(getVisibleText(page, text).first()).toBeVisible();

const waitForSheet = page => expect(page.getByRole('dialog')).toBeVisible();

const openJobRun = async (fixtures, {job, ...options} = {}) => {
  const phone = await openStaffPhone(fixtures, {
    job: {notes: 'Use the side door. Leave the lab untouched.', ...job},
    ...options,
  });
  await openJob(phone.page, phone.job.title);
  return phone;
};

const openEmptyPhone = async ({api, openApp}, options) =>
  openApp(await api.createStaff(await api.createBusiness()), options);

captureState('my-jobs', async fixtures => {
  const {page, owner, staff} = await openStaffPhone(fixtures, {
    job: {media: BEFORE_MEDIA},
  });
  const {api} = fixtures;
  await api.createJob(owner, {
    assignee: staff,
    title: 'Carpet shampoo',
    customer: await api.createCustomer(owner, {
      name: 'Tom Whitfield',
      streetAddress: '22 Mill Road',
    }),
  });
  await expect(getVisibleText(page, 'New')).toBeVisible();
  await page.getByRole('tab', {name: 'Settings'}).click();
  await page.getByRole('tab', {name: 'My Jobs'}).click();
  await api.createJob(owner, {
    assignee: staff,
    title: 'Window clean',
    scheduledAt: getTimeFromNow(24),
  });
  await waitForText(page, 'Window clean');
});

captureState('my-jobs-empty', async fixtures => {
  const {page} = await openEmptyPhone(fixtures);
  await waitForText(page, 'No jobs assigned');
});

captureState('my-jobs-loading', async fixtures => {
  const {page} = await openEmptyPhone(fixtures, {
    pausedRoutes: ['GET /agenda'],
  });
  await waitForText(page, 'Off shift');
});

captureState('my-jobs-error', async fixtures => {
  const {page} = await openEmptyPhone(fixtures, {
    failedRoutes: ['GET /agenda'],
  });
  await waitForText(page, 'Retry');
});

captureState('my-jobs-offline', async fixtures => {
  const {page, device} = await openJobRun(fixtures, {
    job: {media: BEFORE_MEDIA},
  });
  await device.setConnected(false);
  await capturePhoto(page, 'after');
  await getButton(page, 'Complete').click();
  await getButton(page, 'Complete job').click();
  await waitForText(page, 'Pending');
  await page.reload();
  await waitForText(page, '2 waiting');
});

captureState('disclosure', async fixtures => {
  const {page} = await openEmptyPhone(fixtures);
  await page.getByRole('switch', {name: 'Shift'}).click();
  await waitForText(page, 'Agree and start shift');
});

captureState('job-run', async fixtures => {
  const {page} = await openJobRun(fixtures, {job: {media: BEFORE_MEDIA}});
  await waitForText(page, 'Needs an after item');
});

captureState('job-run-shift-prompt', async fixtures => {
  const {page} = await openJobRun(fixtures, {
    create: 'createJob',
    job: {
      title:
        'End of tenancy deep clean with oven, carpets, windows and the garden shed too',
    },
  });
  await getButton(page, 'Start job').click();
  await waitForSheet(page);
});

captureState('job-run-pending-photo', async fixtures => {
  const {page, device} = await openJobRun(fixtures);
  await device.setConnected(false);
  await capturePhoto(page, 'before');
  await getButton(page, 'Before 1 of 1, Pending').click();
  await waitForSheet(page);
});

captureState('job-run-deleting', async fixtures => {
  const {page} = await openJobRun(fixtures, {job: {media: BEFORE_MEDIA}});
  await getButton(page, 'More actions').click();
  await getButton(page, 'Delete a photo or video').click();
});

captureState('job-run-cannot-finish', async fixtures => {
  const {page} = await openJobRun(fixtures);
  await getButton(page, 'More actions').click();
  await page.getByRole('button', {name: "Can't finish"}).click();
  await getButton(page, 'No access').click();
});

captureState('job-run-completion', async fixtures => {
  const {page} = await openJobRun(fixtures, {
    job: {media: [{phase: 'before'}, {phase: 'after'}]},
  });
  await getButton(page, 'Complete').click();
  await waitForSheet(page);
});

captureState('job-run-completed', async fixtures => {
  const {page} = await openJobRun(fixtures, {
    create: 'createCompletedJob',
    job: {note: 'Oven and hob done too. Keys are with reception.'},
  });
  await waitForText(page, 'Note for the customer');
});

captureState('job-run-reassigned', async fixtures => {
  const {api, allowHttpStatus} = fixtures;
  allowHttpStatus(404);
  const {page, owner, job} = await openJobRun(fixtures);
  const {id: assigneeId} = await api.createStaff(owner, {name: 'Jun Park'});
  await api.request(owner, `POST /jobs/${job.id}/assign`, {assigneeId});
  await waitForText(page, 'This job is no longer yours');
});

captureState('camera', async fixtures => {
  const {page} = await openJobRun(fixtures, {job: {media: BEFORE_MEDIA}});
  await openCamera(page, 'after');
  await getButton(page, 'Take photo').click();
  await expect(getButton(page, 'Last item, 1 captured')).toBeVisible();
});

captureState('camera-match-before', async fixtures => {
  const {page} = await openJobRun(fixtures, {job: {media: BEFORE_MEDIA}});
  await openCamera(page, 'after');
  await getButton(page, 'Match before').click();
});

captureState('camera-waiting', async fixtures => {
  const {page} = await openJobRun(fixtures, {settings: {accuracyM: 120}});
  await openCamera(page, 'before');
  await waitForText(page, /Accuracy is/);
});

captureState('camera-off-site-silent', async fixtures => {
  const {lat, lon} = moveNorth(findAddress('418 Alder Street'), 500);
  const {page} = await openJobRun(fixtures, {
    settings: {lat, lon, microphonePermission: 'blocked'},
  });
  await openCamera(page, 'before');
  await page.getByRole('tab', {name: 'Video'}).click();
  await waitForText(page, /from the job site/);
});

captureState('camera-recording', async fixtures => {
  const {page} = await openJobRun(fixtures);
  await openCamera(page, 'before');
  await page.getByRole('tab', {name: 'Video'}).click();
  await getButton(page, 'Start recording').click();
  await expect(page.getByRole('timer')).toBeVisible();
});

Object.entries({
  'camera-blocked': {cameraPermission: 'blocked'},
  'camera-approximate': {locationPermission: 'approximate'},
}).forEach(([stateName, settings]) =>
  captureState(stateName, async fixtures => {
    const {page} = await openJobRun(fixtures, {settings});
    await getButton(page, 'Capture before').click();
    await expect(getButton(page, 'Settings')).toBeVisible();
  }),
);

captureState('uploads', async fixtures => {
  const {page, device} = await openJobRun(fixtures);
  const restoreRoute = await device.failRoute('POST /media', {
    status: 413,
    code: 'payload_too_large',
  });
  await capturePhoto(page, 'before');
  await waitForText(page, "1 item couldn't be sent.");
  await restoreRoute();
  await device.failRoute('POST /media');
  await getButton(page, 'Capture before').click();
  await getButton(page, 'Take photo').click();
  await getButton(page, 'Done').click();
  await getButton(page, 'Review').click();
  await waitForText(page, /Next attempt in/);
});

captureState('uploads-empty', async fixtures => {
  const {page} = await openEmptyPhone(fixtures);
  await getButton(page, 'All sent').click();
  await waitForText(page, /Everything on this phone/);
});
