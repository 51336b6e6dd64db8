import {useMemo} from 'react';
import Video from 'react-native-video';

/** @type {import('./types').Services['VideoPlayer']} */
const VideoPlayer = ({uri, onError, style}) => {
  // A new `source` object makes the library send it to the player again.
  const source = useMemo(() => ({uri}), [uri]);

  // The payload's text can hold the signed URL, so only the code is passed on.
  const handleError = ({error}) =>
    onError(
      new Error(
        `video playback failed with code ${error.errorCode ?? error.code}`,
      ),
    );

  return (
    <Video
      source={source}
      controls
      ignoreSilentSwitch="ignore"
      resizeMode="contain"
      onError={handleError}
      style={style}
    />
  );
};

export default VideoPlayer;
