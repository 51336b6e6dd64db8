import {act, screen, waitFor} from '@testing-library/react-native';
import {buildJob, buildMedia} from '../../../../dev/testing/builders';
import {pressButton} from '../../../../dev/testing/interactions';
import {buildReport} from '../../../../dev/testing/proofBuilders';
import {renderScreen} from '../../../../dev/testing/renderScreen';
import ReportActions from './ReportActions';

const renderActions = ({status = 'completed', media = [], report} = {}) => {
  const job = buildJob({status});
  const reports = report ? [buildReport({jobId: job.id, ...report})] : [];
  return renderScreen(() => <ReportActions job={{...job, media}} />, {
    state: {jobs: [job], reports},
  });
};

/** Resolves to the content of the file in the share sheet. */
const shareReport = async ({services}) => {
  await pressButton('Share');
  await waitFor(() => expect(services.sharing.sharedFiles).toHaveLength(1));
  const bytes = await services.files.readUri(
    services.sharing.sharedFiles[0].uri,
  );
  return Buffer.from(bytes).toString();
};

test('shows nothing until the job is completed', async () => {
  await renderActions({status: 'in_progress'});

  expect(screen.queryByRole('button')).toBeNull();
});

test('opens the preview of a generated report', async () => {
  const {server, getCurrentRoute} = await renderActions();

  await pressButton('Generate PDF');

  await screen.findByText('Report 1');
  const [{id, jobId}] = server.state.reports;
  expect(getCurrentRoute()).toEqual({
    name: 'ReportPreview',
    params: {jobId, reportId: id},
  });
});

test('opens the latest report without generating another', async () => {
  const {server, getCurrentRoute} = await renderActions({report: {}});

  await pressButton(/^Report 1/);

  expect(getCurrentRoute().name).toBe('ReportPreview');
  expect(server.listRequests('POST /reports')).toEqual([]);
});

test.each([
  ['generates the first report to share', undefined, '%PDF version 1'],
  ['shares the latest report', {}, '%PDF version 1'],
  ['replaces an outdated report', {isOutdated: true}, '%PDF version 2'],
  ['replaces a revoked report', {verificationUrl: null}, '%PDF version 2'],
])('%s', async (_, report, expectedContent) => {
  const environment = await renderActions({report});

  expect(await shareReport(environment)).toBe(expectedContent);
});

test('says that a report needs a connection', async () => {
  const {services} = await renderActions();
  await act(async () => services.connectivity.setConnected(false));

  await pressButton('Generate PDF');

  expect(await screen.findByText(/Reports need a connection/)).toBeVisible();
});

test('shows why generation failed', async () => {
  const {server} = await renderActions();
  server.failRoute('POST /reports', 503, 'service_unavailable');

  await pressButton('Generate PDF');

  expect(await screen.findByText(/unavailable right now/)).toBeVisible();
});

test('generates only after a confirmation while a video awaits its stamp', async () => {
  const media = [buildMedia({kind: 'video', processingState: 'stamping'})];
  const {server} = await renderActions({media});

  await pressButton('Generate PDF');
  expect(server.state.reports).toHaveLength(0);
  await pressButton('Continue anyway');

  await waitFor(() => expect(server.state.reports).toHaveLength(1));
});
