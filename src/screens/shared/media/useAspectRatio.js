import {useEffect, useState} from 'react';
import {Image} from 'react-native';
import {useStableImageSource} from '@components/media/useStableImageSource';

const DEFAULT_ASPECT_RATIO = 4 / 3;

/**
 * Width over height of the item's thumbnail. While that loads, or if it cannot,
 * the previous item's ratio stays, so the layout moves at most once.
 *
 * @param {import('@api/schema').Media} item
 */
export const useAspectRatio = ({id, thumbnailUrl}) => {
  const uri = useStableImageSource(id, thumbnailUrl)?.source.uri;
  const [aspectRatio, setAspectRatio] = useState(DEFAULT_ASPECT_RATIO);

  useEffect(() => {
    let isCurrent = true;
    if (uri) {
      Image.getSize(
        uri,
        (width, height) => isCurrent && setAspectRatio(width / height),
        // `MediaImage` reports the same failure to the user.
        () => {},
      );
    }
    return () => {
      isCurrent = false;
    };
  }, [uri]);

  return aspectRatio;
};
