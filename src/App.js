import {View} from 'react-native';
import {useSelector} from 'react-redux';
import Logo from '@components/display/Logo';
import ErrorBoundary from '@components/feedback/ErrorBoundary';
import RootNavigator from '@navigation/RootNavigator';
import AppProviders from '@providers/AppProviders';
import {selectIsRestoring, selectProfile} from '@redux/sessionSlice';
import {createStyles} from '@theme/index';

const SessionNavigator = () => {
  const styles = useStyles();
  const isRestoring = useSelector(selectIsRestoring);
  const user = useSelector(selectProfile)?.user;

  return isRestoring ? (
    <View style={styles.launch}>
      <Logo size={96} />
    </View>
  ) : (
    <RootNavigator key={user?.id} role={user?.role} />
  );
};

/** @param {{runtime: import('./runtime').Runtime, initialMetrics?: import('react-native-safe-area-context').Metrics}} props */
const App = ({runtime, initialMetrics}) => (
  <AppProviders runtime={runtime} initialMetrics={initialMetrics}>
    <ErrorBoundary
      onError={error => runtime.services.crashReporter.reportError(error)}>
      <SessionNavigator />
    </ErrorBoundary>
  </AppProviders>
);

const useStyles = createStyles(({colors}) => ({
  launch: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.background,
  },
}));

export default App;
