import {useNavigation} from '@react-navigation/native';
import {FormikProvider} from 'formik';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {v4 as createUuid} from 'uuid';
import Banner from '@components/feedback/Banner';
import DateTimeField from '@components/forms/DateTimeField';
import FormField from '@components/forms/FormField';
import FormScreen from '@components/forms/FormScreen';
import SubmitButton from '@components/forms/SubmitButton';
import {EntryType} from '@domain/queueEntries';
import {jobSchema} from '@domain/validation/jobs';
import {useEditorForm} from '@hooks/useEditorForm';
import {useSaveRecord} from '@hooks/useOwnerRecords';
import AddressField from '../address/AddressField';
import {buildCustomerPayload} from '../customers/customerValues';
import AssigneeField from './AssigneeField';
import CustomerField from './CustomerField';
import {buildJobPayload} from './jobValues';

/**
 * @param {{title: string, initialValues: import('./jobValues').JobValues, job?: import('@api/schema').Job}} props
 *   `job` is the job to edit; without it the form creates one.
 */
const JobForm = ({title, initialValues, job}) => {
  const {t} = useTranslation('jobs');
  const navigation = useNavigation();
  const saveRecord = useSaveRecord();
  const [jobId] = useState(() => job?.id ?? createUuid());
  // Saved together with the job, so that the site becomes the customer's address.
  const [unsavedCustomer, setUnsavedCustomer] = useState(null);
  const isLocked = Boolean(job) && !['draft', 'assigned'].includes(job.status);

  const saveJob = async values => {
    if (unsavedCustomer?.id === values.customerId) {
      await saveRecord({
        type: EntryType.customerCreation,
        label: values.customerName,
        payload: buildCustomerPayload(unsavedCustomer.id, {
          ...unsavedCustomer,
          site: values.site,
        }),
      });
      setUnsavedCustomer(null);
    }
    const payload = buildJobPayload(jobId, values);
    await saveRecord({
      type: job ? EntryType.jobUpdate : EntryType.jobCreation,
      label: payload.title,
      payload,
    });
  };

  const {formik, discardSheet} = useEditorForm({
    initialValues,
    validationSchema: jobSchema,
    onSubmit: saveJob,
    leaveScreen: () =>
      job ? navigation.goBack() : navigation.replace('JobDetail', {jobId}),
  });
  const isDraft = !formik.values.assigneeId && !isLocked;

  return (
    <FormikProvider value={formik}>
      <FormScreen
        title={title}
        footer={
          <SubmitButton
            label={t(isDraft ? 'editor.saveDraft' : 'editor.save')}
            hasValidationNotice
          />
        }>
        {isLocked && (
          <Banner icon="lock-outline" message={t('editor.locked')} />
        )}
        <FormField
          name="title"
          label={t('fields.title')}
          placeholder={t('editor.titlePlaceholder')}
          returnKeyType="done"
          editable={!isLocked}
        />
        {!isLocked && <CustomerField onAddCustomer={setUnsavedCustomer} />}
        <FormField
          name="site"
          as={AddressField}
          label={t('fields.site')}
          isAddressLocked={isLocked}
        />
        {!isLocked && (
          <>
            <FormField
              name="scheduledAt"
              as={DateTimeField}
              label={t('fields.scheduledAt')}
              value={new Date(formik.values.scheduledAt)}
              onChange={date =>
                formik.setFieldValue('scheduledAt', date.toISOString())
              }
            />
            <AssigneeField isOptional={!job?.assigneeId} />
          </>
        )}
        <FormField
          name="notes"
          label={t('fields.notes')}
          placeholder={t('editor.notesPlaceholder')}
          hint={t('editor.notesHint')}
          isOptional
          multiline
        />
      </FormScreen>
      {discardSheet}
    </FormikProvider>
  );
};

export default JobForm;
