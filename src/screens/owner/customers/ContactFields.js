import {useTranslation} from 'react-i18next';
import FormField from '@components/forms/FormField';

// Autofill would offer the owner's own details.
const NO_AUTOFILL = {autoComplete: 'off', textContentType: 'none'};

/**
 * @param {{linkInput: (name: string, nextName?: string) => object, nextName?: string}} props
 *   `linkInput` comes from `useRequestForm`. Without `nextName`, the last field submits the form.
 */
const ContactFields = ({linkInput, nextName}) => {
  const {t} = useTranslation('customers');

  return (
    <>
      <FormField
        {...linkInput('name', 'phone')}
        {...NO_AUTOFILL}
        type="name"
        label={t('fields.name')}
      />
      <FormField
        {...linkInput('phone', 'email')}
        {...NO_AUTOFILL}
        type="phone"
        label={t('fields.phone')}
        isOptional
      />
      <FormField
        {...linkInput('email', nextName)}
        {...NO_AUTOFILL}
        type="email"
        label={t('fields.email')}
        isOptional
      />
    </>
  );
};

export default ContactFields;
