import ErrorState from '@components/feedback/ErrorState';
import SkeletonList from '@components/feedback/SkeletonList';
import ScrollContent from '@components/layout/ScrollContent';
import {getListState} from './getListState';

/** @param {{query: object}} props The result of a query hook that has no data yet. */
const QueryPlaceholder = ({query}) => {
  const {isLoading, error, isOffline} = getListState(query);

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
