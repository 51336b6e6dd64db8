/** Arranges and reads reports, for their tests and screenshots. */
const {expect} = require('@playwright/test');
const jsQR = require('jsqr');
const sharp = require('sharp');
const {pressButton} = require('./accounts');

/**
 * @param {object} [fields] Options of `api.createCompletedJob`, and `customerEmail`.
 * @returns {Promise<{owner: object, staff: object, job: object}>}
 */
const arrangeCompletedJob = async (api, {customerEmail, ...fields} = {}) => {
  const owner = await api.createBusiness();
  const staff = await api.createStaff(owner);
  const customer = await api.createCustomer(owner, {email: customerEmail});
  const job = await api.createCompletedJob(owner, {
    assignee: staff,
    customer,
    ...fields,
  });
  return {owner, staff, job};
};

const createReport = (api, {owner, job}) =>
  api.request(owner, 'POST /reports', {jobId: job.id});

/** From Job detail. Resolves to the image of the first page. */
const generatePdf = async page => {
  await pressButton(page, 'Generate PDF');
  const firstPage = page.getByAltText('PDF page 1', {exact: true});
  await expect(firstPage).toBeVisible({timeout: 60_000});
  return firstPage;
};

/** `generatePdf`, from the Jobs screen. */
const generateInApp = async (page, jobTitle = 'Move-out deep clean') => {
  await page.getByText(jobTitle).first().click();
  return generatePdf(page);
};

/** @returns {Promise<string[]>} Each page's text, with white space collapsed. */
const readPdfPages = async bytes => {
  const {getDocument} = await import('pdfjs-dist/legacy/build/pdf.mjs');
  const pdf = await getDocument({data: new Uint8Array(bytes)}).promise;
  const pages = [];
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber += 1) {
    const {items} = await (await pdf.getPage(pageNumber)).getTextContent();
    const text = items.map(({str, hasEOL}) => (hasEOL ? `${str} ` : str));
    pages.push(text.join('').replace(/\s+/g, ' '));
  }
  await pdf.destroy();
  return pages;
};

/** @param {import('@playwright/test').Locator} image An `img` with a data URL. */
const decodeQrCode = async image => {
  const [, base64] = (await image.getAttribute('src')).split(',');
  const {data, info} = await sharp(Buffer.from(base64, 'base64'))
    .ensureAlpha()
    .raw()
    .toBuffer({resolveWithObject: true});
  return jsQR(new Uint8ClampedArray(data), info.width, info.height)?.data;
};

/** Hands a file to the public page's "Check your PDF". */
const choosePdf = (page, buffer) =>
  page
    .getByLabel('Choose PDF')
    .setInputFiles({name: 'report.pdf', mimeType: 'application/pdf', buffer});

module.exports = {
  arrangeCompletedJob,
  choosePdf,
  createReport,
  decodeQrCode,
  generateInApp,
  generatePdf,
  readPdfPages,
};
