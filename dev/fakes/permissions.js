/**
 * Everything starts granted. Controls: `setStatus`, `setPromptResult`,
 * `requestedNames`, `getSettingsOpenCount`. Names are `camera`, `microphone`,
 * `location` and `notifications`.
 *
 * @param {Pick<Map<string, string>, 'get' | 'set'>} [statuses]
 * @param {Pick<Map<string, string>, 'get' | 'set'>} [promptResults]
 */
export const createFakePermissions = (
  statuses = new Map(),
  promptResults = new Map(),
) => {
  const requestedNames = [];
  let settingsOpenCount = 0;

  const getStatus = name => statuses.get(name) ?? 'granted';

  const requestStatus = async name => {
    requestedNames.push(name);
    if (['denied', 'approximate'].includes(getStatus(name))) {
      statuses.set(name, promptResults.get(name) ?? 'granted');
    }
    return getStatus(name);
  };

  return {
    checkCamera: async () => getStatus('camera'),
    requestCamera: () => requestStatus('camera'),
    checkMicrophone: async () => getStatus('microphone'),
    requestMicrophone: () => requestStatus('microphone'),
    checkLocation: async () => getStatus('location'),
    requestLocation: () => requestStatus('location'),
    requestNotifications: () => requestStatus('notifications'),
    openSettings: async () => {
      settingsOpenCount += 1;
    },

    requestedNames,
    getStatus,
    setStatus: (name, status) => {
      statuses.set(name, status);
    },
    /** Sets the status that the user chooses at the system prompt. */
    setPromptResult: (name, status) => {
      promptResults.set(name, status);
    },
    getSettingsOpenCount: () => settingsOpenCount,
  };
};
