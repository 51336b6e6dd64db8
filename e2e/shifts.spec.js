const {expect, test} = require('./support/fixtures');
const {findAddress} = require('../dev/demo/town');

const pressButton = (page, name) => page.getByRole('button', {name}).click();
const openTab = (page, name) => page.getByRole('tab', {name}).click();
const getVisibleText = (page, text) =>
  page.getByText(text, {exact: true}).filter({visible: true});
const getTotal = page =>
  page.getByTestId('total-hours').filter({visible: true});

test('acceptance 9: the pin appears during a shift and is removed after it', async ({
  api,
  openApp,
}) => {
  const owner = await api.createBusiness();
  const staff = await api.createStaff(owner);
  const {page: ownerPage} = await openApp(owner);
  const {page: staffPage} = await openApp(staff);
  const pin = ownerPage.getByTestId(`map-pin-${staff.id}`);
  await openTab(ownerPage, 'Map');
  await expect(getVisibleText(ownerPage, 'No staff on shift')).toBeVisible();

  await staffPage.getByRole('switch', {name: 'Shift'}).click();
  await pressButton(staffPage, 'Agree and start shift');

  await expect(pin).toHaveText(/Maria · now/);

  await staffPage.getByRole('switch', {name: 'Shift'}).click();
  await pressButton(staffPage, 'End shift');

  await expect(pin).toHaveCount(0);
  await expect(getVisibleText(ownerPage, 'No staff on shift')).toBeVisible();
});

test('a ping updates the open map over the WebSocket', async ({
  api,
  openApp,
}) => {
  const owner = await api.createBusiness();
  const staff = await api.createStaff(owner);
  const shift = await api.startShift(staff, new Date(Date.now() - 3600_000));
  const site = findAddress('22 Mill Road');
  await api.sendPings(staff, shift, [
    {...site, at: new Date(Date.now() - 14 * 60_000)},
  ]);
  const {page, device} = await openApp(owner);
  const pin = page.getByTestId(`map-pin-${staff.id}`);
  await openTab(page, 'Map');
  await expect(pin).toHaveText(/Last seen 1\d min ago/);
  await device.pauseRoute('GET /live-map');

  await api.sendPings(staff, shift, [site]);

  await expect(pin).toHaveText(/Maria · now/);
});

test("a new job reaches the assignee's open screen", async ({api, openApp}) => {
  const owner = await api.createBusiness();
  const staff = await api.createStaff(owner);
  const {page} = await openApp(staff);
  await expect(getVisibleText(page, 'No jobs assigned')).toBeVisible();

  await api.createJob(owner, {assignee: staff, title: 'Gutter repair'});

  await expect(getVisibleText(page, 'Gutter repair')).toBeVisible();
});

/** 26 October to 8 November 2026 in New York. The phones are in another time zone. */
const SHIFT_TIMES = [
  ['2026-10-27T09:00:50-04:00', '2026-10-27T17:15:10-04:00'], // 495 min
  ['2026-10-31T22:00:00-04:00', '2026-11-01T06:00:00-05:00'], // 540 min: the clocks go back
  ['2026-11-01T22:00:00-05:00', '2026-11-02T06:00:00-05:00'], // 120 + 360 min: the week ends
  ['2026-11-04T08:00:00-05:00', null], // Forgotten: 960 min, corrected to 510
];

const FORTNIGHT_NOW = new Date('2026-11-06T12:00:00-05:00');

const createFortnight = async api => {
  await api.setClock(new Date('2026-10-27T08:00:00-04:00'));
  const owner = await api.createBusiness({
    tier: 'business',
    timeZone: 'America/New_York',
  });
  const staff = await api.createStaff(owner, {name: 'Zoë Núñez'});
  const signInAt = async time => {
    await api.setClock(new Date(time));
    return api.signIn(staff);
  };
  for (const [startedAt, endedAt] of SHIFT_TIMES) {
    const shift = await api.startShift(await signInAt(startedAt));
    await api.endShift(await signInAt(endedAt ?? FORTNIGHT_NOW), shift);
  }
  return {owner: await api.signIn(owner), staff: await api.signIn(staff)};
};

test('a fortnight agrees to the minute between the screens, the API and the CSV', async ({
  api,
  openApp,
  runSql,
}) => {
  const {owner, staff} = await createFortnight(api);
  await runSql('UPDATE businesses SET week_start = 1 WHERE id = $1', [
    owner.profile.business.id,
  ]);
  const {page, device} = await openApp(owner, {time: FORTNIGHT_NOW});
  await openTab(page, 'Staff');
  await pressButton(page, /Hours this week/);
  await openTab(page, '2 weeks');
  await expect(getTotal(page)).toHaveText('41 h 15 min');

  await pressButton(page, /Zoë Núñez.*1 to check/);
  await pressButton(page, /08:00 – 00:00 next day · closed automatically/);
  await pressButton(page, 'Correct shift');
  await pressButton(page, /^End/);
  await page.getByTestId('date-time-picker').fill('2026-11-04T16:30');
  await pressButton(page, 'Done');
  await page.getByRole('textbox', {name: 'Reason'}).fill('Forgot to end it');
  await pressButton(page, 'Save correction');
  await expect(
    getVisibleText(page, 'Corrected by Olivia Bennett'),
  ).toBeVisible();
  await pressButton(page, 'Back');

  await expect(getTotal(page)).toHaveText('33 h 45 min');
  await expect(
    page.getByRole('button', {name: /next day|:\d\d – /}),
  ).toHaveText([
    /08:00 – 16:30 · corrected.*8 h 30 min/,
    /22:00 – 06:00 next day.*8 h 00 min/,
    /22:00 – 06:00 next day.*9 h 00 min/,
    /09:00 – 17:15.*8 h 15 min/,
  ]);

  const hours = await api.request(owner, 'GET /hours?period=two_weeks');
  expect(hours.totalMinutes).toBe(2025);
  expect(hours.staff[0].days.map(({minutes}) => minutes)).toEqual([
    ...[0, 495, 0, 0, 0, 120, 540],
    ...[360, 0, 510, 0, 0, 0, 0],
  ]);

  await pressButton(page, 'Back');
  await expect(getTotal(page)).toHaveText('33 h 45 min');
  await pressButton(page, 'Export CSV');
  const {bytes} = await device.waitForSharedFile();
  const rows = Buffer.from(bytes).toString().trim().split('\r\n').slice(1);
  expect(rows.map(row => row.split(',').slice(0, 5).join())).toEqual([
    'Zoë Núñez,2026-10-27T09:00:00-04:00,2026-10-27T17:15:00-04:00,495,8.25',
    'Zoë Núñez,2026-10-31T22:00:00-04:00,2026-11-01T06:00:00-05:00,540,9.00',
    'Zoë Núñez,2026-11-01T22:00:00-05:00,2026-11-02T06:00:00-05:00,480,8.00',
    'Zoë Núñez,2026-11-04T08:00:00-05:00,2026-11-04T16:30:00-05:00,510,8.50',
  ]);

  const {page: staffPage} = await openApp(staff, {time: FORTNIGHT_NOW});
  await openTab(staffPage, 'My History');
  await expect(getTotal(staffPage)).toHaveText('14 h 30 min');
  await pressButton(staffPage, 'Previous week');
  await expect(getTotal(staffPage)).toHaveText('19 h 15 min');
});
