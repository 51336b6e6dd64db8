import {act, fireEvent, screen} from '@testing-library/react-native';
import {
  buildJob,
  buildMedia,
  buildShift,
  buildUser,
} from '../../../dev/testing/builders';
import {buildCapture, buildRunningJob} from '../../../dev/testing/fieldWork';
import {leaveAndReturn, pressButton} from '../../../dev/testing/interactions';
import {renderScreen} from '../../../dev/testing/renderScreen';
import {createTestEnvironment} from '../../../dev/testing/testRuntime';
import JobRunScreen from './JobRunScreen';

const renderJobRun = (job, {media = [], shifts = []} = {}) =>
  renderScreen(JobRunScreen, {
    role: 'staff',
    params: {jobId: job.id},
    state: {
      jobs: [job],
      media: media.map(fields => buildMedia({jobId: job.id, ...fields})),
      shifts,
    },
  });

const BOTH_PHASES = {media: [{phase: 'before'}, {phase: 'after'}]};

const captureOffline = ({runtime, services}, job, metadata) =>
  act(async () => {
    services.connectivity.setConnected(false);
    await runtime.sessionManager
      .getUserRuntime()
      .saveCapture(buildCapture(services, job, metadata));
  });

describe('starting', () => {
  test('starts the job during a shift', async () => {
    const {server} = await renderJobRun(buildJob(), {shifts: [buildShift()]});

    await pressButton('Start job');

    expect(server.state.jobs[0].status).toBe('in_progress');
    expect(screen.getByRole('button', {name: 'Capture before'})).toBeEnabled();
  });

  test('asks for a shift first, and passes the job to the disclosure', async () => {
    const job = buildJob();
    const {server, getCurrentRoute} = await renderJobRun(job);

    await pressButton('Start job');
    await pressButton('Start shift and job');

    expect(server.state.jobs[0].status).toBe('assigned');
    expect(getCurrentRoute()).toEqual({
      name: 'LocationDisclosure',
      params: {job: {id: job.id, title: 'Weekly office clean'}},
    });
  });
});

test.each([
  ['Directions', 'maps:?daddr=44.05207,-123.08675'],
  ['Call', 'tel:+15415550142'],
])('%s opens %s', async (name, url) => {
  const {services} = await renderJobRun(buildJob());

  await pressButton(name);

  expect(services.links.openedUrls).toEqual([url]);
});

test('has no Call button without a phone number', async () => {
  await renderJobRun(buildJob({customerPhone: null}));

  await screen.findByText('Directions');
  expect(screen.queryByText('Call')).toBeNull();
});

describe('completing', () => {
  test('is disabled without an after item', async () => {
    await renderJobRun(buildRunningJob(), {media: [{phase: 'before'}]});

    expect(await screen.findByText('Needs an after item')).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Complete'})).toBeDisabled();
  });

  test('sends the trimmed note', async () => {
    const {server} = await renderJobRun(buildRunningJob(), BOTH_PHASES);
    await pressButton('Complete');
    const field = await screen.findByLabelText('Note for the customer');
    fireEvent.changeText(field, ' Oven done too. ');

    await pressButton('Complete job');

    expect(server.state.jobs[0].completionNote).toBe('Oven done too.');
  });

  test('refuses a note over the limit', async () => {
    const {server} = await renderJobRun(buildRunningJob(), BOTH_PHASES);
    await pressButton('Complete');
    const field = await screen.findByLabelText('Note for the customer');
    fireEvent.changeText(field, 'x'.repeat(1001));

    await pressButton('Complete job');

    expect(screen.getByText('Use at most 1000 characters')).toBeOnTheScreen();
    expect(server.state.jobs[0].status).toBe('in_progress');
  });

  test('shows an offline completion as pending', async () => {
    const {services} = await renderJobRun(buildRunningJob(), BOTH_PHASES);
    act(() => services.connectivity.setConnected(false));

    await pressButton('Complete');
    await pressButton('Complete job');

    expect(
      screen.getByText('Pending', {includeHiddenElements: true}),
    ).toBeOnTheScreen();
  });
});

