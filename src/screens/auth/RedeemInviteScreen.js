import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {useCheckInviteMutation, useRedeemInviteMutation} from '@api/auth';
import CodeField from '@components/forms/CodeField';
import FormField from '@components/forms/FormField';
import SubmitButton from '@components/forms/SubmitButton';
import {inviteCheckSchema, newMemberSchema} from '@domain/validation/accounts';
import {useRequestForm} from '@hooks/useRequestForm';
import {startSession} from '@redux/sessionSlice';
import NewPasswordField from '@screens/shared/account/NewPasswordField';
import AuthForm from './parts/AuthForm';

const CodeStep = ({onChecked}) => {
  const {t} = useTranslation('auth');
  const [checkInvite] = useCheckInviteMutation();

  const {formik, linkInput} = useRequestForm({
    initialValues: {code: '', email: ''},
    validationSchema: inviteCheckSchema,
    onSubmit: async fields =>
      onChecked({...fields, ...(await checkInvite(fields).unwrap())}),
  });

  return (
    <AuthForm
      formik={formik}
      title={t('redeem.codeTitle')}
      message={t('redeem.codeMessage')}>
      <FormField
        {...linkInput('code', 'email')}
        as={CodeField}
        label={t('fields.inviteCode')}
      />
      <FormField
        {...linkInput('email')}
        type="email"
        label={t('fields.email')}
        hint={t('redeem.emailHint')}
      />
      <SubmitButton label={t('redeem.continue')} />
    </AuthForm>
  );
};

const AccountStep = ({invite: {code, email, businessName}}) => {
  const {t} = useTranslation('auth');
  const dispatch = useDispatch();
  const [redeemInvite] = useRedeemInviteMutation();

  const {formik, linkInput} = useRequestForm({
    initialValues: {name: '', password: ''},
    validationSchema: newMemberSchema,
    onSubmit: async fields =>
      dispatch(
        startSession(await redeemInvite({code, email, ...fields}).unwrap()),
      ),
  });

  return (
    <AuthForm
      formik={formik}
      title={t('redeem.accountTitle', {businessName})}
      message={t('redeem.accountMessage', {email: email.trim()})}>
      <FormField
        {...linkInput('name', 'password')}
        type="name"
        autoComplete="name"
        label={t('fields.name')}
      />
      <NewPasswordField
        {...linkInput('password')}
        label={t('fields.password')}
      />
      <SubmitButton label={t('redeem.action')} />
    </AuthForm>
  );
};

// The second step is another entry of this route, so every way back returns to the first.
const RedeemInviteScreen = ({navigation, route}) =>
  route.params?.invite ? (
    <AccountStep invite={route.params.invite} />
  ) : (
    <CodeStep onChecked={invite => navigation.push(route.name, {invite})} />
  );

export default RedeemInviteScreen;
