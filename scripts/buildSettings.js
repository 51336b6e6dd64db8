const fs = require('node:fs');
const path = require('node:path');
const {parseEnv} = require('node:util');

const SETTING_NAMES = [
  'FIELDSEAL_API_URL',
  'FIELDSEAL_MAPBOX_TOKEN',
  'FIELDSEAL_SENTRY_DSN',
];

/**
 * Reads the values that react-native-dotenv compiles into the app: a later file
 * overrides an earlier one, the environment overrides all, and empty is unset.
 *
 * @param {'development' | 'production'} mode
 * @returns {Record<string, string | undefined>}
 */
const readBuildSettings = mode => {
  const sources = ['.env', `.env.${mode}`, '.env.local', `.env.${mode}.local`]
    .map(fileName => path.join(__dirname, '..', fileName))
    .filter(filePath => fs.existsSync(filePath))
    .map(filePath => parseEnv(fs.readFileSync(filePath, 'utf8')))
    .concat(process.env);

  return Object.fromEntries(
    SETTING_NAMES.map(name => [
      name,
      sources.findLast(source => source[name])?.[name],
    ]),
  );
};

const isHttpsUrl = value =>
  /^https:\/\/\S+$/.test(value) && URL.canParse(value);

/**
 * @param {Record<string, string | undefined>} settings
 * @returns {string[]} One message for each setting that a release must not ship with.
 */
const validateReleaseSettings = ({
  FIELDSEAL_API_URL: apiUrl = '',
  FIELDSEAL_MAPBOX_TOKEN: mapboxToken,
  FIELDSEAL_SENTRY_DSN: sentryDsn,
}) => {
  const messages = [];
  if (!isHttpsUrl(apiUrl)) {
    messages.push(
      `FIELDSEAL_API_URL must be an https:// URL in a release build, received "${apiUrl}"`,
    );
  }
  if (mapboxToken && !mapboxToken.startsWith('pk.')) {
    messages.push(
      'FIELDSEAL_MAPBOX_TOKEN must be a public token (pk.), because it ships inside the app',
    );
  }
  if (sentryDsn && !isHttpsUrl(sentryDsn)) {
    messages.push('FIELDSEAL_SENTRY_DSN must be an https:// URL or empty');
  }
  return messages;
};

module.exports = {readBuildSettings, validateReleaseSettings};
