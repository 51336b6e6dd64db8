import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import Icon from '@components/base/Icon';
import Text from '@components/base/Text';
import Card from '@components/layout/Card';
import Row from '@components/layout/Row';
import ListRow from '@components/lists/ListRow';
import MediaGallery from '@components/media/MediaGallery';

const APPEARANCES = {
  verified: {icon: 'shield-check', color: 'successText'},
  failed: {icon: 'shield-alert', color: 'dangerText'},
  flagged: {icon: 'flag-outline', color: 'flagText'},
  deleted: {icon: 'trash-can-outline', color: 'textSecondary'},
};

const countFindings = ({media, deletedMediaCount}) => {
  const failed = media.filter(item => item.integrityStatus === 'failed').length;
  return {
    verified: failed === 0 ? media.length : 0,
    failed,
    flagged: media.filter(item => item.reviewFlags.length > 0).length,
    deleted: deletedMediaCount,
  };
};

/**
 * The integrity summary and the gallery.
 *
 * @param {{job: import('@api/schema').JobDetail}} props
 */
const ProofCard = ({job}) => {
  const {t} = useTranslation('jobs');
  const navigation = useNavigation();
  const findings = Object.entries(countFindings(job)).filter(
    ([, count]) => count > 0,
  );

  if (findings.length === 0) {
    return job.status === 'cancelled' ? null : (
      <Card isDivided>
        <ListRow
          icon="camera-outline"
          label={t('proof.emptyTitle')}
          description={t('proof.emptyMessage')}
        />
      </Card>
    );
  }

  return (
    <Card>
      {findings.map(([name, count]) => (
        <Row key={name}>
          <Icon
            name={APPEARANCES[name].icon}
            size={22}
            color={APPEARANCES[name].color}
          />
          <Text
            variant="label"
            color={APPEARANCES[name].color}
            style={styles.finding}>
            {t(`proof.${name}`, {count})}
          </Text>
        </Row>
      ))}
      <MediaGallery
        media={job.media}
        onPressItem={({id}) =>
          navigation.navigate('MediaItem', {jobId: job.id, mediaId: id})
        }
      />
    </Card>
  );
};

const styles = StyleSheet.create({finding: {flex: 1}});

export default ProofCard;
