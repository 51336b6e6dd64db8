import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import IconButton from '@components/buttons/IconButton';
import Banner from '@components/feedback/Banner';
import Card from '@components/layout/Card';
import Screen from '@components/layout/Screen';
import ScreenHeader from '@components/layout/ScreenHeader';
import ScrollContent from '@components/layout/ScrollContent';
import ListRow from '@components/lists/ListRow';
import {findCurrentBlocker} from '@domain/jobTimeline';
import {useJobRecord} from '@hooks/useOwnerRecords';
import OfflineBanner from '@screens/shared/OfflineBanner';
import RecordPlaceholder from '@screens/shared/RecordPlaceholder';
import {formatDateTime} from '@utils/formatDate';
import {getFirstName} from '@utils/formatPerson';
import JobActions from './jobDetail/JobActions';
import ProofCard from './jobDetail/ProofCard';
import SummaryCard from './jobDetail/SummaryCard';
import TimelineCard from './jobDetail/TimelineCard';
import NotesCard from './records/NotesCard';
import PendingBanner from './records/PendingBanner';

const JobDetailScreen = ({navigation, route}) => {
  const {t} = useTranslation('jobs');
  const {record: job, ...request} = useJobRecord(route.params.jobId);
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  if (!job) {
    return (
      <RecordPlaceholder
        title={t('detail.title')}
        variant="detail"
        {...request}
      />
    );
  }
  const blocker = findCurrentBlocker(job);

  return (
    <Screen variant="detail">
      <ScreenHeader title={t('detail.title')}>
        <IconButton
          icon="dots-horizontal"
          label={t('common:actions.more')}
          onPress={() => setIsMenuOpen(true)}
        />
      </ScreenHeader>
      <OfflineBanner />
      <ScrollContent onRefresh={request.refetch}>
        {job.isPending && <PendingBanner />}
        {blocker && (
          <Banner
            tone="flag"
            icon="hand-back-left-outline"
            title={t('detail.blocker', {
              name: getFirstName(blocker.actorName),
              reason: t(`run:blocker.reasons.${blocker.details.reason}`),
            })}
            message={blocker.details.note ?? t('detail.noBlockerNote')}
          />
        )}
        <SummaryCard job={job} />
        <ProofCard job={job} />
        <NotesCard
          title={t('detail.completionNote')}
          text={job.completionNote}
        />
        <TimelineCard job={job} />
        <Card isDivided>
          <ListRow
            icon="account-outline"
            label={t('fields.customer')}
            description={job.customerName}
            onPress={() =>
              navigation.navigate('CustomerDetail', {
                customerId: job.customerId,
              })
            }
          />
          <ListRow
            icon="map-marker-outline"
            label={t('fields.site')}
            description={job.siteAddress}
          />
          <ListRow
            icon="calendar-outline"
            label={t('fields.scheduledAt')}
            description={formatDateTime(job.scheduledAt)}
          />
        </Card>
        <NotesCard title={t('fields.notes')} text={job.notes} />
      </ScrollContent>
      <JobActions
        job={job}
        isMenuOpen={isMenuOpen}
        onCloseMenu={() => setIsMenuOpen(false)}
      />
    </Screen>
  );
};

export default JobDetailScreen;
