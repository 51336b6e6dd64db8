import {useTranslation} from 'react-i18next';
import {getErrorMessage} from '@api/errorMessages';
import {useCheckMediaIntegrityMutation} from '@api/media';
import {useToast} from '@providers/ToastProvider';

/**
 * @param {string} mediaId
 * @returns {{checkIntegrity: () => Promise<void>, isChecking: boolean, isCheckUnavailable: boolean}} The state of this item's last request.
 */
export const useIntegrityCheck = mediaId => {
  const {t} = useTranslation('media');
  const toast = useToast();
  const [sendCheck, request] = useCheckMediaIntegrityMutation();
  const isCurrentItem = request.originalArgs === mediaId;

  // The result card can be scrolled out of view, so a toast reports each outcome.
  const checkIntegrity = async () => {
    const {data, error} = await sendCheck(mediaId);
    if (error) {
      toast.showError(getErrorMessage(error));
    } else if (data.integrityStatus === 'failed') {
      toast.showError(t('integrity.results.failed'));
    } else {
      toast.showSuccess(t('integrity.results.verified'));
    }
  };

  return {
    checkIntegrity,
    isChecking: isCurrentItem && request.isLoading,
    isCheckUnavailable: isCurrentItem && request.isError,
  };
};
