import {screen} from '@testing-library/react-native';
import {Problem} from '../../../dev/fakes/server/problems';
import {
  fillFields,
  listRequestBodies,
  pressButton,
} from '../../../dev/testing/interactions';
import {renderScreen} from '../../../dev/testing/renderScreen';
import SignUpScreen from './SignUpScreen';

const ROUTE = 'POST /auth/signup';

const renderSignUp = () => renderScreen(SignUpScreen, {role: null});

const signUp = async overrides => {
  await fillFields({
    'Your name': 'Zoë Núñez 🧽',
    'Business name': 'Núñez Cleaning',
    'E-mail': 'zoe@example.com',
    Password: 'correct horse',
    ...overrides,
  });
  await pressButton('Create account');
};

test("sends the fields with the phone's time zone and country", async () => {
  const {server} = await renderSignUp();

  await signUp();

  expect(listRequestBodies(server, ROUTE)).toEqual([
    {
      name: 'Zoë Núñez 🧽',
      businessName: 'Núñez Cleaning',
      email: 'zoe@example.com',
      password: 'correct horse',
      timeZone: 'America/Los_Angeles',
      country: 'US',
    },
  ]);
});

test("falls back to UTC when the server does not know the phone's time zone", async () => {
  const {server} = await renderSignUp();
  server.overrideRoute(ROUTE, () => {
    server.restoreRoute(ROUTE);
    throw new Problem(422, 'validation_failed', [
      {field: 'timeZone', code: 'invalid'},
    ]);
  });

  await signUp();

  expect(listRequestBodies(server, ROUTE)[1].timeZone).toBe('UTC');
});

test('states the minimum length of a password', async () => {
  await renderSignUp();

  await signUp({Password: '1234567'});

  expect(screen.getByRole('alert')).toHaveTextContent(
    'Use at least 8 characters',
  );
});

test('shows a taken address under its field', async () => {
  const {server} = await renderSignUp();
  server.failRoute(ROUTE, 422, 'validation_failed', [
    {field: 'email', code: 'taken'},
  ]);

  await signUp();

  expect(screen.getByRole('alert')).toHaveTextContent(
    'This address already has a Fieldseal account',
  );
});

test('asks before discarding typed text', async () => {
  await renderSignUp();
  await fillFields({'Your name': 'Zoë'});

  await pressButton('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});
