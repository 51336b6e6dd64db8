const {moveNorth} = require('../../dev/demo/town');
const {pressButton} = require('../support/accounts');
const {
  arrangeCompletedJob,
  choosePdf,
  createReport,
  generateInApp,
} = require('../support/reports');
const {captureState, expect} = require('../support/screenshots');

const JOB_FIELDS = {
  customerEmail: 'hannah.reyes@example.com',
  note: 'All rooms are done. The oven racks are drying by the sink.',
  media: ['before', 'after'].flatMap(phase =>
    ['kitchen', 'bathroom'].map(scene => ({phase, scene})),
  ),
};

/** Opens a new report in the app, presses `buttonNames` and waits for `text`. */
const captureReport = (stateName, buttonNames, text, fields) =>
  captureState(`report-${stateName}`, async ({api, openApp}) => {
    const {owner} = await arrangeCompletedJob(api, {...JOB_FIELDS, ...fields});
    const {page} = await openApp(owner);
    await generateInApp(page);
    for (const name of buttonNames) {
      await pressButton(page, name);
    }
    await expect(page.getByText(text).last()).toBeVisible();
  });

const REVOCATION = [/^Verification link/, /Revoke link/, 'Revoke link'];

captureReport('preview', [], 'Active');
captureReport('actions', ['Back'], 'Report 1');
captureReport('versions', ['Version 1'], 'Generate a new version');
captureReport('link', [/^Verification link/], 'Share link');
captureReport('revoked', REVOCATION, 'QR code were revoked');
captureReport('email', ['E-mail to customer'], 'Replies come to you');
captureReport('email-missing', ['E-mail to customer'], 'No e-mail address', {
  customerEmail: null,
});

captureState('report-loading', async ({api, openApp}) => {
  const {owner} = await arrangeCompletedJob(api);
  const {page} = await openApp(owner, {
    pausedRoutes: ['GET /reports/{id}/pdf'],
  });
  await page.getByText('Move-out deep clean').click();
  await pressButton(page, 'Generate PDF');
  await expect(page.getByText('Verification link')).toBeVisible();
});

captureState('report-offline', async ({api, openApp}) => {
  const fixture = await arrangeCompletedJob(api);
  await createReport(api, fixture);
  const {page, device} = await openApp(fixture.owner);
  await page.getByText('Move-out deep clean').click();
  await expect(page.getByText('Report 1')).toBeVisible();
  await device.setConnected(false);
  await pressButton(page, /^Report 1/);
  await expect(page.getByText('Reports need a connection')).toBeVisible();
});

const openReviewList = async (openApp, owner) => {
  const {page} = await openApp(owner);
  await pressButton(page, /^To review/);
  return page;
};

captureState('review', async ({loadDemo, openApp}) => {
  const page = await openReviewList(openApp, (await loadDemo()).owner);
  await expect(page.getByText('Mark as reviewed').first()).toBeVisible();
});

captureState('review-marked', async ({api, openApp}) => {
  const {owner, staff, job} = await arrangeCompletedJob(api);
  const position = moveNorth({lat: job.siteLat, lon: job.siteLon}, 2400);
  await api.uploadMedia(staff, job, {...position, isMockLocation: true});
  await api.uploadMedia(staff, job, position);
  const page = await openReviewList(openApp, owner);
  await page.getByText('Mark as reviewed').first().click();
  await expect(page.getByText('Undo')).toBeVisible();
});

captureState('review-empty', async ({api, openApp}) => {
  const {owner} = await arrangeCompletedJob(api);
  const page = await openReviewList(openApp, owner);
  await expect(page.getByText('Nothing to review')).toBeVisible();
});

/** `changeData` runs before the visit and `usePage` after it. */
const capturePublicPage = (stateName, {changeData, usePage} = {}) =>
  captureState(`public-${stateName}`, async fixtures => {
    const {api, openApp} = fixtures;
    const fixture = await arrangeCompletedJob(api, JOB_FIELDS);
    const report = await createReport(api, fixture);
    await changeData?.({...fixtures, ...fixture, report});
    const {page, device} = await openApp();
    // The public page has no preview controls, and takes its text size from the browser.
    device.updateSettings = ({fontScale}) =>
      page.evaluate(scale => {
        document.documentElement.style.fontSize = `${scale * 100}%`;
      }, fontScale);
    await page.goto(report.verificationUrl);
    // The screenshot waits for every image, those below the fold too.
    await page
      .locator('img')
      .evaluateAll(images =>
        images.forEach(image => (image.loading = 'eager')),
      );
    await usePage?.(page);
  });

const scrollTo = locator =>
  locator.evaluate(element => element.scrollIntoView());

capturePublicPage('intact');
capturePublicPage('items', {
  changeData: ({runSql, job}) =>
    runSql('UPDATE media SET lat = 0 WHERE id = $1', [job.media[2].id]),
  usePage: page => scrollTo(page.getByText('Before and after')),
});
capturePublicPage('pdf-mismatch', {
  usePage: async page => {
    await choosePdf(page, Buffer.from('%PDF-1.7'));
    await scrollTo(page.getByText('Check your PDF'));
  },
});
capturePublicPage('failed', {
  changeData: ({storage, job, report}) =>
    [report.id, job.media[0].id]
      .flatMap(storage.listKeys)
      .filter(key => !key.includes('thumbnail'))
      .forEach(storage.deleteObject),
});
capturePublicPage('archived', {
  changeData: ({runSql, job}) =>
    runSql("UPDATE jobs SET completed_at = '2020-01-01' WHERE id = $1", [
      job.id,
    ]),
});
capturePublicPage('revoked', {
  changeData: ({api, owner, report, allowHttpStatus}) => {
    allowHttpStatus(410);
    return api.request(owner, `POST /reports/${report.id}/revocation`);
  },
});
