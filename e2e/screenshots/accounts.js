const sharp = require('sharp');
const {
  createFullTeam,
  expectText,
  fillFields,
  inviteStaff,
  openSettings,
  openTab,
  pressButton,
  signIn,
} = require('../support/accounts');
const {captureState, expect} = require('../support/screenshots');

const LONG_NAME =
  'Maximiliana Guadalupe Fernández de Córdoba y Villaseñor-Etxeberria de los Santos';
const LOGO_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="256" height="256">
  <circle cx="128" cy="128" r="100" fill="#0B7A75"/>
  <path d="M128 60l18 50 50 18-50 18-18 50-18-50-50-18 50-18z" fill="#F5CD47"/>
</svg>`;

const openStaffTab = async (openApp, owner, options) => {
  const app = await openApp(owner, options);
  await openTab(app.page, 'Staff');
  return app;
};

const expirePlan = (runSql, owner) =>
  runSql(
    "UPDATE businesses SET plan_expires_at = now() - interval '2 days' WHERE id = $1",
    [owner.profile.business.id],
  );

/** Declares a screen that an owner reaches from a row of Settings. */
const captureSettingsRow = (stateName, rowName, expectedText) =>
  captureState(stateName, async ({api, openApp}) => {
    const {page} = await openApp(await api.createBusiness());
    await openSettings(page, rowName);
    await expectText(page, expectedText);
  });

captureState('sign-in', async ({openApp}) => {
  await expectText((await openApp()).page, 'Forgot password?');
});

captureState('sign-in-error', async ({openApp, allowHttpStatus}) => {
  allowHttpStatus(401);
  const {page} = await openApp();
  await signIn(page, {email: 'nobody@fieldseal.example', password: 'password'});
  await expectText(page, 'The e-mail or password is wrong.');
});

captureState('sign-in-restore', async ({api, openApp, allowHttpStatus}) => {
  allowHttpStatus(403);
  const owner = await api.createBusiness();
  await api.request(owner, 'POST /me/deletion', {password: owner.password});
  const {page} = await openApp();
  await signIn(page, owner);
  await expectText(page, 'Restore your business?');
});

captureState('sign-up-errors', async ({openApp}) => {
  const {page} = await openApp();
  await page.getByRole('button', {name: /Sign up your business/}).click();
  await fillFields(page, {
    'Your name': 'Olivia Bennett',
    'Business name': 'Brightside Cleaning',
    'E-mail': 'olivia@',
    Password: 'short',
  });
  await pressButton(page, 'Create account');
  await expectText(page, 'Use at least 8 characters');
});

captureState('redeem-invite', async ({openApp}) => {
  const {page} = await openApp();
  await page.getByRole('button', {name: /Join with an invite code/}).click();
  await fillFields(page, {'Invite code': 'K7M2P'});
});

captureState('password-reset', async ({openApp}) => {
  const {page} = await openApp();
  await fillFields(page, {'E-mail': 'nobody@fieldseal.example'});
  await pressButton(page, 'Forgot password?');
  await pressButton(page, 'Send code');
  await expectText(page, 'Check your e-mail');
});

captureSettingsRow('settings-owner', undefined, 'Business details');
captureSettingsRow('settings-theme', /Theme/, 'Dark');
captureSettingsRow('email-confirmation', /^Confirm$/, 'Send code');
captureSettingsRow('profile', /Profile/, 'You sign in with this address');
captureSettingsRow('change-password', /Change password/, 'Current password');
captureSettingsRow('delete-account', /Delete account/, 'Access ends now');
captureSettingsRow('plan', /Plan/, '0 of 3 seats');

captureState('settings-staff', async ({api, openApp}) => {
  const staff = await api.createStaff(await api.createBusiness(), {
    name: LONG_NAME,
  });
  const {page} = await openApp(staff, {
    settings: {locationPermission: 'blocked'},
  });
  await openTab(page, 'Settings');
  await expectText(page, 'Blocked');
});

captureState('business-details', async ({api, openApp}) => {
  const {page, device} = await openApp(
    await api.createBusiness({tier: 'professional'}),
  );
  await openSettings(page, /Business details/);
  const bytes = await sharp(Buffer.from(LOGO_SVG)).png().toBuffer();
  await device.setPickedImage({name: 'logo.png', type: 'image/png', bytes});
  await pressButton(page, 'Add logo');
  await expectText(page, 'Change logo');
});

captureState('business-time-zone', async ({api, openApp}) => {
  const {page} = await openApp(await api.createBusiness());
  await openSettings(page, /Business details/);
  await pressButton(page, 'Time zone');
  await expectText(page, 'Abidjan, Africa');
});

captureState('plan-expired-requested', async ({api, openApp, runSql}) => {
  const owner = await api.createBusiness({tier: 'professional'});
  await expirePlan(runSql, owner);
  await api.request(owner, 'POST /plan/upgrade-requests', {
    tier: 'professional',
  });
  const {page} = await openApp(owner);
  await openSettings(page, /^Plan/);
  await page.getByText(/We've received your request/).scrollIntoViewIfNeeded();
});

captureState('staff', async ({loadDemo, openApp}) => {
  const {page} = await openStaffTab(openApp, (await loadDemo()).owner);
  await expectText(page, /min this week/);
});

captureState('staff-empty', async ({api, openApp}) => {
  const {page} = await openStaffTab(openApp, await api.createBusiness());
  await expectText(page, 'Invite your first staff member');
});

captureState('staff-loading', async ({api, openApp}) => {
  const {page} = await openStaffTab(openApp, await api.createBusiness(), {
    pausedRoutes: ['GET /staff'],
  });
  await expect(page.getByRole('progressbar', {name: 'Loading'})).toBeVisible();
});

captureState('staff-error', async ({api, openApp}) => {
  const {page} = await openStaffTab(openApp, await api.createBusiness(), {
    failedRoutes: ['GET /staff'],
  });
  await expectText(page, 'Retry');
});

captureState('staff-expired-offline', async ({api, openApp, runSql}) => {
  const owner = await api.createBusiness({tier: 'professional'});
  await api.createStaff(owner, {name: LONG_NAME});
  for (const name of ['noor', 'samuel.whitfield', 'ines']) {
    await api.request(owner, 'POST /invites', {
      email: `${name}@fieldseal.example`,
    });
  }
  await expirePlan(runSql, owner);
  const {page, device} = await openStaffTab(openApp, owner);
  await expectText(page, '4 of 3 seats');
  await device.setConnected(false);
});

captureState('staff-invite-form', async ({api, openApp}) => {
  const {page} = await openStaffTab(openApp, await api.createBusiness());
  await pressButton(page, 'Invite staff');
  await expectText(page, 'Their e-mail');
});

captureState('staff-invite-code', async ({api, openApp}) => {
  const {page} = await openStaffTab(openApp, await api.createBusiness());
  await inviteStaff(page, 'noor@fieldseal.example');
});

captureState('staff-upgrade-prompt', async ({api, openApp}) => {
  const {page} = await openStaffTab(openApp, await createFullTeam(api));
  await expectText(page, '3 of 3 seats');
  await pressButton(page, 'Invite staff');
  await expectText(page, 'All your seats are taken');
});

for (const [stateName, actionName, expectedText] of [
  ['staff-deactivation', /Deactivate/, 'The shift ends now'],
  ['staff-reassignment', /Reassign open jobs/, 'Who takes over'],
]) {
  captureState(stateName, async ({loadDemo, openApp}) => {
    const {page} = await openStaffTab(openApp, (await loadDemo()).owner);
    await page.getByRole('button', {name: /Maria Santos/}).click();
    await pressButton(page, 'More actions');
    await page.getByRole('button', {name: actionName}).click();
    await expectText(page, expectedText);
  });
}
