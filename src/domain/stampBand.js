/** The band is opaque, so the stamp text has the same contrast on every photo. */
export const STAMP_BAND_COLOR = '#040B11';
export const STAMP_TEXT_COLOR = '#FFFFFF';
export const STAMP_FONT_FAMILY = 'Nunito-SemiBold';

const FONT_SIZE_PER_SHORTER_SIDE = 1 / 32;
const LINE_HEIGHT_EM = 1.375;
const HORIZONTAL_PADDING_EM = 1;
const VERTICAL_PADDING_EM = 0.625;

/**
 * Sizes the band's text for an upright image. The result has the unit of the
 * arguments. The band's height is `lineHeight` per wrapped line, plus
 * `paddingVertical` above and below.
 *
 * @param {{width: number, height: number}} imageSize
 * @returns {{fontSize: number, lineHeight: number, paddingHorizontal: number, paddingVertical: number}}
 */
export const calculateStampBandMetrics = ({width, height}) => {
  const fontSize = Math.min(width, height) * FONT_SIZE_PER_SHORTER_SIDE;
  return {
    fontSize,
    lineHeight: fontSize * LINE_HEIGHT_EM,
    paddingHorizontal: fontSize * HORIZONTAL_PADDING_EM,
    paddingVertical: fontSize * VERTICAL_PADDING_EM,
  };
};

/**
 * Scales a rendered band to the width of an upright image and aligns it with
 * the bottom edge, in whole pixels.
 *
 * @param {{width: number, height: number}} imageSize
 * @param {{width: number, height: number}} bandSize
 * @returns {{x: number, y: number, width: number, height: number}}
 */
export const calculateStampBandRect = (imageSize, bandSize) => {
  const height = Math.round(
    (bandSize.height * imageSize.width) / bandSize.width,
  );
  return {x: 0, y: imageSize.height - height, width: imageSize.width, height};
};

/**
 * The stamp text as it is drawn. Without a left-to-right mark, the date that
 * follows a Hebrew or Arabic address is laid out in reverse.
 *
 * @param {string} stampText
 */
export const addDirectionMarks = stampText =>
  stampText.replace(/([\u0590-\u08FF][^·]*) · /g, '$1\u200E · ');
