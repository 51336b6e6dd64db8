import {createContext, useContext, useEffect, useMemo, useState} from 'react';
import {Appearance, useColorScheme} from 'react-native';
import {themes} from './themes';

const STORAGE_KEY = 'themePreference';

export const THEME_PREFERENCES = ['system', 'light', 'dark'];

const ThemeContext = createContext(themes.light.list);
const PreferenceContext = createContext(null);

/** @returns {import('./themes').Theme} */
export const useTheme = () => useContext(ThemeContext);

/** @returns {{preference: 'system' | 'light' | 'dark', setPreference: (preference: string) => void}} */
export const useThemePreference = () => useContext(PreferenceContext);

/**
 * Selects the layer, and optionally a fixed color scheme, for a subtree.
 *
 * @param {{layer?: 'list' | 'detail' | 'sheet', scheme?: 'light' | 'dark', children: import('react').ReactNode}} props
 */
export const ThemeScope = ({layer = 'list', scheme, children}) => {
  const inheritedScheme = useTheme().isDark ? 'dark' : 'light';

  return (
    <ThemeContext value={themes[scheme ?? inheritedScheme][layer]}>
      {children}
    </ThemeContext>
  );
};

/**
 * Follows the system's color scheme unless the user stored an override.
 *
 * @param {object} props
 * @param {import('@services/types').KeyValueStorage} props.storage
 * @param {import('@services/types').Logger} props.logger
 * @param {import('react').ReactNode} props.children
 */
export const ThemeProvider = ({storage, logger, children}) => {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const [preference, setPreference] = useState('system');

  useEffect(() => {
    storage.getItem(STORAGE_KEY).then(
      storedPreference => {
        if (THEME_PREFERENCES.includes(storedPreference)) {
          setPreference(storedPreference);
        }
      },
      error => logger.logError(`Failed to read ${STORAGE_KEY}`, error),
    );
  }, [storage, logger]);

  // The keyboard and native dialogs take their colors from Appearance.
  useEffect(() => {
    Appearance.setColorScheme?.(
      preference === 'system' ? 'unspecified' : preference,
    );
  }, [preference]);

  const preferenceContext = useMemo(
    () => ({
      preference,
      setPreference: nextPreference => {
        setPreference(nextPreference);
        storage
          .setItem(STORAGE_KEY, nextPreference)
          .catch(error =>
            logger.logError(`Failed to write ${STORAGE_KEY}`, error),
          );
      },
    }),
    [preference, storage, logger],
  );

  return (
    <PreferenceContext value={preferenceContext}>
      <ThemeScope scheme={preference === 'system' ? systemScheme : preference}>
        {children}
      </ThemeScope>
    </PreferenceContext>
  );
};
