import {fireEvent, screen} from '@testing-library/react-native';
import Text from '@components/base/Text';
import {renderComponent} from '../../../dev/testing/renderComponent';
import PagedList from './PagedList';

const ITEMS = [{id: 'first'}, {id: 'second'}, {id: 'third'}];

const renderList = props =>
  renderComponent(
    <PagedList
      renderItem={({item}) => <Text>{item.id}</Text>}
      emptyState={<Text>No jobs</Text>}
      {...props}
    />,
  );

test('shows skeletons, not the empty state, while loading', async () => {
  await renderList({isLoading: true});

  expect(screen.getByRole('progressbar', {name: 'Loading'})).toBeOnTheScreen();
  expect(screen.queryByText('No jobs')).toBeNull();
});

test('shows the empty state without items', async () => {
  await renderList({items: []});

  expect(screen.getByText('No jobs')).toBeOnTheScreen();
});

test('retries a failed first page', async () => {
  const onRefresh = jest.fn();
  await renderList({error: 'The server is busy.', onRefresh});

  fireEvent.press(screen.getByRole('button', {name: 'Retry'}));

  expect(onRefresh).toHaveBeenCalledTimes(1);
});

test('keeps loaded items when a later request fails', async () => {
  await renderList({items: ITEMS, error: 'The server is busy.'});

  expect(screen.getByText('third')).toBeOnTheScreen();
  expect(screen.getByRole('alert')).toHaveTextContent('The server is busy.');
});

test('counts the records that the plan hides', async () => {
  await renderList({items: ITEMS, hiddenCount: 4});

  expect(
    screen.getByText('4 older records are hidden on this plan.'),
  ).toBeOnTheScreen();
});
