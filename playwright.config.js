const {
  API_URL,
  PREVIEW_URL,
  ROOT_DIRECTORY,
} = require('./e2e/support/environment');
const {getLaunchOptions} = require('./dev/chromium');

const VITE_OPTIONS = '--config dev/preview/vite.config.mjs --logLevel error';

/** @type {import('@playwright/test').PlaywrightTestConfig} */
module.exports = {
  testDir: 'e2e',
  testMatch: '*.spec.js',
  globalSetup: require.resolve('./e2e/support/globalSetup'),
  // The tests share one server, whose clock some of them move.
  workers: 1,
  retries: 0,
  forbidOnly: true,
  timeout: 120_000,
  expect: {timeout: 15_000},
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL,
    viewport: {width: 390, height: 844},
    isMobile: true,
    locale: 'en-US',
    timezoneId: process.env.TZ,
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: getLaunchOptions(),
  },
  webServer: [
    {
      name: 'server',
      command:
        'node e2e/support/resetServerData.js && server/target/debug/examples/dev',
      url: `${API_URL}/health`,
      cwd: ROOT_DIRECTORY,
      stdout: 'pipe',
    },
    {
      name: 'preview',
      command: `npx vite build ${VITE_OPTIONS} && npx vite preview ${VITE_OPTIONS}`,
      url: PREVIEW_URL,
      cwd: ROOT_DIRECTORY,
      timeout: 300_000,
    },
  ],
};
