import {createObservable} from './observable';

/** Control: `setActive`. */
export const createFakeAppLifecycle = () => {
  const state = createObservable(true);
  return {
    isActive: state.getValue,
    subscribe: state.subscribe,
    setActive: state.setValue,
  };
};

/** Controls: `shiftService` (its content, or null when stopped), `shownNotifications`. */
export const createFakeNotifications = () => {
  const notifications = {
    shiftService: null,
    shownNotifications: [],
    startShiftService: async content => {
      notifications.shiftService = content;
    },
    stopShiftService: async () => {
      notifications.shiftService = null;
    },
    showNotification: async content => {
      notifications.shownNotifications.push(content);
    },
  };
  return notifications;
};

/** Controls: `sharedFiles`, `sharedTexts`. */
export const createFakeSharing = () => {
  const sharedFiles = [];
  const sharedTexts = [];
  return {
    sharedFiles,
    sharedTexts,
    shareFile: async file => {
      sharedFiles.push(file);
    },
    shareText: async content => {
      sharedTexts.push(content);
    },
  };
};

/** Control: `openedUrls`. */
export const createFakeLinks = () => {
  const openedUrls = [];
  return {
    openedUrls,
    openUrl: async url => {
      openedUrls.push(url);
    },
  };
};

/** The picker is cancelled until `setImage({name, type, bytes})` is called. */
export const createFakeDocumentPicker = files => {
  let pickedFile = null;
  return {
    pickImage: async () => pickedFile,
    setImage: ({name, type, bytes}) => {
      pickedFile = {uri: files.addTemporaryFile(name, bytes), name, type};
    },
  };
};

/** @returns {import('@services/types').Locale} */
export const createFakeLocale = ({languageTags = ['en-US']} = {}) => ({
  getLanguageTags: () => languageTags,
  getCountry: () => 'US',
  getTimeZone: () => 'America/Los_Angeles',
  getUtcOffsetMinutes: () => -480,
});

/** Control: `entries`. */
export const createFakeLogger = () => {
  const entries = [];
  return {
    entries,
    logInfo: message => entries.push({level: 'info', message}),
    logError: (message, error) =>
      entries.push({level: 'error', message, error}),
  };
};

/** Control: `reportedErrors`. */
export const createFakeCrashReporter = () => {
  const reportedErrors = [];
  return {reportedErrors, reportError: error => reportedErrors.push(error)};
};
