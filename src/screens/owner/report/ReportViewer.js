import {useEffect, useEffectEvent, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {getErrorMessage} from '@api/errorMessages';
import {isNetworkError} from '@api/errors';
import Button from '@components/buttons/Button';
import ErrorState from '@components/feedback/ErrorState';
import Footer from '@components/layout/Footer';
import Row from '@components/layout/Row';
import ScrollContent from '@components/layout/ScrollContent';
import {useIsConnected} from '@hooks/useIsConnected';
import {useServices} from '@providers/ServicesProvider';
import {createStyles} from '@theme/index';
import EmailSheet from './EmailSheet';
import FooterRow from './FooterRow';
import LinkSheet from './LinkSheet';
import PageSkeleton from './PageSkeleton';
import ReportNotice from './ReportNotice';
import {useReportFile} from './useReportFile';

/**
 * One version's PDF and actions. Key it by the report's id.
 *
 * @param {{report: import('@api/schema').Report, reportList: import('@api/schema').ReportList, onGenerate: () => void}} props
 */
const ReportViewer = ({report, reportList, onGenerate}) => {
  const styles = useStyles();
  const {t} = useTranslation('proof');
  const {PdfView} = useServices();
  const isConnected = useIsConnected();
  const {downloadPdf, sharePdf, uri, error} = useReportFile();
  const [isUnreadable, setIsUnreadable] = useState(false);
  const [openSheet, setOpenSheet] = useState(null);
  const {jobTitle, customer, items} = reportList;
  const hasLink = Boolean(report.verificationUrl);

  const downloadIfMissing = useEffectEvent(() => {
    if (!uri) {
      downloadPdf(report);
    }
  });
  useEffect(() => {
    downloadIfMissing();
  }, [isConnected]);

  const retryDownload = () => {
    setIsUnreadable(false);
    downloadPdf(report);
  };

  const renderDocument = () => {
    if (error || isUnreadable) {
      const isOffline = isNetworkError(error);
      const cause = error ? getErrorMessage(error) : t('report.unreadable');
      return (
        <ScrollContent>
          <ErrorState
            isOffline={isOffline}
            message={isOffline ? t('report.needsConnection') : cause}
            onRetry={retryDownload}
          />
        </ScrollContent>
      );
    }
    return uri ? (
      <PdfView
        uri={uri}
        onError={() => setIsUnreadable(true)}
        style={styles.document}
      />
    ) : (
      <PageSkeleton />
    );
  };

  return (
    <>
      <ReportNotice report={report} onGenerate={onGenerate} />
      {renderDocument()}
      <Footer>
        {hasLink && (
          <FooterRow
            icon="link-variant"
            label={t('link.title')}
            detail={t('link.active')}
            detailColor="successText"
            onPress={() => setOpenSheet('link')}
          />
        )}
        <Row style={styles.buttons}>
          <Button
            variant="outline"
            icon="email-outline"
            label={t('email.action')}
            isDisabled={!hasLink}
            onPress={() => setOpenSheet('email')}
            style={styles.button}
          />
          <Button
            icon="share-variant-outline"
            label={t('common:actions.share')}
            isDisabled={!uri}
            onPress={() => sharePdf(uri, jobTitle)}
            style={styles.button}
          />
        </Row>
      </Footer>
      <LinkSheet
        report={report}
        jobTitle={jobTitle}
        hasOtherLinks={items.some(
          item => item.id !== report.id && item.verificationUrl,
        )}
        isOpen={openSheet === 'link'}
        onClose={() => setOpenSheet(null)}
      />
      <EmailSheet
        report={report}
        customer={customer}
        isOpen={openSheet === 'email'}
        onClose={() => setOpenSheet(null)}
      />
    </>
  );
};

const useStyles = createStyles(({colors, spacing}) => ({
  // ButtonRow's equal widths would stack these labels of unequal length.
  buttons: {flexWrap: 'wrap'},
  button: {flexGrow: 1, maxWidth: '100%'},
  document: {
    flex: 1,
    marginHorizontal: spacing.sm,
    backgroundColor: colors.screen,
  },
}));

export default ReportViewer;