describe("Can't finish", () => {
  const openBlockerSheet = async () => {
    const result = await renderJobRun(buildRunningJob());
    await pressButton('More actions');
    await pressButton(/Can't finish/);
    return result;
  };

  test('needs a reason', async () => {
    await openBlockerSheet();

    await pressButton('Send to owner');

    expect(screen.getByText('Choose a reason.')).toBeOnTheScreen();
  });

  test('sends the reason', async () => {
    const {server} = await openBlockerSheet();

    await pressButton('No access');
    await pressButton('Send to owner');

    expect(server.listRequests('POST /jobs/{id}/blockers')).toMatchObject([
      {body: {reason: 'no_access', note: null}},
    ]);
  });
});

describe('media', () => {
  test('an uploaded item opens its record', async () => {
    const job = buildRunningJob();
    const {server, getCurrentRoute} = await renderJobRun(job, {media: [{}]});

    await pressButton('Before 1 of 1, Verified');

    expect(getCurrentRoute()).toEqual({
      name: 'MediaItem',
      params: {jobId: job.id, mediaId: server.state.media[0].id},
    });
  });

  test('a pending photo opens from the current document directory', async () => {
    const job = buildRunningJob();
    const result = await renderJobRun(job);
    await captureOffline(result, job);
    result.services.files.setDocumentDirectory('/updated');

    await pressButton('Before 1 of 1, Pending');

    const image = await screen.findByRole('img', {name: 'Photo'});
    expect(image.props.source.uri).toMatch(/^file:\/\/\/updated\/media\//);
  });

  test('a pending video plays from its file', async () => {
    const job = buildRunningJob();
    await captureOffline(await renderJobRun(job), job, {kind: 'video'});

    await pressButton('Before 1 of 1, Pending');

    expect((await screen.findByTestId('video-player')).props.uri).toMatch(
      /^file:.*\.mp4$/,
    );
  });

  test('deletes the user’s own item only, after a confirmation', async () => {
    const {server} = await renderJobRun(buildRunningJob(), {
      media: [{takenBy: buildUser().id}, {}],
    });
    const ownMediaId = server.state.media[1].id;
    await pressButton('More actions');
    await pressButton('Delete a photo or video');

    const deleteButtons = screen.getAllByLabelText(/^Delete Before/, {
      includeHiddenElements: true,
    });
    await act(async () => fireEvent.press(deleteButtons[0]));
    await pressButton('Delete');

    expect(deleteButtons).toHaveLength(1);
    expect(server.state.deletedMediaIds).toEqual([ownMediaId]);
  });
});

describe('a change by the owner', () => {
  test.each([
    [{status: 'cancelled'}, 'This job was cancelled. Your photos were saved.'],
    [{assigneeId: null}, 'This job is no longer yours'],
  ])('%j is explained', async (changes, text) => {
    const {server, services} = await renderJobRun(buildRunningJob(), {
      media: [{}],
    });

    await leaveAndReturn(services, () =>
      Object.assign(server.state.jobs[0], changes),
    );

    expect(await screen.findByText(text)).toBeOnTheScreen();
    expect(screen.queryByRole('button', {name: 'Complete'})).toBeNull();
  });
});

describe('a job that has left the agenda', () => {
  const job = buildJob({
    status: 'completed',
    startedAt: '2027-01-04T16:00:00Z',
    completedAt: '2027-01-04T18:18:00Z',
    completionNote: 'Keys are with the neighbor.',
  });

  const renderOldJob = arrangeServer => {
    const environment = createTestEnvironment({
      jobs: [job],
      media: [buildMedia({jobId: job.id})],
    });
    environment.server.overrideRoute('GET /agenda', () => ({items: []}));
    arrangeServer?.(environment.server);
    return renderScreen(JobRunScreen, {
      ...environment,
      role: 'staff',
      params: {jobId: job.id},
    });
  };

  test('shows its duration, note and proof', async () => {
    await renderOldJob();

    expect(await screen.findByText(/2 h 18 min/)).toBeOnTheScreen();
    expect(screen.getByText('Keys are with the neighbor.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Before 1 of 1, Verified')).toBeOnTheScreen();
  });

  test('shows skeletons while it loads', async () => {
    await renderOldJob(server => server.pauseRoute('GET /jobs/{id}'));

    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  });

  test('offers Retry when it fails to load', async () => {
    await renderOldJob(server => server.failRoute('GET /jobs/{id}'));

    expect(await screen.findByRole('button', {name: 'Retry'})).toBeEnabled();
  });
});

test('leaves a closed job with Done', async () => {
  const {getCurrentRoute} = await renderJobRun(
    buildJob({status: 'cancelled', cancelledAt: new Date().toISOString()}),
  );

  await pressButton('Done');

  expect(getCurrentRoute().name).toBe('Previous');
});
