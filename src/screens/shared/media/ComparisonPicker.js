import {useTranslation} from 'react-i18next';
import {FlatList, View} from 'react-native';
import Text from '@components/base/Text';
import Touchable from '@components/base/Touchable';
import MediaThumbnail from '@components/media/MediaThumbnail';
import Row from '@components/layout/Row';
import {createStyles} from '@theme/index';

const THUMBNAIL_SIZE = 56;
const RING_WIDTH = 2;
const OPTION_WIDTH = THUMBNAIL_SIZE + 4 * RING_WIDTH;
/** The strip opens with this many options visible before the selected one. */
const LEADING_OPTION_COUNT = 2;

/**
 * The items of one phase, of which one is in the comparison.
 *
 * @param {{items: import('@api/schema').Media[], selectedItem: import('@api/schema').Media, onSelect: (item: import('@api/schema').Media) => void}} props
 */
const ComparisonPicker = ({items, selectedItem, onSelect}) => {
  const styles = useStyles();
  const {t} = useTranslation();
  const phase = t(`phase.${selectedItem.phase}`);

  const renderOption = ({item, index}) => (
    <Touchable
      role="radio"
      aria-checked={item === selectedItem}
      aria-label={t('gallery.item', {
        phase,
        position: index + 1,
        total: items.length,
      })}
      onPress={() => onSelect(item)}
      style={[styles.option, item === selectedItem && styles.selectedOption]}>
      <View aria-hidden style={item !== selectedItem && styles.unselectedImage}>
        <MediaThumbnail
          mediaId={item.id}
          uri={item.thumbnailUrl}
          kind={item.kind}
          status={item.integrityStatus === 'failed' ? 'failed' : undefined}
          size={THUMBNAIL_SIZE}
        />
      </View>
    </Touchable>
  );

  return (
    <Row role="radiogroup" aria-label={phase}>
      <Text
        variant="label"
        numberOfLines={1}
        maxFontSizeMultiplier={1.15}
        style={styles.phase}>
        {phase}
      </Text>
      <FlatList
        horizontal
        showsHorizontalScrollIndicator={false}
        data={items}
        renderItem={renderOption}
        getItemLayout={(_, index) => ({
          length: OPTION_WIDTH,
          offset: OPTION_WIDTH * index,
          index,
        })}
        initialScrollIndex={Math.max(
          items.indexOf(selectedItem) - LEADING_OPTION_COUNT,
          0,
        )}
        style={styles.options}
      />
    </Row>
  );
};

const useStyles = createStyles(({colors, radii}) => ({
  phase: {width: 72},
  options: {flex: 1},
  option: {
    padding: RING_WIDTH,
    borderWidth: RING_WIDTH,
    borderColor: 'transparent',
    borderRadius: radii.control,
  },
  selectedOption: {borderColor: colors.primaryText},
  unselectedImage: {opacity: 0.6},
}));

export default ComparisonPicker;
