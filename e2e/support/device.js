const {expect} = require('@playwright/test');
const {API_URL} = require('./environment');

/** @param {string} route Such as `GET /jobs/{id}`. */
const interceptRoute = async (page, route, handleRequest) => {
  const [method, path] = route.split(' ');
  const pattern = new RegExp(
    `^${API_URL}${path.replace(/\{\w+\}/g, '[^/?]+')}(\\?|$)`,
  );
  const handler = interception =>
    interception.request().method() === method
      ? handleRequest(interception)
      : interception.fallback();
  await page.route(pattern, handler);
  return () => page.unroute(pattern, handler);
};

/**
 * Controls of the simulated phone in `page`.
 *
 * @param {import('@playwright/test').Page} page
 * @param {(status: number) => void} allowHttpStatus
 */
const createDevice = (page, allowHttpStatus) => {
  const callControl = async (name, argument) => {
    await page.waitForFunction(() => window.fieldsealPreview);
    return page.evaluate(
      ([name, argument]) => window.fieldsealPreview[name](argument),
      [name, argument],
    );
  };

  const device = {
    /** @param {object} changes See `dev/preview/deviceSettings.js`. */
    updateSettings: changes => callControl('updateSettings', changes),
    setConnected: isConnected => device.updateSettings({isConnected}),
    setPosition: ({lat, lon}) => device.updateSettings({lat, lon}),
    setActive: isActive => callControl('setActive', isActive),
    /** Goes through the background, where the app saves its state without the usual delay. */
    restartApp: async () => {
      await device.setActive(false);
      await callControl('waitForCommits');
      await page.reload();
    },
    /** @param {{name: string, type: string, bytes: Uint8Array}} image */
    setPickedImage: image =>
      callControl('setPickedImage', {
        ...image,
        bytes: new Uint8Array(image.bytes),
      }),
    getActivity: () => callControl('getActivity'),

    /** @returns {Promise<{title: string, type: string, bytes: Buffer}>} The file shared last. */
    waitForSharedFile: async () => {
      const findFile = async () =>
        (await device.getActivity()).sharedFiles.at(-1);
      await expect.poll(findFile, 'a file is shared').toBeDefined();
      const {uri, ...file} = await findFile();
      return {...file, bytes: Buffer.from(await callControl('readUri', uri))};
    },

    /** Holds the requests of `route`, and resolves to the function that releases them. */
    pauseRoute: async route => {
      let release;
      const released = new Promise(resolve => (release = resolve));
      await interceptRoute(page, route, async interception => {
        await released;
        await interception.fallback();
      });
      return release;
    },

    /** Answers `route` with a problem document, and resolves to the function that restores it. */
    failRoute: (route, {status = 500, code = 'internal_error'} = {}) => {
      allowHttpStatus(status);
      return interceptRoute(page, route, interception =>
        interception.fulfill({
          status,
          contentType: 'application/problem+json',
          json: {title: code, status, code, detail: code, errors: []},
        }),
      );
    },
  };
  return device;
};

module.exports = {createDevice};
