const {createHash, randomUUID} = require('node:crypto');
const {moveNorth} = require('../dev/demo/town');
const {pressButton} = require('./support/accounts');
const {expect, test} = require('./support/fixtures');
const {
  arrangeCompletedJob,
  choosePdf,
  createReport,
  decodeQrCode,
  generateInApp,
  readPdfPages,
} = require('./support/reports');

const INTACT_VERDICT = 'All 2 items unchanged since capture';

const changeOneByte = bytes => {
  const copy = Buffer.from(bytes);
  copy[Math.floor(copy.length / 2)] ^= 1;
  return copy;
};

const alterObject = (storage, keyPart) => {
  const [key] = storage.listKeys(keyPart);
  storage.writeObject(key, changeOneByte(storage.readObject(key)));
};

const downloadPdf = (api, owner, report) =>
  api.request(owner, `GET ${report.pdfUrl}`);

const readNewReport = async (api, fixture) =>
  readPdfPages(
    await downloadPdf(api, fixture.owner, await createReport(api, fixture)),
  );

/** Opens the link of a new report with no account, and expects it to be intact. */
const visitNewReport = async (api, page) => {
  const fixture = await arrangeCompletedJob(api);
  const report = await createReport(api, fixture);
  await page.goto(report.verificationUrl);
  await expect(page.getByText(INTACT_VERDICT)).toBeVisible();
  return {...fixture, report};
};

const expectOnlyFailure = async (page, itemName) => {
  await expect(
    page.getByText('1 of 2 items failed the integrity check'),
  ).toBeVisible();
  await expect(
    page.getByRole('article').filter({hasText: 'Integrity failed'}),
  ).toHaveAccessibleName(itemName);
};

test('acceptance 11: Generate PDF, then Share, opens the share sheet with a PDF of all media and stamps', async ({
  api,
  openApp,
}) => {
  const {owner, job} = await arrangeCompletedJob(api, {
    notes: 'Door code 4821',
    note: 'Oven racks are drying by the sink.',
    media: ['before', 'after', 'after'].map((phase, index) => ({
      phase,
      accuracyM: 5 + index,
    })),
  });
  const {page, device} = await openApp(owner);

  await generateInApp(page);
  await pressButton(page, 'Share');

  const {type, bytes} = await device.waitForSharedFile();
  const pages = await readPdfPages(bytes);
  const text = pages.join(' ');
  expect(type).toBe('application/pdf');
  for (const fact of [
    'Brightside Cleaning',
    'Move-out deep clean',
    'Hannah Reyes',
    '418 Alder Street',
    'Maria Santos',
    'Started',
    'Duration',
    'Oven racks are drying by the sink.',
    'All 3 items unchanged since capture',
    'Page 1 of 2',
  ]) {
    expect(pages[0]).toContain(fact);
  }
  expect(job.media).toHaveLength(3);
  for (const {stampText} of job.media) {
    expect(text).toContain(`Verified ${stampText}`);
  }
  expect(text).not.toContain('Door code');
});

test('the QR code on the rendered page opens the verification page', async ({
  api,
  openApp,
  page: customerPage,
}) => {
  const {owner} = await arrangeCompletedJob(api);
  const {page} = await openApp(owner);

  await customerPage.goto(await decodeQrCode(await generateInApp(page)));

  await expect(customerPage.getByRole('heading', {level: 1})).toHaveText(
    'Move-out deep clean',
  );
  await expect(customerPage.getByText(INTACT_VERDICT)).toBeVisible();
});

test('verification: one changed byte of a stored photo is reported', async ({
  api,
  page,
  storage,
}) => {
  const {job} = await visitNewReport(api, page);

  alterObject(storage, `${job.media[0].id}/original`);
  await page.reload();

  await expectOnlyFailure(page, 'Before 1');
});

test('verification: one changed coordinate in a row is reported', async ({
  api,
  page,
  runSql,
}) => {
  const {job} = await visitNewReport(api, page);

  await runSql('UPDATE media SET lat = lat + 0.00001 WHERE id = $1', [
    job.media[1].id,
  ]);
  await page.reload();

  await expectOnlyFailure(page, 'After 1');
});

test('verification: one changed byte of the PDF is reported', async ({
  api,
  page,
  storage,
}) => {
  const {owner, report} = await visitNewReport(api, page);
  const pdf = await downloadPdf(api, owner, report);
  await choosePdf(page, pdf);
  await expect(page.getByText('This is the PDF that was issued')).toBeVisible();

  await test.step("in the customer's copy", async () => {
    await choosePdf(page, changeOneByte(pdf));
    await expect(page.getByText("This isn't the PDF")).toBeVisible();
  });

  await test.step('in the stored copy', async () => {
    alterObject(storage, report.id);
    await page.reload();
    await expect(page.getByText('The stored PDF failed')).toBeVisible();
  });
});

