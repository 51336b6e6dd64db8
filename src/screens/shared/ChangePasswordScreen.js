import {useTranslation} from 'react-i18next';
import {useChangePasswordMutation} from '@api/account';
import Banner from '@components/feedback/Banner';
import FormField from '@components/forms/FormField';
import {passwordChangeSchema} from '@domain/validation/accounts';
import {useEditorForm} from '@hooks/useEditorForm';
import AccountForm from './account/AccountForm';
import NewPasswordField from './account/NewPasswordField';

const ChangePasswordScreen = () => {
  const {t} = useTranslation('settings');
  const [changePassword] = useChangePasswordMutation();

  const {formik, linkInput, discardSheet} = useEditorForm({
    initialValues: {currentPassword: '', newPassword: ''},
    validationSchema: passwordChangeSchema,
    successMessage: t('auth:reset.done'),
    onSubmit: fields => changePassword(fields).unwrap(),
  });

  return (
    <AccountForm formik={formik} title={t('password.title')}>
      <FormField
        {...linkInput('currentPassword', 'newPassword')}
        type="password"
        label={t('auth:fields.currentPassword')}
      />
      <NewPasswordField
        {...linkInput('newPassword')}
        label={t('auth:fields.newPassword')}
      />
      <Banner icon="cellphone-lock" message={t('password.otherPhones')} />
      {discardSheet}
    </AccountForm>
  );
};

export default ChangePasswordScreen;
