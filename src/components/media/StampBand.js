import {StyleSheet, Text, View} from 'react-native';
import {
  addDirectionMarks,
  calculateStampBandMetrics,
  STAMP_BAND_COLOR,
  STAMP_FONT_FAMILY,
  STAMP_TEXT_COLOR,
} from '@domain/stampBand';

/**
 * The stamp band of an upright image, for the live preview and for the burn.
 * It is `imageWidth` wide and as tall as the wrapped text. It ignores the theme
 * and the system's font scale, because it becomes part of the photo.
 *
 * @param {{text: string, imageWidth: number, imageHeight?: number} & import('react-native').ViewProps} props
 *   Sizes are in points. Omit `imageHeight` for a portrait image.
 */
const StampBand = ({
  text,
  imageWidth,
  imageHeight = imageWidth,
  style,
  ...viewProps
}) => {
  const {fontSize, lineHeight, ...padding} = calculateStampBandMetrics({
    width: imageWidth,
    height: imageHeight,
  });

  return (
    <View
      collapsable={false}
      style={[styles.band, padding, {width: imageWidth}, style]}
      {...viewProps}>
      <Text
        allowFontScaling={false}
        style={[styles.text, {fontSize, lineHeight}]}>
        {addDirectionMarks(text)}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  band: {backgroundColor: STAMP_BAND_COLOR},
  text: {
    color: STAMP_TEXT_COLOR,
    fontFamily: STAMP_FONT_FAMILY,
    includeFontPadding: false,
    textAlign: 'left',
    writingDirection: 'ltr',
  },
});

export default StampBand;
