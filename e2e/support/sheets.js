const {expect} = require('@playwright/test');

/** Resolves once the sheet has closed, because its buttons stay in the page while it slides out. */
const pressSheetButton = async (page, title, name) => {
  const sheet = page.getByRole('dialog', {name: title, exact: true});
  await sheet.getByRole('button', {name}).click();
  await expect(sheet).toBeHidden();
};

/** Opens the select field `label` and chooses the option `name`. */
const chooseOption = async (page, label, name) => {
  await page.getByRole('button', {name: new RegExp(`^${label}`)}).click();
  await pressSheetButton(page, label, name);
};

module.exports = {chooseOption, pressSheetButton};
