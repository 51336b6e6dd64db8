import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {buildClosedShift, STAFF_MEMBER} from '../../../dev/testing/builders';
import {renderScreen} from '../../../dev/testing/renderScreen';
import ShiftEditorScreen from './ShiftEditorScreen';

const FORGOTTEN_SHIFT = buildClosedShift({
  startedAt: '2025-01-06T16:00:40.000Z',
  endedAt: '2025-01-07T08:00:40.000Z',
  minutes: 960,
  flags: ['auto_closed'],
  suggestedEndAt: '2025-01-06T23:40:00.000Z',
});

const renderEditor = async shift => {
  const result = await renderScreen(ShiftEditorScreen, {
    params: {userId: STAFF_MEMBER.id, shiftId: shift?.id},
    state: {shifts: shift ? [shift] : []},
  });
  await screen.findByLabelText('Reason');
  return result;
};

const pickTime = async (label, wallClockTime) => {
  fireEvent.press(
    await screen.findByRole('button', {name: new RegExp(`^${label}`)}),
  );
  const picker = await screen.findByTestId('date-time-picker');
  fireEvent(picker, 'change', new Date(wallClockTime));
  fireEvent.press(screen.getByRole('button', {name: 'Done'}));
};

const submitForm = async reason => {
  fireEvent.changeText(await screen.findByLabelText('Reason'), reason);
  fireEvent.press(
    screen.getByRole('button', {name: /^(Save correction|Add shift)$/}),
  );
};

test('saves the suggested end with the reason', async () => {
  const {server, getCurrentRoute} = await renderEditor(FORGOTTEN_SHIFT);
  expect(screen.getByText('7 h 40 min')).toBeOnTheScreen();

  await submitForm('Forgot to end it');

  await waitFor(() => expect(getCurrentRoute().name).toBe('Previous'));
  expect(server.listRequests('POST /shifts/{id}/corrections')[0].body).toEqual({
    startedAt: '2025-01-06T16:00:40.000Z',
    endedAt: '2025-01-06T23:40:00.000Z',
    reason: 'Forgot to end it',
  });
});

test('starts from the recorded end when staff ended the shift', async () => {
  await renderEditor({...FORGOTTEN_SHIFT, flags: []});

  expect(screen.getByText('16 h 00 min')).toBeOnTheScreen();
});

test("adds a missed shift on the business's clock", async () => {
  const {server} = await renderEditor();
  await pickTime('Start', '2025-01-06T08:00');
  await pickTime('End', '2025-01-06T12:30');

  await submitForm('Flat battery');

  await screen.findByText('Shift added');
  expect(server.state.shifts).toMatchObject([
    {startedAt: '2025-01-06T16:00:00.000Z', minutes: 270},
  ]);
});

test('requires the times', async () => {
  await renderEditor();

  await submitForm('Flat battery');

  expect(
    await screen.findByText('Choose when the shift started.'),
  ).toBeOnTheScreen();
});

test.each([
  ['2025-01-06T07:00', 'The end must be after the start.'],
  ['2025-01-07T09:00', 'A shift can last 24 hours at most.'],
])('rejects the end %s', async (endTime, message) => {
  await renderEditor(FORGOTTEN_SHIFT);
  await pickTime('End', endTime);

  await submitForm('Forgot to end it');

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

test('explains an overlap and keeps the reason', async () => {
  const {server} = await renderEditor(FORGOTTEN_SHIFT);
  server.failRoute('POST /shifts/{id}/corrections', 422, 'shift_overlap');

  await submitForm('Forgot to end it');

  expect(await screen.findByText(/overlap another/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Forgot to end it')).toBeOnTheScreen();
});
