import {act, screen} from '@testing-library/react-native';
import {selectProfile, sessionEnded} from '@redux/sessionSlice';
import {FAKE_PASSWORD} from '../../../dev/fakes/server/accountsRoutes';
import {fillFields, pressButton} from '../../../dev/testing/interactions';
import {renderScreen} from '../../../dev/testing/renderScreen';
import SignInScreen from './SignInScreen';

const renderSignIn = () => renderScreen(SignInScreen, {role: null});

const signIn = async (password = FAKE_PASSWORD) => {
  await fillFields({'E-mail': ' Olivia@Example.COM ', Password: password});
  await pressButton('Sign in');
};

test('starts a session with the typed credentials', async () => {
  const {store} = await renderSignIn();

  await signIn();

  expect(selectProfile(store.getState()).user.name).toBe('Olivia Grant');
});

test('marks empty fields without sending a request', async () => {
  const {server} = await renderSignIn();

  await pressButton('Sign in');

  expect(screen.getByText('Enter your password')).toBeOnTheScreen();
  expect(server.listRequests('POST /auth/login')).toEqual([]);
});

test('keeps the typed text after a wrong password', async () => {
  await renderSignIn();

  await signIn('wrong');

  expect(
    screen.getByText('The e-mail or password is wrong.'),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Password')).toHaveDisplayValue('wrong');
});

test('reports a missing connection', async () => {
  const {services} = await renderSignIn();
  act(() => services.connectivity.setConnected(false));

  await signIn();

  expect(screen.getByText(/Can't reach Fieldseal/)).toBeOnTheScreen();
});

test('explains why the server ended the last session', async () => {
  const {store} = await renderSignIn();

  act(() => store.dispatch(sessionEnded({code: 'account_deactivated'})));

  expect(
    screen.getByText(/Your account has been deactivated/),
  ).toBeOnTheScreen();
});

test('restores a deleted business after the owner agrees', async () => {
  const {server, store} = await renderSignIn();
  server.failRoute('POST /auth/login', 403, 'business_restorable');
  await signIn();

  await pressButton('Restore business');

  expect(selectProfile(store.getState()).user.role).toBe('owner');
});

test('passes the typed address to the password reset', async () => {
  const {getCurrentRoute} = await renderSignIn();
  await fillFields({'E-mail': 'ana@example.com'});

  await pressButton('Forgot password?');

  expect(getCurrentRoute()).toEqual({
    name: 'PasswordReset',
    params: {email: 'ana@example.com'},
  });
});
