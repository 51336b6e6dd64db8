import {PLATFORMS, selectPlatform} from '../../dev/testing/platforms';
import {getDeviceDetails} from './device';
import {createLogger} from './logger';

jest.mock('react-native-device-info', () => ({
  getBuildNumber: () => '7',
  getModel: () => 'Phone 9',
  getSystemVersion: () => '16',
  getVersion: () => '0.1.0',
}));

afterEach(() => jest.restoreAllMocks());

describe.each(PLATFORMS)('logger on %s', platform => {
  selectPlatform(platform);
  const prefix = `[Fieldseal 0.1.0 (7); Phone 9; ${platform} 16]`;

  it('prefixes a redacted entry with device details', () => {
    const writeInfo = jest.spyOn(console, 'info').mockImplementation();

    createLogger(getDeviceDetails()).logInfo('fix at 44.05207, -123.08675');

    expect(writeInfo.mock.calls).toEqual([[`${prefix} fix at [coordinates]`]]);
  });

  it('logs only the name and redacted message of an error', () => {
    const writeWarning = jest.spyOn(console, 'warn').mockImplementation();
    const error = Object.assign(new TypeError('GET /geo/search?q=Alder'), {
      config: {headers: {Authorization: 'secret'}},
    });

    createLogger(getDeviceDetails()).logError('Search failed', error);

    expect(writeWarning.mock.calls).toEqual([
      [`${prefix} Search failed: TypeError: GET /geo/search?[query]`],
    ]);
  });
});
