import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {useSignInMutation} from '@api/auth';
import {getErrorMessage} from '@api/errorMessages';
import Text from '@components/base/Text';
import Button from '@components/buttons/Button';
import Banner from '@components/feedback/Banner';
import FormField from '@components/forms/FormField';
import SubmitButton from '@components/forms/SubmitButton';
import Card from '@components/layout/Card';
import ListRow from '@components/lists/ListRow';
import {signInSchema} from '@domain/validation/accounts';
import {useRequestForm} from '@hooks/useRequestForm';
import {selectSignOutReason, startSession} from '@redux/sessionSlice';
import {createStyles} from '@theme/index';
import AuthForm from './parts/AuthForm';
import RestoreSheet from './parts/RestoreSheet';

const SignInScreen = () => {
  const styles = useStyles();
  const {t} = useTranslation('auth');
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const signOutReason = useSelector(selectSignOutReason);
  const [signIn] = useSignInMutation();
  const [isRestoreOffered, setIsRestoreOffered] = useState(false);

  const {formik, linkInput} = useRequestForm({
    initialValues: {email: '', password: ''},
    validationSchema: signInSchema,
    onSubmit: async credentials => {
      const {data: session, error} = await signIn(credentials);
      if (error?.code === 'business_restorable') {
        setIsRestoreOffered(true);
      } else if (error) {
        throw error;
      } else {
        await dispatch(startSession(session));
      }
    },
  });

  return (
    <AuthForm
      formik={formik}
      title={t('signIn.title')}
      message={t('signIn.message')}
      isFirstScreen>
      {signOutReason && formik.submitCount === 0 && (
        <Banner tone="warning" message={getErrorMessage(signOutReason)} />
      )}
      <FormField
        {...linkInput('email', 'password')}
        type="email"
        label={t('fields.email')}
      />
      <FormField
        {...linkInput('password')}
        type="password"
        label={t('fields.password')}
      />
      <Button
        variant="text"
        label={t('signIn.forgotPassword')}
        onPress={() =>
          navigation.navigate('PasswordReset', {email: formik.values.email})
        }
        style={styles.forgotPassword}
      />
      <SubmitButton label={t('signIn.action')} />
      <View style={styles.newcomers}>
        <Text variant="caption" color="textSecondary">
          {t('signIn.newcomers')}
        </Text>
        <Card isDivided>
          <ListRow
            icon="storefront-outline"
            label={t('signIn.signUp')}
            description={t('signIn.signUpHint')}
            onPress={() => navigation.navigate('SignUp')}
          />
          <ListRow
            icon="ticket-confirmation-outline"
            label={t('signIn.redeem')}
            description={t('signIn.redeemHint')}
            onPress={() => navigation.navigate('RedeemInvite')}
          />
        </Card>
      </View>
      <RestoreSheet
        isOpen={isRestoreOffered}
        onClose={() => setIsRestoreOffered(false)}
        credentials={formik.values}
      />
    </AuthForm>
  );
};

const useStyles = createStyles(({spacing}) => ({
  forgotPassword: {
    alignSelf: 'flex-end',
    marginTop: -spacing.md,
    marginBottom: -spacing.sm,
    paddingHorizontal: 0,
  },
  newcomers: {gap: spacing.sm, marginTop: 'auto', paddingTop: spacing.sm},
}));

export default SignInScreen;
