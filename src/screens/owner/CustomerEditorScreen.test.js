import {screen, waitFor} from '@testing-library/react-native';
import {buildCustomer} from '../../../dev/testing/builders';
import {fillFields, pressButton} from '../../../dev/testing/interactions';
import {renderScreen} from '../../../dev/testing/renderScreen';
import CustomerEditorScreen from './CustomerEditorScreen';

const saveFields = async textsByLabel => {
  await fillFields(textsByLabel);
  await pressButton('Save customer');
};

test('creates a customer with only an 80-character name and opens them', async () => {
  const {server, getCurrentRoute} = await renderScreen(CustomerEditorScreen);

  await saveFields({Name: '🧽'.repeat(80)});

  await waitFor(() => expect(getCurrentRoute().name).toBe('CustomerDetail'));
  expect(server.state.customers).toMatchObject([
    {name: '🧽'.repeat(80), phone: null, email: null, address: null, lat: null},
  ]);
});

test.each([
  [{Name: ' '}, /Enter a name/],
  [{Name: 'a'.repeat(81)}, /80 characters/],
  [{Name: 'Tom', Phone: '12'}, /Check the number/],
  [{Name: 'Tom', 'E-mail': 'tom@'}, /Enter an address like/],
])('refuses %j', async (textsByLabel, expectedMessage) => {
  const {server} = await renderScreen(CustomerEditorScreen);

  await saveFields(textsByLabel);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(server.listRequests('POST /customers')).toEqual([]);
});

test('edits one field and keeps the others', async () => {
  const customer = buildCustomer();
  const {server, getCurrentRoute} = await renderScreen(CustomerEditorScreen, {
    params: {customerId: customer.id},
    state: {customers: [customer]},
  });

  await saveFields({Notes: 'Pays by transfer'});

  await waitFor(() => expect(getCurrentRoute().name).toBe('Previous'));
  expect(server.listRequests('PUT /customers/{id}')[0].body).toEqual({
    name: 'Northgate Dental',
    phone: '+1 541 555 0142',
    email: 'office@northgate.example',
    address: '418 Alder Street, Eastbrook',
    lat: 44.05207,
    lon: -123.08675,
    notes: 'Pays by transfer',
  });
});
