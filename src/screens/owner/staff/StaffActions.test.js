import {fireEvent, screen} from '@testing-library/react-native';
import {useState} from 'react';
import {useGetStaffMemberQuery} from '@api/staff';
import {
  buildJob,
  buildShift,
  buildUser,
  OWNER,
  STAFF_MEMBER,
} from '../../../../dev/testing/builders';
import {pressButton} from '../../../../dev/testing/interactions';
import {renderScreen} from '../../../../dev/testing/renderScreen';
import StaffActions from './StaffActions';

const COLLEAGUE = buildUser({name: 'Daniel Okafor'});
const DEACTIVATED = {deactivatedUserIds: [STAFF_MEMBER.id]};

const ActionsScreen = () => {
  const {data: member} = useGetStaffMemberQuery(STAFF_MEMBER.id);
  const [isOpen, setIsOpen] = useState(true);
  return member ? (
    <StaffActions
      member={member}
      isOpen={isOpen}
      onClose={() => setIsOpen(false)}
    />
  ) : null;
};

const openDeactivation = async state => {
  const result = await renderScreen(ActionsScreen, {state});
  await pressButton(/Deactivate/);
  await screen.findByText('Deactivate Maria?');
  return result;
};

test('says that deactivation ends the shift and leaves unsent items on the phone', async () => {
  await openDeactivation({shifts: [buildShift()]});

  expect(
    screen.getByText('Maria is on shift. The shift ends now.'),
  ).toBeOnTheScreen();
  expect(screen.getByText(/stays on their phone/)).toBeOnTheScreen();
});

test('shows why a deactivation failed', async () => {
  const {server} = await openDeactivation();
  server.failRoute('POST /staff/{id}/deactivate', 503, 'service_unavailable');

  await pressButton('Deactivate');

  expect(screen.getByText(/Fieldseal is unavailable/)).toBeOnTheScreen();
});

test('moves only the open jobs to the chosen colleague after a deactivation', async () => {
  const {server} = await openDeactivation({
    users: [OWNER, STAFF_MEMBER, COLLEAGUE],
    jobs: ['assigned', 'in_progress', 'completed'].map(status =>
      buildJob({status}),
    ),
  });
  await pressButton('Deactivate');

  fireEvent.press(await screen.findByRole('radio', {name: /Daniel Okafor/}));
  await pressButton('Reassign jobs');

  expect(server.state.jobs.map(({assigneeName}) => assigneeName)).toEqual([
    'Daniel Okafor',
    'Daniel Okafor',
    'Maria Santos',
  ]);
});

test('says when nobody can take the open jobs', async () => {
  await openDeactivation({jobs: [buildJob()]});

  await pressButton('Deactivate');

  expect(await screen.findByText(/^Nobody else is active/)).toBeOnTheScreen();
});

test('reactivates a deactivated member', async () => {
  await renderScreen(ActionsScreen, {state: DEACTIVATED});

  await pressButton(/Reactivate/);

  expect(await screen.findByText('Maria can sign in again')).toBeOnTheScreen();
});

test('shows the upgrade prompt when reactivation needs a seat', async () => {
  const {server} = await renderScreen(ActionsScreen, {state: DEACTIVATED});
  server.failRoute('POST /staff/{id}/reactivate', 403, 'seat_limit_reached');

  await pressButton(/Reactivate/);

  expect(await screen.findByText('All your seats are taken')).toBeOnTheScreen();
});
