import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Text from '@components/base/Text';
import IconCircle from '@components/display/IconCircle';
import Banner from '@components/feedback/Banner';
import JobStatusBadge from '@components/jobs/JobStatusBadge';
import Card from '@components/layout/Card';
import Divider from '@components/layout/Divider';
import Row from '@components/layout/Row';
import {countMinutes} from '@domain/businessTime';
import {createStyles} from '@theme/index';
import {formatDayAndTime, formatTime} from '@utils/formatDate';
import {formatDuration} from '@utils/formatQuantity';

/** @param {{job: import('@domain/jobRun').RunJob}} props A completed or cancelled job. */
const ClosedJobSummary = ({job}) => {
  const styles = useStyles();
  const {t} = useTranslation('run');
  const {startedAt, completedAt} = job;

  if (job.status === 'cancelled') {
    const hasMedia = job.media.length > 0;
    return (
      <Banner
        tone="danger"
        icon="close-circle-outline"
        message={t(hasMedia ? 'job.cancelledWithMedia' : 'job.cancelled')}
      />
    );
  }

  const durationMinutes = countMinutes(startedAt, completedAt);
  return (
    <Card>
      <Row gap="md">
        <IconCircle icon="check" fill="successAccent" />
        <View style={styles.texts}>
          <Text variant="subheading">{t('common:jobStatus.completed')}</Text>
          <Text color="textSecondary">
            {`${formatDayAndTime(startedAt)} – ${formatTime(completedAt)} · ${formatDuration(durationMinutes)}`}
          </Text>
        </View>
        {job.isSyncPending && <JobStatusBadge status="pending" />}
      </Row>
      {job.isSyncPending && (
        <Text color="textSecondary">{t('job.completedPending')}</Text>
      )}
      {Boolean(job.completionNote) && (
        <>
          <Divider />
          <Text variant="label">{t('completion.note')}</Text>
          <Text>{job.completionNote}</Text>
        </>
      )}
    </Card>
  );
};

const useStyles = createStyles(() => ({texts: {flex: 1}}));

export default ClosedJobSummary;
