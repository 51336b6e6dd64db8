import {act, screen} from '@testing-library/react-native';
import {EntryType} from '@domain/queueEntries';
import {buildShift} from '../../../dev/testing/builders';
import {buildCapture, buildRunningJob} from '../../../dev/testing/fieldWork';
import {pressButton} from '../../../dev/testing/interactions';
import {renderScreen} from '../../../dev/testing/renderScreen';
import UploadsScreen from './UploadsScreen';

const job = buildRunningJob();

const renderUploads = async shifts => {
  const result = await renderScreen(UploadsScreen, {
    role: 'staff',
    state: {jobs: [job], shifts},
  });
  const {queue, saveCapture} = result.runtime.sessionManager.getUserRuntime();
  const capturePhoto = () =>
    act(() => saveCapture(buildCapture(result.services, job)));
  return {...result, queue, capturePhoto};
};

const renderFailedUpload = async status => {
  const result = await renderUploads();
  result.server.failRoute('POST /media', status, 'payload_too_large');
  await result.capturePhoto();
  result.server.restoreRoute('POST /media');
  return result;
};

test('says that everything is sent', async () => {
  await renderUploads();

  expect(screen.getByText('All sent')).toBeOnTheScreen();
});

test('lists a capture that waits for a connection', async () => {
  const {services, capturePhoto} = await renderUploads();
  act(() => services.connectivity.setConnected(false));

  await capturePhoto();

  expect(screen.getByText('Before photo')).toBeOnTheScreen();
  expect(screen.getByText('Waiting for a connection')).toBeOnTheScreen();
});

test('shows the progress of an upload', async () => {
  const {server, capturePhoto} = await renderUploads();
  server.pauseRoute('POST /media');
  await capturePhoto();

  await act(async () =>
    server.listRequests('POST /media')[0].onUploadProgress({progress: 0.42}),
  );

  expect(screen.getByText('Uploading 42%')).toBeOnTheScreen();
});

test('counts down to the next attempt, which Send now brings forward', async () => {
  const {server} = await renderFailedUpload(500);
  expect(screen.getByText(/^Next attempt in 0:[23]\d$/)).toBeOnTheScreen();

  await pressButton('Send now');

  expect(server.state.media).toHaveLength(1);
});

test('gives the reason for a rejection, and retries it on request', async () => {
  const {server} = await renderFailedUpload(413);
  expect(screen.getByText('Needs attention')).toBeOnTheScreen();
  expect(screen.getByText('This is too large to send.')).toBeOnTheScreen();

  await pressButton('Retry');

  expect(server.state.media).toHaveLength(1);
});

test('deletes a rejected file only after a confirmation', async () => {
  const {services} = await renderFailedUpload(413);

  await pressButton('Discard');
  await screen.findByText(/This phone has the only copy/);
  const fileCountBeforeConfirming = services.files.contents.size;
  await pressButton('Discard');

  expect(fileCountBeforeConfirming).toBe(1);
  expect(services.files.contents.size).toBe(0);
});

test('tells the user that the job was reassigned', async () => {
  const {server, queue} = await renderUploads();
  server.state.jobs[0].assigneeId = null;

  await act(() =>
    queue.enqueue({type: EntryType.jobCompletion, payload: {jobId: job.id}}),
  );

  expect(
    await screen.findByText('This job is no longer assigned to you.'),
  ).toBeOnTheScreen();
});

test('shows waiting pings as one row', async () => {
  const {services} = await renderUploads([buildShift()]);

  await act(async () => {
    services.connectivity.setConnected(false);
    [44, 45, 46].forEach(lat => services.location.emitFix({lat}));
  });

  expect(screen.getByText('3 location updates')).toBeOnTheScreen();
});
