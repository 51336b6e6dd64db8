import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {useGetAgendaQuery, useGetCurrentShiftQuery} from '@api/agenda';
import {getErrorMessage} from '@api/errorMessages';
import {isNetworkError} from '@api/errors';
import Text from '@components/base/Text';
import EmptyState from '@components/feedback/EmptyState';
import Screen from '@components/layout/Screen';
import ScreenHeader from '@components/layout/ScreenHeader';
import SectionHeading from '@components/layout/SectionHeading';
import PagedList from '@components/lists/PagedList';
import {applyQueueToJob, splitAgenda} from '@domain/jobRun';
import {useNow} from '@hooks/useNow';
import {selectQueueEntries} from '@redux/queueSlice';
import OfflineBanner from '@screens/shared/OfflineBanner';
import SyncIndicator from '@screens/shared/uploads/SyncIndicator';
import {formatDay} from '@utils/formatDate';
import AgendaJobCard from './myJobs/AgendaJobCard';
import ShiftCard from './myJobs/ShiftCard';
import {useJobChanges} from './myJobs/useJobChanges';

const CLOCK_INTERVAL_MS = 15000;

const formatDoneCount = (jobs, t) => {
  const countedJobs = jobs.filter(({status}) => status !== 'cancelled');
  const doneJobs = jobs.filter(({status}) => status === 'completed');
  return countedJobs.length > 0
    ? t('myJobs.doneCount', {
        doneCount: doneJobs.length,
        jobCount: countedJobs.length,
      })
    : undefined;
};

const buildRows = ({today, upcoming}, changesByJobId, t) => {
  if (today.length === 0 && upcoming.length === 0) {
    return [];
  }
  const buildJobRow = job => ({
    id: job.id,
    type: 'job',
    job,
    change: changesByJobId[job.id],
    isToday: today.includes(job),
  });
  return [
    {
      id: 'today',
      type: 'heading',
      title: t('common:time.today'),
      detail: formatDoneCount(today, t),
    },
    today.length === 0 && {id: 'nothingToday', type: 'notice'},
    ...today.map(buildJobRow),
    upcoming.length > 0 && {
      id: 'upcoming',
      type: 'heading',
      title: t('myJobs.upcoming'),
    },
    ...upcoming.map(buildJobRow),
  ].filter(Boolean);
};

const getRowType = row => row.type;

const MyJobsScreen = ({navigation}) => {
  const {t} = useTranslation('run');
  const now = useNow(CLOCK_INTERVAL_MS);
  const {data: jobs, error, isLoading, refetch} = useGetAgendaQuery();
  const shiftQuery = useGetCurrentShiftQuery();
  const entries = useSelector(selectQueueEntries);
  const changesByJobId = useJobChanges(jobs);

  const rows = useMemo(() => {
    const runJobs = (jobs ?? []).map(job => applyQueueToJob(job, entries));
    return buildRows(splitAgenda(runJobs, now), changesByJobId, t);
  }, [jobs, entries, now, changesByJobId, t]);

  const isOffline = isNetworkError(error);
  const hasVisibleError = Boolean(error) && !(jobs && isOffline);
  const refetchQueries = () => Promise.all([refetch(), shiftQuery.refetch()]);

  const renderRow = ({item: row}) => {
    if (row.type === 'heading') {
      return <SectionHeading title={row.title} detail={row.detail} />;
    }
    if (row.type === 'notice') {
      return <Text color="textSecondary">{t('myJobs.nothingToday')}</Text>;
    }
    return (
      <AgendaJobCard
        job={row.job}
        change={row.change}
        hasDistance={row.isToday}
        onPress={() => navigation.navigate('JobRun', {jobId: row.id})}
      />
    );
  };

  return (
    <Screen>
      <ScreenHeader
        variant="tab"
        title={t('common:tabs.MyJobs')}
        subtitle={formatDay(now)}>
        <SyncIndicator />
      </ScreenHeader>
      <OfflineBanner />
      <PagedList
        items={rows}
        renderItem={renderRow}
        getItemType={getRowType}
        isLoading={isLoading}
        error={hasVisibleError ? getErrorMessage(error) : undefined}
        isOffline={isOffline}
        onRefresh={refetchQueries}
        header={<ShiftCard now={now} isLoading={shiftQuery.isLoading} />}
        emptyState={
          <EmptyState
            illustration="jobs"
            title={t('myJobs.emptyTitle')}
            message={t('myJobs.emptyMessage')}
            actionLabel={t('myJobs.refresh')}
            actionIcon="refresh"
            onAction={refetchQueries}
          />
        }
      />
    </Screen>
  );
};

export default MyJobsScreen;
