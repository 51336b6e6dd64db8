import {screen} from '@testing-library/react-native';
import {FAKE_PASSWORD} from '../../../dev/fakes/server/accountsRoutes';
import {fillFields, pressButton} from '../../../dev/testing/interactions';
import {renderScreen} from '../../../dev/testing/renderScreen';
import ChangePasswordScreen from './ChangePasswordScreen';

const changePassword = async currentPassword => {
  const result = await renderScreen(ChangePasswordScreen);
  await fillFields({
    'Current password': currentPassword,
    'New password': ' spaces count ',
  });
  await pressButton('Save');
  return result;
};

test('sends the new password exactly as typed', async () => {
  const {server} = await changePassword(FAKE_PASSWORD);

  expect(server.state.password).toBe(' spaces count ');
});

test('shows a wrong current password under its field', async () => {
  await changePassword('wrong');

  expect(screen.getByRole('alert')).toHaveTextContent(
    "This isn't your current password",
  );
});
