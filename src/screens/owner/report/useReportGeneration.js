import {useTranslation} from 'react-i18next';
import {getErrorMessage} from '@api/errorMessages';
import {useCreateReportMutation} from '@api/reports';
import {useIsConnected} from '@hooks/useIsConnected';
import {useToast} from '@providers/ToastProvider';

/**
 * `generateReport` resolves to the new version, or to null after it has shown the error.
 *
 * @param {string} jobId
 * @returns {{generateReport: () => Promise<import('@api/schema').Report | null>, isGenerating: boolean}}
 */
export const useReportGeneration = jobId => {
  const {t} = useTranslation('proof');
  const {showError} = useToast();
  const isConnected = useIsConnected();
  const [createReport, {isLoading}] = useCreateReportMutation();

  const generateReport = async () => {
    if (!isConnected) {
      showError(t('report.needsConnection'));
      return null;
    }
    const {data, error} = await createReport(jobId);
    if (error) {
      showError(getErrorMessage(error));
    }
    return data ?? null;
  };

  return {generateReport, isGenerating: isLoading};
};
