import {act, screen} from '@testing-library/react-native';
import {selectProfile} from '@redux/sessionSlice';
import {FAKE_PASSWORD} from '../../../dev/fakes/server/accountsRoutes';
import {buildCapture, buildRunningJob} from '../../../dev/testing/fieldWork';
import {fillFields, pressButton} from '../../../dev/testing/interactions';
import {renderScreen} from '../../../dev/testing/renderScreen';
import DeleteAccountScreen from './DeleteAccountScreen';

const deleteBusiness = async password => {
  const result = await renderScreen(DeleteAccountScreen);
  await fillFields({Password: password});
  await pressButton('Delete business');
  return result;
};

test.each([
  ['owner', 'Sign in before then to restore the business.'],
  ['staff', "This can't be undone"],
])('tells the %s whether the deletion is final', async (role, text) => {
  await renderScreen(DeleteAccountScreen, {role});

  expect(screen.getByText(text)).toBeOnTheScreen();
});

test('signs out after the deletion', async () => {
  const {store} = await deleteBusiness(FAKE_PASSWORD);

  expect(selectProfile(store.getState())).toBeNull();
});

test('stays signed in after a wrong password', async () => {
  const {store} = await deleteBusiness('wrong');

  expect(screen.getByRole('alert')).toHaveTextContent(
    "This isn't your password",
  );
  expect(selectProfile(store.getState())).not.toBeNull();
});

test("removes a deleted staff member's unsent photo from the phone", async () => {
  const {runtime, server, services} = await renderScreen(DeleteAccountScreen, {
    role: 'staff',
  });
  server.failRoute('POST /media');
  const {saveCapture} = runtime.sessionManager.getUserRuntime();
  await act(() => saveCapture(buildCapture(services, buildRunningJob())));

  await fillFields({Password: FAKE_PASSWORD});
  await pressButton('Delete my account');

  expect(services.files.contents.size).toBe(0);
});
