import {useTranslation} from 'react-i18next';
import {Image, StyleSheet, View} from 'react-native';
import Icon from '@components/base/Icon';
import Text from '@components/base/Text';
import Touchable from '@components/base/Touchable';
import IconCircle from '@components/display/IconCircle';
import {createStyles, useTheme} from '@theme/index';
import {formatClipDuration} from '@utils/formatQuantity';
import {useStableImageSource} from './useStableImageSource';

const MARKERS = {
  verified: {tone: 'success', icon: 'shield-check'},
  pending: {tone: 'pending', icon: 'cloud-upload-outline'},
  uploading: {tone: 'info', icon: 'arrow-up'},
  failed: {tone: 'danger', icon: 'shield-alert'},
  upload_failed: {tone: 'danger', icon: 'cloud-alert-outline'},
  flagged: {tone: 'flag', icon: 'flag'},
};

/**
 * @param {object} props
 * @param {string} props.mediaId
 * @param {string | null} [props.uri] Absolute, or a path on the API server.
 * @param {'photo' | 'video'} [props.kind]
 * @param {Exclude<keyof typeof MARKERS, 'flagged'>} [props.status] `failed` is a failed integrity check.
 * @param {boolean} [props.isFlagged]
 * @param {boolean} [props.isStamping]
 * @param {number | null} [props.durationS]
 * @param {string} [props.caption]
 * @param {number} [props.overflowCount] Dims the image under "+N".
 * @param {string} [props.label] The accessible name, to which the status is appended.
 * @param {number} [props.size] Makes a square; otherwise `style` sets the size.
 * @param {() => void} [props.onPress]
 * @param {object} [props.style]
 */
const MediaThumbnail = ({
  mediaId,
  uri,
  kind = 'photo',
  status,
  isFlagged,
  isStamping,
  durationS,
  caption,
  overflowCount,
  label,
  size,
  onPress,
  style,
}) => {
  const styles = useStyles();
  const {t} = useTranslation();
  const {tones} = useTheme();
  const imageProps = useStableImageSource(
    isStamping ? `${mediaId}:stamping` : mediaId,
    uri,
  );
  const Container = onPress ? Touchable : View;
  const isVideo = kind === 'video';
  const markers = [isFlagged && 'flagged', status].filter(Boolean);
  const tag = caption ?? (durationS ? formatClipDuration(durationS) : null);
  const accessibleName = [
    label ?? t(`mediaKind.${kind}`),
    ...[...markers, isStamping && 'stamping']
      .filter(Boolean)
      .map(state => t(`mediaStatus.${state}`)),
  ].join(', ');

  return (
    <Container
      accessible
      role={onPress ? 'button' : 'img'}
      aria-label={accessibleName}
      onPress={onPress && (() => onPress())}
      style={[styles.tile, size && {width: size, height: size}, style]}>
      {imageProps ? (
        <Image
          {...imageProps}
          testID="media-thumbnail-image"
          resizeMethod="resize"
          style={StyleSheet.absoluteFill}
        />
      ) : (
        !isStamping && (
          <Icon
            name={isVideo ? 'video-outline' : 'image-outline'}
            color="textSecondary"
          />
        )
      )}
      {(isStamping || overflowCount > 0) && (
        <View
          style={[
            StyleSheet.absoluteFill,
            styles.overlay,
            isStamping && styles.stampingOverlay,
          ]}>
          <Text
            variant={isStamping ? 'caption' : 'heading'}
            color="onMedia"
            align="center"
            maxFontSizeMultiplier={1.1}>
            {isStamping ? t('mediaStatus.stamping') : `+${overflowCount}`}
          </Text>
        </View>
      )}
      {status === 'failed' && (
        <View style={[StyleSheet.absoluteFill, styles.failedOutline]} />
      )}
      <View style={styles.markers}>
        {markers.map(marker => (
          <IconCircle
            key={marker}
            size={20}
            icon={MARKERS[marker].icon}
            fill={tones[MARKERS[marker].tone].fill}
            color={tones[MARKERS[marker].tone].label}
          />
        ))}
      </View>
      {!isStamping && !overflowCount && Boolean(tag || isVideo) && (
        <View style={styles.tag}>
          {isVideo && <Icon name="play" size={14} color="onMedia" />}
          <Text variant="caption" color="onMedia" maxFontSizeMultiplier={1.1}>
            {tag}
          </Text>
        </View>
      )}
    </Container>
  );
};

const useStyles = createStyles(({colors, radii, spacing}) => ({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.thumbnail,
    backgroundColor: colors.track,
  },
  overlay: {justifyContent: 'center', backgroundColor: colors.scrim},
  stampingOverlay: {justifyContent: 'flex-end', paddingBottom: 2},
  failedOutline: {
    borderWidth: 3,
    borderColor: colors.danger,
    borderRadius: radii.thumbnail,
  },
  markers: {
    position: 'absolute',
    top: spacing.xs,
    right: spacing.xs,
    flexDirection: 'row',
    gap: 2,
  },
  tag: {
    position: 'absolute',
    left: spacing.xs,
    bottom: spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 5,
    borderRadius: radii.badge,
    backgroundColor: colors.scrim,
  },
}));

export default MediaThumbnail;
