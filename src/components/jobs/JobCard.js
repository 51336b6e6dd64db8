import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Icon from '@components/base/Icon';
import Text from '@components/base/Text';
import Touchable from '@components/base/Touchable';
import Avatar from '@components/display/Avatar';
import Divider from '@components/layout/Divider';
import Row from '@components/layout/Row';
import {createStyles} from '@theme/index';
import {formatDayAndTime, formatTime} from '@utils/formatDate';
import {getFirstName} from '@utils/formatPerson';
import JobPhotoStrip from './JobPhotoStrip';
import JobStatusBadge from './JobStatusBadge';

const formatJobTime = ({status, scheduledAt, startedAt, completedAt}, t) => {
  if (status === 'completed' && startedAt && completedAt) {
    return `${formatDayAndTime(startedAt)} – ${formatTime(completedAt)}`;
  }
  if (status === 'in_progress' && startedAt) {
    return t('job.started', {time: formatDayAndTime(startedAt)});
  }
  return formatDayAndTime(scheduledAt);
};

const Assignee = ({job}) => {
  const styles = useStyles();
  const {t} = useTranslation();

  return job.assigneeName ? (
    <Row style={styles.assignee}>
      <Avatar id={job.assigneeId} name={job.assigneeName} size={24} />
      <Text variant="value" numberOfLines={1} style={styles.shrink}>
        {getFirstName(job.assigneeName)}
      </Text>
    </Row>
  ) : (
    <Text color="textSecondary">{t('job.unassigned')}</Text>
  );
};

/**
 * @param {object} props
 * @param {import('@api/schema').Job} props.job
 * @param {() => void} [props.onPress]
 * @param {'owner' | 'staff'} [props.variant] `owner` names the assignee.
 * @param {string} [props.detail] Trailing text beside the time, in place of the assignee.
 * @param {boolean} [props.isPending] The job has changes in the offline queue.
 * @param {boolean} [props.hasPhotos] Defaults to true for a completed job.
 * @param {import('react').ReactNode} [props.children] Progress and an action, in place of the time row.
 */
const JobCard = ({
  job,
  onPress,
  variant = 'owner',
  detail,
  isPending,
  hasPhotos = job.status === 'completed',
  children,
}) => {
  const styles = useStyles();
  const {t} = useTranslation();
  const Summary = onPress ? Touchable : View;
  const street = job.siteAddress?.split(',')[0];

  // `children` can hold a button, so it stays outside the pressable summary.
  return (
    <View style={styles.card}>
      <Summary onPress={onPress && (() => onPress())} style={styles.summary}>
        <View>
          <Row style={styles.heading}>
            <Text variant="subheading" numberOfLines={2} style={styles.title}>
              {job.title}
            </Text>
            <JobStatusBadge status={job.status} />
          </Row>
          <Row>
            <Text color="textSecondary" numberOfLines={1} style={styles.fill}>
              {[job.customerName, street].filter(Boolean).join(' · ')}
            </Text>
            {isPending && (
              <JobStatusBadge status="pending" style={styles.pending} />
            )}
          </Row>
        </View>
        {hasPhotos && job.previewMedia?.length > 0 && (
          <JobPhotoStrip job={job} />
        )}
        {!children && (
          <>
            <Divider />
            <Row style={styles.timeRow}>
              <Icon name="clock-outline" size={16} color="textSecondary" />
              <Text variant="value" style={styles.fill}>
                {formatJobTime(job, t)}
              </Text>
              {Boolean(detail) && <Text variant="value">{detail}</Text>}
              {!detail && variant === 'owner' && <Assignee job={job} />}
            </Row>
          </>
        )}
      </Summary>
      {children && <View style={styles.slot}>{children}</View>}
    </View>
  );
};

const useStyles = createStyles(({colors, radii, spacing}) => ({
  card: {borderRadius: radii.card, backgroundColor: colors.card},
  summary: {
    gap: 10,
    paddingHorizontal: spacing.lg,
    paddingTop: 14,
    paddingBottom: spacing.md,
  },
  heading: {alignItems: 'flex-start'},
  title: {flex: 1, paddingTop: 1},
  fill: {flex: 1},
  shrink: {flexShrink: 1},
  pending: {marginTop: spacing.xs},
  timeRow: {gap: 6, minHeight: 24},
  assignee: {gap: 6, maxWidth: '40%'},
  slot: {gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: 14},
}));

export default JobCard;
