import {act, screen} from '@testing-library/react-native';
import {EntryType} from '@domain/queueEntries';
import {selectProfile} from '@redux/sessionSlice';
import {FAKE_EMAIL_CODE} from '../../../dev/fakes/server/accountsRoutes';
import {buildShift, OWNER} from '../../../dev/testing/builders';
import {fillFields, pressButton} from '../../../dev/testing/interactions';
import {renderScreen} from '../../../dev/testing/renderScreen';
import {createTestEnvironment} from '../../../dev/testing/testRuntime';
import SettingsScreen from './SettingsScreen';

const renderWithLocation = (status, role) => {
  const environment = createTestEnvironment();
  environment.services.permissions.setStatus('location', status);
  return renderScreen(SettingsScreen, {...environment, role});
};

test('leads an owner to the plan', async () => {
  const {getCurrentRoute} = await renderScreen(SettingsScreen);

  await pressButton(/Basic/);

  expect(getCurrentRoute().name).toBe('Plan');
});

test('shows staff neither the plan nor the business details', async () => {
  await renderScreen(SettingsScreen, {role: 'staff'});

  expect(screen.queryByText(/^(Plan|Business details)$/)).toBeNull();
});

test("confirms the owner's address with the e-mailed code", async () => {
  const {store} = await renderScreen(SettingsScreen, {
    state: {users: [{...OWNER, isEmailConfirmed: false}]},
  });
  await pressButton('Confirm');
  await pressButton('Send code');

  await fillFields({Code: FAKE_EMAIL_CODE});
  await pressButton('Confirm');

  expect(selectProfile(store.getState()).user.isEmailConfirmed).toBe(true);
});

test('opens the system settings for a blocked location permission', async () => {
  const {services} = await renderWithLocation('blocked', 'staff');

  await pressButton(/Blocked/);

  expect(services.permissions.getSettingsOpenCount()).toBe(1);
});

test('leaves the first location prompt of staff to the shift start', async () => {
  await renderWithLocation('denied', 'staff');

  expect(
    screen.getByText("You'll be asked when you start a shift."),
  ).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: /Location/})).toBeNull();
});

test('asks an owner for the location permission', async () => {
  await renderWithLocation('denied', 'owner');

  await pressButton(/Not allowed/);

  expect(screen.getByText('Allowed')).toBeOnTheScreen();
});

test('changes the theme', async () => {
  await renderScreen(SettingsScreen);
  await pressButton(/Theme/);

  await pressButton('Dark');

  expect(await screen.findByRole('button', {name: /Theme/})).toHaveTextContent(
    /Dark/,
  );
});

test('signs out after a confirmation', async () => {
  const {store} = await renderScreen(SettingsScreen);
  await pressButton('Sign out');
  await screen.findByText('Sign out?');

  await pressButton('Sign out');

  expect(selectProfile(store.getState())).toBeNull();
});

test('warns about unsent items before signing out', async () => {
  const {services, runtime} = await renderScreen(SettingsScreen);
  act(() => services.connectivity.setConnected(false));
  await act(() =>
    runtime.sessionManager.getUserRuntime().queue.enqueue({
      type: EntryType.customerCreation,
      payload: {id: '00000000-0000-4000-8000-00000000000a', name: 'Ana'},
    }),
  );

  await pressButton('Sign out');

  expect(await screen.findByText(/^1 item hasn't been sent/)).toBeOnTheScreen();
});

test('warns that signing out does not end the shift', async () => {
  await renderScreen(SettingsScreen, {
    role: 'staff',
    state: {shifts: [buildShift()]},
  });

  await pressButton('Sign out');

  expect(await screen.findByText(/doesn't end the shift/)).toBeOnTheScreen();
});
