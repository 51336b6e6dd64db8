export {createStyles} from './createStyles';
export {avatarColors} from './palettes';
export {
  THEME_PREFERENCES,
  ThemeProvider,
  ThemeScope,
  useTheme,
  useThemePreference,
} from './ThemeProvider';
export {radii, spacing, TOUCH_TARGET_SIZE} from './themes';
