import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {getErrorMessage} from '@api/errorMessages';
import {useRevokeReportLinkMutation} from '@api/reports';
import ActionSheet from '@components/sheets/ActionSheet';
import ConfirmationSheet from '@components/sheets/ConfirmationSheet';
import {useOpenUrl} from '@hooks/useOpenUrl';
import {useServices} from '@providers/ServicesProvider';
import {useToast} from '@providers/ToastProvider';

/**
 * Shares, opens or revokes a report's verification link.
 *
 * @param {{report: import('@api/schema').Report, jobTitle: string, hasOtherLinks: boolean, isOpen: boolean, onClose: () => void}} props
 */
const LinkSheet = ({report, jobTitle, hasOtherLinks, isOpen, onClose}) => {
  const {t} = useTranslation('proof');
  const {sharing} = useServices();
  const openUrl = useOpenUrl();
  const {showError, showSuccess} = useToast();
  const [revokeLink, revocation] = useRevokeReportLinkMutation();
  const [isConfirming, setIsConfirming] = useState(false);
  const url = report.verificationUrl;

  const shareLink = () =>
    sharing
      .shareText({
        title: t('report.shareTitle', {jobTitle}),
        message: t('link.shareMessage', {jobTitle, url}),
      })
      .catch(() => showError(t('report.shareFailed')));

  const closeConfirmation = () => {
    setIsConfirming(false);
    revocation.reset();
  };

  const handleRevoke = async () => {
    const {error} = await revokeLink(report.id);
    if (!error) {
      closeConfirmation();
      showSuccess(t('link.revokedToast'));
    }
  };

  return (
    <>
      <ActionSheet
        isOpen={isOpen}
        onClose={onClose}
        title={t('link.title')}
        actions={[
          {
            icon: 'share-variant-outline',
            label: t('link.share'),
            description: t('link.shareHint'),
            onPress: shareLink,
          },
          {
            icon: 'open-in-new',
            label: t('link.open'),
            description: t('link.openHint'),
            onPress: () => openUrl(url),
          },
          {
            icon: 'link-variant-off',
            label: t('link.revoke'),
            description: t('link.revokeHint'),
            isDestructive: true,
            onPress: () => setIsConfirming(true),
          },
        ]}
      />
      <ConfirmationSheet
        isOpen={isConfirming}
        onClose={closeConfirmation}
        title={t('link.revokeTitle')}
        message={t('link.revokeMessage', {
          version: report.version,
          context: hasOtherLinks ? 'others' : undefined,
        })}
        confirmLabel={t('link.revoke')}
        isDestructive
        isBusy={revocation.isLoading}
        error={revocation.error && getErrorMessage(revocation.error)}
        onConfirm={handleRevoke}
      />
    </>
  );
};

export default LinkSheet;
