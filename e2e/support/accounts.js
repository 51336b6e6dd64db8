const {expect} = require('./fixtures');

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
  createFullTeam,
  expectText,
  fillFields,
  inviteStaff,
  openSettings,
  openTab,
  pressButton,
  signIn,
};
