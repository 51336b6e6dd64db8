// Each weight is its own family, named by PostScript name, so that one value
// resolves on iOS and Android. Setting fontWeight would select a system font.
const defineStyle = (fontFamily, fontSize, lineHeight) => ({
  fontFamily,
  fontSize,
  lineHeight,
  includeFontPadding: false,
});

export const textStyles = {
  display: defineStyle('Poppins-SemiBold', 28, 36),
  title: defineStyle('Poppins-SemiBold', 24, 32),
  statistic: defineStyle('Poppins-SemiBold', 20, 28),
  heading: defineStyle('Poppins-SemiBold', 17, 24),
  subheading: defineStyle('Poppins-SemiBold', 15, 22),
  label: defineStyle('Poppins-Medium', 14, 21),
  tab: defineStyle('Poppins-Regular', 14, 21),
  input: defineStyle('Nunito-Regular', 16, 22),
  value: defineStyle('Nunito-SemiBold', 14, 20),
  body: defineStyle('Nunito-Regular', 14, 20),
  caption: defineStyle('Poppins-Medium', 12, 18),
  footnote: defineStyle('Nunito-Regular', 12, 17),
};

/** @typedef {keyof typeof textStyles} TextVariant */
