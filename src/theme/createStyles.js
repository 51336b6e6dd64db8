import {StyleSheet} from 'react-native';
import {useTheme} from './ThemeProvider';

/**
 * Returns a `useStyles` hook that runs `factory` once for each theme.
 *
 * @template Styles
 * @param {(theme: import('./themes').Theme) => Styles} factory
 * @returns {() => Styles}
 */
export const createStyles = factory => {
  const stylesByTheme = new Map();

  return function useStyles() {
    const theme = useTheme();
    if (!stylesByTheme.has(theme)) {
      stylesByTheme.set(theme, StyleSheet.create(factory(theme)));
    }
    return stylesByTheme.get(theme);
  };
};
