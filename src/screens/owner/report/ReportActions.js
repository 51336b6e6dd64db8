import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {getErrorMessage} from '@api/errorMessages';
import {useGetReportsQuery} from '@api/reports';
import Button from '@components/buttons/Button';
import ButtonRow from '@components/buttons/ButtonRow';
import Footer from '@components/layout/Footer';
import ConfirmationSheet from '@components/sheets/ConfirmationSheet';
import {useToast} from '@providers/ToastProvider';
import {formatDateTime} from '@utils/formatDate';
import FooterRow from './FooterRow';
import {useReportFile} from './useReportFile';
import {useReportGeneration} from './useReportGeneration';

/**
 * The pinned footer of a completed job. Share sends the latest report, or a
 * new one if that no longer matches the job.
 *
 * @param {{job: import('@api/schema').JobDetail}} props
 */
const ReportActions = ({job}) => {
  const {t} = useTranslation('proof');
  const navigation = useNavigation();
  const {showError} = useToast();
  const isCompleted = job.status === 'completed';
  const {data} = useGetReportsQuery(job.id, {skip: !isCompleted});
  const {generateReport} = useReportGeneration(job.id);
  const {downloadPdf, sharePdf} = useReportFile();
  const [busyAction, setBusyAction] = useState(null);
  const [unconfirmedAction, setUnconfirmedAction] = useState(null);

  if (!isCompleted) {
    return null;
  }

  const latestReport = data?.items[0];
  const isLatestShareable =
    latestReport?.verificationUrl && !latestReport.isOutdated;

  const openReport = report =>
    navigation.navigate('ReportPreview', {jobId: job.id, reportId: report.id});

  const shareReport = async report => {
    const {data: file, error} = await downloadPdf(report);
    if (error) {
      showError(getErrorMessage(error));
    } else {
      await sharePdf(file.uri, job.title);
    }
  };

  const needsNewReport = action => action === 'generate' || !isLatestShareable;

  const runAction = async action => {
    setUnconfirmedAction(null);
    setBusyAction(action);
    const report = needsNewReport(action)
      ? await generateReport()
      : latestReport;
    if (report) {
      await (action === 'share' ? shareReport : openReport)(report);
    }
    setBusyAction(null);
  };

  const requestAction = action => {
    const isStamping = job.media.some(
      item => item.processingState === 'stamping',
    );
    if (isStamping && needsNewReport(action)) {
      setUnconfirmedAction(action);
    } else {
      runAction(action);
    }
  };

  return (
    <Footer>
      {latestReport && (
        <FooterRow
          icon="file-check-outline"
          label={t('report.latest', {version: latestReport.version})}
          detail={formatDateTime(latestReport.createdAt)}
          onPress={() => openReport(latestReport)}
        />
      )}
      <ButtonRow>
        <Button
          variant="outline"
          icon="share-variant-outline"
          label={t('common:actions.share')}
          isBusy={busyAction === 'share'}
          isDisabled={busyAction === 'generate'}
          onPress={() => requestAction('share')}
        />
        <Button
          icon="file-document-outline"
          label={t('report.generate')}
          isBusy={busyAction === 'generate'}
          isDisabled={busyAction === 'share'}
          onPress={() => requestAction('generate')}
        />
      </ButtonRow>
      <ConfirmationSheet
        isOpen={unconfirmedAction !== null}
        onClose={() => setUnconfirmedAction(null)}
        title={t('stamping.title')}
        message={t('stamping.message')}
        confirmLabel={t('stamping.confirm')}
        cancelLabel={t('stamping.cancel')}
        onConfirm={() => runAction(unconfirmedAction)}
      />
    </Footer>
  );
};

export default ReportActions;
