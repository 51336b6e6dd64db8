import App from '../../src/App';
import {renderWithRuntime, SAFE_AREA_METRICS} from './renderScreen';

/**
 * Renders the whole app. With `role: null`, it restores the session that `services` holds.
 *
 * @param {import('./renderScreen').RenderOptions} [options]
 */
export const renderApp = (options = {}) =>
  renderWithRuntime(
    runtime => <App runtime={runtime} initialMetrics={SAFE_AREA_METRICS} />,
    options,
  );
