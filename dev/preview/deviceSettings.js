import {findAddress} from '../demo/town';
import {createObservable} from '../fakes/observable';
import {createLocalStorageMap} from './persistence';

const {lat, lon} = findAddress('418 Alder Street');

const DEFAULT_SETTINGS = {
  isConnected: true,
  lat,
  lon,
  accuracyM: 6,
  hasGpsSignal: true,
  isMocked: false,
  cameraPermission: 'granted',
  microphonePermission: 'granted',
  locationPermission: 'granted',
  notificationsPermission: 'granted',
  /** The user's answer to every permission prompt. */
  promptResult: 'granted',
  scene: 'kitchen',
  hasMapTiles: true,
  freeSpaceBytes: 8 * 1024 ** 3,
  fontScale: 1,
  /** Read when the app starts. */
  language: 'en-US',
};

/** The simulated phone's state, which survives a reload. */
export const createDeviceSettings = deviceName => {
  const storage = createLocalStorageMap(deviceName);
  const state = createObservable({
    ...DEFAULT_SETTINGS,
    ...storage.get('settings'),
  });
  return {
    getValue: state.getValue,
    subscribe: state.subscribe,
    update: changes => {
      const unknownName = Object.keys(changes).find(
        name => !(name in DEFAULT_SETTINGS),
      );
      if (unknownName) {
        throw new Error(`unknown device setting "${unknownName}"`);
      }
      state.setValue({...state.getValue(), ...changes});
      storage.set('settings', state.getValue());
    },
  };
};
