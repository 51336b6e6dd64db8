import {validateReleaseSettings} from '../../scripts/buildSettings';

const API_URL = 'https://api.example.com';

it('accepts an https address alone', () => {
  expect(validateReleaseSettings({FIELDSEAL_API_URL: API_URL})).toEqual([]);
});

it.each([undefined, 'http://api.example.com', 'api.example.com', 'https://'])(
  'refuses the API address %s',
  apiUrl => {
    expect(validateReleaseSettings({FIELDSEAL_API_URL: apiUrl})).toEqual([
      expect.stringContaining('FIELDSEAL_API_URL must be an https:// URL'),
    ]);
  },
);

it('refuses a secret Mapbox token', () => {
  expect(
    validateReleaseSettings({
      FIELDSEAL_API_URL: API_URL,
      FIELDSEAL_MAPBOX_TOKEN: 'sk.secret',
    }),
  ).toEqual([
    'FIELDSEAL_MAPBOX_TOKEN must be a public token (pk.), because it ships inside the app',
  ]);
});

it('refuses a malformed Sentry DSN', () => {
  expect(
    validateReleaseSettings({
      FIELDSEAL_API_URL: API_URL,
      FIELDSEAL_SENTRY_DSN: 'key',
    }),
  ).toEqual(['FIELDSEAL_SENTRY_DSN must be an https:// URL or empty']);
});
