import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Text from '@components/base/Text';
import Row from '@components/layout/Row';
import {PHASES} from '@domain/jobRun';
import {createStyles} from '@theme/index';
import {formatTimeRange} from '@utils/formatDate';
import MediaThumbnail from './MediaThumbnail';

const TILE_GAP = 6;

/**
 * Maps a server media item to `MediaThumbnail` props. An item that is still on
 * the phone sets `uri` and `status` itself.
 *
 * @param {import('@api/schema').Media & {uri?: string, status?: string}} item
 */
export const getThumbnailProps = item => ({
  mediaId: item.id,
  uri: item.uri ?? item.thumbnailUrl,
  kind: item.kind,
  status: item.status ?? item.integrityStatus,
  isFlagged: item.reviewFlags?.length > 0,
  isStamping: item.processingState === 'stamping',
  durationS: item.durationS,
});

const PhaseSection = ({phase, items, onPressItem}) => {
  const styles = useStyles();
  const {t} = useTranslation();
  const phaseName = t(`phase.${phase}`);

  return (
    <View style={styles.section}>
      <Row style={styles.heading}>
        <Text role="heading" variant="label">
          {phaseName}
        </Text>
        <Text color="textSecondary">
          {items.length > 0
            ? formatTimeRange(items[0].capturedAt, items.at(-1).capturedAt)
            : t('gallery.empty')}
        </Text>
      </Row>
      <View style={styles.grid}>
        {items.map((item, index) => (
          <View key={item.id} style={styles.cell}>
            <MediaThumbnail
              {...getThumbnailProps(item)}
              label={t('gallery.item', {
                phase: phaseName,
                position: index + 1,
                total: items.length,
              })}
              onPress={onPressItem && (() => onPressItem(item))}
              style={styles.tile}
            />
          </View>
        ))}
      </View>
    </View>
  );
};

/**
 * A job's media in Before and After sections, in capture order.
 *
 * @param {{media: import('@api/schema').Media[], onPressItem?: (item: import('@api/schema').Media) => void}} props
 */
const MediaGallery = ({media, onPressItem}) => {
  const styles = useStyles();
  const sortedMedia = [...media].sort(
    (a, b) => Date.parse(a.capturedAt) - Date.parse(b.capturedAt),
  );

  return (
    <View style={styles.gallery}>
      {PHASES.map(phase => (
        <PhaseSection
          key={phase}
          phase={phase}
          items={sortedMedia.filter(item => item.phase === phase)}
          onPressItem={onPressItem}
        />
      ))}
    </View>
  );
};

const useStyles = createStyles(({spacing}) => ({
  gallery: {gap: spacing.md},
  section: {gap: TILE_GAP},
  heading: {justifyContent: 'space-between'},
  grid: {flexDirection: 'row', flexWrap: 'wrap', margin: -TILE_GAP / 2},
  cell: {width: '33.33%', padding: TILE_GAP / 2},
  tile: {width: '100%', aspectRatio: 1.25},
}));

export default MediaGallery;
