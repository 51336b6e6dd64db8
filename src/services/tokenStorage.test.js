import {contents} from '@dr.pogodin/react-native-fs';
import * as Keychain from 'react-native-keychain';
import {PLATFORMS, selectPlatform} from '../../dev/testing/platforms';
import {createTokenStorage} from './tokenStorage';

jest.mock('@dr.pogodin/react-native-fs', () =>
  require('../../dev/testing/nativeFileSystem').createNativeFileSystem(),
);
jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY:
      'AccessibleAfterFirstUnlockThisDeviceOnly',
  },
  STORAGE_TYPE: {AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth'},
  getGenericPassword: jest.fn(),
  resetGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));

const TOKENS = {accessToken: 'access', refreshToken: 'refresh'};

beforeEach(() => {
  let item = false;
  contents.clear();
  jest.clearAllMocks();
  Keychain.getGenericPassword.mockImplementation(async () => item);
  Keychain.setGenericPassword.mockImplementation(async (_, password) => {
    item = {password};
  });
  Keychain.resetGenericPassword.mockImplementation(async () => {
    item = false;
  });
});

describe.each(PLATFORMS)('token storage on %s', platform => {
  selectPlatform(platform);

  it('writes both tokens as one item that a locked phone can read', async () => {
    await createTokenStorage().writeTokens(TOKENS);

    expect(Keychain.setGenericPassword.mock.calls).toEqual([
      [
        'tokens',
        '{"accessToken":"access","refreshToken":"refresh"}',
        {
          service: 'com.fieldseal.app.tokens',
          accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
          storage: 'KeystoreAESGCM_NoAuth',
        },
      ],
    ]);
  });

  it('reads the tokens after a relaunch', async () => {
    await createTokenStorage().writeTokens(TOKENS);

    expect(await createTokenStorage().readTokens()).toEqual(TOKENS);
  });

  it('discards the tokens of a previous installation', async () => {
    await createTokenStorage().writeTokens(TOKENS);
    contents.clear();

    expect(await createTokenStorage().readTokens()).toBeNull();
  });

  it('reads nothing after clearTokens and a relaunch', async () => {
    const tokenStorage = createTokenStorage();
    await tokenStorage.writeTokens(TOKENS);

    await tokenStorage.clearTokens();

    expect(await createTokenStorage().readTokens()).toBeNull();
  });

  it('reads the keychain again after a rejected read', async () => {
    await createTokenStorage().writeTokens(TOKENS);
    const tokenStorage = createTokenStorage();
    Keychain.getGenericPassword.mockRejectedValueOnce(new Error('locked'));

    await expect(tokenStorage.readTokens()).rejects.toThrow('locked');
    expect(await tokenStorage.readTokens()).toEqual(TOKENS);
  });

  it('keeps the tokens in memory when the write fails', async () => {
    const tokenStorage = createTokenStorage();
    Keychain.setGenericPassword.mockRejectedValueOnce(new Error('keystore'));

    await expect(tokenStorage.writeTokens(TOKENS)).rejects.toThrow('keystore');
    expect(await tokenStorage.readTokens()).toEqual(TOKENS);
  });
});
