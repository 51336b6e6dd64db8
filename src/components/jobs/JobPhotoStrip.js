import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import MediaThumbnail from '@components/media/MediaThumbnail';
import {createStyles} from '@theme/index';

const TILE_COUNT = 3;

/** @param {{job: import('@api/schema').Job}} props */
const JobPhotoStrip = ({job}) => {
  const styles = useStyles();
  const {t} = useTranslation();
  const totalCount = job.beforeCount + job.afterCount;

  return (
    <View aria-hidden style={styles.strip}>
      {job.previewMedia.slice(0, TILE_COUNT).map((item, index) => {
        const isOverflow = index === TILE_COUNT - 1 && totalCount > TILE_COUNT;
        return (
          <MediaThumbnail
            key={item.id}
            mediaId={item.id}
            uri={item.thumbnailUrl}
            kind={item.kind}
            caption={isOverflow ? undefined : t(`phase.${item.phase}`)}
            overflowCount={isOverflow ? totalCount - index : undefined}
            style={styles.tile}
          />
        );
      })}
    </View>
  );
};

const useStyles = createStyles(() => ({
  strip: {flexDirection: 'row', gap: 6},
  tile: {flex: 1, maxWidth: '50%', height: 68},
}));

export default JobPhotoStrip;
