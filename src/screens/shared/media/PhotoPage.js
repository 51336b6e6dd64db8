import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, StyleSheet} from 'react-native';
import {useIsConnected} from '@hooks/useIsConnected';
import {spacing} from '@theme/index';
import MediaImage from './MediaImage';
import PhotoZoom from './PhotoZoom';
import StageButton from './StageButton';
import StageMessage from './StageMessage';

/** @param {{item: import('@api/schema').Media, isActive: boolean}} props */
const PhotoPage = ({item, isActive}) => {
  const {t} = useTranslation('media');
  const isConnected = useIsConnected();
  const [isZoomOpen, setIsZoomOpen] = useState(false);

  return (
    <>
      <Pressable
        role="img"
        aria-label={t('photo.label', {stampText: item.stampText})}
        onPress={() => setIsZoomOpen(true)}
        style={StyleSheet.absoluteFill}>
        <MediaImage
          // Remounting forgets a failed load, so a reconnect tries again.
          key={String(isConnected)}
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
        onPress={() => setIsZoomOpen(true)}
        style={styles.expandButton}
      />
      {isZoomOpen && (
        <PhotoZoom item={item} onClose={() => setIsZoomOpen(false)} />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  expandButton: {top: spacing.sm, right: spacing.sm},
});

export default PhotoPage;
