const {
  CODE_PATTERN,
  createEmail,
  expectText,
  fillFields,
  inviteStaff,
  openTab,
  pressButton,
  redeemInvite,
  signUp,
} = require('./support/accounts');
const {expect, test} = require('./support/fixtures');
const {choosePdf, generatePdf, readPdfPages} = require('./support/reports');
const {chooseOption} = require('./support/sheets');
const {capturePhoto, getButton, openJob} = require('./support/staffPhone');

/** Hundreds of kilometers from the imported addresses. */
const SITE_POSITION = {lat: 43.58642, lon: -119.05411};
const SITE_ADDRESS = 'Whitfield Farm, north barn';
const BUSINESS_NAME = 'High Desert Repairs';
const STAFF_NAME = 'Jun Li';
const CUSTOMER_NAME = 'Tom Whitfield';
const JOB_TITLE = 'Barn kitchen refit';
const COMPLETION_NOTE = 'Let the sealant dry until tomorrow.';
const INTACT_VERDICT = 'All 2 items unchanged since capture';

/** Resolves to the code that the owner reads on screen. */
const createInvite = async (page, email) => {
  await openTab(page, 'Staff');
  const sheet = await inviteStaff(page, email);
  const code = await sheet.getByText(CODE_PATTERN).textContent();
  await pressButton(sheet, 'Done');
  return code;
};

const addCustomer = async page => {
  await openTab(page, 'Customers');
  await pressButton(page, 'New customer');
  await fillFields(page, {Name: CUSTOMER_NAME});
  await pressButton(page, 'Save customer');
  await expectText(page, 'Job history');
  await pressButton(page, 'Back');
  await expectText(page, CUSTOMER_NAME);
};

const createJob = async page => {
  await openTab(page, 'Jobs');
  await pressButton(page, 'New job');
  await fillFields(page, {Title: JOB_TITLE});
  await chooseOption(page, 'Customer', CUSTOMER_NAME);
  await fillFields(page, {'Site address': SITE_ADDRESS});
  await expectText(
    page,
    'No match. Keep the address as you typed it and set its pin.',
  );
  await pressButton(page, 'My position');
  await expectText(page, 'Pin at 43.58642, -119.05411');
  await chooseOption(page, 'Staff', STAFF_NAME);
  await pressButton(page, 'Save job');
  await expectText(page, `Assigned to ${STAFF_NAME}`);
};

const startShiftAndJob = async page => {
  await page.getByRole('switch', {name: 'Shift'}).click();
  await pressButton(page, 'Agree and start shift');
  await openJob(page, JOB_TITLE);
  await pressButton(page, 'Start job');
};

const completeJob = async page => {
  await capturePhoto(page, 'before');
  await capturePhoto(page, 'after');
  await pressButton(page, 'Complete');
  await fillFields(page, {'Note for the customer': COMPLETION_NOTE});
  await pressButton(page, 'Complete job');
};

const checkItemIntegrity = async page => {
  await pressButton(page, 'After 1 of 1, Verified');
  await expectText(page, 'Address unavailable');
  await pressButton(page, 'Check integrity again');
  await expectText(page, 'Checked just now. Nothing has changed.');
  await pressButton(page, 'Back');
};

/** Resolves to the URL in the shared message. */
const shareLink = async ({page, device}) => {
  await page.getByRole('button', {name: 'Verification link'}).click();
  await page.getByRole('button', {name: 'Share link'}).click();
  const listTexts = async () => (await device.getActivity()).sharedTexts;
  await expect.poll(listTexts).toHaveLength(1);
  const [{message}] = await listTexts();
  return message.match(/http\S+/)[0];
};

test('a new business proves its first job in a place without address data', async ({
  openApp,
  page: customerPage,
}) => {
  test.slow();
  const owner = await openApp(null, {settings: SITE_POSITION});
  const staff = await openApp(null, {settings: SITE_POSITION});

  await test.step('the owner signs up', async () => {
    await signUp(owner.page, {
      name: 'Olivia Bennett',
      businessName: BUSINESS_NAME,
      email: createEmail(),
    });
    await expectText(owner.page, 'Create your first job');
  });

  await test.step('a staff member joins by invite', async () => {
    const email = createEmail();
    await redeemInvite(staff.page, {
      code: await createInvite(owner.page, email),
      email,
      name: STAFF_NAME,
      businessName: BUSINESS_NAME,
    });
    await expectText(staff.page, 'No jobs assigned');
    await expectText(owner.page, STAFF_NAME);
  });

  await test.step('the owner adds a customer and assigns a job', async () => {
    await addCustomer(owner.page);
    await createJob(owner.page);
    await expectText(staff.page, JOB_TITLE);
  });

  await test.step('the owner sees the work arrive live', async () => {
    await startShiftAndJob(staff.page);
    await expectText(owner.page, 'Started by Jun');
    await completeJob(staff.page);
    await expectText(owner.page, 'Completed by Jun');
    await expectText(owner.page, COMPLETION_NOTE);
    await expectText(owner.page, INTACT_VERDICT);
    await expect(
      getButton(owner.page, 'Before 1 of 1, Verified'),
    ).toBeVisible();
  });

  await test.step('the owner checks an item', () =>
    checkItemIntegrity(owner.page));

  const pdf = await test.step('the owner shares the PDF', async () => {
    await generatePdf(owner.page);
    await pressButton(owner.page, 'Share');
    const {bytes} = await owner.device.waitForSharedFile();
    const text = (await readPdfPages(bytes)).join(' ');
    for (const expectedText of [
      BUSINESS_NAME,
      JOB_TITLE,
      CUSTOMER_NAME,
      SITE_ADDRESS,
      STAFF_NAME,
      COMPLETION_NOTE,
      INTACT_VERDICT,
      '43.58642, -119.05411 ±6 m · Address unavailable',
    ]) {
      expect(text).toContain(expectedText);
    }
    return bytes;
  });

  await test.step('the customer verifies the job and the PDF', async () => {
    await customerPage.goto(await shareLink(owner));
    await expect(customerPage.getByRole('heading', {level: 1})).toHaveText(
      JOB_TITLE,
    );
    await expectText(customerPage, INTACT_VERDICT);
    await choosePdf(customerPage, pdf);
    await expectText(customerPage, 'This is the PDF that was issued');
  });
});
