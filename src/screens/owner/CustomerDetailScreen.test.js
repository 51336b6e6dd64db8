import {screen, waitFor} from '@testing-library/react-native';
import {buildCustomer, buildJob} from '../../../dev/testing/builders';
import {pressButton} from '../../../dev/testing/interactions';
import {renderScreen} from '../../../dev/testing/renderScreen';
import CustomerDetailScreen from './CustomerDetailScreen';

const renderCustomer = async overrides => {
  const customer = buildCustomer(overrides);
  const jobs = [
    buildJob({title: 'Oven clean', customerId: customer.id}),
    buildJob({title: 'Patio'}),
  ];
  const result = await renderScreen(CustomerDetailScreen, {
    params: {customerId: customer.id},
    state: {customers: [customer], jobs},
  });
  await screen.findByText('Oven clean');
  return result;
};

const chooseDelete = async () => {
  await pressButton('More actions');
  await pressButton(/Delete/);
};

test("lists only this customer's jobs", async () => {
  await renderCustomer();

  expect(screen.queryByText('Patio')).toBeNull();
});

test.each([
  ['Call', 'tel:+15415550142'],
  ['Send a text', 'sms:+15415550142'],
  ['Send an e-mail', 'mailto:a%3Fcc%3Db@example.com'],
])('opens the link of %s', async (name, expectedUrl) => {
  const {services} = await renderCustomer({email: 'a?cc=b@example.com'});

  await pressButton(name);

  expect(services.links.openedUrls).toEqual([expectedUrl]);
});

test('deletes a customer without jobs after confirmation', async () => {
  const {server, getCurrentRoute} = await renderCustomer();
  await chooseDelete();
  await screen.findByText('Delete this customer?');

  await pressButton('Delete');

  await waitFor(() => expect(getCurrentRoute().name).toBe('Previous'));
  expect(server.state.customers).toEqual([]);
});

test('offers to archive a customer with jobs in place of deleting', async () => {
  await renderCustomer({isDeletable: false});
  await chooseDelete();
  await screen.findByText('This customer has jobs');

  await pressButton('Archive');

  expect(
    await screen.findByRole('button', {name: 'Restore'}),
  ).toBeOnTheScreen();
});

test('offers New job again once an archived customer is restored', async () => {
  await renderCustomer({archivedAt: '2027-01-12T18:00:00Z'});
  expect(screen.queryByRole('button', {name: 'New job'})).toBeNull();

  await pressButton('Restore');

  expect(
    await screen.findByRole('button', {name: 'New job'}),
  ).toBeOnTheScreen();
});

test('opens the editor for a customer without contact details', async () => {
  const {getCurrentRoute} = await renderCustomer({
    phone: null,
    email: null,
    address: null,
    lat: null,
    lon: null,
  });

  await pressButton('Add contact details');

  expect(getCurrentRoute().name).toBe('CustomerEditor');
});
