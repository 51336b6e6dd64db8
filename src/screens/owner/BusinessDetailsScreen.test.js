import {fireEvent, screen} from '@testing-library/react-native';
import {buildBusiness} from '../../../dev/testing/builders';
import {
  fillFields,
  listRequestBodies,
  pressButton,
} from '../../../dev/testing/interactions';
import {renderScreen} from '../../../dev/testing/renderScreen';
import BusinessDetailsScreen from './BusinessDetailsScreen';

const LOGO = {name: 'logo.png', type: 'image/png', bytes: new Uint8Array([1])};

const renderProfessional = business =>
  renderScreen(BusinessDetailsScreen, {
    state: {business: buildBusiness({tier: 'professional', ...business})},
  });

const selectOption = async (fieldLabel, optionLabel) => {
  await pressButton(fieldLabel);
  fireEvent.changeText(await screen.findByRole('searchbox'), optionLabel);
  await pressButton(new RegExp(optionLabel));
};

test('validates the phone number against the selected country', async () => {
  const {server} = await renderScreen(BusinessDetailsScreen);
  await fillFields({Phone: '07400 123456'});
  await selectOption('Country', 'United Kingdom');

  await pressButton('Save');

  expect(listRequestBodies(server, 'PUT /business')).toMatchObject([
    {phone: '07400 123456', country: 'GB'},
  ]);
});

test('saves the time zone and the week start', async () => {
  const {server} = await renderScreen(BusinessDetailsScreen);
  await selectOption('Time zone', 'London');
  await selectOption('Week starts on', 'Sunday');

  await pressButton('Save');

  expect(server.state.business).toMatchObject({
    timeZone: 'Europe/London',
    weekStart: 7,
  });
});

test('offers an upgrade in place of the logo picker on Basic', async () => {
  await renderScreen(BusinessDetailsScreen);

  await pressButton('Add logo');

  expect(await screen.findByText('Put your logo on reports')).toBeOnTheScreen();
});

test('shows the uploaded logo', async () => {
  const {services} = await renderProfessional();
  services.documentPicker.setImage(LOGO);

  await pressButton('Add logo');

  expect(await screen.findByLabelText('Logo')).toBeOnTheScreen();
});

test('uploads nothing when the picker is cancelled', async () => {
  const {server} = await renderProfessional();

  await pressButton('Add logo');

  expect(server.listRequests('POST /business/logo')).toEqual([]);
});

test('states the limits when the logo is too large', async () => {
  const {server, services} = await renderProfessional();
  services.documentPicker.setImage(LOGO);
  server.failRoute('POST /business/logo', 413, 'payload_too_large');

  await pressButton('Add logo');

  expect(
    await screen.findByText(/^Choose a PNG or JPEG of up to 5 MB/),
  ).toBeOnTheScreen();
});

test('removes the logo', async () => {
  await renderProfessional({logoUrl: '/files/logo'});

  await pressButton('Remove');

  expect(
    await screen.findByRole('button', {name: 'Add logo'}),
  ).toBeOnTheScreen();
});
