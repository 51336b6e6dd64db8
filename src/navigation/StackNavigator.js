import {createNativeStackNavigator} from '@react-navigation/native-stack';

const Stack = createNativeStackNavigator();

// From iOS 26 the back swipe defaults to the whole screen, where it competes
// with drags on a map or the comparison slider.
const SCREEN_OPTIONS = {headerShown: false, fullScreenGestureEnabled: false};

/** @param {{screens: Record<string, import('react').ComponentType>}} props The first screen is the initial route. */
const StackNavigator = ({screens}) => (
  <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
    {Object.entries(screens).map(([name, component]) => (
      <Stack.Screen key={name} name={name} component={component} />
    ))}
  </Stack.Navigator>
);

export default StackNavigator;
