import {Image, StyleSheet} from 'react-native';
import {useStableImageSource} from '@components/media/useStableImageSource';

/**
 * Fills its parent with the whole picture, so the stamp band is never cropped.
 * The thumbnail shows at once, and a photo's original covers it when loaded.
 *
 * @param {object} props
 * @param {import('@api/schema').Media} props.item
 * @param {'thumbnail' | 'screen' | 'full'} [props.resolution] `screen` decodes the original at the view's size.
 * @param {import('react').ReactNode} [props.fallback] Shown when no image can be loaded.
 */
const MediaImage = ({item, resolution = 'screen', fallback = null}) => {
  const thumbnail = useStableImageSource(item.id, item.thumbnailUrl);
  const original = useStableImageSource(
    `${item.id}:original`,
    item.kind === 'photo' ? item.remoteUrl : null,
  );
  const layers = Object.entries({
    thumbnail,
    original: resolution !== 'thumbnail' && original,
  }).filter(([, imageProps]) => imageProps);

  if (layers.length === 0) {
    return fallback;
  }
  return layers.map(([name, imageProps]) => (
    <Image
      key={name}
      {...imageProps}
      testID={`media-${name}`}
      resizeMode="contain"
      resizeMethod={resolution === 'full' ? 'none' : 'resize'}
      style={StyleSheet.absoluteFill}
    />
  ));
};

export default MediaImage;
