import {FormikProvider} from 'formik';
import {View} from 'react-native';
import Text from '@components/base/Text';
import Logo from '@components/display/Logo';
import FormScreen from '@components/forms/FormScreen';
import ScreenHeader from '@components/layout/ScreenHeader';
import {createStyles} from '@theme/index';

/**
 * The layout that the signed-out screens share.
 *
 * @param {object} props
 * @param {import('formik').FormikProps<object>} props.formik
 * @param {string} props.title
 * @param {string} props.message
 * @param {boolean} [props.isFirstScreen] Shows the wordmark in place of the back button.
 * @param {import('react').ReactNode} props.children
 */
const AuthForm = ({formik, title, message, isFirstScreen, children}) => {
  const styles = useStyles();

  return (
    <FormikProvider value={formik}>
      <FormScreen header={isFirstScreen ? undefined : <ScreenHeader />}>
        <View style={isFirstScreen && styles.wordmark}>
          <Logo size={48} hasWordmark={isFirstScreen} />
        </View>
        <View style={styles.introduction}>
          <Text role="heading" variant={isFirstScreen ? 'display' : 'title'}>
            {title}
          </Text>
          <Text variant="input" color="textSecondary">
            {message}
          </Text>
        </View>
        {children}
      </FormScreen>
    </FormikProvider>
  );
};

const useStyles = createStyles(({spacing}) => ({
  wordmark: {marginTop: spacing.lg, marginBottom: spacing.sm},
  introduction: {gap: spacing.xs, marginBottom: spacing.xs},
}));

export default AuthForm;
