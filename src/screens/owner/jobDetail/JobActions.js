import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {getErrorMessage} from '@api/errorMessages';
import {useCheckJobIntegrityMutation} from '@api/jobs';
import Button from '@components/buttons/Button';
import ButtonRow from '@components/buttons/ButtonRow';
import Footer from '@components/layout/Footer';
import ActionSheet from '@components/sheets/ActionSheet';
import {useToast} from '@providers/ToastProvider';
import ReportActions from '../report/ReportActions';
import {AssignmentSheet, CancellationSheet} from './JobSheets';

const useIntegrityCheck = jobId => {
  const {t} = useTranslation('jobs');
  const toast = useToast();
  const [checkJobIntegrity] = useCheckJobIntegrityMutation();

  return async () => {
    toast.showInfo(t('proof.checking'));
    const {data, error} = await checkJobIntegrity(jobId);
    if (error) {
      toast.showError(t('proof.checkFailed', {reason: getErrorMessage(error)}));
      return;
    }
    const count = data.items.filter(
      item => item.integrityStatus === 'failed',
    ).length;
    if (count > 0) {
      toast.showError(t('proof.failed', {count}));
    } else {
      toast.showSuccess(t('proof.verified', {count: data.items.length}));
    }
  };
};

/**
 * The job's pinned actions and its menu.
 *
 * @param {{job: import('@api/schema').JobDetail & {isPending?: boolean}, isMenuOpen: boolean, onCloseMenu: () => void}} props
 */
const JobActions = ({job, isMenuOpen, onCloseMenu}) => {
  const {t} = useTranslation('jobs');
  const navigation = useNavigation();
  const checkIntegrity = useIntegrityCheck(job.id);
  const [openSheet, setOpenSheet] = useState(null);
  const isOpen = !['completed', 'cancelled'].includes(job.status);
  // These requests bypass the offline queue, so a queued write could undo them.
  const canTransition = isOpen && !job.isPending;

  const editAction = {
    label: t('common:actions.edit'),
    icon: 'pencil-outline',
    onPress: () => navigation.navigate('JobEditor', {jobId: job.id}),
  };
  const assignAction = {
    label: t(job.assigneeId ? 'actions.reassign' : 'actions.assign'),
    icon: 'account-arrow-right-outline',
    onPress: () => setOpenSheet('assignment'),
  };
  const repeatAction = {
    label: t('actions.repeat'),
    icon: 'repeat',
    onPress: () => navigation.navigate('JobEditor', {repeatJobId: job.id}),
  };
  const menuActions = [
    editAction,
    canTransition && assignAction,
    repeatAction,
    job.media.length > 0 && {
      label: t('proof.check'),
      icon: 'shield-refresh-outline',
      onPress: checkIntegrity,
    },
    canTransition && {
      label: t('actions.cancel'),
      icon: 'close-circle-outline',
      isDestructive: true,
      onPress: () => setOpenSheet('cancellation'),
    },
  ];
  const sheetProps = {job, onClose: () => setOpenSheet(null)};

  return (
    <>
      <ReportActions job={job} />
      {isOpen && (
        <Footer>
          <ButtonRow>
            <Button variant="outline" {...editAction} />
            <Button {...assignAction} isDisabled={!canTransition} />
          </ButtonRow>
        </Footer>
      )}
      {job.status === 'cancelled' && (
        <Footer>
          <Button variant="outline" {...repeatAction} />
        </Footer>
      )}
      <ActionSheet
        isOpen={isMenuOpen}
        onClose={onCloseMenu}
        title={t('detail.title')}
        actions={menuActions}
      />
      <AssignmentSheet isOpen={openSheet === 'assignment'} {...sheetProps} />
      <CancellationSheet
        isOpen={openSheet === 'cancellation'}
        {...sheetProps}
      />
    </>
  );
};

export default JobActions;
