import {useTranslation} from 'react-i18next';
import {Image, ScrollView, StyleSheet, View} from 'react-native';
import MediaThumbnail from '@components/media/MediaThumbnail';
import {useStableImageSource} from '@components/media/useStableImageSource';
import {createStyles} from '@theme/index';

/**
 * A translucent before photo. It is a view above the preview, so it never enters the saved image.
 *
 * @param {{item: {id: string, uri: string}}} props
 */
export const ReferenceOverlay = ({item}) => {
  const styles = useStyles();
  const imageProps = useStableImageSource(item.id, item.uri);

  return (
    imageProps && (
      <View style={[StyleSheet.absoluteFill, styles.overlay]}>
        <Image
          {...imageProps}
          testID="reference-overlay"
          style={StyleSheet.absoluteFill}
        />
      </View>
    )
  );
};

/** @param {{items: object[], selectedId: string, onSelect: (id: string) => void}} props */
export const ReferencePicker = ({items, selectedId, onSelect}) => {
  const styles = useStyles();
  const {t} = useTranslation();

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.picker}
      contentContainerStyle={styles.pickerContent}>
      {items.map(({id, uri, kind}, index) => (
        <View
          key={id}
          style={[styles.option, id === selectedId && styles.selectedOption]}>
          <MediaThumbnail
            mediaId={id}
            uri={uri}
            kind={kind}
            size={44}
            label={t('gallery.item', {
              phase: t('phase.before'),
              position: index + 1,
              total: items.length,
            })}
            onPress={() => onSelect(id)}
          />
        </View>
      ))}
    </ScrollView>
  );
};

const useStyles = createStyles(({colors, radii, spacing}) => ({
  overlay: {opacity: 0.45, pointerEvents: 'none'},
  picker: {flexGrow: 0},
  pickerContent: {gap: spacing.xs},
  option: {padding: 2, borderRadius: radii.thumbnail + 2},
  selectedOption: {backgroundColor: colors.onMedia},
}));
