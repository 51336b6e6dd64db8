import notifee from 'react-native-notify-kit';
import {mockAppState, selectPlatform} from '../../dev/testing/platforms';
import {createNotifications} from './notifications';

jest.mock('react-native-notify-kit', () => ({
  __esModule: true,
  default: {
    createChannel: jest.fn(),
    displayNotification: jest.fn(),
    onBackgroundEvent: jest.fn(),
    registerForegroundService: jest.fn(),
    stopForegroundService: jest.fn(),
  },
  AndroidForegroundServiceType: {FOREGROUND_SERVICE_TYPE_LOCATION: 8},
  AndroidImportance: {LOW: 2, HIGH: 4},
}));

const SHIFT = {channelName: 'Shift', title: 'On shift', body: 'Sharing'};
const JOB = {
  id: 'job-1',
  channelName: 'Jobs',
  title: 'New job',
  body: 'A&B <unit 2>',
};

const setAppState = mockAppState();

beforeEach(() => jest.clearAllMocks());

describe('notifications on android', () => {
  selectPlatform('android');

  it('starts a foreground service of type location', async () => {
    await createNotifications().startShiftService(SHIFT);

    expect(notifee.createChannel).toHaveBeenCalledWith({
      id: 'shift',
      name: 'Shift',
      importance: 2,
    });
    expect(notifee.displayNotification).toHaveBeenCalledWith({
      id: 'shift',
      title: 'On shift',
      body: 'Sharing',
      android: {
        channelId: 'shift',
        asForegroundService: true,
        foregroundServiceTypes: [8],
        ongoing: true,
        autoCancel: false,
        smallIcon: 'ic_notification',
        color: '#006EC2',
        pressAction: {id: 'default'},
      },
    });
  });

  it('refuses to start from the background', async () => {
    setAppState('background');

    await expect(
      createNotifications().startShiftService(SHIFT),
    ).rejects.toThrow('requires AppState to be active');
    expect(notifee.displayNotification).not.toHaveBeenCalled();
  });

  it('keeps the headless task pending across a second start, until the stop', async () => {
    const notifications = createNotifications();
    const onTaskEnd = jest.fn();
    await notifications.startShiftService(SHIFT);
    notifee.registerForegroundService.mock.lastCall[0]().then(onTaskEnd);

    await notifications.startShiftService(SHIFT);
    expect(onTaskEnd).not.toHaveBeenCalled();

    await notifications.stopShiftService();
    expect(onTaskEnd).toHaveBeenCalledTimes(1);
  });

  it('stops a service whose start is still in progress', async () => {
    const notifications = createNotifications();

    await Promise.all([
      notifications.startShiftService(SHIFT),
      notifications.stopShiftService(),
    ]);

    expect(notifee.stopForegroundService).toHaveBeenCalledTimes(1);
  });

  it('does not stop a service that this process did not start', async () => {
    await createNotifications().stopShiftService();

    expect(notifee.stopForegroundService).not.toHaveBeenCalled();
  });

  it('shows a job notification with its text escaped', async () => {
    await createNotifications().showNotification(JOB);

    expect(notifee.createChannel).toHaveBeenCalledWith({
      id: 'jobs',
      name: 'Jobs',
      importance: 4,
      sound: 'default',
    });
    expect(notifee.displayNotification.mock.lastCall[0]).toMatchObject({
      id: 'job-1',
      body: 'A&amp;B &lt;unit 2>',
      android: {channelId: 'jobs'},
    });
  });
});

describe('notifications on ios', () => {
  selectPlatform('ios');

  it('needs no service for a shift', async () => {
    const notifications = createNotifications();

    await notifications.startShiftService(SHIFT);
    await notifications.stopShiftService();

    expect(notifee.displayNotification).not.toHaveBeenCalled();
    expect(notifee.stopForegroundService).not.toHaveBeenCalled();
  });

  it('shows a job notification with its text unchanged', async () => {
    await createNotifications().showNotification(JOB);

    expect(notifee.displayNotification).toHaveBeenCalledWith({
      id: 'job-1',
      title: 'New job',
      body: 'A&B <unit 2>',
      ios: {sound: 'default'},
    });
  });
});
