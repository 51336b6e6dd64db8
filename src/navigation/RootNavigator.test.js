import {screen} from '@testing-library/react-native';
import AppProviders from '@providers/AppProviders';
import {
  renderWithRuntime,
  SAFE_AREA_METRICS,
} from '../../dev/testing/renderScreen';
import RootNavigator from './RootNavigator';

test.each([
  ['owner', ['Map', 'Jobs', 'Staff', 'Customers'], 'Jobs'],
  ['staff', ['My Jobs', 'My History', 'Settings'], 'My Jobs'],
])(
  'role %s has the tabs %j and opens on %s',
  async (role, expectedTabs, initialTab) => {
    await renderWithRuntime(
      runtime => (
        <AppProviders runtime={runtime} initialMetrics={SAFE_AREA_METRICS}>
          <RootNavigator role={role} />
        </AppProviders>
      ),
      {role},
    );

    const tabBarLabels = screen
      .getAllByRole('tab')
      .map(tab => tab.props.accessibilityLabel)
      .filter(Boolean);
    expect(tabBarLabels).toEqual(expectedTabs);
    expect(screen.getByRole('tab', {name: initialTab})).toBeSelected();
  },
);
