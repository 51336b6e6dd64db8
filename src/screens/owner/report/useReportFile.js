import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {useDownloadFileMutation} from '@api/files';
import {useServices} from '@providers/ServicesProvider';
import {useToast} from '@providers/ToastProvider';

/** Downloads a report's PDF, and hands a downloaded one to the share sheet. */
export const useReportFile = () => {
  const {t} = useTranslation('proof');
  const {sharing} = useServices();
  const {showError} = useToast();
  const [downloadFile, {data, error}] = useDownloadFileMutation();

  const downloadPdf = useCallback(
    ({pdfUrl, fileName}) => downloadFile({path: pdfUrl, fileName}),
    [downloadFile],
  );

  const sharePdf = (uri, jobTitle) =>
    sharing
      .shareFile({
        uri,
        type: 'application/pdf',
        title: t('report.shareTitle', {jobTitle}),
      })
      .catch(() => showError(t('report.shareFailed')));

  return {downloadPdf, sharePdf, uri: data?.uri, error};
};
