import {useTranslation} from 'react-i18next';
import {Pressable, StyleSheet} from 'react-native';
import {useIsConnected} from '@hooks/useIsConnected';
import {spacing} from '@theme/index';
import MediaImage from './MediaImage';
import StageButton from './StageButton';
import StageMessage from './StageMessage';

/** @param {{item: import('@api/schema').Media, isActive: boolean, onZoom: () => void}} props */
const PhotoPage = ({item, isActive, onZoom}) => {
  const {t} = useTranslation('media');
  const isConnected = useIsConnected();

  return (
    <>
      <Pressable
        role="img"
        aria-label={t('photo.label', {stampText: item.stampText})}
        onPress={onZoom}
        style={StyleSheet.absoluteFill}>
        <MediaImage
          item={item}
          resolution={isActive ? 'screen' : 'thumbnail'}
          fallback={
            <StageMessage
              icon={isConnected ? 'image-broken-variant' : 'cloud-off-outline'}
              title={t(isConnected ? 'photo.loadFailed' : 'photo.offline')}
            />
          }
        />
      </Pressable>
      <StageButton
        icon="arrow-expand"
        size={20}
        label={t('photo.open')}
        onPress={onZoom}
        style={styles.expandButton}
      />
    </>
  );
};

const styles = StyleSheet.create({
  expandButton: {top: spacing.sm, right: spacing.sm},
});

export default PhotoPage;
