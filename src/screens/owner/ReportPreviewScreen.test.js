import {
  act,
  fireEvent,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';
import {FAKE_EMAIL_CODE} from '../../../dev/fakes/server/accountsRoutes';
import {dropConnection} from '../../../dev/fakes/server/fakeServer';
import {buildJob, OWNER} from '../../../dev/testing/builders';
import {buildReport} from '../../../dev/testing/proofBuilders';
import {renderScreen} from '../../../dev/testing/renderScreen';
import {createTestEnvironment} from '../../../dev/testing/testRuntime';
import ReportPreviewScreen from './ReportPreviewScreen';

const PDF_ROUTE = 'GET /reports/{id}/pdf';
const JOB = buildJob({status: 'completed'});

/** Opens version 2 of two. */
const renderPreview = ({
  report,
  customerEmail = 'front.desk@example.com',
  isEmailConfirmed = true,
  arrangeServer,
} = {}) => {
  const reports = [
    buildReport({jobId: JOB.id}),
    buildReport({jobId: JOB.id, version: 2, ...report}),
  ];
  const environment = createTestEnvironment({
    users: [{...OWNER, isEmailConfirmed}],
    customers: [{id: JOB.customerId, email: customerEmail}],
    jobs: [JOB],
    reports,
  });
  arrangeServer?.(environment.server);
  return renderScreen(ReportPreviewScreen, {
    ...environment,
    params: {jobId: JOB.id, reportId: reports[1].id},
  });
};

const pressButtons = async (...names) => {
  for (const name of names) {
    await userEvent.press(await screen.findByRole('button', {name}));
  }
};

const expectShownPdf = (services, expectedContent) =>
  waitFor(async () => {
    const {uri} = screen.getByTestId('pdf-view').props;
    const bytes = await services.files.readUri(uri);
    expect(Buffer.from(bytes).toString()).toBe(expectedContent);
  });

describe('document', () => {
  test('shows a skeleton and disables Share during the download', async () => {
    await renderPreview({
      arrangeServer: server => server.pauseRoute(PDF_ROUTE),
    });

    expect(await screen.findByRole('button', {name: 'Share'})).toBeDisabled();
    expect(screen.getByRole('progressbar')).toBeVisible();
  });

  test('shares the shown PDF', async () => {
    const {services} = await renderPreview();
    const {uri} = (await screen.findByTestId('pdf-view')).props;

    await pressButtons('Share');

    expect(services.sharing.sharedFiles).toEqual([
      {uri, type: 'application/pdf', title: 'Job report: Weekly office clean'},
    ]);
  });

  test('downloads again on reconnect', async () => {
    const {server, services} = await renderPreview({
      arrangeServer: ({overrideRoute}) =>
        overrideRoute(PDF_ROUTE, dropConnection),
    });
    await act(async () => services.connectivity.setConnected(false));
    await screen.findByText(/Reports need a connection/);

    server.restoreRoute(PDF_ROUTE);
    await act(async () => services.connectivity.setConnected(true));

    await expectShownPdf(services, '%PDF version 2');
  });

  test('offers Retry when the phone cannot display the file', async () => {
    const {services} = await renderPreview();
    fireEvent(await screen.findByTestId('pdf-view'), 'error', new Error());

    await pressButtons('Retry');

    await expectShownPdf(services, '%PDF version 2');
  });

  test('shows why the versions did not load', async () => {
    await renderPreview({
      arrangeServer: server =>
        server.failRoute('GET /jobs/{id}/reports', 404, 'not_found'),
    });

    expect(await screen.findByText(/no longer available/)).toBeVisible();
  });

  test('warns about failed items', async () => {
    await renderPreview({report: {failedCount: 2}});

    expect(await screen.findByRole('alert')).toHaveTextContent(
      /2 items failed the integrity check/,
    );
  });
});

describe('versions', () => {
  test('switches to an earlier version', async () => {
    const {services} = await renderPreview();

    await pressButtons('Version 2', /Version 1/);

    await expectShownPdf(services, '%PDF version 1');
  });

  test('replaces an outdated version', async () => {
    const {services} = await renderPreview({report: {isOutdated: true}});

    await pressButtons('New version');

    await expectShownPdf(services, '%PDF version 3');
  });
});

describe('link', () => {
  test('shares the link as text', async () => {
    const {services} = await renderPreview();

    await pressButtons(/Verification link/, /Share link/);

    expect(services.sharing.sharedTexts[0].message).toBe(
      'See and verify the proof for "Weekly office clean": https://proof.example.com/verify/token',
    );
  });

  test('revokes the link after a confirmation', async () => {
    await renderPreview();
    await pressButtons(/Verification link/, /Revoke link/);
    await screen.findByText(/Other versions have their own links/);

    await pressButtons('Revoke link');

    expect(await screen.findByText(/QR code were revoked/)).toBeVisible();
    expect(
      screen.getByRole('button', {name: 'E-mail to customer'}),
    ).toBeDisabled();
  });
});

describe('e-mail', () => {
  const SENT_MESSAGE = 'On its way to front.desk@example.com';

  test('sends to the customer after a confirmation', async () => {
    await renderPreview();

    await pressButtons('E-mail to customer', 'Send');

    expect(await screen.findByText(SENT_MESSAGE)).toBeVisible();
  });

  test('says when only the link will be sent', async () => {
    await renderPreview({report: {isAttachable: false}});

    await pressButtons('E-mail to customer');

    expect(await screen.findByText(/too large to attach/)).toBeVisible();
  });

  test('leads to the editor for a customer without an address', async () => {
    const {getCurrentRoute} = await renderPreview({customerEmail: null});

    await pressButtons('E-mail to customer', 'Add e-mail address');

    expect(getCurrentRoute()).toEqual({
      name: 'CustomerEditor',
      params: {customerId: JOB.customerId},
    });
  });

  test("sends once the owner's own address is confirmed", async () => {
    await renderPreview({isEmailConfirmed: false});
    await pressButtons('E-mail to customer', 'Send', 'Send code');

    fireEvent.changeText(await screen.findByLabelText('Code'), FAKE_EMAIL_CODE);
    await pressButtons('Confirm');

    expect(await screen.findByText(SENT_MESSAGE)).toBeVisible();
  });

  test('says that sending needs a connection', async () => {
    const {services} = await renderPreview();
    await pressButtons('E-mail to customer');

    await act(async () => services.connectivity.setConnected(false));

    expect(await screen.findByText(/Sending needs a connection/)).toBeVisible();
  });
});
