import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {getErrorMessage} from '@api/errorMessages';
import {useDownloadFileMutation} from '@api/files';
import {useGetPlanQuery} from '@api/plan';
import Button from '@components/buttons/Button';
import {useServices} from '@providers/ServicesProvider';
import {useToast} from '@providers/ToastProvider';
import UpgradePrompt from '../plan/UpgradePrompt';

/**
 * Shares the period's CSV, or offers the upgrade that includes it.
 *
 * @param {{range: import('@api/shifts').HoursRange, hours?: import('@api/schema').TeamHours}} props
 */
const ExportButton = ({range, hours}) => {
  const {t} = useTranslation('shifts');
  const {sharing} = useServices();
  const {showError} = useToast();
  const isLocked = useGetPlanQuery().data?.limits.hasHoursExport === false;
  const [downloadFile, {isLoading}] = useDownloadFileMutation();
  const [isPromptOpen, setIsPromptOpen] = useState(false);

  const shareCsv = async () => {
    const fileName = `hours-${hours.startDate}-to-${hours.endDate}.csv`;
    try {
      const {uri} = await downloadFile({
        path: `/hours/export?period=${range.period}&offset=${range.offset}`,
        fileName,
      }).unwrap();
      await sharing.shareFile({uri, type: 'text/csv', title: fileName});
    } catch (error) {
      if (error.code === 'plan_upgrade_required') {
        setIsPromptOpen(true);
      } else {
        showError(getErrorMessage(error));
      }
    }
  };

  return (
    <>
      <Button
        variant={isLocked ? 'outline' : 'primary'}
        icon={isLocked ? 'lock-outline' : 'tray-arrow-up'}
        label={t('team.export')}
        isBusy={isLoading}
        isDisabled={!hours}
        onPress={isLocked ? () => setIsPromptOpen(true) : shareCsv}
      />
      <UpgradePrompt
        isOpen={isPromptOpen}
        onClose={() => setIsPromptOpen(false)}
        reason="hoursExport"
      />
    </>
  );
};

export default ExportButton;
