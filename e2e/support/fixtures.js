const {test: baseTest, expect} = require('@playwright/test');
const {Pool} = require('pg');
const {DATABASE_URL, PREVIEW_URL} = require('./environment');
const {createApi} = require('../../dev/seed/api');
const {mail} = require('../../dev/seed/mail');
const {createDevice} = require('./device');
const {storage} = require('./storage');

const HTTP_STATUS_PATTERN = /^Failed to load resource: .* status of (\d+)/;

/** Presets what `dev/preview/` reads from `localStorage` for its default device. */
const createStorageState = values => ({
  cookies: [],
  origins: [
    {
      origin: PREVIEW_URL,
      localStorage: Object.entries(values).map(([key, value]) => ({
        name: `default:${key}`,
        value: JSON.stringify(value),
      })),
    },
  ],
});

// Playwright reads a fixture's dependencies from its destructured parameter.
/* eslint no-empty-pattern: ['error', {allowObjectPatternsAsParameters: true}] */
const test = baseTest.extend({
  mail,
  storage,

  api: async ({}, use) => {
    const api = createApi();
    await use(api);
    await api.setClock(null);
  },

  /** `runSql(text, values)` resolves to the rows. */
  runSql: async ({}, use) => {
    const pool = new Pool({connectionString: DATABASE_URL, max: 1});
    await use(async (text, values) => (await pool.query(text, values)).rows);
    await pool.end();
  },

  allowedStatuses: ({}, use) => use(new Set()),

  /** Declares that the app is expected to receive these error statuses. */
  allowHttpStatus: ({allowedStatuses}, use) =>
    use((...statuses) =>
      statuses.forEach(status => allowedStatuses.add(status)),
    ),

  /**
   * `openApp(account, options)` opens the app on a new phone, signed in unless
   * `account` is omitted, and resolves to `{page, device}`. The phone's clock
   * starts at `options.time`, if given. Any console error fails the test.
   */
  openApp: async ({browser, api, allowedStatuses, allowHttpStatus}, use) => {
    const contexts = [];
    const errors = [];

    await use(async (account, options = {}) => {
      const {
        settings = {},
        pausedRoutes = [],
        failedRoutes = [],
        time,
      } = options;
      const session =
        account && !account.accessToken ? await api.signIn(account) : account;
      const tokens = session
        ? {accessToken: session.accessToken, refreshToken: session.refreshToken}
        : null;
      const context = await browser.newContext({
        storageState: createStorageState({tokens, settings}),
      });
      contexts.push(context);
      if (time) {
        await context.clock.setSystemTime(time);
      }

      const page = await context.newPage();
      page.on('pageerror', error => errors.push(error.stack ?? String(error)));
      page.on('console', message => {
        if (message.type() === 'error') {
          errors.push(`${message.text()} (${message.location().url})`);
        }
      });
      const device = createDevice(page, allowHttpStatus);
      await Promise.all([
        ...pausedRoutes.map(route => device.pauseRoute(route)),
        ...failedRoutes.map(route => device.failRoute(route)),
      ]);
      await page.goto('/?frame=none');
      return {page, device};
    });

    const unexpectedErrors = errors.filter(
      text =>
        !allowedStatuses.has(Number(text.match(HTTP_STATUS_PATTERN)?.[1])),
    );
    await Promise.all(contexts.map(context => context.close()));
    expect(
      unexpectedErrors,
      'console errors (declare an expected status with allowHttpStatus)',
    ).toEqual([]);
  },
});

module.exports = {test, expect};
