import {useIsFocused} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import Touchable from '@components/base/Touchable';
import IconCircle from '@components/display/IconCircle';
import {useGetFileUrl} from '@hooks/useGetFileUrl';
import {useIsConnected} from '@hooks/useIsConnected';
import {useServices} from '@providers/ServicesProvider';
import MediaImage from './MediaImage';
import StageMessage from './StageMessage';

/** Keeps its first URL, because a re-signed one would restart the clip. */
const Playback = ({remoteUrl, onRetry}) => {
  const {t} = useTranslation('media');
  const {VideoPlayer} = useServices();
  const getFileUrl = useGetFileUrl();
  const isConnected = useIsConnected();
  const [uri] = useState(() => getFileUrl(remoteUrl));
  const [hasFailed, setHasFailed] = useState(false);

  return hasFailed ? (
    <StageMessage
      icon={isConnected ? 'video-off-outline' : 'cloud-off-outline'}
      title={t(isConnected ? 'video.playbackFailed' : 'video.offline')}
      onRetry={onRetry}
    />
  ) : (
    <VideoPlayer
      uri={uri}
      onError={() => setHasFailed(true)}
      style={StyleSheet.absoluteFill}
    />
  );
};

/**
 * @param {object} props
 * @param {import('@api/schema').Media} props.item
 * @param {boolean} props.isActive Playback stops when the page or the screen is left.
 * @param {() => unknown} props.onRefresh Fetches the item again, since its URL can have expired.
 */
const VideoPage = ({item, isActive, onRefresh}) => {
  const {t} = useTranslation('media');
  const isVisible = useIsFocused() && isActive;
  const [attemptCount, setAttemptCount] = useState(0);

  if (!isVisible && attemptCount > 0) {
    setAttemptCount(0);
  }

  const retryPlayback = async () => {
    await onRefresh();
    setAttemptCount(count => count + 1);
  };

  if (item.processingState === 'stamping') {
    return (
      <StageMessage
        title={t('common:mediaStatus.stamping')}
        message={t('video.stampingHint')}
      />
    );
  }
  if (attemptCount > 0) {
    return (
      <Playback
        key={attemptCount}
        remoteUrl={item.remoteUrl}
        onRetry={retryPlayback}
      />
    );
  }
  return (
    <Touchable
      aria-label={t('video.play')}
      onPress={() => setAttemptCount(1)}
      style={[StyleSheet.absoluteFill, styles.poster]}>
      <MediaImage item={item} />
      <IconCircle icon="play" size={68} />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  poster: {alignItems: 'center', justifyContent: 'center'},
});

export default VideoPage;
