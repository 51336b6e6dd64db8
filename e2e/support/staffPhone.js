const {expect} = require('@playwright/test');

const JOB_TITLE = 'Weekly office clean';

const getButton = (page, name) => page.getByRole('button', {name, exact: true});

const getVisibleText = (page, text) =>
  page
    .getByText(text, {exact: typeof text === 'string'})
    .filter({visible: true});

const openJob = (page, title = JOB_TITLE) =>
  page.getByRole('button', {name: title}).click();

/**
 * Opens the phone of a new staff member, on My Jobs with one job.
 *
 * @param {object} fixtures
 * @param {object} [options] Other members are passed to `openApp`.
 * @param {'createJob' | 'createStartedJob' | 'createCompletedJob'} [options.create]
 * @param {object} [options.job] Fields of the job.
 */
const openStaffPhone = async ({api, openApp}, options = {}) => {
  const {create = 'createStartedJob', job: fields, ...appOptions} = options;
  const owner = await api.createBusiness();
  const staff = await api.createStaff(owner);
  const job = await api[create](owner, {
    assignee: staff,
    title: JOB_TITLE,
    ...fields,
  });
  const app = await openApp(staff, appOptions);
  await expect(getVisibleText(app.page, job.title)).toBeVisible();
  const loadJob = () => api.request(owner, `GET /jobs/${job.id}`);
  return {...app, owner, staff, job, loadJob};
};

const openCamera = async (page, phase) => {
  await getButton(page, `Capture ${phase}`).click();
  await expect(page.getByTestId('camera-view')).toBeVisible();
};

/** Takes the first photo of `phase` and returns to the job. */
const capturePhoto = async (page, phase) => {
  await openCamera(page, phase);
  await getButton(page, 'Take photo').click();
  await expect(getButton(page, 'Last item, 1 captured')).toBeVisible();
  await getButton(page, 'Done').click();
};

module.exports = {
  capturePhoto,
  getButton,
  getVisibleText,
  openCamera,
  openJob,
  openStaffPhone,
};
