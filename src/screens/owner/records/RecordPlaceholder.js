import {getErrorMessage} from '@api/errorMessages';
import {isNetworkError} from '@api/errors';
import ErrorState from '@components/feedback/ErrorState';
import SkeletonList from '@components/feedback/SkeletonList';
import Screen from '@components/layout/Screen';
import ScreenHeader from '@components/layout/ScreenHeader';
import ScrollContent from '@components/layout/ScrollContent';

/**
 * The screen of a record that is loading, or that failed to load.
 *
 * @param {{title: string, variant?: 'list' | 'detail', error?: import('@api/errors').RequestError, refetch?: () => unknown}} props
 */
const RecordPlaceholder = ({title, variant, error, refetch}) => (
  <Screen variant={variant}>
    <ScreenHeader title={title} />
    <ScrollContent>
      {error ? (
        <ErrorState
          message={getErrorMessage(error)}
          isOffline={isNetworkError(error)}
          onRetry={refetch}
        />
      ) : (
        <SkeletonList variant="detail" />
      )}
    </ScrollContent>
  </Screen>
);

export default RecordPlaceholder;
