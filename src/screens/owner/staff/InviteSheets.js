import {useTranslation} from 'react-i18next';
import {useCreateInviteMutation, useRevokeInviteMutation} from '@api/staff';
import Button from '@components/buttons/Button';
import Sheet from '@components/sheets/Sheet';
import {useToastedRequest} from '@hooks/useToastedRequest';
import {useToast} from '@providers/ToastProvider';
import UpgradePrompt from '@screens/owner/plan/UpgradePrompt';
import EmailConfirmationSheet from '@screens/shared/account/EmailConfirmationSheet';
import RequestConfirmationSheet from '@screens/shared/account/RequestConfirmationSheet';
import InviteCode from './InviteCode';
import InviteForm from './InviteForm';

/** @typedef {{name: 'form' | 'upgrade' | 'code' | 'confirmation' | 'revocation', invite?: object} | null} InviteStep */

/**
 * The sheets that create, show and revoke an invite, one at a time.
 *
 * @param {{step: InviteStep, onChangeStep: (step: InviteStep) => void}} props
 */
const InviteSheets = ({step, onChangeStep}) => {
  const {t} = useTranslation('staff');
  const toast = useToast();
  const [createInvite] = useCreateInviteMutation();
  const [revokeInvite] = useRevokeInviteMutation();
  const invite = step?.invite;

  const closeSheet = () => onChangeStep(null);
  const showCode = createdInvite =>
    onChangeStep({name: 'code', invite: createdInvite});
  const getSheetProps = name => ({
    isOpen: step?.name === name,
    onClose: closeSheet,
  });

  // Inviting the same address again keeps its code, and this time e-mails it.
  const [resendInvite] = useToastedRequest(async () =>
    showCode(await createInvite({email: invite.email}).unwrap()),
  );

  const handleRevoke = async () => {
    await revokeInvite(invite.id).unwrap();
    closeSheet();
    toast.showSuccess(t('revocation.done'));
  };

  return (
    <>
      <Sheet {...getSheetProps('form')} title={t('invite.open')}>
        <InviteForm
          onCreated={showCode}
          onSeatLimit={() => onChangeStep({name: 'upgrade'})}
        />
      </Sheet>
      <Sheet {...getSheetProps('code')} title={t('code.title')}>
        <InviteCode
          invite={invite}
          onConfirmEmail={() => onChangeStep({name: 'confirmation', invite})}
        />
        <Button
          variant="text"
          label={t('common:actions.done')}
          onPress={closeSheet}
        />
      </Sheet>
      <EmailConfirmationSheet
        {...getSheetProps('confirmation')}
        onConfirmed={resendInvite}
      />
      <UpgradePrompt {...getSheetProps('upgrade')} reason="seats" />
      <RequestConfirmationSheet
        {...getSheetProps('revocation')}
        title={t('revocation.title')}
        message={t('revocation.message', {email: invite?.email})}
        confirmLabel={t('revocation.action')}
        isDestructive
        onConfirm={handleRevoke}
      />
    </>
  );
};

export default InviteSheets;
