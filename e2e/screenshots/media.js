const {findAddress, moveNorth} = require('../../dev/demo/town');
const {
  alterStoredOriginal,
  createJobWithMedia,
  openMediaItem,
} = require('../support/media');
const {captureState, expect} = require('../support/screenshots');

const PAIRS = ['before', 'after'].flatMap(phase =>
  ['kitchen', 'livingRoom', 'bathroom'].map(scene => ({phase, scene})),
);
const PORTRAIT = {size: {width: 960, height: 1280}};

/** `finishState` receives the fixtures, `page`, `device` and `job`, with the item open. */
const captureItem = (stateName, media, tileName, finishState) =>
  captureState(stateName, async fixtures => {
    const {owner, job} = await createJobWithMedia(fixtures.api, media);
    const app = await fixtures.openApp(owner);
    await openMediaItem(app.page, tileName);
    await finishState?.({...fixtures, ...app, job});
  });

const pressButton = (page, name) => page.getByRole('button', {name}).click();

const showProcessingState = async ({page, runSql, job}, state, text) => {
  await expect(page.getByRole('button', {name: 'Play video'})).toBeVisible();
  await runSql(
    'UPDATE media SET processing_state = $2, thumbnail_sha256 = NULL, stamped_sha256 = NULL WHERE job_id = $1',
    [job.id, state],
  );
  await pressButton(page, 'Check integrity again');
  await expect(page.getByText(text).last()).toBeVisible();
  await expect(page.getByText('Checked just now')).toBeHidden();
};

captureItem('item', PAIRS, 'After 1 of 3');

captureItem('item-portrait', [PORTRAIT], 'Before 1 of 1');

captureItem(
  'item-flagged',
  [
    {
      ...moveNorth(findAddress('418 Alder Street'), 500),
      scene: 'patio',
      address: null,
      isMockLocation: true,
    },
  ],
  'Before 1 of 1',
);

captureItem(
  'item-failed',
  [{}],
  'Before 1 of 1',
  async ({page, storage, job}) => {
    alterStoredOriginal(storage, job.media[0].id);
    await pressButton(page, 'Check integrity again');
    await expect(page.getByText('rely on this item')).toBeVisible();
  },
);

captureItem(
  'item-check-unavailable',
  [{}],
  'Before 1 of 1',
  async ({page, device}) => {
    await device.failRoute('POST /media/{id}/integrity-check', {
      status: 503,
      code: 'service_unavailable',
    });
    await pressButton(page, 'Check integrity again');
    await expect(page.getByText("Couldn't check")).toBeVisible();
  },
);

captureItem('zoom', [{}], 'Before 1 of 1', ({page}) =>
  pressButton(page, 'View full screen'),
);

captureItem('video', [{kind: 'video'}], 'Before 1 of 1', ({page}) =>
  expect(page.getByRole('button', {name: 'Play video'})).toBeVisible(),
);

captureItem('video-stamping', [{kind: 'video'}], 'Before 1 of 1', context =>
  showProcessingState(context, 'stamping', 'Adding stamp'),
);

captureItem('video-failed', [{kind: 'video'}], 'Before 1 of 1', context =>
  showProcessingState(context, 'failed', "The stamp couldn't be added"),
);

captureItem('compare', PAIRS, 'After 1 of 3', ({page}) =>
  pressButton(page, 'Compare before and after'),
);

captureItem(
  'compare-portrait',
  [PORTRAIT, {...PORTRAIT, phase: 'after'}],
  'After 1 of 1',
  ({page}) => pressButton(page, 'Compare before and after'),
);
