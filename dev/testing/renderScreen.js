import {
  createNavigationContainerRef,
  NavigationContainer,
} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {act, render} from '@testing-library/react-native';
import AppProviders from '@providers/AppProviders';
import {createTestEnvironment, launchRuntime} from './testRuntime';

export const SAFE_AREA_METRICS = {
  frame: {x: 0, y: 0, width: 390, height: 844},
  insets: {top: 47, left: 0, right: 0, bottom: 34},
};

const Stack = createNativeStackNavigator();

const PreviousScreen = () => null;

/**
 * @typedef {object} RenderOptions
 * @property {'owner' | 'staff' | null} [role] Null signs nobody in.
 * @property {object} [state] The fake server's records.
 * @property {object} [server] With `services`, from `createTestEnvironment`, to arrange them first.
 * @property {object} [services]
 */

/**
 * Launches a runtime and renders the element that `buildElement` returns for it.
 *
 * @param {(runtime: import('../../src/runtime').Runtime) => import('react').ReactElement} buildElement
 * @param {RenderOptions} options
 */
export const renderWithRuntime = async (buildElement, options) => {
  const {role = 'owner', state} = options;
  const {server, services} = options.server
    ? options
    : createTestEnvironment(state);
  const runtime = await launchRuntime({server, services}, role);
  const view = render(buildElement(runtime));
  await act(async () => {});
  return {view, server, services, runtime, store: runtime.store};
};

/**
 * Renders one screen above a route named `Previous`. Navigation to any other
 * route leaves the screen mounted, and is reported by `getCurrentRoute`.
 *
 * @param {import('react').ComponentType} Screen
 * @param {RenderOptions & {params?: object}} [options]
 */
export const renderScreen = async (Screen, {params, ...options} = {}) => {
  const navigationRef = createNavigationContainerRef();
  let requestedRoute = null;

  const result = await renderWithRuntime(
    runtime => (
      <AppProviders runtime={runtime} initialMetrics={SAFE_AREA_METRICS}>
        <NavigationContainer
          ref={navigationRef}
          initialState={{
            routes: [{name: 'Previous'}, {name: 'Screen', params}],
          }}
          onUnhandledAction={({payload}) => {
            requestedRoute = payload;
          }}>
          <Stack.Navigator screenOptions={{headerShown: false}}>
            <Stack.Screen name="Previous" component={PreviousScreen} />
            <Stack.Screen name="Screen" component={Screen} />
          </Stack.Navigator>
        </NavigationContainer>
      </AppProviders>
    ),
    options,
  );

  const getCurrentRoute = () => {
    const route = requestedRoute ?? navigationRef.getCurrentRoute();
    return {name: route.name, params: route.params};
  };
  return {...result, navigationRef, getCurrentRoute};
};
