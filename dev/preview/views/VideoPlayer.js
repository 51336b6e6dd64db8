import {View} from 'react-native';

const VideoPlayer = ({uri, onError, style}) => (
  <View testID="video-player" style={style}>
    <video
      src={uri}
      autoPlay
      controls
      playsInline
      onError={event => onError(new Error(event.target.error.message))}
      style={{position: 'absolute', width: '100%', height: '100%'}}
    />
  </View>
);

export default VideoPlayer;
