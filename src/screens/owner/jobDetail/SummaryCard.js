import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Text from '@components/base/Text';
import JobStatusBadge from '@components/jobs/JobStatusBadge';
import Card from '@components/layout/Card';
import Divider from '@components/layout/Divider';
import Row from '@components/layout/Row';
import ValueRow from '@components/lists/ValueRow';
import {countMinutes} from '@domain/businessTime';
import {formatRelativeDateTime} from '@utils/formatDate';
import {formatDuration} from '@utils/formatQuantity';

const describeTiming = ({status, scheduledAt, startedAt, completedAt}, t) => {
  if (status === 'completed') {
    const minutes = countMinutes(startedAt, completedAt);
    return {label: t('detail.duration'), value: formatDuration(minutes)};
  }
  return status === 'in_progress'
    ? {label: t('detail.started'), value: formatRelativeDateTime(startedAt)}
    : {
        label: t('detail.scheduled'),
        value: formatRelativeDateTime(scheduledAt),
      };
};

/** @param {{job: import('@api/schema').Job}} props */
const SummaryCard = ({job}) => {
  const {t} = useTranslation('jobs');

  return (
    <Card>
      <View>
        <Row style={styles.heading}>
          <Text role="heading" variant="heading" style={styles.title}>
            {job.title}
          </Text>
          <JobStatusBadge status={job.status} />
        </Row>
        <Text color="textSecondary">
          {job.customerName} · {job.siteAddress.split(',')[0]}
        </Text>
      </View>
      <Divider />
      <Row>
        <ValueRow
          isStacked
          label={t('fields.assignee')}
          value={job.assigneeName ?? t('common:job.unassigned')}
        />
        <ValueRow isStacked {...describeTiming(job, t)} />
      </Row>
    </Card>
  );
};

const styles = StyleSheet.create({
  heading: {alignItems: 'flex-start'},
  title: {flex: 1},
});

export default SummaryCard;
