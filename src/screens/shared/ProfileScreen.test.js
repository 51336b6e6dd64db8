import {act, screen} from '@testing-library/react-native';
import {selectProfile} from '@redux/sessionSlice';
import {fillFields, pressButton} from '../../../dev/testing/interactions';
import {renderScreen} from '../../../dev/testing/renderScreen';
import ProfileScreen from './ProfileScreen';

test('saves the profile and leaves', async () => {
  const {store, getCurrentRoute} = await renderScreen(ProfileScreen);
  await fillFields({'Your name': 'Olivia Núñez', Phone: '(541) 555-0142'});

  await pressButton('Save');

  expect(selectProfile(store.getState()).user.name).toBe('Olivia Núñez');
  expect(getCurrentRoute().name).toBe('Previous');
});

test('shows an invalid phone number under its field', async () => {
  await renderScreen(ProfileScreen);
  await fillFields({Phone: '555-0142'});

  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(/Check the number/);
});

test('requires the password for a new address', async () => {
  await renderScreen(ProfileScreen);
  await fillFields({'E-mail': 'new@example.com'});

  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent('Enter your password');
});

test('asks for no password when only the case of the address changes', async () => {
  await renderScreen(ProfileScreen);

  await fillFields({'E-mail': ' Olivia@Example.COM '});

  expect(screen.queryByLabelText('Password')).toBeNull();
});

test('keeps the edit when saving offline', async () => {
  const {services} = await renderScreen(ProfileScreen);
  act(() => services.connectivity.setConnected(false));
  await fillFields({'Your name': 'Olivia Núñez'});

  await pressButton('Save');

  expect(screen.getByText(/Can't reach Fieldseal/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Your name')).toHaveDisplayValue('Olivia Núñez');
});
