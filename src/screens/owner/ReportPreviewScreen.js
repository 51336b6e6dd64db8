import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {getErrorMessage} from '@api/errorMessages';
import {isNetworkError} from '@api/errors';
import {useGetReportsQuery} from '@api/reports';
import Chip from '@components/buttons/Chip';
import ErrorState from '@components/feedback/ErrorState';
import Screen from '@components/layout/Screen';
import ScreenHeader from '@components/layout/ScreenHeader';
import ScrollContent from '@components/layout/ScrollContent';
import {createStyles} from '@theme/index';
import PageSkeleton from './report/PageSkeleton';
import ReportViewer from './report/ReportViewer';
import {useReportGeneration} from './report/useReportGeneration';
import VersionSheet from './report/VersionSheet';

const ReportPreviewScreen = ({navigation, route}) => {
  const styles = useStyles();
  const {t} = useTranslation('proof');
  const {jobId, reportId} = route.params;
  const {data, error, isFetching, refetch} = useGetReportsQuery(jobId);
  const {generateReport, isGenerating} = useReportGeneration(jobId);
  const [isVersionSheetOpen, setIsVersionSheetOpen] = useState(false);
  const report = data?.items.find(item => item.id === reportId);

  const selectReport = id => navigation.setParams({reportId: id});

  const handleGenerate = async () => {
    const newReport = await generateReport();
    if (newReport) {
      selectReport(newReport.id);
    }
  };

  const renderContent = () => {
    if (isGenerating || (!report && isFetching)) {
      return <PageSkeleton />;
    }
    if (!report) {
      return (
        <ScrollContent>
          <ErrorState
            isOffline={isNetworkError(error)}
            message={getErrorMessage(error ?? {code: 'not_found'})}
            onRetry={refetch}
          />
        </ScrollContent>
      );
    }
    return (
      <ReportViewer
        key={report.id}
        report={report}
        reportList={data}
        onGenerate={handleGenerate}
      />
    );
  };

  return (
    <Screen variant="detail">
      <ScreenHeader title={t('report.title')}>
        {report && !isGenerating && (
          <Chip
            label={t('report.version', {version: report.version})}
            trailingIcon="chevron-down"
            onPress={() => setIsVersionSheetOpen(true)}
            style={styles.versionChip}
          />
        )}
      </ScreenHeader>
      {renderContent()}
      <VersionSheet
        reports={data?.items ?? []}
        selectedId={reportId}
        onSelect={selectReport}
        onGenerate={handleGenerate}
        isOpen={isVersionSheetOpen}
        onClose={() => setIsVersionSheetOpen(false)}
      />
    </Screen>
  );
};

const useStyles = createStyles(() => ({versionChip: {marginRight: 10}}));

export default ReportPreviewScreen;
