import {getQueryState} from '@api/queryState';
import ErrorState from '@components/feedback/ErrorState';
import SkeletonList from '@components/feedback/SkeletonList';
import ScrollContent from '@components/layout/ScrollContent';

/** @param {{query: {error?: object, isFetching?: boolean, refetch?: () => unknown}}} props A query that has no data yet. */
const QueryPlaceholder = ({query}) => {
  const {isLoading, error, isOffline} = getQueryState(query);

  return (
    <ScrollContent>
      {isLoading ? (
        <SkeletonList variant="detail" />
      ) : (
        <ErrorState
          message={error}
          isOffline={isOffline}
          onRetry={query.refetch}
        />
      )}
    </ScrollContent>
  );
};

export default QueryPlaceholder;
