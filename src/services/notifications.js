import {Platform} from 'react-native';
import notifee, {
  AndroidForegroundServiceType,
  AndroidImportance,
} from 'react-native-notify-kit';
import {createSerialExecutor} from '@utils/serialExecutor';
import {appLifecycle} from './appLifecycle';

const SHIFT_CHANNEL_ID = 'shift';
const JOBS_CHANNEL_ID = 'jobs';

const ANDROID_OPTIONS = {
  smallIcon: 'ic_notification',
  color: '#006EC2',
  pressAction: {id: 'default'},
};

/** Android parses a notification's text as HTML, and job titles are user input. */
const escapeHtml = text => text.replace(/&/g, '&amp;').replace(/</g, '&lt;');

/** @type {import('./types').Notifications['showNotification']} */
const showNotification = async ({id, channelName, title, body}) => {
  if (Platform.OS === 'ios') {
    await notifee.displayNotification({
      id,
      title,
      body,
      ios: {sound: 'default'},
    });
    return;
  }
  await notifee.createChannel({
    id: JOBS_CHANNEL_ID,
    name: channelName,
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
  await notifee.displayNotification({
    id,
    title: escapeHtml(title),
    body: escapeHtml(body),
    android: {...ANDROID_OPTIONS, channelId: JOBS_CHANNEL_ID},
  });
};

/**
 * Registers the library's background handlers, so call it once, at launch.
 * iOS needs no service: the running location watch keeps the app alive, and the
 * system shows its own indicator.
 *
 * @returns {import('./types').Notifications}
 */
export const createNotifications = () => {
  const runSerially = createSerialExecutor();
  /** Pending while the service runs. Its headless task keeps timers running. */
  let serviceLifetime = Promise.resolve();
  /** Null unless this process started the service. */
  let endServiceLifetime = null;

  notifee.registerForegroundService(() => serviceLifetime);
  // A press only opens the app, but the library warns without a handler.
  notifee.onBackgroundEvent(async () => {});

  const startService = async ({channelName, title, body}) => {
    await notifee.createChannel({
      id: SHIFT_CHANNEL_ID,
      name: channelName,
      importance: AndroidImportance.LOW,
    });
    // From the background, Android throws an exception that JavaScript cannot catch.
    if (!appLifecycle.isActive()) {
      throw new Error('startShiftService requires AppState to be active');
    }
    let endLifetime = endServiceLifetime;
    if (!endLifetime) {
      serviceLifetime = new Promise(resolve => {
        endLifetime = resolve;
      });
    }
    await notifee.displayNotification({
      id: SHIFT_CHANNEL_ID,
      title,
      body,
      android: {
        ...ANDROID_OPTIONS,
        channelId: SHIFT_CHANNEL_ID,
        asForegroundService: true,
        foregroundServiceTypes: [
          AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_LOCATION,
        ],
        ongoing: true,
        autoCancel: false,
      },
    });
    endServiceLifetime = endLifetime;
  };

  const stopService = async () => {
    // Stopping a service that is not running starts a placeholder, which can throw.
    if (endServiceLifetime) {
      await notifee.stopForegroundService();
      endServiceLifetime();
      endServiceLifetime = null;
    }
  };

  return {
    startShiftService: async content => {
      if (Platform.OS === 'android') {
        await runSerially(() => startService(content));
      }
    },
    stopShiftService: () => runSerially(stopService),
    showNotification,
  };
};
