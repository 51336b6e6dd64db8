const INK = '#040B11';
const WHITE = '#FFFFFF';

const sharedColors = {
  primary: '#006EC2',
  onPrimary: WHITE,
  danger: '#D50A0A',
  // Fills behind a white icon. They reach 3:1, so they never carry text.
  successAccent: '#0A9A4A',
  warningAccent: '#E06C0A',
  flagAccent: '#9C27B0',
  scrim: 'rgba(4, 11, 17, 0.65)',
  mediaBackground: INK,
  onMedia: WHITE,
};

export const lightColors = {
  ...sharedColors,
  background: WHITE,
  surface: '#F1F2F3',
  raised: WHITE,
  border: '#E3E3ED',
  inputBorder: '#C4C7CF',
  track: '#D5D7DB',
  text: '#2E2929',
  textSecondary: '#5E5E5E',
  primaryText: '#006EC2',
  primaryTint: '#E8F2FA',
  successText: '#08753A',
  successTint: '#E3F8EE',
  warningText: '#7A4F00',
  warningTint: '#FEF5D6',
  dangerText: '#C50909',
  dangerTint: '#FDEBEB',
  flagText: '#8E24AA',
  flagTint: '#F9EFFB',
  toast: '#0D1B2A',
};

export const darkColors = {
  ...sharedColors,
  background: INK,
  surface: '#0D1B2A',
  raised: '#0D1B2A',
  border: '#35383F',
  inputBorder: '#4A5059',
  track: '#35383F',
  text: '#EBEBF0',
  textSecondary: '#A4A4AD',
  primaryText: '#579DFF',
  primaryTint: '#112C4A',
  successText: '#34D399',
  successTint: '#0B2E26',
  warningText: '#F5CD47',
  warningTint: '#302A10',
  dangerText: '#F87171',
  dangerTint: '#35161A',
  flagText: '#DDA0EE',
  flagTint: '#2C1638',
  toast: '#24384F',
};

/** Fill and label colors of badges and pins, identical in both schemes. */
export const tones = {
  neutral: {fill: '#BCBFC2', label: INK},
  info: {fill: '#60A5FA', label: INK},
  progress: {fill: '#FB923C', label: INK},
  success: {fill: '#34D399', label: INK},
  cancelled: {fill: '#F87171', label: INK},
  pending: {fill: '#F5CD47', label: INK},
  danger: {fill: '#D50A0A', label: WHITE},
  flag: {fill: '#9C27B0', label: WHITE},
};

export const avatarColors = [
  '#0B7A75',
  '#7A4FBF',
  '#B4530A',
  '#1F5FBF',
  '#B8326B',
  '#3F7A1F',
  '#4F5BD5',
  '#8A5A2B',
];
