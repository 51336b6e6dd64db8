import {exists, writeFile} from '@dr.pogodin/react-native-fs';
import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import {createSerialExecutor} from '@utils/serialExecutor';
import {resolvePath} from './files';

const SERVICE = 'com.fieldseal.app.tokens';
const INSTALLATION_MARKER_PATH = 'installation-marker';

/** iOS keeps keychain items after an uninstall, but not the document directory. */
const clearPreviousInstallation = async () => {
  const markerPath = resolvePath(INSTALLATION_MARKER_PATH);
  if (!(await exists(markerPath))) {
    await resetGenericPassword({service: SERVICE});
    await writeFile(markerPath, '');
  }
};

/** @returns {import('./types').TokenStorage} */
export const createTokenStorage = () => {
  // An iOS write deletes and then inserts, so a concurrent read would find nothing.
  const runSerially = createSerialExecutor();
  /** Undefined until the keychain has been read. */
  let cachedTokens;

  return {
    readTokens: () =>
      runSerially(async () => {
        if (cachedTokens === undefined) {
          await clearPreviousInstallation();
          const item = await getGenericPassword({service: SERVICE});
          cachedTokens = item ? JSON.parse(item.password) : null;
        }
        return cachedTokens;
      }),

    writeTokens: ({accessToken, refreshToken}) =>
      runSerially(async () => {
        // Cached first, so that a failed write does not lose a rotated refresh token.
        cachedTokens = {accessToken, refreshToken};
        await clearPreviousInstallation();
        await setGenericPassword('tokens', JSON.stringify(cachedTokens), {
          service: SERVICE,
          // Pings are sent while the phone is locked.
          accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
          storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
        });
      }),

    clearTokens: () =>
      runSerially(async () => {
        cachedTokens = null;
        await resetGenericPassword({service: SERVICE});
      }),
  };
};
