import {SafeAreaProvider} from 'react-native-safe-area-context';
import SettingsScreen from '@screens/shared/SettingsScreen';
import CameraScreen from '@screens/staff/CameraScreen';
import JobRunScreen from '@screens/staff/JobRunScreen';
import LocationDisclosureScreen from '@screens/staff/LocationDisclosureScreen';
import MyHistoryScreen from '@screens/staff/MyHistoryScreen';
import MyJobsScreen from '@screens/staff/MyJobsScreen';
import ShiftBanner from '@screens/staff/ShiftBanner';
import {SHARED_SCREENS} from './sharedScreens';
import StackNavigator from './StackNavigator';
import TabNavigator from './TabNavigator';

const TABS = {
  MyJobs: {component: MyJobsScreen, icon: 'clipboard-text-outline'},
  MyHistory: {component: MyHistoryScreen, icon: 'history'},
  Settings: {component: SettingsScreen, icon: 'cog-outline'},
};

const StaffTabs = () => <TabNavigator tabs={TABS} initialRouteName="MyJobs" />;

const SCREENS = {
  Tabs: StaffTabs,
  JobRun: JobRunScreen,
  Camera: CameraScreen,
  LocationDisclosure: LocationDisclosureScreen,
  ...SHARED_SCREENS,
};

// A visible banner covers the top inset. The nested provider measures the
// insets that remain, so that screens do not apply that one again.
const StaffNavigator = () => (
  <>
    <ShiftBanner />
    <SafeAreaProvider>
      <StackNavigator screens={SCREENS} />
    </SafeAreaProvider>
  </>
);

export default StaffNavigator;
