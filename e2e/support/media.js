/** Steps that the media tests and screenshots share. */
const {expect} = require('@playwright/test');

/** @param {object[]} media Options of `api.uploadMedia`, one element per item. */
const createJobWithMedia = async (api, media) => {
  const owner = await api.createBusiness();
  const staff = await api.createStaff(owner);
  const job = await api.createStartedJob(owner, {assignee: staff, media});
  return {owner, staff, job};
};

/**
 * Goes from the owner's Jobs tab to an item of "Move-out deep clean".
 *
 * @param {string} tileName Such as `Before 1 of 3`.
 */
const openMediaItem = async (page, tileName) => {
  await page
    .getByRole('button', {name: /Move-out deep clean/})
    .first()
    .click();
  await page.getByRole('button', {name: tileName}).click();
  await expect(
    page.getByRole('heading', {name: tileName.replace(' ', ' · ')}),
  ).toBeVisible();
};

/** Changes one byte near the end of the file, where a JPEG stays decodable. */
const alterStoredOriginal = (storage, mediaId) => {
  const [key] = storage.listKeys(`${mediaId}/original`);
  const bytes = storage.readObject(key);
  bytes[bytes.length - 3] = bytes.at(-3) === 0 ? 1 : 0;
  storage.writeObject(key, bytes);
};

module.exports = {alterStoredOriginal, createJobWithMedia, openMediaItem};
