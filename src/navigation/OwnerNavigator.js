import BusinessDetailsScreen from '@screens/owner/BusinessDetailsScreen';
import CustomerDetailScreen from '@screens/owner/CustomerDetailScreen';
import CustomerEditorScreen from '@screens/owner/CustomerEditorScreen';
import CustomersScreen from '@screens/owner/CustomersScreen';
import JobDetailScreen from '@screens/owner/JobDetailScreen';
import JobEditorScreen from '@screens/owner/JobEditorScreen';
import JobsScreen from '@screens/owner/JobsScreen';
import LiveMapScreen from '@screens/owner/LiveMapScreen';
import PlanScreen from '@screens/owner/PlanScreen';
import ReportPreviewScreen from '@screens/owner/ReportPreviewScreen';
import ReviewScreen from '@screens/owner/ReviewScreen';
import ShiftEditorScreen from '@screens/owner/ShiftEditorScreen';
import StaffDetailScreen from '@screens/owner/StaffDetailScreen';
import StaffScreen from '@screens/owner/StaffScreen';
import TeamHoursScreen from '@screens/owner/TeamHoursScreen';
import SettingsScreen from '@screens/shared/SettingsScreen';
import {SHARED_SCREENS} from './sharedScreens';
import StackNavigator from './StackNavigator';
import TabNavigator from './TabNavigator';

const TABS = {
  LiveMap: {component: LiveMapScreen, icon: 'map-outline'},
  Jobs: {component: JobsScreen, icon: 'clipboard-text-outline'},
  Staff: {component: StaffScreen, icon: 'account-group-outline'},
  Customers: {component: CustomersScreen, icon: 'card-account-details-outline'},
};

const OwnerTabs = () => <TabNavigator tabs={TABS} initialRouteName="Jobs" />;

const SCREENS = {
  Tabs: OwnerTabs,
  JobEditor: JobEditorScreen,
  JobDetail: JobDetailScreen,
  ReportPreview: ReportPreviewScreen,
  Review: ReviewScreen,
  CustomerDetail: CustomerDetailScreen,
  CustomerEditor: CustomerEditorScreen,
  StaffDetail: StaffDetailScreen,
  TeamHours: TeamHoursScreen,
  ShiftEditor: ShiftEditorScreen,
  Settings: SettingsScreen,
  BusinessDetails: BusinessDetailsScreen,
  Plan: PlanScreen,
  ...SHARED_SCREENS,
};

const OwnerNavigator = () => <StackNavigator screens={SCREENS} />;

export default OwnerNavigator;
