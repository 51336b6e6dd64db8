import {screen} from '@testing-library/react-native';
import {selectProfile} from '@redux/sessionSlice';
import {FAKE_EMAIL_CODE} from '../../../dev/fakes/server/accountsRoutes';
import {fillFields, pressButton} from '../../../dev/testing/interactions';
import {renderScreen} from '../../../dev/testing/renderScreen';
import PasswordResetScreen from './PasswordResetScreen';

const requestCode = async () => {
  const result = await renderScreen(PasswordResetScreen, {
    role: null,
    params: {email: 'olivia@example.com'},
  });
  await pressButton('Send code');
  return result;
};

const savePassword = async code => {
  await fillFields({Code: code, 'New password': 'a new password'});
  await pressButton('Save new password');
};

test('signs in with the new password', async () => {
  const {store} = await requestCode();

  await savePassword(FAKE_EMAIL_CODE);

  expect(selectProfile(store.getState()).user.name).toBe('Olivia Grant');
});

test('shows a wrong code under its field', async () => {
  await requestCode();

  await savePassword('ZZZZ9999');

  expect(screen.getByRole('alert')).toHaveTextContent(
    /This code doesn't match/,
  );
});

test('returns to Sign in when the account cannot sign in', async () => {
  const {server, getCurrentRoute} = await requestCode();
  server.failRoute('POST /auth/login', 403, 'business_restorable');

  await savePassword(FAKE_EMAIL_CODE);

  expect(getCurrentRoute().name).toBe('SignIn');
});

test('reports the rate limit of new codes', async () => {
  const {server} = await requestCode();
  server.failRoute('POST /auth/password-reset/code', 429, 'rate_limited');

  await pressButton('Send a new code');

  expect(await screen.findByText(/Too many attempts/)).toBeOnTheScreen();
});
