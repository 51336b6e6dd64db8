import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {
  useRequestPasswordResetMutation,
  useResetPasswordMutation,
  useSignInMutation,
} from '@api/auth';
import CodeField from '@components/forms/CodeField';
import FormField from '@components/forms/FormField';
import SubmitButton from '@components/forms/SubmitButton';
import {emailSchema, passwordResetSchema} from '@domain/validation/accounts';
import {useRequestForm} from '@hooks/useRequestForm';
import {useToast} from '@providers/ToastProvider';
import {startSession} from '@redux/sessionSlice';
import NewPasswordField from '@screens/shared/account/NewPasswordField';
import ResendCodeButton from '@screens/shared/account/ResendCodeButton';
import AuthForm from './parts/AuthForm';

const EmailStep = ({email = '', onSent}) => {
  const {t} = useTranslation('auth');
  const [requestCode] = useRequestPasswordResetMutation();

  const {formik, linkInput} = useRequestForm({
    initialValues: {email},
    validationSchema: emailSchema,
    onSubmit: async fields => {
      await requestCode(fields).unwrap();
      onSent(fields.email.trim());
    },
  });

  return (
    <AuthForm
      formik={formik}
      title={t('reset.emailTitle')}
      message={t('reset.emailMessage')}>
      <FormField
        {...linkInput('email')}
        type="email"
        label={t('fields.email')}
      />
      <SubmitButton label={t('code.send')} />
    </AuthForm>
  );
};

const PasswordStep = ({email}) => {
  const {t} = useTranslation('auth');
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const toast = useToast();
  const [requestCode] = useRequestPasswordResetMutation();
  const [resetPassword] = useResetPasswordMutation();
  const [signIn] = useSignInMutation();

  const {formik, linkInput} = useRequestForm({
    initialValues: {code: '', password: ''},
    validationSchema: passwordResetSchema,
    onSubmit: async ({code, password}) => {
      await resetPassword({email, code, password}).unwrap();
      toast.showSuccess(t('reset.done'));
      const {data: session} = await signIn({email, password});
      if (session) {
        await dispatch(startSession(session));
      } else {
        // The code is used up. Sign in explains a refusal, or offers a restore.
        navigation.popTo('SignIn');
      }
    },
  });

  return (
    <AuthForm
      formik={formik}
      title={t('reset.codeTitle')}
      message={t('reset.codeMessage', {email})}>
      <FormField
        {...linkInput('code', 'password')}
        as={CodeField}
        label={t('fields.code')}
      />
      <NewPasswordField
        {...linkInput('password')}
        label={t('fields.newPassword')}
      />
      <SubmitButton label={t('reset.action')} />
      <ResendCodeButton onResend={() => requestCode({email}).unwrap()} />
    </AuthForm>
  );
};

const PasswordResetScreen = ({navigation, route}) =>
  route.params?.isCodeSent ? (
    <PasswordStep email={route.params.email} />
  ) : (
    <EmailStep
      email={route.params?.email}
      onSent={email => navigation.push(route.name, {email, isCodeSent: true})}
    />
  );

export default PasswordResetScreen;
