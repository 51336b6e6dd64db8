import {useTranslation} from 'react-i18next';
import {useUpdateProfileMutation} from '@api/account';
import Avatar from '@components/display/Avatar';
import FormField from '@components/forms/FormField';
import {
  buildProfileSchema,
  isDifferentEmail,
} from '@domain/validation/accounts';
import {useEditorForm} from '@hooks/useEditorForm';
import {useProfile} from '@hooks/useProfile';
import {createStyles} from '@theme/index';
import {formatPhone} from '@utils/formatPerson';
import AccountForm from './account/AccountForm';

const ProfileScreen = () => {
  const styles = useStyles();
  const {t} = useTranslation('settings');
  const profile = useProfile();
  const {user} = profile;
  const [updateProfile] = useUpdateProfileMutation();

  const {formik, linkInput, discardSheet} = useEditorForm({
    initialValues: {
      name: user.name,
      phone: formatPhone(user.phone ?? ''),
      email: user.email,
      password: '',
    },
    validationSchema: buildProfileSchema(profile),
    successMessage: t('profile.saved'),
    onSubmit: fields => updateProfile(fields).unwrap(),
  });
  const isEmailChanged = isDifferentEmail(formik.values.email, user.email);

  return (
    <AccountForm formik={formik} title={t('profile.title')}>
      <Avatar
        id={user.id}
        name={formik.values.name.trim() || user.name}
        size={80}
        style={styles.avatar}
      />
      <FormField
        {...linkInput('name', 'phone')}
        type="name"
        autoComplete="name"
        label={t('auth:fields.name')}
      />
      <FormField
        {...linkInput('phone', 'email')}
        type="phone"
        label={t('auth:fields.phone')}
        isOptional
      />
      <FormField
        {...linkInput('email', isEmailChanged ? 'password' : undefined)}
        type="email"
        label={t('auth:fields.email')}
        hint={t('profile.emailHint')}
      />
      {isEmailChanged && (
        <FormField
          {...linkInput('password')}
          type="password"
          label={t('auth:fields.password')}
          hint={t('profile.passwordHint')}
        />
      )}
      {discardSheet}
    </AccountForm>
  );
};

const useStyles = createStyles(() => ({avatar: {alignSelf: 'center'}}));

export default ProfileScreen;
