import {darkColors, lightColors, tones} from './palettes';
import {textStyles} from './typography';

export const spacing = {xs: 4, sm: 8, md: 12, lg: 16, xl: 24, gutter: 16};

export const radii = {
  badge: 4,
  thumbnail: 8,
  control: 12,
  card: 16,
  sheet: 24,
  pill: 999,
};

export const TOUCH_TARGET_SIZE = 44;

const createTheme = (isDark, screen, card) => ({
  isDark,
  colors: {...(isDark ? darkColors : lightColors), screen, card},
  tones,
  textStyles,
  spacing,
  radii,
  shadow: {boxShadow: '0 2px 8px rgba(4, 11, 17, 0.2)'},
});

const darkTheme = createTheme(true, darkColors.background, darkColors.surface);

/** Themes by color scheme and layer. The layer selects `screen` and `card`. */
export const themes = {
  light: {
    list: createTheme(false, lightColors.background, lightColors.surface),
    detail: createTheme(false, lightColors.surface, lightColors.background),
    sheet: createTheme(false, lightColors.raised, lightColors.surface),
  },
  dark: {
    list: darkTheme,
    detail: darkTheme,
    sheet: createTheme(true, darkColors.raised, darkColors.background),
  },
};

/** @typedef {typeof darkTheme} Theme */
/** @typedef {keyof Theme['colors']} ColorName */
/** @typedef {keyof typeof tones} Tone */