test('the customer downloads an original with the hash from the phone', async ({
  api,
  page,
}) => {
  const {job} = await visitNewReport(api, page);

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('link', {name: 'Download the original: After 1'}).click(),
  ]);

  const chunks = await (await download.createReadStream()).toArray();
  const hash = createHash('sha256').update(Buffer.concat(chunks));
  expect(hash.digest('hex')).toBe(job.media[1].sha256);
});

test('the customer plays a stamped clip', async ({api, page}) => {
  const fixture = await arrangeCompletedJob(api, {
    media: [{phase: 'before'}, {phase: 'after', kind: 'video'}],
  });
  const getVideoState = async () =>
    (await api.request(fixture.owner, `GET /jobs/${fixture.job.id}`)).media[1]
      .processingState;
  await expect.poll(getVideoState, {timeout: 60_000}).toBe('ready');
  await page.goto((await createReport(api, fixture)).verificationUrl);

  const video = page.locator('video');
  await video.evaluate(element => element.play());

  await expect(video).toHaveJSProperty('ended', true);
});

test('the PDF prints accented, Cyrillic and markup characters literally', async ({
  api,
}) => {
  const title = 'Küche *#1* $5 <b> @home _a_ `b` \\n';
  const note = 'Уборка завершена. #panic("x") // = [y]';
  const fixture = await arrangeCompletedJob(api, {title, note});

  const [firstPage] = await readNewReport(api, fixture);

  expect(firstPage).toContain(title);
  expect(firstPage).toContain(note);
});

test('the PDF lists a missing file as failed and counts deleted items', async ({
  api,
  storage,
}) => {
  const fixture = await arrangeCompletedJob(api);
  const {id, jobId, kind, phase, sha256, stampText} = fixture.job.media[0];
  storage.listKeys(id).forEach(storage.deleteObject);
  await api.request(fixture.staff, `POST /media/${randomUUID()}/deletion`, {
    ...{jobId, kind, phase, sha256},
    occurredAt: fixture.job.startedAt,
  });

  const pages = await readNewReport(api, fixture);

  expect(pages[0]).toContain('1 of 2 items failed the integrity check');
  expect(pages[0]).toContain('1 item was deleted during the job.');
  expect(pages[1]).toContain(`Integrity failed ${stampText}`);
});

test('the owner confirms their address and e-mails the report', async ({
  api,
  openApp,
  allowHttpStatus,
  mail,
}) => {
  const customerEmail = `${randomUUID()}@customer.example`;
  const {owner, job} = await arrangeCompletedJob(api, {customerEmail});
  const {page} = await openApp(owner);
  allowHttpStatus(403);
  await generateInApp(page);

  for (const name of ['E-mail to customer', 'Send', 'Send code']) {
    await pressButton(page, name);
  }
  const {body} = await mail.waitForMessage(owner.email);
  await page
    .getByLabel('Code', {exact: true})
    .fill(body.match(/^\w{4}-\w{4}/m)[0].replace('-', ''));
  await pressButton(page, 'Confirm');

  const message = await mail.waitForMessage(customerEmail, /Job report/);
  const {items} = await api.request(owner, `GET /jobs/${job.id}/reports`);
  expect(message.body).toContain(items[0].verificationUrl);
  expect(message.body).toContain('application/pdf');
});

test('a revoked link stops working', async ({
  api,
  openApp,
  page: customerPage,
}) => {
  const {owner} = await visitNewReport(api, customerPage);
  const {page} = await openApp(owner);
  await page.getByText('Move-out deep clean').click();

  for (const name of [/^Report 1/, /^Verification link/, /Revoke link/]) {
    await pressButton(page, name);
  }
  await pressButton(page, 'Revoke link');
  await expect(page.getByText('QR code were revoked')).toBeVisible();

  await customerPage.reload();
  await expect(customerPage.getByText('This link was revoked')).toBeVisible();
});

test('the owner marks an off-site photo as reviewed', async ({
  api,
  openApp,
}) => {
  const {owner, staff, job} = await arrangeCompletedJob(api);
  const site = {lat: job.siteLat, lon: job.siteLon};
  await api.uploadMedia(staff, job, moveNorth(site, 500));
  const {page} = await openApp(owner);

  await pressButton(page, 'To review: 1');
  await expect(
    page.getByText(/^Taken (499|500) m from the job site/),
  ).toBeVisible();
  await pressButton(page, 'Mark as reviewed');
  await pressButton(page, 'Back to jobs');

  await expect(page.getByRole('button', {name: 'To review: 0'})).toBeVisible();
});
