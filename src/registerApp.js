import {AppRegistry} from 'react-native';
import {applyLanguage} from '@translations/index';
import App from './App';
import {startRuntime} from './runtime';

/**
 * Starts the runtime outside React, so that the offline queue and shift
 * tracking continue when Android unmounts the screens.
 *
 * @param {import('@services/types').Services} services
 * @returns {import('./runtime').Runtime}
 */
export const registerApp = services => {
  // The shift notification can be posted before the first render.
  applyLanguage(services.locale.getLanguageTags());
  const runtime = startRuntime(services);
  const Root = () => <App runtime={runtime} />;
  AppRegistry.registerComponent('Fieldseal', () => Root);
  return runtime;
};
