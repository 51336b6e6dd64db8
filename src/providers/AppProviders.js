import {Provider as StoreProvider} from 'react-redux';
import ServicesProvider from './ServicesProvider';
import UiProviders from './UiProviders';

/**
 * @param {object} props
 * @param {import('../runtime').Runtime} props.runtime
 * @param {import('react-native-safe-area-context').Metrics} [props.initialMetrics]
 * @param {import('react').ReactNode} props.children
 */
const AppProviders = ({runtime, initialMetrics, children}) => (
  <ServicesProvider services={runtime.services}>
    <StoreProvider store={runtime.store}>
      <UiProviders initialMetrics={initialMetrics}>{children}</UiProviders>
    </StoreProvider>
  </ServicesProvider>
);

export default AppProviders;
