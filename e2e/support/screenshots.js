const path = require('node:path');
const {ROOT_DIRECTORY} = require('./environment');
const {DEMO_LOGINS} = require('../../dev/demo/logins');
const {hasDemo, seedDemo} = require('../../dev/seed/seedDemo');
const {expect, test} = require('./fixtures');

/** Covers the longest animation, a sheet's spring. */
const SETTLE_DELAY_MS = 500;

const LAYOUTS = {
  390: {width: 390, height: 844, fontScale: 1},
  430: {width: 430, height: 932, fontScale: 1},
  320: {width: 320, height: 640, fontScale: 1},
  large: {width: 390, height: 844, fontScale: 1.3},
};

/** `VARIANTS` is a regular expression over names such as `dark-320` and `light-large`. */
const VARIANTS = Object.entries(LAYOUTS)
  .flatMap(([layoutName, layout]) =>
    ['light', 'dark'].map(colorScheme => ({
      name: `${colorScheme}-${layoutName}`,
      colorScheme,
      ...layout,
    })),
  )
  .filter(({name}) => new RegExp(process.env.VARIANTS ?? '').test(name));

/** Seeds the demo business on first use, and resolves to its accounts by login name. */
const loadDemo = async api => {
  if (!(await hasDemo(api))) {
    test.slow();
    await seedDemo(api);
  }
  const accounts = {};
  for (const [name, login] of Object.entries(DEMO_LOGINS)) {
    accounts[name] = await api.signIn(login);
  }
  return accounts;
};

const saveVariants = async ({page, device}, pathPrefix) => {
  for (const {name, colorScheme, width, height, fontScale} of VARIANTS) {
    await page.setViewportSize({width, height});
    await page.emulateMedia({colorScheme});
    await device.updateSettings({fontScale});
    await page.waitForTimeout(SETTLE_DELAY_MS);
    await page.waitForFunction(() =>
      [...document.images].every(image => image.complete),
    );
    await page.screenshot({path: `${pathPrefix}.${name}.png`});
  }
};

/**
 * Declares one state of a screen. After `arrangeState` resolves, the app that
 * it opened last is saved as `screenshots/<file name>/<stateName>.<variant>.png`.
 *
 * @param {string} stateName
 * @param {(fixtures: object) => Promise<unknown>} arrangeState
 *   Receives the fixtures of `fixtures.js`, and `loadDemo`.
 */
const captureState = (stateName, arrangeState) =>
  test(
    stateName,
    async (
      {api, openApp, allowHttpStatus, mail, runSql, storage},
      testInfo,
    ) => {
      let lastApp;
      await arrangeState({
        ...{api, allowHttpStatus, mail, runSql, storage},
        loadDemo: () => loadDemo(api),
        openApp: async (account, options) => {
          lastApp = await openApp(account, options);
          return lastApp;
        },
      });
      const featureName = path.basename(testInfo.titlePath[0], '.js');
      await saveVariants(
        lastApp,
        path.join(ROOT_DIRECTORY, 'screenshots', featureName, stateName),
      );
    },
  );

module.exports = {captureState, expect};
