import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useGetCustomersInfiniteQuery} from '@api/customers';
import {isNetworkError} from '@api/errors';
import {jobsApi, useGetJobStatisticsQuery} from '@api/jobs';
import {useGetReviewCountQuery} from '@api/reviews';
import {useGetStaffQuery} from '@api/staff';
import FloatingButton from '@components/buttons/FloatingButton';
import IconButton from '@components/buttons/IconButton';
import EmptyState from '@components/feedback/EmptyState';
import SearchBar from '@components/forms/SearchBar';
import Screen from '@components/layout/Screen';
import UnderlineTabs from '@components/layout/UnderlineTabs';
import {useDebouncedValue} from '@hooks/useDebouncedValue';
import {useProfile} from '@hooks/useProfile';
import {useQueuedJobs, useUnsentCount} from '@hooks/useQueue';
import JobList from '@screens/shared/jobs/JobList';
import OfflineBanner from '@screens/shared/OfflineBanner';
import SyncIndicator from '@screens/shared/uploads/SyncIndicator';
import {createStyles} from '@theme/index';
import FilterChips from './jobs/FilterChips';
import FilterSheet from './jobs/FilterSheet';
import TodayStatistics from './jobs/TodayStatistics';
import OwnerTabHeader from './OwnerTabHeader';
import PlanExpiryBanner from './plan/PlanExpiryBanner';

const VIEWS = ['today', 'upcoming', 'past'];

const JobsScreen = ({navigation}) => {
  const styles = useStyles();
  const {t} = useTranslation('jobs');
  const {business} = useProfile();
  const [view, setView] = useState('today');
  const [filter, setFilter] = useState({});
  const [isFilterOpen, setIsFilterOpen] = useState(false);
  // Null while the search bar is closed.
  const [searchText, setSearchText] = useState(null);
  const q = useDebouncedValue(searchText?.trim() || undefined);
  const statistics = useGetJobStatisticsQuery();
  const reviewCount = useGetReviewCountQuery();
  const staff = useGetStaffQuery().data?.items ?? [];
  const queuedJobs = useQueuedJobs();
  const unsentCount = useUnsentCount();
  // Caches the customers, so that the job editor works offline.
  useGetCustomersInfiniteQuery({});

  const isSearching = searchText !== null;
  const isFiltered = Object.values(filter).some(Boolean);
  // A search or a date range covers every job, so it replaces the tabs.
  const hasTabs = !(isSearching || filter.from || filter.to);
  const isFirstJob = statistics.data?.hasJobs === false && !queuedJobs.length;
  const hasStatistics =
    hasTabs && view === 'today' && !isFiltered && !isFirstJob;
  const listFilter = {...filter, q, view: hasTabs ? view : undefined};
  const {currentData, error} =
    jobsApi.endpoints.getJobs.useInfiniteQueryState(listFilter);
  // The floating button would cover these notices. It stays offline, where a job can still be created.
  const isNoticeShown = currentData
    ? (isFiltered || isSearching) && currentData.pages[0].items.length === 0
    : Boolean(error) && !isNetworkError(error);

  const openEditor = () => navigation.navigate('JobEditor');

  const renderEmptyState = () => {
    const buildTexts = name => ({
      title: t(`empty.${name}.title`),
      message: t(`empty.${name}.message`),
    });
    if (isFirstJob) {
      return (
        <EmptyState
          illustration="jobs"
          {...buildTexts('first')}
          actionLabel={t('newJob')}
          actionIcon="plus"
          onAction={openEditor}
        />
      );
    }
    if (isFiltered || isSearching) {
      return (
        <EmptyState
          illustration="search"
          {...buildTexts('filtered')}
          actionLabel={t('filter.clear')}
          onAction={isFiltered ? () => setFilter({}) : undefined}
        />
      );
    }
    return (
      <EmptyState
        illustration={view === 'past' ? 'history' : 'jobs'}
        {...buildTexts(view)}
      />
    );
  };

  const hasHeader =
    business.isPlanExpired || unsentCount > 0 || isFiltered || hasStatistics;
  const header = hasHeader && (
    <>
      <PlanExpiryBanner />
      {unsentCount > 0 && (
        <View style={styles.syncIndicator}>
          <SyncIndicator />
        </View>
      )}
      {isFiltered && (
        <FilterChips filter={filter} staff={staff} onChange={setFilter} />
      )}
      {hasStatistics && (
        <TodayStatistics
          statistics={statistics.data}
          reviewCount={reviewCount.data?.count}
        />
      )}
    </>
  );

  return (
    <Screen>
      <OwnerTabHeader title={t('title')}>
        <IconButton
          icon={isSearching ? 'close' : 'magnify'}
          label={t(isSearching ? 'list.closeSearch' : 'list.search')}
          onPress={() => setSearchText(isSearching ? null : '')}
        />
        <IconButton
          icon="filter-variant"
          label={t('filter.title')}
          hasDot={isFiltered}
          onPress={() => setIsFilterOpen(true)}
        />
      </OwnerTabHeader>
      {isSearching && (
        <SearchBar
          label={t('list.search')}
          autoFocus
          value={searchText}
          onChangeText={setSearchText}
          style={styles.searchBar}
        />
      )}
      {hasTabs && (
        <UnderlineTabs
          tabs={VIEWS.map(value => ({value, label: t(`views.${value}`)}))}
          value={view}
          onChange={setView}
        />
      )}
      <OfflineBanner />
      <JobList
        key={JSON.stringify(listFilter)}
        filter={listFilter}
        header={header}
        emptyState={renderEmptyState()}
        onRefresh={() =>
          Promise.all([statistics.refetch(), reviewCount.refetch()])
        }
        hasFloatingButton
      />
      {!isFirstJob && !isNoticeShown && (
        <FloatingButton label={t('newJob')} onPress={openEditor} />
      )}
      <FilterSheet
        isOpen={isFilterOpen}
        onClose={() => setIsFilterOpen(false)}
        filter={filter}
        staff={staff}
        onChange={setFilter}
      />
    </Screen>
  );
};

const useStyles = createStyles(({spacing}) => ({
  searchBar: {marginHorizontal: spacing.gutter, marginBottom: spacing.xs},
  syncIndicator: {alignSelf: 'flex-start', marginVertical: -spacing.xs},
}));

export default JobsScreen;
