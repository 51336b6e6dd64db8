import {useNavigation} from '@react-navigation/native';
import {FormikProvider} from 'formik';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {v4 as createUuid} from 'uuid';
import FormField from '@components/forms/FormField';
import FormScreen from '@components/forms/FormScreen';
import SubmitButton from '@components/forms/SubmitButton';
import {EntryType} from '@domain/queueEntries';
import {buildCustomerSchema} from '@domain/validation/jobs';
import {useEditorForm} from '@hooks/useEditorForm';
import {useCustomerRecord, useSaveRecord} from '@hooks/useOwnerRecords';
import {useProfile} from '@hooks/useProfile';
import RecordPlaceholder from '@screens/shared/RecordPlaceholder';
import AddressField from './address/AddressField';
import ContactFields from './customers/ContactFields';
import {
  buildCustomerPayload,
  buildCustomerValues,
} from './customers/customerValues';
import {useFirstValue} from './records/useFirstValue';

const CustomerForm = ({title, customer}) => {
  const {t} = useTranslation('customers');
  const navigation = useNavigation();
  const saveRecord = useSaveRecord();
  const [customerId] = useState(() => customer?.id ?? createUuid());

  const saveCustomer = async values => {
    const payload = buildCustomerPayload(customerId, values);
    await saveRecord({
      type: customer ? EntryType.customerUpdate : EntryType.customerCreation,
      label: payload.name,
      payload,
    });
  };

  const {formik, linkInput, discardSheet} = useEditorForm({
    initialValues: buildCustomerValues(customer),
    validationSchema: buildCustomerSchema(useProfile().business.country),
    onSubmit: saveCustomer,
    leaveScreen: () =>
      customer
        ? navigation.goBack()
        : navigation.replace('CustomerDetail', {customerId}),
  });

  return (
    <FormikProvider value={formik}>
      <FormScreen
        title={title}
        footer={<SubmitButton label={t('editor.save')} hasValidationNotice />}>
        <ContactFields linkInput={linkInput} nextName="site" />
        <FormField
          name="site"
          ref={linkInput('site').ref}
          as={AddressField}
          label={t('fields.address')}
          isOptional
        />
        <FormField
          name="notes"
          label={t('fields.notes')}
          hint={t('editor.notesHint')}
          isOptional
          multiline
        />
      </FormScreen>
      {discardSheet}
    </FormikProvider>
  );
};

const CustomerEditorScreen = ({route}) => {
  const {t} = useTranslation('customers');
  const customerId = route.params?.customerId;
  const {record, ...request} = useCustomerRecord(customerId);
  const customer = useFirstValue(record);
  const title = t(customerId ? 'editor.editTitle' : 'newCustomer');

  return customerId && !customer ? (
    <RecordPlaceholder title={title} {...request} />
  ) : (
    <CustomerForm title={title} customer={customer} />
  );
};

export default CustomerEditorScreen;
