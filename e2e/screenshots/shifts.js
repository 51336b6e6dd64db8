const {captureState, expect} = require('../support/screenshots');
const {findAddress, moveNorth} = require('../../dev/demo/town');

const LONG_NAME =
  'María de los Ángeles Fernández-Montenegro y Castellanos de la Santísima Trinidad';
const HOUR_MS = 3600_000;

const pressButton = (page, name) =>
  page.getByRole('button', {name}).first().click();
const openTab = (page, name) => page.getByRole('tab', {name}).click();
const waitForText = (page, text) =>
  expect(page.getByText(text).filter({visible: true}).first()).toBeVisible();

const openOnTab = async (openApp, account, tabName, options) => {
  const app = await openApp(account, options);
  await openTab(app.page, tabName);
  return app;
};

const openDemoMap = async ({loadDemo, openApp}, options) => {
  const demo = await loadDemo();
  const app = await openOnTab(openApp, demo.owner, 'Map', options);
  await waitForText(app.page, /jobs today/);
  return {...app, demo};
};

const openFromStaffTab = async (openApp, owner, buttonName, options) => {
  const {page} = await openOnTab(openApp, owner, 'Staff', options);
  await pressButton(page, buttonName);
  return page;
};

const openDemoStaff = async ({loadDemo, openApp}, buttonName, options) =>
  openFromStaffTab(openApp, (await loadDemo()).owner, buttonName, options);

/** A person with a long name, whose shift started late and was closed automatically. */
const openForgottenShift = async ({api, openApp}) => {
  const owner = await api.createBusiness({timeZone: 'America/New_York'});
  const staff = await api.createStaff(owner, {name: LONG_NAME});
  const startMs = Date.now() - 17 * HOUR_MS;
  const shift = await api.startShift(staff, new Date(startMs));
  const addresses = ['418 Alder Street', '22 Mill Road', '9 Orchard Lane'];
  const pings = addresses.map((address, index) => ({
    ...findAddress(address),
    at: new Date(startMs + index * HOUR_MS),
  }));
  await api.sendPings(staff, shift, pings);
  const page = await openFromStaffTab(openApp, owner, /María/);
  await pressButton(page, /closed automatically/);
  await waitForText(page, 'Route');
  return page;
};

captureState('map', openDemoMap);

captureState('map-list', async fixtures => {
  const {page} = await openDemoMap(fixtures);
  await pressButton(page, /jobs today/);
});

captureState('map-staff', async fixtures => {
  const {page, demo} = await openDemoMap(fixtures);
  await page.getByTestId(`map-pin-${demo.daniel.id}`).click();
});

captureState('map-job', async fixtures => {
  const {page} = await openDemoMap(fixtures);
  await pressButton(page, /jobs today/);
  await pressButton(page, /Weekly office clean/);
});

captureState('map-no-tiles', fixtures =>
  openDemoMap(fixtures, {settings: {hasMapTiles: false}}),
);

captureState('map-offline', async fixtures => {
  const {device} = await openDemoMap(fixtures);
  await device.setConnected(false);
});

captureState('map-empty', async ({api, openApp}) => {
  const {page} = await openOnTab(openApp, await api.createBusiness(), 'Map');
  await waitForText(page, 'No staff on shift');
});

captureState('map-loading', async ({api, openApp}) =>
  openOnTab(openApp, await api.createBusiness(), 'Map', {
    pausedRoutes: ['GET /live-map'],
  }),
);

captureState('map-error', async ({api, openApp}) => {
  const {page} = await openOnTab(openApp, await api.createBusiness(), 'Map', {
    failedRoutes: ['GET /live-map'],
  });
  await waitForText(page, /went wrong/);
});

captureState('map-350-pins', async ({api, openApp}) => {
  const owner = await api.createBusiness();
  const assignee = await api.createStaff(owner, {name: LONG_NAME});
  const customer = await api.createCustomer(owner);
  await api.startShift(assignee);
  for (let index = 0; index < 350; index++) {
    await api.createJob(owner, {
      customer,
      assignee: index % 5 ? assignee : undefined,
      siteLat: moveNorth(customer, (index ** 3 % 101) * 14 - 700).lat,
      siteLon: customer.lon + ((index ** 2 % 97) - 48) * 0.00015,
    });
  }
  const {page} = await openOnTab(openApp, owner, 'Map');
  await waitForText(page, '350 jobs today');
});

captureState('staff-detail', async fixtures =>
  waitForText(await openDemoStaff(fixtures, /Maria Santos/), /on shift now/),
);

captureState('staff-detail-jobs', async fixtures => {
  const page = await openDemoStaff(fixtures, /Maria Santos/);
  await openTab(page, 'Completed jobs');
  await waitForText(page, 'Move-out deep clean');
});

captureState('staff-detail-loading', fixtures =>
  openDemoStaff(fixtures, /Maria Santos/, {
    pausedRoutes: ['GET /staff/{id}/timesheet'],
  }),
);

captureState('staff-detail-error', fixtures =>
  openDemoStaff(fixtures, /Maria Santos/, {
    failedRoutes: ['GET /staff/{id}/timesheet'],
  }),
);

captureState('staff-detail-empty', async ({api, openApp}) => {
  const owner = await api.createBusiness();
  await api.createStaff(owner, {name: LONG_NAME});
  const page = await openFromStaffTab(openApp, owner, /María/);
  await waitForText(page, 'No shifts on these days');
});

captureState('team-hours', async fixtures =>
  waitForText(await openDemoStaff(fixtures, /Hours this week/), /\d shifts?/),
);

captureState('team-hours-month', async fixtures => {
  const page = await openDemoStaff(fixtures, /Hours this week/);
  await openTab(page, 'Month');
  await waitForText(page, /\d shifts?/);
});

captureState('team-hours-upgrade', async ({api, openApp}) => {
  const owner = await api.createBusiness();
  await api.createStaff(owner, {name: LONG_NAME});
  const page = await openFromStaffTab(openApp, owner, /Hours this week/);
  await waitForText(page, '0 shifts');
  await pressButton(page, 'Export CSV');
});

captureState('shift-open', async fixtures => {
  const page = await openDemoStaff(fixtures, /Maria Santos/);
  await pressButton(page, /Since \d/);
  await waitForText(page, 'Route');
});

captureState('shift-auto-closed', openForgottenShift);

captureState('shift-editor', async fixtures =>
  pressButton(await openForgottenShift(fixtures), 'Correct shift'),
);

captureState('shift-corrected', async fixtures => {
  const page = await openForgottenShift(fixtures);
  await pressButton(page, 'Correct shift');
  await page
    .getByRole('textbox', {name: 'Reason'})
    .fill('Stayed for the night clean');
  await pressButton(page, 'Save correction');
  await waitForText(page, /Corrected by/);
});

captureState('shift-editor-errors', async fixtures => {
  const page = await openDemoStaff(fixtures, /Maria Santos/);
  await pressButton(page, 'Add missed shift');
  await pressButton(page, /^Add shift$/);
  await waitForText(page, /Choose when/);
});

captureState('my-history', async ({loadDemo, openApp}) => {
  const {maria} = await loadDemo();
  const {page} = await openOnTab(openApp, maria, 'My History');
  await waitForText(page, /on shift now/);
});

captureState('my-history-shifts', async ({loadDemo, openApp}) => {
  const {tomas} = await loadDemo();
  const {page} = await openOnTab(openApp, tomas, 'My History');
  await openTab(page, 'Shifts');
});
