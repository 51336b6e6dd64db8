import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {useTranslation} from 'react-i18next';
import TabBar from '@components/layout/TabBar';

const Tab = createBottomTabNavigator();

const SCREEN_OPTIONS = {headerShown: false};

/**
 * @param {object} props
 * @param {Record<string, {component: import('react').ComponentType, icon: string}>} props.tabs By route name.
 * @param {string} props.initialRouteName
 */
const TabNavigator = ({tabs, initialRouteName}) => {
  const {t} = useTranslation();

  const renderTabBar = ({state, navigation}) => (
    <TabBar
      tabs={state.routes.map(({name}) => ({
        value: name,
        label: t(`tabs.${name}`),
        icon: tabs[name].icon,
      }))}
      value={state.routes[state.index].name}
      onChange={name => navigation.navigate(name)}
    />
  );

  return (
    <Tab.Navigator
      initialRouteName={initialRouteName}
      backBehavior="initialRoute"
      screenOptions={SCREEN_OPTIONS}
      tabBar={renderTabBar}>
      {Object.entries(tabs).map(([name, {component}]) => (
        <Tab.Screen key={name} name={name} component={component} />
      ))}
    </Tab.Navigator>
  );
};

export default TabNavigator;
