import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {
  buildCustomer,
  buildJob,
  buildUser,
  OWNER,
  STAFF_MEMBER,
} from '../../../dev/testing/builders';
import {fillFields, pressButton} from '../../../dev/testing/interactions';
import {renderScreen} from '../../../dev/testing/renderScreen';
import JobEditorScreen from './JobEditorScreen';

const CUSTOMER = buildCustomer();

const renderEditor = async (params, state) => {
  const result = await renderScreen(JobEditorScreen, {
    params,
    state: {customers: [CUSTOMER], ...state},
  });
  await screen.findByLabelText('Title');
  return result;
};

const fillRequiredFields = async () => {
  await fillFields({Title: ' Oven clean '});
  await pressButton(/^Customer/);
  await pressButton(/Northgate Dental/);
};

test('names each missing field and sends nothing', async () => {
  const {server} = await renderEditor();

  await pressButton('Save draft');

  expect(await screen.findByText('Enter a title')).toBeOnTheScreen();
  expect(screen.getByText('Choose a customer')).toBeOnTheScreen();
  expect(screen.getByText('Enter the site address')).toBeOnTheScreen();
  expect(server.listRequests('POST /jobs')).toEqual([]);
});

test('requires a pin for a typed address', async () => {
  await renderEditor();
  await fillFields({'Site address': 'North barn'});

  await pressButton('Save draft');

  expect(
    await screen.findByText('Choose a suggested address, or set the pin'),
  ).toBeOnTheScreen();
});

test("creates an assigned job at the customer's address and opens it", async () => {
  const {server, getCurrentRoute} = await renderEditor();
  await fillRequiredFields();
  await pressButton(/^Staff/);
  await pressButton(/Maria Santos/);

  await pressButton('Save job');

  await waitFor(() => expect(getCurrentRoute().name).toBe('JobDetail'));
  expect(server.state.jobs).toMatchObject([
    {
      id: getCurrentRoute().params.jobId,
      title: 'Oven clean',
      customerId: CUSTOMER.id,
      assigneeId: STAFF_MEMBER.id,
      siteAddress: '418 Alder Street, Eastbrook',
      siteLat: 44.05207,
      notes: null,
    },
  ]);
});

test('offers no deactivated staff member', async () => {
  const formerMember = buildUser();
  await renderEditor(undefined, {
    users: [OWNER, STAFF_MEMBER, formerMember],
    deactivatedUserIds: [formerMember.id],
  });

  await pressButton(/^Staff/);

  expect(await screen.findByText('Maria Santos')).toBeOnTheScreen();
  expect(screen.queryByText('Daniel Okafor')).toBeNull();
});

test('saves an inline customer with the site as their address', async () => {
  const {server} = await renderEditor();
  await fillFields({Title: 'Oven clean'});
  await pressButton(/^Customer/);
  fireEvent.changeText(await screen.findByRole('searchbox'), 'Tom Whitfield');
  await pressButton('New customer');
  await pressButton('Add customer');
  await fillFields({'Site address': '418 Ald'});
  await pressButton(/418 Alder Street/);

  await pressButton('Save draft');

  await waitFor(() => expect(server.state.jobs).toHaveLength(1));
  expect(server.state.customers[1]).toMatchObject({
    id: server.state.jobs[0].customerId,
    name: 'Tom Whitfield',
    address: '418 Alder Street, Eastbrook',
  });
});

test('keeps the form and shows a refusal under its field', async () => {
  const {server} = await renderEditor();
  server.failRoute('POST /jobs', 422, 'validation_failed', [
    {field: 'customerId', code: 'invalid'},
  ]);
  await fillRequiredFields();

  await pressButton('Save draft');

  expect(
    await screen.findByText(
      'This customer was archived or deleted. Choose another.',
    ),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue(' Oven clean ');
});

test('queues the job offline and says so', async () => {
  const {services, getCurrentRoute} = await renderEditor();
  await act(async () => services.connectivity.setConnected(false));
  await fillRequiredFields();

  await pressButton('Save draft');

  expect(await screen.findByText(/^Saved on this phone/)).toBeOnTheScreen();
  expect(getCurrentRoute().name).toBe('JobDetail');
});

test('edits only the notes of a started job, and resends its time unchanged', async () => {
  const job = buildJob({
    status: 'in_progress',
    scheduledAt: '2027-01-12T18:00:00.123456Z',
  });
  const {server, getCurrentRoute} = await renderEditor(
    {jobId: job.id},
    {jobs: [job]},
  );
  expect(screen.getByLabelText('Title')).toBeDisabled();
  await fillFields({'Notes for staff': 'Side gate'});

  await pressButton('Save job');

  await waitFor(() => expect(getCurrentRoute().name).toBe('Previous'));
  expect(server.listRequests('PUT /jobs/{id}')[0].body).toMatchObject({
    notes: 'Side gate',
    scheduledAt: '2027-01-12T18:00:00.123456Z',
  });
});

test('repeats a completed job as a new job', async () => {
  const job = buildJob({status: 'completed', notes: 'Door code 4821'});
  const {server} = await renderEditor({repeatJobId: job.id}, {jobs: [job]});

  await pressButton('Save job');

  await waitFor(() => expect(server.state.jobs).toHaveLength(2));
  expect(server.state.jobs[1]).toMatchObject({
    status: 'assigned',
    title: 'Weekly office clean',
    notes: 'Door code 4821',
  });
});

test('asks before discarding typed text', async () => {
  const {getCurrentRoute} = await renderEditor();
  await fillFields({Title: 'Oven clean'});

  await pressButton('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  expect(getCurrentRoute().name).toBe('Screen');
});
