const config = require('../../playwright.config');

/** @type {import('@playwright/test').PlaywrightTestConfig} */
module.exports = {
  ...config,
  testDir: '.',
  testMatch: '*.js',
  testIgnore: 'playwright.config.js',
};
