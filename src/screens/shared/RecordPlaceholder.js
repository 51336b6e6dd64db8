import Screen from '@components/layout/Screen';
import ScreenHeader from '@components/layout/ScreenHeader';
import QueryPlaceholder from './QueryPlaceholder';

/**
 * The screen of a record that is loading, or that failed to load.
 *
 * @param {{title: string, variant?: 'list' | 'detail', error?: import('@api/errors').RequestError, refetch?: () => unknown}} props
 */
const RecordPlaceholder = ({title, variant, error, refetch}) => (
  <Screen variant={variant}>
    <ScreenHeader title={title} />
    <QueryPlaceholder query={{error, refetch}} />
  </Screen>
);

export default RecordPlaceholder;
