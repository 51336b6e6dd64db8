import {screen} from '@testing-library/react-native';
import {selectProfile} from '@redux/sessionSlice';
import {buildInvite} from '../../../dev/testing/builders';
import {fillFields, pressButton} from '../../../dev/testing/interactions';
import {renderScreen} from '../../../dev/testing/renderScreen';
import RedeemInviteScreen from './RedeemInviteScreen';

const submitCode = async code => {
  const result = await renderScreen(RedeemInviteScreen, {
    role: null,
    state: {invites: [buildInvite({code: 'ABCD2345'})]},
  });
  await fillFields({'Invite code': code, 'E-mail': 'jun@example.com'});
  await pressButton('Continue');
  return result;
};

const joinTeam = async () => {
  await fillFields({'Your name': 'Jun Li', Password: 'correct horse'});
  await pressButton('Join team');
};

test('names the business of a code pasted with a dash', async () => {
  await submitCode(' abcd-2345 ');

  expect(await screen.findByText('Join Brightside Cleaning')).toBeOnTheScreen();
});

test('asks for the rest of an incomplete code', async () => {
  await submitCode('ABCD');

  expect(screen.getByRole('alert')).toHaveTextContent('Enter all 8 characters');
});

test('reports a wrong code before asking for a password', async () => {
  await submitCode('ZZZZ9999');

  expect(screen.getByRole('alert')).toHaveTextContent(
    /This code doesn't match/,
  );
});

test('signs the new staff member in', async () => {
  const {store} = await submitCode('ABCD2345');

  await joinTeam();

  expect(selectProfile(store.getState()).user).toMatchObject({
    name: 'Jun Li',
    role: 'staff',
  });
});

test('reports an error of a field from the first step', async () => {
  const {server} = await submitCode('ABCD2345');
  server.state.invites = [];

  await joinTeam();

  expect(screen.getByText(/This code doesn't match/)).toBeOnTheScreen();
});
