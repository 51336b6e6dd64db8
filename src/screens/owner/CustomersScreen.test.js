import {fireEvent, screen, userEvent} from '@testing-library/react-native';
import {buildCustomer} from '../../../dev/testing/builders';
import {renderScreen} from '../../../dev/testing/renderScreen';
import CustomersScreen from './CustomersScreen';

const customers = [
  buildCustomer({jobCount: 3, lastVisitAt: '2025-01-12T12:00:00Z'}),
  buildCustomer({name: 'Tom Whitfield', archivedAt: '2025-01-12T12:00:00Z'}),
];

test('invites a new business to add its first customer', async () => {
  const {getCurrentRoute} = await renderScreen(CustomersScreen);
  await screen.findByText('Add your first customer');

  await userEvent.press(screen.getByRole('button', {name: 'New customer'}));

  expect(getCurrentRoute().name).toBe('CustomerEditor');
});

test('shows the job count and last visit, and opens the customer', async () => {
  const {getCurrentRoute} = await renderScreen(CustomersScreen, {
    state: {customers},
  });

  await userEvent.press(
    await screen.findByText('3 jobs · Last visit: 12 Jan 2025'),
  );

  expect(getCurrentRoute()).toEqual({
    name: 'CustomerDetail',
    params: {customerId: customers[0].id},
  });
});

test('lists archived customers on their own tab', async () => {
  await renderScreen(CustomersScreen, {state: {customers}});

  await userEvent.press(screen.getByRole('tab', {name: 'Archived'}));

  expect(await screen.findByText('Tom Whitfield')).toBeOnTheScreen();
  expect(screen.queryByText('Northgate Dental')).toBeNull();
});

test('says when a search matches nobody', async () => {
  await renderScreen(CustomersScreen, {state: {customers}});

  fireEvent.changeText(screen.getByRole('searchbox'), 'Reyes');

  expect(await screen.findByText('No matches')).toBeOnTheScreen();
});
