const {captureState, expect} = require('../support/screenshots');

const LONG_NAME =
  'The Reverend Maximiliana Featherstonehaugh-Cholmondeley Memorial Community Halls';

const pressButton = (page, name) =>
  page.getByRole('button', {name}).first().click();

const openTab = (page, name) => page.getByRole('tab', {name}).click();

const waitForText = (page, text) =>
  expect(page.getByText(text).filter({visible: true}).first()).toBeVisible();

const scrollToText = (page, text) =>
  page
    .getByText(text, {exact: true})
    .filter({visible: true})
    .last()
    .evaluate(element => element.scrollIntoView());

/** Captures the demo owner's app after `navigate`, once `text` is visible. */
const captureDemo = (name, text, navigate) =>
  captureState(name, async ({loadDemo, openApp}) => {
    const {page, device} = await openApp((await loadDemo()).owner);
    await waitForText(page, 'Weekly office clean');
    await navigate?.(page, device);
    await waitForText(page, text);
  });

const openJob = async (page, title) => {
  await pressButton(page, 'Search jobs');
  await page.getByRole('searchbox').fill(title);
  await pressButton(page, title);
};

const openCustomer = async page => {
  await openTab(page, 'Customers');
  await pressButton(page, /Hannah Reyes.*Last visit/);
};

captureDemo('jobs-today', 'To review');

captureDemo('jobs-upcoming', 'Tomorrow', page => openTab(page, 'Upcoming'));

captureDemo('jobs-past', 'Before', page => openTab(page, 'Past'));

captureDemo('jobs-filter', 'Show jobs', page =>
  pressButton(page, 'Filter jobs'),
);

captureDemo('jobs-filtered', 'No jobs match', async page => {
  await pressButton(page, 'Filter jobs');
  await page.getByLabel('Status').selectOption('completed');
  await pressButton(page, 'Show jobs');
  await pressButton(page, 'Search jobs');
  await page.getByRole('searchbox').fill('swimming pool');
});

captureDemo('job-completed', 'unchanged since capture', page =>
  pressButton(page, /Move-out deep clean.*Completed/),
);

captureDemo('job-timeline', 'Scheduled start', async page => {
  await pressButton(page, /Move-out deep clean.*Completed/);
  await scrollToText(page, 'Timeline');
});

captureDemo('job-blocker', "can't finish", page =>
  openJob(page, 'End of tenancy clean'),
);

captureDemo('job-menu', 'Cancel job', async page => {
  await pressButton(page, 'Weekly office clean');
  await pressButton(page, 'More actions');
});

captureDemo('job-reassign', 'open job', async page => {
  await pressButton(page, 'Weekly office clean');
  await pressButton(page, 'Reassign');
});

captureDemo('editor-invalid', 'Enter a title', async page => {
  await pressButton(page, 'New job');
  await pressButton(page, 'Save draft');
});

captureDemo('editor-locked', 'only its notes and pin', async page => {
  await pressButton(page, 'Weekly office clean');
  await pressButton(page, 'Edit');
});

captureDemo('editor-customers', 'New customer', async page => {
  await pressButton(page, 'New job');
  await pressButton(page, /^Customer/);
});

captureDemo('editor-new-customer', 'Add customer', async page => {
  await pressButton(page, 'New job');
  await pressButton(page, /^Customer/);
  await pressButton(page, 'New customer');
});

const typeCustomerAddress = async (page, text) => {
  await openTab(page, 'Customers');
  await pressButton(page, 'New customer');
  await page.getByRole('textbox', {name: 'Address'}).fill(text);
  await scrollToText(page, 'Address');
};

captureDemo('address-suggestions', 'Addresses:', async page => {
  await typeCustomerAddress(page, 'mill');
  await waitForText(page, 'Addresses:');
  await scrollToText(page, 'Address');
});

captureDemo('address-no-match', 'No match', page =>
  typeCustomerAddress(page, 'Zzyzx Xylophone Wharf'),
);

captureDemo('address-coordinates', 'Set pin', async page => {
  await typeCustomerAddress(page, 'Zzyzx Xylophone Wharf');
  await pressButton(page, 'Coordinates');
});

captureDemo('customers', 'Last visit', page => openTab(page, 'Customers'));

captureDemo('customer', 'Job history', openCustomer);

captureDemo('customer-editor', 'Save customer', async page => {
  await openCustomer(page);
  await pressButton(page, 'More actions');
  await pressButton(page, 'Edit');
});

captureState('jobs-empty', async ({api, openApp}) => {
  const {page} = await openApp(await api.createBusiness());
  await waitForText(page, 'Create your first job');
});

captureState('jobs-loading', async ({api, openApp}) => {
  const {page} = await openApp(await api.createBusiness(), {
    pausedRoutes: ['GET /jobs', 'GET /jobs/statistics'],
  });
  await expect(page.getByRole('progressbar')).toBeVisible();
});

captureState('jobs-error', async ({api, openApp, allowHttpStatus}) => {
  allowHttpStatus(500);
  const {page} = await openApp(await api.createBusiness(), {
    failedRoutes: ['GET /jobs', 'GET /jobs/statistics'],
  });
  await waitForText(page, "Couldn't load this");
});

/** Captures the screen that `navigate` opens while `route` is pending, and after it has failed. */
const captureRequestStates = (name, route, navigate) => {
  const openScreen = async ({api, openApp}, options) => {
    const owner = await api.createBusiness();
    await api.createJob(owner);
    const {page} = await openApp(owner, options);
    await navigate(page);
    return page;
  };

  captureState(`${name}-loading`, async fixtures => {
    const page = await openScreen(fixtures, {pausedRoutes: [route]});
    await expect(page.getByRole('progressbar').last()).toBeVisible();
  });

  captureState(`${name}-error`, async fixtures => {
    fixtures.allowHttpStatus(500);
    const page = await openScreen(fixtures, {failedRoutes: [route]});
    await waitForText(page, "Couldn't load this");
  });
};

captureRequestStates('job', 'GET /jobs/{id}', page =>
  pressButton(page, 'Move-out deep clean'),
);

captureRequestStates('customers', 'GET /customers', page =>
  openTab(page, 'Customers'),
);

captureRequestStates('review', 'GET /reviews', page =>
  pressButton(page, /^To review/),
);

captureState('jobs-pending', async ({api, openApp}) => {
  const owner = await api.createBusiness();
  await api.createJob(owner);
  const {page, device} = await openApp(owner);
  await pressButton(page, 'Move-out deep clean');
  await pressButton(page, 'Edit');
  await device.setConnected(false);
  await page.getByRole('textbox', {name: 'Title'}).fill('Oven clean');
  await pressButton(page, 'Save draft');
  await waitForText(page, 'waiting to be sent');
  await pressButton(page, 'Back');
  await waitForText(page, 'To review');
});

captureState('customers-empty', async ({api, openApp}) => {
  const {page} = await openApp(await api.createBusiness());
  await openTab(page, 'Customers');
  await waitForText(page, 'Add your first customer');
});

captureState('customer-archived', async ({api, openApp}) => {
  const owner = await api.createBusiness();
  const customer = await api.createCustomer(owner, {name: LONG_NAME});
  await api.createJob(owner, {customer, title: LONG_NAME});
  await api.request(owner, `POST /customers/${customer.id}/archive`);
  const {page} = await openApp(owner);
  await openTab(page, 'Customers');
  await openTab(page, 'Archived');
  await pressButton(page, /1 job/);
  await waitForText(page, 'Job history');
});
