import {act, render} from '@testing-library/react-native';
import ServicesProvider from '@providers/ServicesProvider';
import UiProviders from '@providers/UiProviders';
import {createFakeServices} from '../fakes/services';
import {SAFE_AREA_METRICS} from './renderScreen';

/**
 * Renders a component with the UI providers, without a store or a navigator.
 *
 * @param {import('react').ReactElement} element
 * @param {import('@services/types').Services} [services]
 */
export const renderComponent = async (
  element,
  services = createFakeServices(),
) => {
  const wrapper = ({children}) => (
    <ServicesProvider services={services}>
      <UiProviders initialMetrics={SAFE_AREA_METRICS}>{children}</UiProviders>
    </ServicesProvider>
  );
  render(element, {wrapper});
  await act(async () => {});
};
