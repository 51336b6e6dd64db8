import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {useMemo} from 'react';
import {View} from 'react-native';
import {createStyles, useTheme} from '@theme/index';
import AuthNavigator from './AuthNavigator';
import OwnerNavigator from './OwnerNavigator';
import StaffNavigator from './StaffNavigator';

const NAVIGATORS_BY_ROLE = {owner: OwnerNavigator, staff: StaffNavigator};

const DOCUMENT_TITLE = {enabled: false};

/**
 * @param {{role?: 'owner' | 'staff'}} props `role` is undefined when signed out. Other props reach `NavigationContainer`.
 */
const RootNavigator = ({role, ...containerProps}) => {
  const styles = useStyles();
  const {colors, isDark} = useTheme();
  const Navigator = NAVIGATORS_BY_ROLE[role] ?? AuthNavigator;

  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: {...DefaultTheme.colors, background: colors.background},
    }),
    [colors, isDark],
  );

  // The key discards the previous role's navigation state.
  return (
    <View style={styles.root}>
      <NavigationContainer
        key={role}
        theme={navigationTheme}
        documentTitle={DOCUMENT_TITLE}
        {...containerProps}>
        <Navigator />
      </NavigationContainer>
    </View>
  );
};

const useStyles = createStyles(({colors}) => ({
  root: {flex: 1, backgroundColor: colors.background},
}));

export default RootNavigator;
