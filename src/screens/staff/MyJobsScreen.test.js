import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {addDays} from 'date-fns/addDays';
import {subMinutes} from 'date-fns/subMinutes';
import {
  buildJob,
  buildMedia,
  buildShift,
  STAFF_MEMBER,
} from '../../../dev/testing/builders';
import {buildRunningJob} from '../../../dev/testing/fieldWork';
import {leaveAndReturn, pressButton} from '../../../dev/testing/interactions';
import {renderScreen} from '../../../dev/testing/renderScreen';
import {createTestEnvironment} from '../../../dev/testing/testRuntime';
import MyJobsScreen from './MyJobsScreen';

const renderMyJobs = options =>
  renderScreen(MyJobsScreen, {role: 'staff', ...options});

const renderAfterDisclosure = async () => {
  const environment = createTestEnvironment();
  await environment.services.keyValueStorage.setItem(
    `disclosure:${STAFF_MEMBER.id}`,
    '2027-01-12T08:00:00Z',
  );
  return renderMyJobs(environment);
};

const pressShiftSwitch = () => pressButton('Shift', 'switch');

test('shows skeletons while the first agenda loads', async () => {
  const environment = createTestEnvironment();
  environment.server.pauseRoute('GET /agenda');
  await renderMyJobs(environment);

  expect(screen.getByRole('progressbar', {name: 'Loading'})).toBeOnTheScreen();
});

test('says so when no job is assigned', async () => {
  await renderMyJobs();

  expect(await screen.findByText('No jobs assigned')).toBeOnTheScreen();
});

test('loads the agenda on Retry after a failure', async () => {
  const environment = createTestEnvironment({jobs: [buildJob()]});
  environment.server.failRoute('GET /agenda');
  await renderMyJobs(environment);
  const retryButton = await screen.findByRole('button', {name: 'Retry'});
  environment.server.restoreRoute('GET /agenda');

  fireEvent.press(retryButton);

  expect(await screen.findByText('Weekly office clean')).toBeOnTheScreen();
});

test('lists tomorrow’s job under Upcoming', async () => {
  const scheduledAt = addDays(new Date(), 1).toISOString();
  await renderMyJobs({state: {jobs: [buildJob({scheduledAt})]}});

  expect(await screen.findByText('Upcoming')).toBeOnTheScreen();
  expect(screen.getByText('Nothing scheduled for today.')).toBeOnTheScreen();
});

test('names the next step of a running job and continues it', async () => {
  const job = buildRunningJob();
  const {getCurrentRoute} = await renderMyJobs({
    state: {jobs: [job], media: [buildMedia({jobId: job.id})]},
  });

  fireEvent.press(await screen.findByRole('button', {name: 'Continue job'}));

  expect(screen.getByText('Next: capture after photos')).toBeOnTheScreen();
  expect(getCurrentRoute()).toEqual({name: 'JobRun', params: {jobId: job.id}});
});

test('shows the distance to a job during a shift', async () => {
  const {services} = await renderMyJobs({
    state: {jobs: [buildJob({siteLat: 44.07365})], shifts: [buildShift()]},
  });

  await act(async () => services.location.emitFix());

  expect(screen.getByText('2.4 km away')).toBeOnTheScreen();
});

test('marks a job that was added since the last visit, until the next one', async () => {
  const {server, services} = await renderMyJobs({state: {jobs: [buildJob()]}});
  await screen.findByText('Weekly office clean');

  await leaveAndReturn(services, () =>
    server.state.jobs.push(buildJob({title: 'Window clean'})),
  );
  const marks = await screen.findAllByText('New');
  await leaveAndReturn(services);

  expect(marks).toHaveLength(1);
  expect(screen.queryByText('New')).toBeNull();
});

test('opens the disclosure before the first shift', async () => {
  const {getCurrentRoute, server} = await renderMyJobs();

  await pressShiftSwitch();

  expect(getCurrentRoute().name).toBe('LocationDisclosure');
  expect(server.state.shifts).toEqual([]);
});

test('starts no shift without location access', async () => {
  const {getCurrentRoute, server, services} = await renderAfterDisclosure();
  services.permissions.setStatus('location', 'blocked');

  await pressShiftSwitch();

  expect(getCurrentRoute().name).toBe('LocationDisclosure');
  expect(server.state.shifts).toEqual([]);
});

test('starts a shift offline and counts it as waiting', async () => {
  const {services} = await renderAfterDisclosure();
  act(() => services.connectivity.setConnected(false));

  await pressShiftSwitch();

  expect(screen.getByText('Your location is being shared')).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: '1 waiting'})).toBeOnTheScreen();
});

test('a double tap starts one shift', async () => {
  const {server} = await renderAfterDisclosure();
  const shiftSwitch = screen.getByRole('switch', {name: 'Shift'});

  await act(async () => {
    fireEvent.press(shiftSwitch);
    fireEvent.press(shiftSwitch);
  });

  expect(server.state.shifts).toHaveLength(1);
});

test('reports a shift start that could not be stored', async () => {
  const {services} = await renderAfterDisclosure();
  jest
    .spyOn(services.keyValueStorage, 'setItem')
    .mockRejectedValue(new Error('disk full'));

  await pressShiftSwitch();

  expect(screen.getByText(/^Couldn't save on this phone/)).toBeOnTheScreen();
  expect(screen.getByText('Off shift')).toBeOnTheScreen();
});

test('ends the shift after a confirmation', async () => {
  const startedAt = subMinutes(new Date(), 192).toISOString();
  const {server} = await renderMyJobs({
    state: {shifts: [buildShift({startedAt})]},
  });
  await screen.findByText('3 h 12 min');
  await pressShiftSwitch();

  fireEvent.press(await screen.findByRole('button', {name: 'End shift'}));

  await waitFor(() => expect(server.state.shifts[0].endedAt).not.toBeNull());
});

test('does not claim to share a location that is blocked', async () => {
  const environment = createTestEnvironment({shifts: [buildShift()]});
  environment.services.permissions.setStatus('location', 'blocked');
  await renderMyJobs(environment);

  expect(await screen.findByRole('button', {name: 'Settings'})).toBeEnabled();
  expect(
    screen.getByText("Your location isn't being shared"),
  ).toBeOnTheScreen();
});
