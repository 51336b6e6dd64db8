import {act, fireEvent, screen, within} from '@testing-library/react-native';
import {
  buildJob,
  buildShift,
  OWNER,
  STAFF_MEMBER,
} from '../../../dev/testing/builders';
import {pressButton} from '../../../dev/testing/interactions';
import {renderScreen} from '../../../dev/testing/renderScreen';
import {createTestEnvironment} from '../../../dev/testing/testRuntime';
import LiveMapScreen from './LiveMapScreen';

const STAFF_PIN_ID = `map-pin-${STAFF_MEMBER.id}`;

const buildLocatedShift = ageMinutes =>
  buildShift({
    position: {
      lat: 44.05,
      lon: -123.08,
      accuracyM: 8,
      at: new Date(Date.now() - ageMinutes * 60_000).toISOString(),
    },
  });

const renderMap = (state, serviceOverrides) =>
  renderScreen(LiveMapScreen, createTestEnvironment(state, serviceOverrides));

test('says when nobody is on shift', async () => {
  await renderMap();

  expect(await screen.findByText('No staff on shift')).toBeOnTheScreen();
});

test('shows a pin with its age', async () => {
  await renderMap({shifts: [buildLocatedShift(3.2)]});

  expect(await screen.findByText('Maria · 3 min')).toBeOnTheScreen();
  expect(screen.getByText('Updated 3 min ago')).toBeOnTheScreen();
});

test('shows "Last seen" on the pin and the row after 10 minutes', async () => {
  await renderMap({shifts: [buildLocatedShift(14.2)]});

  expect(await screen.findAllByText('Last seen 14 min ago')).toHaveLength(2);
});

test('lists staff without a position as locating, with no pin', async () => {
  await renderMap({shifts: [buildShift()]});

  expect(await screen.findByText('Locating')).toBeOnTheScreen();
  expect(screen.queryByTestId(STAFF_PIN_ID)).toBeNull();
});

test("opens the current job from a staff member's pin", async () => {
  const job = buildJob({status: 'in_progress', beforeCount: 3});
  const {getCurrentRoute} = await renderMap({
    shifts: [buildLocatedShift(0)],
    jobs: [job],
  });

  fireEvent.press(await screen.findByTestId(STAFF_PIN_ID));
  expect(await screen.findByText('3 before · 0 after')).toBeOnTheScreen();
  await pressButton('Open job');

  expect(getCurrentRoute()).toEqual({
    name: 'JobDetail',
    params: {jobId: job.id},
  });
});

test('calls the selected staff member', async () => {
  const {services} = await renderMap({
    users: [OWNER, {...STAFF_MEMBER, phone: '+15415550142'}],
    shifts: [buildLocatedShift(0)],
  });

  fireEvent.press(await screen.findByTestId(STAFF_PIN_ID));
  await pressButton('Call');

  expect(services.links.openedUrls).toEqual(['tel:+15415550142']);
});

test('returns to the list when the selected shift ends', async () => {
  const {server, services} = await renderMap({shifts: [buildLocatedShift(0)]});
  fireEvent.press(await screen.findByTestId(STAFF_PIN_ID));

  server.state.shifts = [];
  await act(async () =>
    services.sockets[0].emitMessage({type: 'shift_changed'}),
  );

  expect(await screen.findByText('No staff on shift')).toBeOnTheScreen();
});

test('frames a job that is chosen from the list', async () => {
  await renderMap({
    shifts: [buildLocatedShift(0)],
    jobs: [buildJob({siteLat: 45, siteLon: -122})],
  });

  fireEvent.press(await screen.findByText('Weekly office clean'));

  expect(screen.getByTestId('map-view').props.fitPositions).toMatchObject([
    {lat: 45, lon: -122},
  ]);
});

test('frames a pin that is pressed on the map', async () => {
  const job = buildJob({siteLat: 45, siteLon: -122});
  await renderMap({shifts: [buildLocatedShift(0)], jobs: [job]});

  fireEvent(screen.getByTestId('map-view'), 'select', job.id);

  expect(screen.getByTestId('map-view').props.fitPositions).toMatchObject([
    {lat: 45, lon: -122},
  ]);
});

test('draws 350 jobs as dots, and the selected one as a marker', async () => {
  const jobs = Array.from({length: 350}, () => buildJob());
  await renderMap({jobs});

  fireEvent.press(await screen.findByTestId(`map-pin-${jobs[200].id}`));

  const {markers, dots} = screen.getByTestId('map-view').props;
  expect([markers.length, dots.length]).toEqual([1, 349]);
});

test('keeps the list when tiles fail', async () => {
  await renderMap({shifts: [buildLocatedShift(0)]});

  fireEvent(screen.getByTestId('map-view'), 'error');

  expect(await screen.findByText(/The map couldn't load/)).toBeOnTheScreen();
  expect(await screen.findByText('Maria Santos')).toBeOnTheScreen();
});

test('opens a job from the list without a map token', async () => {
  await renderMap({jobs: [buildJob()]}, {MapView: null});

  fireEvent.press(await screen.findByText('Weekly office clean'));

  const sheet = within(await screen.findByLabelText('Weekly office clean'));
  expect(sheet.getByRole('button', {name: 'Open job'})).toBeOnTheScreen();
});

test('keeps the last positions while offline', async () => {
  const {services} = await renderMap({shifts: [buildLocatedShift(0)]});
  await screen.findByTestId(STAFF_PIN_ID);

  act(() => services.connectivity.setConnected(false));

  expect(screen.getByText(/last known positions/)).toBeOnTheScreen();
  expect(screen.getByTestId(STAFF_PIN_ID)).toBeOnTheScreen();
});

test('loads after Retry', async () => {
  const environment = createTestEnvironment();
  environment.server.failRoute('GET /live-map');
  await renderScreen(LiveMapScreen, environment);
  await screen.findByText(/went wrong on our side/);

  environment.server.restoreRoute('GET /live-map');
  await pressButton('Retry');

  expect(await screen.findByText('No staff on shift')).toBeOnTheScreen();
});
