import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Image, useWindowDimensions, View} from 'react-native';
import Text from '@components/base/Text';
import Button from '@components/buttons/Button';
import Banner from '@components/feedback/Banner';
import Sheet from '@components/sheets/Sheet';
import {useServices} from '@providers/ServicesProvider';
import {createStyles} from '@theme/index';

const VIEWER_HEIGHT_RATIO = 0.46;

const LocalViewer = ({media: {kind, path}}) => {
  const styles = useStyles();
  const {t} = useTranslation('run');
  const {files, VideoPlayer} = useServices();
  const height = useWindowDimensions().height * VIEWER_HEIGHT_RATIO;
  const [hasFailed, setHasFailed] = useState(false);
  const uri = files.getUri(path);
  const props = {style: styles.fill, onError: () => setHasFailed(true)};

  if (hasFailed) {
    return <Banner tone="danger" message={t('localMedia.unreadable')} />;
  }
  return (
    <View style={[styles.viewer, {height}]}>
      {kind === 'video' ? (
        <VideoPlayer uri={uri} {...props} />
      ) : (
        <Image
          accessible
          role="img"
          aria-label={t('common:mediaKind.photo')}
          source={{uri}}
          resizeMode="contain"
          {...props}
        />
      )}
    </View>
  );
};

/**
 * Shows a media item from its file on the phone.
 *
 * @param {{media?: import('@domain/jobRun').RunMedia, onClose: () => void, onDelete?: () => void}} props
 */
const LocalMediaSheet = ({media, onClose, onDelete}) => {
  const {t} = useTranslation('run');
  const hasFailed = media?.uploadState === 'failed';

  return media ? (
    <Sheet
      isOpen
      title={t(`uploads:media.${media.phase}.${media.kind}`)}
      onClose={onClose}>
      <LocalViewer media={media} />
      <Text variant="value">{media.stampText}</Text>
      {media.uploadState !== 'uploaded' && (
        <Banner
          tone={hasFailed ? 'danger' : 'warning'}
          icon={hasFailed ? 'cloud-alert-outline' : 'cloud-upload-outline'}
          message={t(hasFailed ? 'localMedia.failed' : 'localMedia.waiting')}
        />
      )}
      {onDelete && (
        <Button
          variant="outline"
          icon="trash-can-outline"
          label={t('common:actions.delete')}
          onPress={onDelete}
        />
      )}
    </Sheet>
  ) : null;
};

const useStyles = createStyles(({colors, radii}) => ({
  viewer: {
    overflow: 'hidden',
    borderRadius: radii.control,
    backgroundColor: colors.mediaBackground,
  },
  fill: {width: '100%', height: '100%'},
}));

export default LocalMediaSheet;
