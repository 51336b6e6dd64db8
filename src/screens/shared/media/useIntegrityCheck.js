import {useTranslation} from 'react-i18next';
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

  // A pass changes only the card's time, so it gets a toast.
  const checkIntegrity = async () => {
    const {data} = await sendCheck(mediaId);
    if (data?.integrityStatus === 'verified') {
      toast.showSuccess(t('integrity.passed'));
    }
  };

  return {
    checkIntegrity,
    isChecking: isCurrentItem && request.isLoading,
    isCheckUnavailable: isCurrentItem && request.isError,
  };
};
