import {fireEvent, screen} from '@testing-library/react-native';
import {buildClosedShift, STAFF_MEMBER} from '../../../dev/testing/builders';
import {renderScreen} from '../../../dev/testing/renderScreen';
import ShiftDetailScreen from './ShiftDetailScreen';

const SHIFT_ID = '00000000-0000-4000-8000-0000000000aa';

const renderShift = async (role, overrides) => {
  const result = await renderScreen(ShiftDetailScreen, {
    role,
    params: {shiftId: SHIFT_ID},
    state: {shifts: [buildClosedShift({id: SHIFT_ID, ...overrides})]},
  });
  await screen.findByText('Route');
  return result;
};

test('draws the route and gives its distance', async () => {
  const points = [
    {lat: 44, lon: -123},
    {lat: 44.02, lon: -123},
  ];
  await renderShift('staff', {route: {points, distanceM: 2224, pingCount: 31}});

  expect(screen.getByText('2.2 km')).toBeOnTheScreen();
  expect(screen.getByTestId('map-view').props.route.positions).toEqual(points);
});

test('says when no location was shared', async () => {
  await renderShift('staff');

  expect(screen.getByText(/^No location was shared/)).toBeOnTheScreen();
});

test('shows both times of a late event', async () => {
  await renderShift('owner', {
    endEvent: {
      occurredAt: '2027-01-12T00:00:00Z',
      receivedAt: '2027-01-12T02:31:00Z',
      isLate: true,
    },
  });

  expect(screen.getAllByText('11 Jan 2027, 16:00')).toHaveLength(2);
  expect(screen.getByText('11 Jan 2027, 18:31')).toBeOnTheScreen();
});

test('shows staff the reason and the old and new times of a correction', async () => {
  await renderShift('staff', {
    corrections: [
      {
        id: 1,
        correctedByName: 'Olivia Grant',
        reason: 'Forgot to end the shift',
        oldStartedAt: '2027-01-11T16:00:00Z',
        oldEndedAt: '2027-01-12T08:00:00Z',
        newStartedAt: '2027-01-11T16:00:00Z',
        newEndedAt: '2027-01-12T00:00:00Z',
        createdAt: '2027-01-12T18:00:00Z',
      },
    ],
  });

  expect(screen.getByText('Forgot to end the shift')).toBeOnTheScreen();
  expect(
    screen.getByText('08:00 – 00:00 next day 16 h 00 min'),
  ).toBeOnTheScreen();
  expect(screen.getByText('08:00 – 16:00 8 h 00 min')).toBeOnTheScreen();
});

test('tells staff what to do about an automatic end', async () => {
  await renderShift('staff', {flags: ['auto_closed']});

  expect(screen.getByText(/Tell your manager/)).toBeOnTheScreen();
  expect(screen.queryByText('Correct shift')).toBeNull();
});

test('lets the owner correct the shift', async () => {
  const {getCurrentRoute} = await renderShift('owner');

  fireEvent.press(screen.getByRole('button', {name: 'Correct shift'}));

  expect(getCurrentRoute()).toEqual({
    name: 'ShiftEditor',
    params: {userId: STAFF_MEMBER.id, shiftId: SHIFT_ID},
  });
});
