/** Reads the mail that the development server writes to disk. */
const fs = require('node:fs');
const path = require('node:path');
const {setTimeout: sleep} = require('node:timers/promises');
const {DEV_DIRECTORY} = require('../settings');

const MAIL_DIRECTORY = path.join(DEV_DIRECTORY, 'mail');
const POLL_INTERVAL_MS = 100;
const TIMEOUT_MS = 15_000;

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

  /** Resolves to the newest message to `email` whose subject matches, ignoring the oldest `skipCount`. */
  waitForMessage: async (email, subjectPattern = /./, skipCount = 0) => {
    const deadline = Date.now() + TIMEOUT_MS;
    while (Date.now() < deadline) {
      const message = mail
        .listMessages(email)
        .slice(skipCount)
        .findLast(({subject}) => subjectPattern.test(subject));
      if (message) {
        return message;
      }
      await sleep(POLL_INTERVAL_MS);
    }
    throw new Error(
      `no message to ${email} matched ${subjectPattern} within ${TIMEOUT_MS} ms`,
    );
  },
};

module.exports = {mail};
