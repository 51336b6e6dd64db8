import {useTranslation} from 'react-i18next';
import EmptyState from '@components/feedback/EmptyState';
import Screen from '@components/layout/Screen';
import ScreenHeader from '@components/layout/ScreenHeader';
import ScrollContent from '@components/layout/ScrollContent';
import {useRunJob} from '@hooks/useRunJob';
import QueryPlaceholder from '@screens/shared/QueryPlaceholder';
import JobRunContent from './jobRun/JobRunContent';

const JobRunScreen = ({navigation, route}) => {
  const {t} = useTranslation('run');
  const {job, isUnassigned, error, refetch} = useRunJob(route.params.jobId);

  const placeholder = isUnassigned ? (
    <ScrollContent>
      <EmptyState
        illustration="staff"
        title={t('job.unassignedTitle')}
        message={t('job.unassignedMessage')}
        actionLabel={t('job.backToJobs')}
        onAction={() => navigation.popTo('Tabs', {screen: 'MyJobs'})}
      />
    </ScrollContent>
  ) : (
    <QueryPlaceholder query={{error, refetch}} />
  );

  return (
    <Screen variant="detail">
      {job && !isUnassigned ? (
        <JobRunContent job={job} onRefresh={refetch} />
      ) : (
        <>
          <ScreenHeader title={job?.title ?? t('job.header')} />
          {placeholder}
        </>
      )}
    </Screen>
  );
};

export default JobRunScreen;
