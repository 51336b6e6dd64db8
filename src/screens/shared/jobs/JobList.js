import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useGetJobsInfiniteQuery} from '@api/jobs';
import Banner from '@components/feedback/Banner';
import JobCard from '@components/jobs/JobCard';
import PagedList from '@components/lists/PagedList';
import {
  applyQueuedJob,
  isNewJobListed,
  mergeQueuedRecords,
} from '@domain/queuedRecords';
import {usePagedListProps} from '@hooks/usePagedListProps';
import {useProfile} from '@hooks/useProfile';
import {useQueuedJobs} from '@hooks/useQueue';

/** The server stops counting hidden jobs here. */
const MAX_HIDDEN_COUNT = 1000;

/**
 * The jobs that match `filter`, with the owner's queued writes. A card opens
 * the job's screen for the user's role. Other props reach `PagedList`.
 *
 * @param {object} props
 * @param {import('@api/jobs').JobFilter} props.filter
 * @param {() => unknown} [props.onRefresh] Runs beside the list's own refresh.
 */
const JobList = ({filter, onRefresh, ...props}) => {
  const {t} = useTranslation('jobs');
  const navigation = useNavigation();
  const {role} = useProfile().user;
  const isOwner = role === 'owner';
  const {hiddenCount, ...list} = usePagedListProps(
    useGetJobsInfiniteQuery(filter),
  );
  const jobs = mergeQueuedRecords(
    list.items,
    useQueuedJobs(),
    applyQueuedJob,
    job => isNewJobListed(job, filter, new Date()),
  );

  const renderJob = ({item: job}) => (
    <JobCard
      job={job}
      variant={role}
      isPending={job.isPending}
      hasPhotos={['in_progress', 'completed'].includes(job.status)}
      onPress={() =>
        navigation.navigate(isOwner ? 'JobDetail' : 'JobRun', {jobId: job.id})
      }
    />
  );

  const hiddenJobsNotice = hiddenCount > 0 && (
    <Banner
      icon="lock-outline"
      message={
        hiddenCount < MAX_HIDDEN_COUNT
          ? t('list.hiddenJobs', {count: hiddenCount})
          : t('list.manyHiddenJobs')
      }
      actionLabel={t('common:actions.upgrade')}
      onAction={isOwner ? () => navigation.navigate('Plan') : undefined}
    />
  );

  return (
    <PagedList
      {...list}
      items={jobs}
      renderItem={renderJob}
      onRefresh={() => Promise.all([list.onRefresh(), onRefresh?.()])}
      footer={hiddenJobsNotice}
      {...props}
    />
  );
};

export default JobList;
