import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Icon from '@components/base/Icon';
import Touchable from '@components/base/Touchable';
import {getThumbnailProps} from '@components/media/MediaGallery';
import MediaThumbnail from '@components/media/MediaThumbnail';
import {createStyles} from '@theme/index';

const TILE_SIZE = 64;

/**
 * @param {object} props
 * @param {'before' | 'after'} props.phase
 * @param {ReturnType<import('../runMedia/useRunMedia').useRunMedia>} props.runMedia
 * @param {boolean} props.isDeleting A press deletes the item instead of opening it.
 * @param {() => void} [props.onAdd]
 */
const PhaseTiles = ({phase, runMedia, isDeleting, onAdd}) => {
  const styles = useStyles();
  const {t} = useTranslation('run');
  const items = runMedia.listItems(phase);

  const renderTile = (item, index) => {
    const name = t('common:gallery.item', {
      phase: t(`common:phase.${phase}`),
      position: index + 1,
      total: items.length,
    });
    return (
      <View key={item.id}>
        <MediaThumbnail
          {...getThumbnailProps(item)}
          label={name}
          size={TILE_SIZE}
          onPress={isDeleting ? undefined : () => runMedia.openMedia(item)}
        />
        {isDeleting && runMedia.canDelete(item) && (
          <Touchable
            aria-label={t('deletion.item', {name})}
            onPress={() => runMedia.requestDeletion(item)}
            style={[StyleSheet.absoluteFill, styles.tile, styles.deleteTile]}>
            <Icon name="trash-can-outline" color="onMedia" />
          </Touchable>
        )}
      </View>
    );
  };

  return items.length > 0 ? (
    <View style={styles.grid}>
      {items.map(renderTile)}
      {onAdd && !isDeleting && (
        <Touchable
          aria-label={t(`steps.add.${phase}`)}
          onPress={onAdd}
          style={[styles.tile, styles.addTile]}>
          <Icon name="plus" color="primaryText" />
        </Touchable>
      )}
    </View>
  ) : null;
};

const useStyles = createStyles(({colors, radii}) => ({
  grid: {flexDirection: 'row', flexWrap: 'wrap', gap: 6},
  tile: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.thumbnail,
  },
  addTile: {
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.inputBorder,
  },
  deleteTile: {backgroundColor: colors.scrim},
}));

export default PhaseTiles;
