import {waitForCommits} from './persistence';

/**
 * The simulated phone's controls, exposed as `window.fieldsealPreview` to the
 * control panel and to end-to-end tests.
 */
export const createControls = ({services, settings}) => {
  const {appLifecycle, documentPicker, files, links, notifications, sharing} =
    services;

  const applySettings = ({fontScale, freeSpaceBytes}) => {
    document.body.style.setProperty('--font-scale', `${fontScale * 100}%`);
    files.setFreeSpace(freeSpaceBytes);
  };
  applySettings(settings.getValue());
  settings.subscribe(applySettings);

  return {
    getSettings: settings.getValue,
    updateSettings: changes => {
      settings.update(changes);
      // On a phone, permissions change while the app is in the background.
      if (Object.keys(changes).some(name => name.endsWith('Permission'))) {
        appLifecycle.setActive(false);
        appLifecycle.setActive(true);
      }
    },
    setActive: appLifecycle.setActive,
    waitForCommits,
    setPickedImage: documentPicker.setImage,
    readUri: files.readUri,
    getActivity: () => ({
      sharedFiles: sharing.sharedFiles,
      sharedTexts: sharing.sharedTexts,
      openedUrls: links.openedUrls,
      shownNotifications: notifications.shownNotifications,
      shiftService: notifications.shiftService,
      settingsOpenCount: services.permissions.getSettingsOpenCount(),
      filePaths: [...files.contents.keys()],
    }),
  };
};
