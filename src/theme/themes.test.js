import {avatarColors, tones} from './palettes';
import {themes} from './themes';

const MIN_TEXT_CONTRAST = 4.5;

const calculateLuminance = color => {
  const [red, green, blue] = color.match(/\w\w/g).map(hex => {
    const channel = parseInt(hex, 16) / 255;
    return channel <= 0.04045
      ? channel / 12.92
      : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
};

const calculateContrast = colorPair => {
  const luminances = colorPair.map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
};

const hasLowContrast = colorPair =>
  calculateContrast(colorPair) < MIN_TEXT_CONTRAST;

const STATES = ['primary', 'success', 'warning', 'danger', 'flag'];

const TOKEN_PAIRS = [
  ...['text', 'textSecondary', ...STATES.map(state => `${state}Text`)].flatMap(
    text => ['background', 'surface', 'raised'].map(fill => [text, fill]),
  ),
  ...STATES.flatMap(state =>
    ['text', 'primaryText', `${state}Text`].map(text => [text, `${state}Tint`]),
  ),
  ['onPrimary', 'primary'],
  ['onPrimary', 'danger'],
  ['onMedia', 'toast'],
  ['textSecondary', 'border'],
];

test('calculates the WCAG contrast of grey on white', () => {
  expect(calculateContrast(['#767676', '#FFFFFF'])).toBeCloseTo(4.54);
});

test.each(['light', 'dark'])('%s text tokens reach 4.5:1', scheme => {
  const {colors} = themes[scheme].list;

  const failingPairs = TOKEN_PAIRS.filter(pair =>
    hasLowContrast(pair.map(name => colors[name])),
  );

  expect(failingPairs).toEqual([]);
});

test('badge labels reach 4.5:1', () => {
  const pairs = Object.values(tones).map(({fill, label}) => [fill, label]);

  expect(pairs.filter(hasLowContrast)).toEqual([]);
});

test('avatar initials reach 4.5:1', () => {
  const pairs = avatarColors.map(fill => [fill, '#FFFFFF']);

  expect(pairs.filter(hasLowContrast)).toEqual([]);
});
