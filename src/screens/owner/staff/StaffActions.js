import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  useDeactivateStaffMemberMutation,
  useReactivateStaffMemberMutation,
} from '@api/staff';
import Banner from '@components/feedback/Banner';
import ActionSheet from '@components/sheets/ActionSheet';
import Sheet from '@components/sheets/Sheet';
import {useOpenUrl} from '@hooks/useOpenUrl';
import {useToastedRequest} from '@hooks/useToastedRequest';
import {useToast} from '@providers/ToastProvider';
import UpgradePrompt from '@screens/owner/plan/UpgradePrompt';
import RequestConfirmationSheet from '@screens/shared/account/RequestConfirmationSheet';
import {formatPhone, getFirstName} from '@utils/formatPerson';
import ReassignmentSheet from './ReassignmentSheet';

/**
 * The actions on one staff member. Keep it mounted while closed: it owns the sheets that follow.
 *
 * @param {{member: import('@api/schema').StaffMember, isOpen: boolean, onClose: () => void}} props
 */
const StaffActions = ({member, isOpen, onClose}) => {
  const {t} = useTranslation('staff');
  const toast = useToast();
  const openUrl = useOpenUrl();
  const [deactivateMember] = useDeactivateStaffMemberMutation();
  const [reactivateMember] = useReactivateStaffMemberMutation();
  const [openSheet, setOpenSheet] = useState(null);
  const name = getFirstName(member.name);

  const getSheetProps = sheet => ({
    isOpen: openSheet === sheet,
    onClose: () => setOpenSheet(null),
  });

  const handleDeactivate = async () => {
    const {openJobCount} = await deactivateMember(member.id).unwrap();
    setOpenSheet(openJobCount > 0 ? 'reassignment' : null);
    toast.showSuccess(t('deactivation.done', {name}));
  };

  const [handleReactivate] = useToastedRequest(async () => {
    const {error} = await reactivateMember(member.id);
    if (error?.code === 'seat_limit_reached') {
      setOpenSheet('upgrade');
      return undefined;
    }
    if (error) {
      throw error;
    }
    return t('reactivation.done', {name});
  });

  const actions = [
    member.phone && {
      icon: 'phone-outline',
      label: t('common:actions.call'),
      description: formatPhone(member.phone),
      onPress: () => openUrl(`tel:${member.phone}`),
    },
    member.openJobCount > 0 && {
      icon: 'account-arrow-right-outline',
      label: t('reassignment.title'),
      description: t('member.openJobs', {count: member.openJobCount}),
      onPress: () => setOpenSheet('reassignment'),
    },
    member.active && {
      icon: 'account-off-outline',
      label: t('deactivation.action'),
      description: t('deactivation.hint'),
      isDestructive: true,
      onPress: () => setOpenSheet('deactivation'),
    },
    !member.active &&
      !member.isDeleted && {
        icon: 'account-check-outline',
        label: t('reactivation.action'),
        description: t('reactivation.hint'),
        onPress: handleReactivate,
      },
  ].filter(Boolean);

  return (
    <>
      <ActionSheet
        isOpen={isOpen && actions.length > 0}
        onClose={onClose}
        title={member.name}
        actions={actions}
      />
      <Sheet
        isOpen={isOpen && actions.length === 0}
        onClose={onClose}
        title={member.name}>
        <Banner message={t('errors.account_deleted')} />
      </Sheet>
      <RequestConfirmationSheet
        {...getSheetProps('deactivation')}
        title={t('deactivation.title', {name})}
        message={t('deactivation.message', {name})}
        confirmLabel={t('deactivation.action')}
        isDestructive
        onConfirm={handleDeactivate}>
        {Boolean(member.shiftStartedAt) && (
          <Banner
            tone="warning"
            icon="clock-outline"
            message={t('deactivation.onShift', {name})}
          />
        )}
        <Banner
          icon="cellphone-arrow-down"
          message={t('deactivation.unsent')}
        />
      </RequestConfirmationSheet>
      <ReassignmentSheet {...getSheetProps('reassignment')} member={member} />
      <UpgradePrompt {...getSheetProps('upgrade')} reason="seats" />
    </>
  );
};

export default StaffActions;
