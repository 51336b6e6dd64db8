const sharp = require('sharp');
const {
  CODE_PATTERN,
  PASSWORD,
  createEmail,
  createFullTeam,
  expectText,
  fillFields,
  inviteStaff,
  openSettings,
  openTab,
  pressButton,
  redeemInvite,
  signIn,
  signUp,
} = require('./support/accounts');
const {expect, test} = require('./support/fixtures');

test('acceptance 1: signing up opens an empty Jobs list', async ({openApp}) => {
  const {page} = await openApp();

  await signUp(page, {
    name: 'Zoë Núñez 🧽',
    businessName: 'Núñez Cleaning',
    email: ` ${createEmail().toUpperCase()} `,
  });

  await expectText(page, 'Create your first job');
  await expectText(page, 'Núñez Cleaning');
});

test('acceptance 2: a fourth invite on Basic is blocked until an upgrade', async ({
  api,
  openApp,
}) => {
  const owner = await createFullTeam(api);
  await expect(
    api.request(owner, 'POST /invites', {email: createEmail()}),
  ).rejects.toThrow('seat_limit_reached');
  const {page} = await openApp(owner);
  await openTab(page, 'Staff');
  await expectText(page, '3 of 3 seats');

  await pressButton(page, 'Invite staff');

  await expectText(
    page.getByRole('dialog', {name: 'Upgrade your plan'}),
    'All your seats are taken',
  );

  await pressButton(page, 'See plans');
  await pressButton(page, 'Upgrade to Professional');
  await expectText(page, "You're now on Professional");
  await pressButton(page, 'Back');
  await pressButton(await inviteStaff(page, createEmail()), 'Done');

  await expectText(page, '4 of 10 seats');
});

test('a staff member joins with the e-mailed code and appears to the owner', async ({
  api,
  mail,
  openApp,
}) => {
  const owner = await api.createBusiness();
  await api.confirmEmail(owner);
  const email = createEmail();
  const {page: ownerPage} = await openApp(owner);
  await openTab(ownerPage, 'Staff');
  await pressButton(await inviteStaff(ownerPage, email), 'Done');
  const [code] = (await mail.waitForMessage(email)).body.match(CODE_PATTERN);
  const {page} = await openApp();

  await redeemInvite(page, {
    code: code.toLowerCase(),
    email,
    name: 'Jun Li',
    businessName: 'Brightside Cleaning',
  });

  await expectText(page, 'No jobs assigned');
  await expectText(ownerPage, 'Jun Li');
});

test('a password reset signs in and ends the other sessions', async ({
  api,
  mail,
  openApp,
}) => {
  const owner = await api.createBusiness();
  const {page} = await openApp();
  await fillFields(page, {'E-mail': owner.email});
  await pressButton(page, 'Forgot password?');
  await pressButton(page, 'Send code');
  const [code] = (await mail.waitForMessage(owner.email)).body.match(
    CODE_PATTERN,
  );

  await fillFields(page, {Code: code, 'New password': PASSWORD});
  await pressButton(page, 'Save new password');

  await expectText(page, 'Create your first job');
  await expect(api.request(owner, 'GET /me')).rejects.toMatchObject({
    status: 401,
  });
});

test('deactivation signs the member out and hands their job on', async ({
  api,
  openApp,
  allowHttpStatus,
}) => {
  allowHttpStatus(401);
  const owner = await api.createBusiness();
  const staff = await api.createStaff(owner);
  await api.createStaff(owner, {name: 'Daniel Okafor'});
  const job = await api.createStartedJob(owner, {assignee: staff});
  const {page: staffPage} = await openApp(staff);
  await expectText(staffPage, job.title);
  const {page} = await openApp(owner);
  await openTab(page, 'Staff');
  await page.getByRole('button', {name: /Maria Santos/}).click();

  await pressButton(page, 'More actions');
  await page.getByRole('button', {name: /Deactivate/}).click();
  await pressButton(
    page.getByRole('dialog', {name: 'Deactivate Maria?'}),
    'Deactivate',
  );
  await page.getByRole('radio', {name: /Daniel Okafor/}).click();
  await pressButton(page, 'Reassign jobs');

  await expectText(page, '1 job moved to Daniel');
  await expectText(staffPage, 'Your account has been deactivated');
  expect(await api.request(owner, `GET /jobs/${job.id}`)).toMatchObject({
    status: 'assigned',
    assigneeName: 'Daniel Okafor',
  });
});

test('signing in restores a deleted business', async ({
  api,
  openApp,
  allowHttpStatus,
}) => {
  allowHttpStatus(401, 403);
  const owner = await api.createBusiness();
  const job = await api.createJob(owner);
  const {page} = await openApp(owner);
  await openSettings(page, /Delete account/);
  await fillFields(page, {Password: owner.password});
  await pressButton(page, 'Delete business');
  await expectText(page, 'Forgot password?');

  await signIn(page, owner);
  await pressButton(page, 'Restore business');

  await expectText(page, job.title);
});

test('an owner uploads a logo and saves a UK phone number', async ({
  api,
  openApp,
}) => {
  const owner = await api.createBusiness({tier: 'professional', country: 'GB'});
  const bytes = await sharp({
    create: {width: 800, height: 400, channels: 3, background: 'teal'},
  })
    .jpeg()
    .toBuffer();
  const {page, device} = await openApp(owner);
  await openSettings(page, /Business details/);
  await device.setPickedImage({name: 'logo.jpg', type: 'image/jpeg', bytes});

  await pressButton(page, 'Add logo');
  await expectText(page, 'Change logo');
  await fillFields(page, {Phone: '07400 123456'});
  await pressButton(page, 'Save');

  await expectText(page, 'Business details saved');
  const {business} = await api.request(owner, 'GET /me');
  const logo = await api.request(null, `GET ${business.logoUrl}`);
  expect(business.phone).toBe('+447400123456');
  expect(await sharp(logo).metadata()).toMatchObject({
    format: 'png',
    width: 512,
    height: 256,
  });
});
