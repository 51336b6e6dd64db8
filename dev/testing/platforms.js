import {AppState, Platform} from 'react-native';

export const PLATFORMS = ['ios', 'android'];

/**
 * Sets `Platform.OS` for each test of the enclosing `describe`.
 *
 * @param {'ios' | 'android'} platform
 */
export const selectPlatform = platform => {
  let replacedProperty;
  beforeEach(() => {
    replacedProperty = jest.replaceProperty(Platform, 'OS', platform);
  });
  afterEach(() => replacedProperty.restore());
};

/**
 * Makes `AppState` start each test as `active`.
 *
 * @returns {(state: 'active' | 'inactive' | 'background') => void} Changes the state and notifies listeners.
 */
export const mockAppState = () => {
  const listeners = new Set();
  beforeEach(() => {
    listeners.clear();
    AppState.currentState = 'active';
    AppState.addEventListener.mockImplementation((_, listener) => {
      listeners.add(listener);
      return {remove: () => listeners.delete(listener)};
    });
  });
  return state => {
    AppState.currentState = state;
    listeners.forEach(listener => listener(state));
  };
};
