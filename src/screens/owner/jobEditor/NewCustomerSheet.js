import {FormikProvider} from 'formik';
import {useTranslation} from 'react-i18next';
import Text from '@components/base/Text';
import SubmitButton from '@components/forms/SubmitButton';
import Sheet from '@components/sheets/Sheet';
import {buildCustomerSchema} from '@domain/validation/jobs';
import {useProfile} from '@hooks/useProfile';
import {useRequestForm} from '@hooks/useRequestForm';
import ContactFields from '../customers/ContactFields';
import {buildCustomerValues} from '../customers/customerValues';

const NewCustomerForm = ({name, onSubmit}) => {
  const {t} = useTranslation('jobs');
  const {formik, linkInput} = useRequestForm({
    initialValues: buildCustomerValues({name}),
    validationSchema: buildCustomerSchema(useProfile().business.country),
    onSubmit,
  });

  return (
    <FormikProvider value={formik}>
      <Text color="textSecondary">{t('editor.newCustomerHint')}</Text>
      <ContactFields linkInput={linkInput} />
      <SubmitButton label={t('editor.addCustomer')} />
    </FormikProvider>
  );
};

/**
 * @param {{
 *   name: string | null,
 *   onClose: () => void,
 *   onSubmit: (values: import('../customers/customerValues').CustomerValues) => void,
 * }} props `name` prefills the form, and is null while the sheet is closed.
 */
const NewCustomerSheet = ({name, onClose, onSubmit}) => {
  const {t} = useTranslation('customers');

  const handleSubmit = values => {
    onClose();
    onSubmit(values);
  };

  return (
    <Sheet isOpen={name !== null} onClose={onClose} title={t('newCustomer')}>
      <NewCustomerForm name={name} onSubmit={handleSubmit} />
    </Sheet>
  );
};

export default NewCustomerSheet;
