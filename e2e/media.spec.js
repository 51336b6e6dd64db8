const {
  createJobWithMedia,
  openMediaItem,
  alterStoredOriginal,
} = require('./support/media');
const {test, expect} = require('./support/fixtures');

const LATITUDE_DEGREES_PER_500_M = 0.004497;

const findHeading = (page, name) => page.getByRole('heading', {name});
const findVisibleText = (page, text) =>
  page.getByText(text, {exact: true}).filter({visible: true});

test('acceptance 8: an item captured 500 m from the site shows "Off-site" to the owner', async ({
  api,
  openApp,
}) => {
  const {owner, staff, job} = await createJobWithMedia(api, []);
  await api.uploadMedia(staff, job, {
    lat: job.siteLat + LATITUDE_DEGREES_PER_500_M,
  });
  const {page} = await openApp(owner);

  await openMediaItem(page, 'Before 1 of 1');

  await expect(findVisibleText(page, 'Off-site')).toBeVisible();
  await expect(page.getByText('Taken 500 m from the job site.')).toBeVisible();
});

test('acceptance 10: a file altered on the server shows "Integrity failed" after the check', async ({
  api,
  openApp,
  storage,
}) => {
  const {owner, job} = await createJobWithMedia(api, [{}]);
  const {page} = await openApp(owner);
  await openMediaItem(page, 'Before 1 of 1');
  await expect(findVisibleText(page, 'Unchanged since capture')).toBeVisible();
  alterStoredOriginal(storage, job.media[0].id);

  await page.getByRole('button', {name: 'Check integrity again'}).click();

  await expect(findVisibleText(page, 'Integrity failed')).toHaveCSS(
    'color',
    'rgb(197, 9, 9)',
  );
});

test('swiping moves between items, and zoom enlarges the photo', async ({
  api,
  openApp,
}) => {
  const {owner} = await createJobWithMedia(api, [{}, {}, {phase: 'after'}]);
  const {page} = await openApp(owner);
  await openMediaItem(page, 'Before 2 of 2');
  await expect(page.getByRole('img', {name: /^Photo stamped/})).toBeInViewport({
    ratio: 0.99,
  });

  await page.getByTestId('media-pager').hover();
  await page.mouse.wheel(page.viewportSize().width, 0);
  await expect(findHeading(page, 'After · 1 of 1')).toBeVisible();
  await page.getByRole('button', {name: 'View full screen'}).click();
  await page.getByTestId('zoomed-photo').dblclick({delay: 30});

  await expect(page.getByTestId('zoomed-photo')).toHaveCSS(
    'transform',
    /^matrix\(2\.5,/,
  );
});

test('dragging moves the divider between the before and after photos', async ({
  api,
  openApp,
}) => {
  const {owner} = await createJobWithMedia(api, [{}, {phase: 'after'}]);
  const {page} = await openApp(owner);
  await openMediaItem(page, 'After 1 of 1');
  await page.getByRole('button', {name: 'Compare before and after'}).click();
  const slider = page.getByRole('slider');
  await slider.hover();
  const {x, y, width, height} = await slider.boundingBox();

  await page.mouse.down();
  await page.mouse.move(x + width * 0.8, y + height / 2, {steps: 5});
  await page.mouse.up();

  await expect(slider).toHaveAttribute('aria-valuenow', '80');
});

test('an uploaded video is stamped and then plays', async ({api, openApp}) => {
  const {owner} = await createJobWithMedia(api, [{kind: 'video'}]);
  const {page} = await openApp(owner);
  await openMediaItem(page, 'Before 1 of 1');

  await page.getByRole('button', {name: 'Play video'}).click({timeout: 60_000});

  const video = page.getByTestId('video-player').locator('video');
  await video.evaluate(element => element.play());
  await expect
    .poll(() => video.evaluate(({currentTime}) => currentTime))
    .toBeGreaterThan(0);
});
