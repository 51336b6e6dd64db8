import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {getErrorMessage, getFieldErrors} from '@api/errorMessages';
import {useAssignJobMutation, useCancelJobMutation} from '@api/jobs';
import ConfirmationSheet from '@components/sheets/ConfirmationSheet';
import SelectionSheet from '@components/sheets/SelectionSheet';
import {useToast} from '@providers/ToastProvider';
import {useStaffOptions} from '../jobs/useStaffOptions';

/** @typedef {{job: import('@api/schema').Job, isOpen: boolean, onClose: () => void}} JobSheetProps */

/** The general wording of a refused transition addresses staff, so the owner has their own. */
const useReportOutcome = () => {
  const {t} = useTranslation('jobs');
  const toast = useToast();
  return ({error}, successMessage) =>
    error
      ? toast.showError(
          getFieldErrors(error).assigneeId ??
            t(`refusals.${error.code}`, getErrorMessage(error)),
        )
      : toast.showSuccess(successMessage);
};

/**
 * Lists the staff, and asks before it takes a started job from its assignee.
 *
 * @param {JobSheetProps} props
 */
export const AssignmentSheet = ({job, isOpen, onClose}) => {
  const {t} = useTranslation('jobs');
  const reportOutcome = useReportOutcome();
  const staffOptions = useStaffOptions();
  const [assignJob, {isLoading}] = useAssignJobMutation();
  const [unconfirmedOption, setUnconfirmedOption] = useState(null);

  const assignToOption = async ({value, label}) => {
    const outcome = await assignJob({id: job.id, assigneeId: value});
    setUnconfirmedOption(null);
    reportOutcome(outcome, t('assignment.done', {name: label}));
  };

  const handleSelect = (assigneeId, option) => {
    if (assigneeId === job.assigneeId) {
      return;
    }
    if (job.status === 'in_progress') {
      setUnconfirmedOption(option);
    } else {
      assignToOption(option);
    }
  };

  return (
    <>
      <SelectionSheet
        {...staffOptions}
        isOpen={isOpen}
        onClose={onClose}
        title={t('assignment.title')}
        value={job.assigneeId}
        onSelect={handleSelect}
      />
      <ConfirmationSheet
        isOpen={unconfirmedOption !== null}
        onClose={() => setUnconfirmedOption(null)}
        title={t('assignment.confirmTitle', {name: unconfirmedOption?.label})}
        message={t('assignment.confirmMessage', {
          previousName: job.assigneeName,
        })}
        confirmLabel={t('actions.reassign')}
        isBusy={isLoading}
        onConfirm={() => assignToOption(unconfirmedOption)}
      />
    </>
  );
};

/** @param {JobSheetProps} props */
export const CancellationSheet = ({job, isOpen, onClose}) => {
  const {t} = useTranslation('jobs');
  const reportOutcome = useReportOutcome();
  const [cancelJob, {isLoading}] = useCancelJobMutation();

  const handleConfirm = async () => {
    const outcome = await cancelJob(job.id);
    onClose();
    reportOutcome(outcome, t('cancellation.done'));
  };

  return (
    <ConfirmationSheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('cancellation.title')}
      message={t('cancellation.message')}
      confirmLabel={t('actions.cancel')}
      cancelLabel={t('cancellation.keep')}
      isDestructive
      isBusy={isLoading}
      onConfirm={handleConfirm}
    />
  );
};
