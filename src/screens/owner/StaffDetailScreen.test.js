import {fireEvent, screen} from '@testing-library/react-native';
import {
  buildBusiness,
  buildClosedShift,
  buildJob,
  buildShift,
  STAFF_MEMBER,
} from '../../../dev/testing/builders';
import {renderScreen} from '../../../dev/testing/renderScreen';
import StaffDetailScreen from './StaffDetailScreen';

const renderMember = (state, userId = STAFF_MEMBER.id) =>
  renderScreen(StaffDetailScreen, {state, params: {userId}});

test('opens a shift', async () => {
  const shift = buildClosedShift();
  const {getCurrentRoute} = await renderMember({shifts: [shift]});

  fireEvent.press(await screen.findByText('08:00 – 16:00'));

  expect(getCurrentRoute()).toEqual({
    name: 'ShiftDetail',
    params: {shiftId: shift.id},
  });
});

test("shows times on the business's clock and names its time zone", async () => {
  await renderMember({
    business: buildBusiness({timeZone: 'Europe/Madrid'}),
    shifts: [buildClosedShift()],
  });

  expect(await screen.findByText('17:00 – 01:00 next day')).toBeOnTheScreen();
  expect(screen.getByText(/time zone \(Madrid\)/)).toBeOnTheScreen();
});

test('shows the part of a shift that falls in the week', async () => {
  await renderMember({shifts: [buildClosedShift({periodMinutes: 360})]});

  expect(await screen.findByText('6 h 00 min')).toBeOnTheScreen();
  expect(screen.getByText(/Whole shift: 8 h 00 min/)).toBeOnTheScreen();
});

test('shows an open shift beside the total', async () => {
  const startedAt = new Date(Date.now() - 192 * 60_000).toISOString();
  await renderMember({shifts: [buildShift({startedAt}), buildClosedShift()]});

  expect(
    await screen.findByText(/^\+ 3 h 1[23] min on shift now/),
  ).toBeOnTheScreen();
  expect(screen.getByTestId('total-hours')).toHaveTextContent('8 h 00 min');
});

test('counts the shifts that the plan hides', async () => {
  await renderMember({hiddenShiftCount: 4});

  expect(await screen.findByText(/^4 older records/)).toBeOnTheScreen();
});

test('offers to add a missed shift to an empty week', async () => {
  const {getCurrentRoute} = await renderMember();
  await screen.findByText('No shifts on these days');

  fireEvent.press(screen.getByRole('button', {name: 'Add missed shift'}));

  expect(getCurrentRoute()).toEqual({
    name: 'ShiftEditor',
    params: {userId: STAFF_MEMBER.id},
  });
});

test('lists only completed jobs', async () => {
  await renderMember({
    jobs: [
      buildJob(),
      buildJob({title: 'Patio clean-up', status: 'completed'}),
    ],
  });

  fireEvent.press(await screen.findByRole('tab', {name: 'Completed jobs'}));

  expect(await screen.findByText('Patio clean-up')).toBeOnTheScreen();
  expect(screen.queryByText('Weekly office clean')).toBeNull();
});

test('shows an error for an unknown staff member', async () => {
  await renderMember({}, '00000000-0000-4000-8000-0000000000ff');

  expect(await screen.findByText("Couldn't load this")).toBeOnTheScreen();
});
