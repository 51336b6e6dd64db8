import {useTranslation} from 'react-i18next';
import FormField from '@components/forms/FormField';

/** @param {{name: string, label: string}} props Other props reach the `FormField`. */
const NewPasswordField = props => {
  const {t} = useTranslation('auth');

  return (
    <FormField
      type="password"
      autoComplete="new-password"
      hint={t('fields.passwordHint')}
      {...props}
    />
  );
};

export default NewPasswordField;
