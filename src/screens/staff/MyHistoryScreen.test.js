import {fireEvent, screen} from '@testing-library/react-native';
import {buildClosedShift, buildJob} from '../../../dev/testing/builders';
import {renderScreen} from '../../../dev/testing/renderScreen';
import MyHistoryScreen from './MyHistoryScreen';

const renderHistory = state =>
  renderScreen(MyHistoryScreen, {role: 'staff', state});

test('opens the proof of a completed job', async () => {
  const job = buildJob({status: 'completed'});
  const {getCurrentRoute} = await renderHistory({jobs: [job]});

  fireEvent.press(await screen.findByText('Weekly office clean'));

  expect(getCurrentRoute()).toEqual({name: 'JobRun', params: {jobId: job.id}});
});

test("shows the week's total before any job is completed", async () => {
  await renderHistory({shifts: [buildClosedShift()]});

  expect(await screen.findByText('No completed jobs yet')).toBeOnTheScreen();
  expect(screen.getByTestId('total-hours')).toHaveTextContent('8 h 00 min');
});

test('marks a corrected shift and offers no editing', async () => {
  await renderHistory({shifts: [buildClosedShift({flags: ['corrected']})]});

  fireEvent.press(screen.getByRole('tab', {name: 'Shifts'}));

  expect(
    await screen.findByText('08:00 – 16:00 · corrected'),
  ).toBeOnTheScreen();
  expect(screen.queryByText('Add missed shift')).toBeNull();
});

test('counts hidden jobs without offering the upgrade', async () => {
  await renderHistory({hiddenJobCount: 12});
  await screen.findByText('12 older jobs are hidden on this plan.');

  const labels = screen
    .getAllByRole('button')
    .map(({props}) => props.accessibilityLabel);

  expect(labels).toEqual(['Previous week', 'Next week']);
});
