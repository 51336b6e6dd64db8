const {format} = require('date-fns/format');
const {findAddress} = require('../dev/demo/town');
const {test, expect} = require('./support/fixtures');
const {chooseOption, pressSheetButton} = require('./support/sheets');

const findButton = (page, name) => page.getByRole('button', {name});

const findText = (page, text) =>
  page.getByText(text, {exact: true}).filter({visible: true});

const findField = (page, name) => page.getByRole('textbox', {name});

const chooseAction = async (page, title, name) => {
  await findButton(page, 'More actions').click();
  await pressSheetButton(page, title, name);
};

const listJobs = async (api, account) =>
  (await api.request(account, 'GET /jobs')).items;

test('creates a customer with address search, then a job at their address', async ({
  api,
  openApp,
}) => {
  const owner = await api.createBusiness();
  const staff = await api.createStaff(owner);
  const {page} = await openApp(owner);

  await page.getByRole('tab', {name: 'Customers'}).click();
  await expect(page.getByText('Add your first customer')).toBeVisible();
  await findButton(page, 'New customer').click();
  await findField(page, 'Name').fill('Zoë Núñez');
  await findField(page, 'Phone').fill('(541) 555-0142');
  await findField(page, 'E-mail').fill(' Zoe@Example.COM ');
  await findField(page, 'Address').fill('22 mill');
  await findButton(page, /^22 Mill Road/).click();
  await findButton(page, 'Save customer').click();
  await expect(findText(page, '+1 541 555 0142')).toBeVisible();
  await expect(findText(page, 'zoe@example.com')).toBeVisible();

  await findButton(page, 'New job').click();
  await findField(page, 'Title').fill('Oven clean');
  await chooseOption(page, 'Staff', 'Maria Santos');
  await findButton(page, 'Save job').click();

  await expect(findText(page, 'Assigned to Maria Santos')).toBeVisible();
  const {address, lat, lon} = findAddress('22 Mill Road');
  expect(await listJobs(api, staff)).toMatchObject([
    {
      title: 'Oven clean',
      customerName: 'Zoë Núñez',
      siteAddress: address,
      siteLat: lat,
      siteLon: lon,
    },
  ]);
});

test('saves a draft for an inline customer at a typed address with pasted coordinates', async ({
  api,
  openApp,
}) => {
  const owner = await api.createBusiness();
  const {page} = await openApp(owner);

  await findButton(page, 'New job').click();
  await findField(page, 'Title').fill('Barn gutters');
  await chooseOption(page, 'Customer', 'New customer');
  await findField(page, 'Name').fill('Tom Whitfield');
  await findButton(page, 'Add customer').click();
  await findField(page, 'Site address').fill('Whitfield Farm, north barn');
  await findButton(page, 'Coordinates').click();
  await findField(page, 'Latitude and longitude').fill('44.1012, -123.2044');
  await findButton(page, 'Set pin').click();
  await findButton(page, 'Save draft').click();

  await expect(findText(page, 'Draft')).toBeVisible();
  expect(await listJobs(api, owner)).toMatchObject([
    {status: 'draft', siteLat: 44.1012, siteLon: -123.2044},
  ]);
  expect((await api.request(owner, 'GET /customers')).items).toMatchObject([
    {
      name: 'Tom Whitfield',
      address: 'Whitfield Farm, north barn',
      lat: 44.1012,
    },
  ]);
});

test('reassigns a job that is in progress', async ({api, openApp}) => {
  const owner = await api.createBusiness();
  const maria = await api.createStaff(owner);
  const jun = await api.createStaff(owner, {name: 'Jun Li'});
  await api.createStartedJob(owner, {assignee: maria});
  const {page} = await openApp(owner);

  await findButton(page, 'Move-out deep clean').click();
  await findButton(page, 'Reassign').click();
  await pressSheetButton(page, 'Assign to', 'Jun Li');
  await pressSheetButton(page, 'Reassign to Jun Li?', 'Reassign');

  await expect(page.getByRole('listitem').first()).toContainText(
    'Assigned to Jun Li',
  );
  expect(await listJobs(api, maria)).toEqual([]);
  expect(await listJobs(api, jun)).toMatchObject([
    {status: 'assigned', startedAt: null},
  ]);
});

