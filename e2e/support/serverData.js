/** The objects and mail that the development server keeps on disk. */
const fs = require('node:fs');
const path = require('node:path');
const {expect} = require('@playwright/test');
const {DEV_DIRECTORY} = require('./environment');

const BUCKET_DIRECTORY = path.join(DEV_DIRECTORY, 'storage', 'fieldseal');
const MAIL_DIRECTORY = path.join(DEV_DIRECTORY, 'mail');

const getObjectPath = key => path.join(BUCKET_DIRECTORY, key);

const storage = {
  /** @param {string} text Part of the key, such as a media item's id. */
  listKeys: text =>
    fs
      .readdirSync(BUCKET_DIRECTORY, {recursive: true})
      .filter(
        key => key.includes(text) && fs.statSync(getObjectPath(key)).isFile(),
      ),
  readObject: key => fs.readFileSync(getObjectPath(key)),
  writeObject: (key, bytes) => fs.writeFileSync(getObjectPath(key), bytes),
  deleteObject: key => fs.rmSync(getObjectPath(key)),
};

const decodeQuotedPrintable = text =>
  Buffer.from(
    text
      .replace(/=\r\n/g, '')
      .replace(/=([0-9A-F]{2})/g, (_, hex) =>
        String.fromCharCode(parseInt(hex, 16)),
      ),
    'latin1',
  ).toString();

const readMessage = filePath => {
  const source = fs.readFileSync(filePath, 'latin1');
  const headerLength = source.indexOf('\r\n\r\n');
  const headers = source.slice(0, headerLength).replace(/\r\n\s/g, ' ');
  const body = source.slice(headerLength).trim();
  const getHeader = name =>
    headers.match(new RegExp(`^${name}: (.*)`, 'm'))?.[1];
  return {
    to: getHeader('To'),
    subject: getHeader('Subject'),
    body: source.includes('Content-Transfer-Encoding: quoted-printable')
      ? decodeQuotedPrintable(body)
      : body,
    sentAtMs: fs.statSync(filePath).mtimeMs,
  };
};

const mail = {
  /** @returns {Array<{to: string, subject: string, body: string}>} Oldest first. */
  listMessages: email =>
    fs
      .readdirSync(MAIL_DIRECTORY)
      .map(name => readMessage(path.join(MAIL_DIRECTORY, name)))
      .filter(({to}) => to?.includes(email))
      .sort((first, second) => first.sentAtMs - second.sentAtMs),

  /** Resolves to the newest message to `email` whose subject matches. */
  waitForMessage: async (email, subjectPattern = /./) => {
    const findMessage = () =>
      mail
        .listMessages(email)
        .findLast(({subject}) => subjectPattern.test(subject));
    await expect
      .poll(findMessage, `a message to ${email} is sent`)
      .toBeDefined();
    return findMessage();
  },
};

module.exports = {mail, storage};
