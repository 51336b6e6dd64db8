const {randomUUID} = require('node:crypto');
const {expect} = require('./fixtures');

const CODE_PATTERN = /^[A-Z\d]{4}-[A-Z\d]{4}/m;
const PASSWORD = 'a long enough password';

const createEmail = () => `${randomUUID().slice(0, 8)}@fieldseal.example`;

const pressButton = (scope, name) =>
  scope.getByRole('button', {name, exact: true}).click();

/** Screens lower in the stack stay in the DOM, and can have fields of the same name. */
const fillFields = async (scope, textsByLabel) => {
  for (const [label, text] of Object.entries(textsByLabel)) {
    await scope
      .getByLabel(label, {exact: true})
      .filter({visible: true})
      .fill(text);
  }
};

const expectText = (scope, text) =>
  expect(scope.getByText(text).filter({visible: true}).first()).toBeVisible();

const signIn = async (page, {email, password}) => {
  await fillFields(page, {'E-mail': email, Password: password});
  await pressButton(page, 'Sign in');
};

const signUp = async (page, {name, businessName, email}) => {
  await page.getByRole('button', {name: 'Sign up your business'}).click();
  await fillFields(page, {
    'Your name': name,
    'Business name': businessName,
    'E-mail': email,
    Password: PASSWORD,
  });
  await pressButton(page, 'Create account');
};

const redeemInvite = async (page, {code, email, name, businessName}) => {
  await page.getByRole('button', {name: 'Join with an invite code'}).click();
  await fillFields(page, {'Invite code': code, 'E-mail': email});
  await pressButton(page, 'Continue');
  await expectText(page, `Join ${businessName}`);
  await fillFields(page, {'Your name': name, Password: PASSWORD});
  await pressButton(page, 'Join team');
};

const openTab = (page, name) => page.getByRole('tab', {name}).click();

/** @param {RegExp} [rowName] The row of an owner's Settings to open. */
const openSettings = async (page, rowName) => {
  await pressButton(page, 'Settings');
  if (rowName) {
    await page.getByRole('button', {name: rowName}).click();
  }
};

/** Resolves to the sheet that shows the code. */
const inviteStaff = async (page, email) => {
  await pressButton(page, 'Invite staff');
  await fillFields(page, {'Their e-mail': email});
  await pressButton(page, 'Create invite');
  const sheet = page.getByRole('dialog', {name: 'Invite created'});
  await expect(sheet).toBeVisible();
  return sheet;
};

/** Resolves to the owner of a business on Basic with every seat taken. */
const createFullTeam = async api => {
  const owner = await api.createBusiness();
  for (const name of ['Maria Santos', 'Daniel Okafor', 'Jun Li']) {
    await api.createStaff(owner, {name});
  }
  return owner;
};

module.exports = {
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
};
