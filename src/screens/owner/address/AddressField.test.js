import {act, fireEvent, screen} from '@testing-library/react-native';
import {useState} from 'react';
import {pressButton} from '../../../../dev/testing/interactions';
import {renderScreen} from '../../../../dev/testing/renderScreen';
import AddressField from './AddressField';

const EMPTY_SITE = {address: '', lat: null, lon: null};
const ALDER_STREET = {
  address: '418 Alder Street, Eastbrook',
  lat: 44.05207,
  lon: -123.08675,
};

const renderField = async (initialValue = EMPTY_SITE) => {
  let currentValue;
  const FieldScreen = () => {
    const [value, setValue] = useState(initialValue);
    currentValue = value;
    return <AddressField label="Site" value={value} onChange={setValue} />;
  };
  const result = await renderScreen(FieldScreen);
  return {...result, getValue: () => currentValue};
};

const typeAddress = text =>
  fireEvent.changeText(screen.getByLabelText('Site'), text);

test('takes the address and pin of a suggestion', async () => {
  const {getValue} = await renderField();

  typeAddress('418 Ald');
  await pressButton(/418 Alder Street/);

  expect(getValue()).toEqual(ALDER_STREET);
});

test('credits the source of the suggestions', async () => {
  await renderField();

  typeAddress('418 Ald');

  expect(await screen.findByText('Addresses: OpenAddresses')).toBeVisible();
});

test('sends one request for text typed without a pause', async () => {
  const {server} = await renderField();

  ['418 Al', '418 Ald', '418 Alde'].forEach(typeAddress);
  await screen.findByText('418 Alder Street, Eastbrook');

  const requests = server.listRequests('GET /geo/search');
  expect(requests.map(({query}) => query.q)).toEqual(['418 Alde']);
});

test('ignores a late response for earlier text', async () => {
  const {server} = await renderField();
  const resumeRoute = server.pauseRoute('GET /geo/search');
  typeAddress('418 Ald');
  await screen.findByText('Searching…');
  await act(() => new Promise(resolve => setTimeout(resolve, 400)));
  server.restoreRoute('GET /geo/search');
  typeAddress('Quarry Barn');
  await screen.findByText(/^No match/);

  await act(async () => resumeRoute());

  expect(screen.queryByText('418 Alder Street, Eastbrook')).toBeNull();
});

test('keeps the typed address with the current position when offline', async () => {
  const {services, getValue} = await renderField();
  await act(async () => services.connectivity.setConnected(false));
  typeAddress('Quarry Barn');
  await screen.findByText(/^Search isn't available/);

  await pressButton(/My position/);

  expect(getValue()).toEqual({...ALDER_STREET, address: 'Quarry Barn'});
});

test('explains a denied location permission', async () => {
  const {services} = await renderField();
  services.permissions.setStatus('location', 'blocked');
  typeAddress('Quarry Barn');

  await pressButton(/My position/);

  expect(screen.getByText(/^Allow precise location/)).toBeVisible();
});

test('places the pin at pasted coordinates', async () => {
  const {getValue} = await renderField({...EMPTY_SITE, address: 'Quarry Barn'});
  await pressButton(/Coordinates/);

  const input = await screen.findByLabelText('Latitude and longitude');
  fireEvent.changeText(input, '44.1, -123.2');
  await pressButton('Set pin');

  expect(getValue()).toEqual({address: 'Quarry Barn', lat: 44.1, lon: -123.2});
});

test('moves the pin to a pressed point of the map', async () => {
  const {getValue} = await renderField(ALDER_STREET);

  fireEvent(screen.getByTestId('map-view'), 'press', {lat: 44.1, lon: -123.2});

  expect(getValue()).toEqual({...ALDER_STREET, lat: 44.1, lon: -123.2});
});

test('rounds a pressed point to 7 decimals', async () => {
  const {getValue} = await renderField(ALDER_STREET);

  fireEvent(screen.getByTestId('map-view'), 'press', {
    lat: 44.0520712345679,
    lon: -123.086759876543,
  });

  expect(getValue()).toMatchObject({lat: 44.0520712, lon: -123.0867599});
});

test('keeps the camera when the map is pressed', async () => {
  await renderField(ALDER_STREET);

  fireEvent(screen.getByTestId('map-view'), 'press', {lat: 44.1, lon: -123.2});

  expect(screen.getByTestId('map-view')).toHaveProp(
    'cameraKey',
    '44.05207, -123.08675',
  );
});

test('clears the pin when the address is replaced', async () => {
  const {getValue} = await renderField(ALDER_STREET);

  typeAddress('22 Mill Road');

  expect(getValue()).toEqual({...EMPTY_SITE, address: '22 Mill Road'});
});

test('keeps the pin when a unit is added', async () => {
  const {getValue} = await renderField(ALDER_STREET);

  typeAddress('418 Alder Street, Apt 3');

  expect(getValue().lat).toBe(44.05207);
});