test('cancels a job, then repeats it a week later', async ({api, openApp}) => {
  const owner = await api.createBusiness();
  const job = await api.createJob(owner, {
    assignee: await api.createStaff(owner),
    notes: 'Door code 4821',
  });
  const {page} = await openApp(owner);

  await findButton(page, 'Move-out deep clean').click();
  await chooseAction(page, 'Job', 'Cancel job');
  await pressSheetButton(page, 'Cancel this job?', 'Cancel job');
  await findButton(page, 'Repeat this job').click();
  await findButton(page, 'Save job').click();

  await expect(findButton(page, 'Reassign')).toBeVisible();
  const nextWeek = new Date(job.scheduledAt);
  nextWeek.setDate(nextWeek.getDate() + 7);
  const [copy, original] = await listJobs(api, owner);
  expect(original.status).toBe('cancelled');
  expect(copy).toMatchObject({status: 'assigned', notes: 'Door code 4821'});
  expect(new Date(copy.scheduledAt)).toEqual(nextWeek);
});

test('edits the notes of a started job and logs the change', async ({
  api,
  openApp,
}) => {
  const owner = await api.createBusiness();
  await api.createStartedJob(owner, {assignee: await api.createStaff(owner)});
  const {page} = await openApp(owner);

  await findButton(page, 'Move-out deep clean').click();
  await findButton(page, 'Edit').click();
  await findField(page, 'Notes for staff').fill('Side gate');
  await findButton(page, 'Save job').click();

  await expect(findText(page, 'Notes changed')).toBeVisible();
  await expect(findText(page, 'Side gate')).toBeVisible();
});

test('archives a customer with jobs in place of deleting, and restores them', async ({
  api,
  openApp,
}) => {
  const owner = await api.createBusiness();
  await api.createJob(owner);
  const {page} = await openApp(owner);

  await page.getByRole('tab', {name: 'Customers'}).click();
  await findButton(page, /Hannah Reyes.*1 job/).click();
  await chooseAction(page, 'Customer', 'Delete');
  await pressSheetButton(page, 'This customer has jobs', 'Archive');
  await expect(findButton(page, 'Restore')).toBeVisible();
  await findButton(page, 'Back').click();
  await expect(findButton(page, /Hannah Reyes.*1 job/)).toBeHidden();

  await page.getByRole('tab', {name: 'Archived'}).click();
  await findButton(page, /Hannah Reyes.*1 job/).click();
  await findButton(page, 'Restore').click();

  await expect(findButton(page, 'New job')).toBeVisible();
});

test('keeps a job created offline across a restart and sends it on reconnection', async ({
  api,
  openApp,
}) => {
  const owner = await api.createBusiness();
  const staff = await api.createStaff(owner);
  await api.createCustomer(owner);
  const {page, device} = await openApp(owner);
  await findButton(page, 'New job').click();
  await chooseOption(page, 'Staff', 'Maria Santos');

  await device.setConnected(false);
  await findField(page, 'Title').fill('Oven clean');
  await chooseOption(page, 'Customer', 'Hannah Reyes');
  await findButton(page, 'Scheduled start').click();
  await page
    .getByTestId('date-time-picker')
    .fill(`${format(new Date(), 'yyyy-MM-dd')}T09:30`);
  await findButton(page, 'Done').click();
  await findButton(page, 'Save job').click();
  await expect(findText(page, 'Pending')).toBeVisible();
  await device.restartApp();
  await expect(findButton(page, /Oven clean.*Pending/)).toBeVisible();
  expect(await listJobs(api, staff)).toEqual([]);

  await device.setConnected(true);

  await expect(findText(page, 'Pending')).toBeHidden();
  await expect(findButton(page, /Oven clean.*Hannah Reyes/)).toHaveCount(1);
  expect(await listJobs(api, staff)).toMatchObject([{title: 'Oven clean'}]);
});
