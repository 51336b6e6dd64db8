import {act, screen} from '@testing-library/react-native';
import {buildJob, buildShift} from '../dev/testing/builders';
import {pressButton} from '../dev/testing/interactions';
import {renderApp} from '../dev/testing/renderApp';

const BANNER_TEXT = 'On shift · your location is being shared';

const renderOnShift = () =>
  renderApp({
    role: 'staff',
    state: {jobs: [buildJob()], shifts: [buildShift()]},
  });

test('the sharing banner takes over from the shift card on other screens', async () => {
  await renderOnShift();
  const bannerOnMyJobs = screen.queryByText(BANNER_TEXT);

  await pressButton(/Weekly office clean/);

  expect(bannerOnMyJobs).toBeNull();
  expect(screen.getByText(BANNER_TEXT)).toBeOnTheScreen();
});

test('pings continue after the screens are unmounted', async () => {
  const {view, server, services} = await renderOnShift();
  view.unmount();

  await act(async () => services.location.emitFix());

  expect(server.state.pings).toHaveLength(1);
});

test('a rendering error is reported and the app can be reopened', async () => {
  const {services} = await renderOnShift();
  const error = new Error('links is unavailable');
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  Object.defineProperty(services, 'links', {
    get: () => {
      throw error;
    },
  });

  await pressButton(/Weekly office clean/);
  await pressButton('Reopen');
  consoleError.mockRestore();

  expect(services.crashReporter.reportedErrors).toEqual([error]);
  expect(await screen.findByText('Weekly office clean')).toBeOnTheScreen();
});
