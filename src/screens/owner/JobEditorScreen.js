import {useTranslation} from 'react-i18next';
import {useCustomerRecord, useJobRecord} from '@hooks/useOwnerRecords';
import RecordPlaceholder from '@screens/shared/RecordPlaceholder';
import JobForm from './jobEditor/JobForm';
import {
  buildJobValues,
  buildNewJobValues,
  buildRepeatedJobValues,
} from './jobEditor/jobValues';
import {useFirstValue} from './records/useFirstValue';

const buildFormProps = ({jobId, repeatJobId, customerId}, job, customer) => {
  if (jobId) {
    return job && {job, initialValues: buildJobValues(job)};
  }
  if (repeatJobId) {
    return job && {initialValues: buildRepeatedJobValues(job, new Date())};
  }
  return customerId && !customer
    ? undefined
    : {initialValues: buildNewJobValues(customer, new Date())};
};

/** Edits `jobId`, copies `repeatJobId`, or creates a job, optionally for `customerId`. */
const JobEditorScreen = ({route: {params = {}}}) => {
  const {t} = useTranslation('jobs');
  const job = useJobRecord(params.jobId ?? params.repeatJobId);
  const customer = useCustomerRecord(params.customerId);
  const formProps = useFirstValue(
    buildFormProps(params, job.record, customer.record),
  );
  const title = t(
    (params.jobId && 'editor.editTitle') ||
      (params.repeatJobId && 'editor.repeatTitle') ||
      'newJob',
  );

  return formProps ? (
    <JobForm title={title} {...formProps} />
  ) : (
    <RecordPlaceholder
      title={title}
      {...(params.customerId ? customer : job)}
    />
  );
};

export default JobEditorScreen;
