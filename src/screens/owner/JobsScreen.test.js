import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {addDays} from 'date-fns/addDays';
import {EntryType} from '@domain/queueEntries';
import {getUserRuntime} from '@redux/queueSlice';
import {buildJob, STAFF_MEMBER} from '../../../dev/testing/builders';
import {pressButton} from '../../../dev/testing/interactions';
import {renderScreen} from '../../../dev/testing/renderScreen';
import {createTestEnvironment} from '../../../dev/testing/testRuntime';
import JobsScreen from './JobsScreen';

const JOBS = [
  buildJob({title: 'Oven clean'}),
  buildJob({title: 'Patio', status: 'in_progress'}),
  buildJob({
    title: 'Gutters',
    scheduledAt: addDays(new Date(), 2).toISOString(),
  }),
  buildJob({title: 'Windows', status: 'completed'}),
];

const renderJobs = async state => {
  const result = await renderScreen(JobsScreen, {
    state: {jobs: JOBS, ...state},
  });
  await screen.findByText('Oven clean');
  return result;
};

const chooseFilterDate = async (label, date) => {
  await pressButton(new RegExp(`^${label}`));
  fireEvent(await screen.findByTestId('date-time-picker'), 'change', date);
  await pressButton('Done');
};

const getLastQuery = server => server.listRequests('GET /jobs').at(-1).query;

test('invites a new business to create its first job', async () => {
  const {getCurrentRoute} = await renderScreen(JobsScreen);
  await screen.findByText('Create your first job');

  await pressButton('New job');

  expect(getCurrentRoute().name).toBe('JobEditor');
});

test("shows today's statistics", async () => {
  await renderJobs();

  expect(screen.getByLabelText('Done: 1/4')).toBeOnTheScreen();
  expect(screen.getByLabelText('In progress: 1')).toBeOnTheScreen();
});

test('opens the review list from its statistic', async () => {
  const {getCurrentRoute} = await renderJobs();

  await pressButton('To review: 0');

  expect(getCurrentRoute().name).toBe('Review');
});

test('opens a job from its card', async () => {
  const {getCurrentRoute} = await renderJobs();

  await pressButton(/Oven clean/);

  expect(getCurrentRoute()).toEqual({
    name: 'JobDetail',
    params: {jobId: JOBS[0].id},
  });
});

test("replaces today's jobs with a skeleton while another tab loads", async () => {
  const {server} = await renderJobs();
  const resumeRoute = server.pauseRoute('GET /jobs');

  await pressButton('Upcoming', 'tab');

  expect(screen.getByRole('progressbar')).toBeOnTheScreen();
  expect(screen.queryByText('Oven clean')).toBeNull();
  resumeRoute();
  expect(await screen.findByText('Gutters')).toBeOnTheScreen();
});

test('searches across all tabs', async () => {
  const {server} = await renderJobs();

  await pressButton('Search jobs');
  fireEvent.changeText(screen.getByRole('searchbox'), ' wind ');

  await waitFor(() => expect(getLastQuery(server)).toEqual({q: 'wind'}));
  expect(await screen.findByText('Windows')).toBeOnTheScreen();
});

test('filters the current tab by status and staff member', async () => {
  const {server} = await renderJobs();

  await pressButton('Filter jobs');
  fireEvent(
    await screen.findByLabelText('Status'),
    'valueChange',
    'in_progress',
  );
  fireEvent(screen.getByLabelText('Staff'), 'valueChange', STAFF_MEMBER.id);
  await pressButton('Show jobs');

  expect(getLastQuery(server)).toEqual({
    view: 'today',
    status: 'in_progress',
    assigneeId: STAFF_MEMBER.id,
  });
});

test('filters all jobs by date until the chip is removed', async () => {
  const {server} = await renderJobs();
  await pressButton('Filter jobs');
  await chooseFilterDate('From', new Date(2025, 0, 12, 23, 30));
  await pressButton('Show jobs');
  expect(getLastQuery(server)).toEqual({from: '2025-01-12'});

  await pressButton('Remove filter: From 12 Jan 2025');

  expect(getLastQuery(server)).toEqual({view: 'today'});
});

test('refuses a date range that ends before it starts', async () => {
  await renderJobs();

  await pressButton('Filter jobs');
  await chooseFilterDate('From', new Date(2025, 0, 12));
  await chooseFilterDate('To', new Date(2025, 0, 11));

  expect(await screen.findByRole('button', {name: 'Show jobs'})).toBeDisabled();
});

test.each([
  [12, '12 older jobs are hidden on this plan.'],
  [1000, '1,000 or more older jobs are hidden on this plan.'],
])('offers an upgrade for %i hidden jobs', async (hiddenJobCount, message) => {
  const {getCurrentRoute} = await renderJobs({hiddenJobCount});
  expect(screen.getByText(message)).toBeOnTheScreen();

  await pressButton('Upgrade');

  expect(getCurrentRoute().name).toBe('Plan');
});

test('loads the jobs on Retry after a failure', async () => {
  const environment = createTestEnvironment({jobs: JOBS});
  environment.server.failRoute('GET /jobs');
  await renderScreen(JobsScreen, environment);
  await screen.findByText("Couldn't load this");
  environment.server.restoreRoute('GET /jobs');

  await pressButton('Retry');

  expect(await screen.findByText('Oven clean')).toBeOnTheScreen();
});

test('lists a job created offline as pending, beside the cached jobs', async () => {
  const {services, store} = await renderJobs();
  const {status, ...payload} = buildJob({title: 'Carpets'});

  await act(async () => {
    services.connectivity.setConnected(false);
    const {queue} = store.dispatch(getUserRuntime());
    await queue.enqueue({type: EntryType.jobCreation, payload});
  });

  expect(screen.getByRole('button', {name: /Carpets/})).toHaveTextContent(
    /Assigned.*Pending/,
  );
  expect(screen.getByText('Oven clean')).toBeOnTheScreen();
});

test('hides the floating button while the list shows a server error', async () => {
  const environment = createTestEnvironment({jobs: JOBS});
  environment.server.failRoute('GET /jobs');
  await renderScreen(JobsScreen, environment);

  await screen.findByText("Couldn't load this");

  expect(screen.queryByRole('button', {name: 'New job'})).toBeNull();
});
