import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {useSignUpMutation} from '@api/auth';
import FormField from '@components/forms/FormField';
import SubmitButton from '@components/forms/SubmitButton';
import {useDiscardConfirmation} from '@components/forms/useDiscardConfirmation';
import {signUpSchema} from '@domain/validation/accounts';
import {useRequestForm} from '@hooks/useRequestForm';
import {startSession} from '@redux/sessionSlice';
import NewPasswordField from '@screens/shared/account/NewPasswordField';
import AuthForm from './parts/AuthForm';

const SignUpScreen = () => {
  const {t} = useTranslation('auth');
  const dispatch = useDispatch();
  const [signUp] = useSignUpMutation();

  const {formik, linkInput} = useRequestForm({
    initialValues: {name: '', businessName: '', email: '', password: ''},
    validationSchema: signUpSchema,
    onSubmit: async fields =>
      dispatch(startSession(await signUp(fields).unwrap())),
  });
  const {discardSheet} = useDiscardConfirmation(formik.dirty);

  return (
    <AuthForm
      formik={formik}
      title={t('signUp.title')}
      message={t('signUp.message')}>
      <FormField
        {...linkInput('name', 'businessName')}
        type="name"
        autoComplete="name"
        label={t('fields.name')}
      />
      <FormField
        {...linkInput('businessName', 'email')}
        type="name"
        autoComplete="organization"
        label={t('fields.businessName')}
      />
      <FormField
        {...linkInput('email', 'password')}
        type="email"
        label={t('fields.email')}
      />
      <NewPasswordField
        {...linkInput('password')}
        label={t('fields.password')}
      />
      <SubmitButton label={t('signUp.action')} />
      {discardSheet}
    </AuthForm>
  );
};

export default SignUpScreen;
