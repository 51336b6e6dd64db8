const pressSheetButton = (page, title, name) =>
  page.getByRole('dialog', {name: title}).getByRole('button', {name}).click();

/** Opens the select field `label` and chooses the option `name`. */
const chooseOption = async (page, label, name) => {
  await page.getByRole('button', {name: new RegExp(`^${label}`)}).click();
  await pressSheetButton(page, label, name);
};

module.exports = {chooseOption, pressSheetButton};
