import {Platform} from 'react-native';
import {Images} from 'react-native-nitro-image';
import {releaseCapture} from 'react-native-view-shot';
import {calculateStampBandRect} from '@domain/stampBand';

/** nitro-image takes 0 to 100, unlike the camera and view-shot. */
const JPEG_QUALITY = 85;

/**
 * nitro-image 0.15.2 passes its last two arguments to `android.graphics.Rect`
 * as the right and bottom edges, but to `CGRect` as the width and height.
 */
const getRenderArguments = ({x, y, width, height}) =>
  Platform.OS === 'android'
    ? [x, y, x + width, y + height]
    : [x, y, width, height];

/**
 * Draws the band over the bottom edge of `image` and saves a JPEG without EXIF.
 *
 * @param {object} options
 * @param {import('react-native-nitro-image').Image} options.image Upright. The caller disposes it.
 * @param {(imageSize: {width: number, height: number}) => Promise<string>} options.captureBand Resolves to a view-shot file.
 * @param {string} options.absolutePath
 */
export const burnStampBand = async ({image, captureBand, absolutePath}) => {
  const imageSize = {width: image.width, height: image.height};
  const bandUri = await captureBand(imageSize);
  let band;
  let stampedImage;
  try {
    band = await Images.loadFromFileAsync(bandUri);
    stampedImage = await image.renderIntoAsync(
      band,
      ...getRenderArguments(calculateStampBandRect(imageSize, band)),
    );
    await stampedImage.saveToFileAsync(absolutePath, 'jpg', JPEG_QUALITY);
  } finally {
    stampedImage?.dispose();
    band?.dispose();
    releaseCapture(bandUri);
  }
};
