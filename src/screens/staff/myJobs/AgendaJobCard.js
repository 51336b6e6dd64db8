import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSelector} from 'react-redux';
import Text from '@components/base/Text';
import Button from '@components/buttons/Button';
import ProgressBar from '@components/display/ProgressBar';
import JobCard from '@components/jobs/JobCard';
import {calculateSiteDistance} from '@domain/distance';
import {getNextStep, RUN_STEPS} from '@domain/jobRun';
import {selectLastPing} from '@redux/trackingSlice';
import {createStyles} from '@theme/index';
import {formatDistance} from '@utils/formatQuantity';

/** @param {{job: import('@domain/jobRun').RunJob, change?: string, hasDistance: boolean, onPress: () => void}} props */
const AgendaJobCard = ({job, change, hasDistance, onPress}) => {
  const styles = useStyles();
  const {t} = useTranslation('run');
  const position = useSelector(selectLastPing);
  const nextStep = getNextStep(job);
  const distance =
    hasDistance &&
    position &&
    nextStep === 'start' &&
    formatDistance(calculateSiteDistance(position, job));

  return (
    <View style={change && styles.marked}>
      {change && (
        <Text variant="caption" color="onPrimary" style={styles.mark}>
          {t(`myJobs.marks.${change}`)}
        </Text>
      )}
      <JobCard
        job={job}
        variant="staff"
        detail={distance ? t('myJobs.distance', {distance}) : undefined}
        isPending={job.isSyncPending}
        hasPhotos={job.status === 'completed' && !job.isSyncPending}
        onPress={onPress}>
        {job.status === 'in_progress' && (
          <>
            <ProgressBar
              label={t('myJobs.progress')}
              value={RUN_STEPS.indexOf(nextStep) / RUN_STEPS.length}
              segmentCount={RUN_STEPS.length}
            />
            <Text color="textSecondary">{t(`myJobs.next.${nextStep}`)}</Text>
            <Button label={t('myJobs.continue')} onPress={onPress} />
          </>
        )}
      </JobCard>
    </View>
  );
};

const useStyles = createStyles(({colors, radii, spacing}) => ({
  marked: {
    padding: 2,
    borderRadius: radii.card + 2,
    backgroundColor: colors.primary,
  },
  mark: {paddingHorizontal: spacing.lg, paddingBottom: 3, paddingTop: 1},
}));

export default AgendaJobCard;
