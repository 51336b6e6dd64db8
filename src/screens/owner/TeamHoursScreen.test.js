import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {
  buildBusiness,
  buildClosedShift,
  OWNER,
  STAFF_MEMBER,
} from '../../../dev/testing/builders';
import {renderScreen} from '../../../dev/testing/renderScreen';
import TeamHoursScreen from './TeamHoursScreen';

const renderHours = async state => {
  const result = await renderScreen(TeamHoursScreen, {
    state: {shifts: [buildClosedShift()], ...state},
  });
  await screen.findByTestId('total-hours');
  return result;
};

const pressExport = () =>
  fireEvent.press(screen.getByRole('button', {name: 'Export CSV'}));

test("shows the team's total and each person's", async () => {
  await renderHours();

  expect(screen.getAllByText('8 h 00 min')).toHaveLength(2);
  expect(screen.getByText('1 shift')).toBeOnTheScreen();
});

test('shows every day of a month', async () => {
  await renderHours();

  fireEvent.press(screen.getByRole('tab', {name: 'Month'}));

  expect(await screen.findByLabelText(/^Sunday 31 January/)).toBeOnTheScreen();
});

test('warns of a shift that was closed automatically', async () => {
  await renderHours({shifts: [buildClosedShift({flags: ['auto_closed']})]});

  expect(
    screen.getByText(/^1 shift was closed automatically/),
  ).toBeOnTheScreen();
});

test('opens a staff member on the same period', async () => {
  const {getCurrentRoute} = await renderHours();
  fireEvent.press(screen.getByRole('button', {name: 'Previous week'}));

  fireEvent.press(await screen.findByText('0 shifts'));

  expect(getCurrentRoute()).toEqual({
    name: 'StaffDetail',
    params: {userId: STAFF_MEMBER.id, range: {period: 'week', offset: 1}},
  });
});

test("shares the period's CSV on the Business tier", async () => {
  const {services} = await renderHours({
    business: buildBusiness({tier: 'business'}),
  });

  pressExport();

  await waitFor(() =>
    expect(services.sharing.sharedFiles).toMatchObject([
      {type: 'text/csv', title: 'hours-2027-01-11-to-2027-01-17.csv'},
    ]),
  );
});

test('offers an upgrade instead of the export on Basic', async () => {
  const {server} = await renderHours();

  pressExport();

  expect(await screen.findByRole('button', {name: 'Close'})).toBeOnTheScreen();
  expect(server.listRequests('GET /hours/export')).toEqual([]);
});

test('reports an export that fails', async () => {
  const {services} = await renderHours({
    business: buildBusiness({tier: 'business'}),
  });
  services.sharing.shareFile = () => Promise.reject(new Error('share failed'));

  pressExport();

  expect(await screen.findByText(/went wrong/)).toBeOnTheScreen();
});

test('says when there are no staff', async () => {
  await renderHours({users: [OWNER], shifts: []});

  expect(screen.getByText('No staff yet')).toBeOnTheScreen();
});

test('opens the review list for a shift that was closed automatically', async () => {
  const {getCurrentRoute} = await renderHours({
    shifts: [buildClosedShift({flags: ['auto_closed']})],
  });

  fireEvent.press(screen.getByRole('button', {name: 'Review'}));

  expect(getCurrentRoute().name).toBe('Review');
});
