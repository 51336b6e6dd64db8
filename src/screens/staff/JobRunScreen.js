import {useTranslation} from 'react-i18next';
import {getErrorMessage} from '@api/errorMessages';
import {isNetworkError} from '@api/errors';
import EmptyState from '@components/feedback/EmptyState';
import ErrorState from '@components/feedback/ErrorState';
import SkeletonList from '@components/feedback/SkeletonList';
import Screen from '@components/layout/Screen';
import ScreenHeader from '@components/layout/ScreenHeader';
import ScrollContent from '@components/layout/ScrollContent';
import {useRunJob} from '@hooks/useRunJob';
import JobRunContent from './jobRun/JobRunContent';

const JobRunScreen = ({navigation, route}) => {
  const {t} = useTranslation('run');
  const {job, isUnassigned, error, refetch} = useRunJob(route.params.jobId);

  const renderPlaceholder = () => {
    if (isUnassigned) {
      return (
        <EmptyState
          illustration="staff"
          title={t('job.unassignedTitle')}
          message={t('job.unassignedMessage')}
          actionLabel={t('job.backToJobs')}
          onAction={() => navigation.popTo('Tabs', {screen: 'MyJobs'})}
        />
      );
    }
    return error ? (
      <ErrorState
        message={getErrorMessage(error)}
        isOffline={isNetworkError(error)}
        onRetry={refetch}
      />
    ) : (
      <SkeletonList variant="detail" />
    );
  };

  return (
    <Screen variant="detail">
      {job && !isUnassigned ? (
        <JobRunContent job={job} onRefresh={refetch} />
      ) : (
        <>
          <ScreenHeader title={job?.title ?? t('job.header')} />
          <ScrollContent>{renderPlaceholder()}</ScrollContent>
        </>
      )}
    </Screen>
  );
};

export default JobRunScreen;
