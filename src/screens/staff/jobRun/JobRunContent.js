import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import Text from '@components/base/Text';
import Button from '@components/buttons/Button';
import IconButton from '@components/buttons/IconButton';
import Banner from '@components/feedback/Banner';
import Card from '@components/layout/Card';
import Footer from '@components/layout/Footer';
import ScreenHeader from '@components/layout/ScreenHeader';
import ScrollContent from '@components/layout/ScrollContent';
import MediaGallery from '@components/media/MediaGallery';
import ActionSheet from '@components/sheets/ActionSheet';
import ConfirmationSheet from '@components/sheets/ConfirmationSheet';
import {getNextStep, isJobOpen} from '@domain/jobRun';
import {useFieldActions} from '@hooks/useFieldActions';
import {useProfile} from '@hooks/useProfile';
import {useShiftStart} from '@hooks/useShiftStart';
import {selectOpenShift} from '@redux/trackingSlice';
import OfflineBanner from '@screens/shared/OfflineBanner';
import RunMediaSheets from '../runMedia/RunMediaSheets';
import {useRunMedia} from '../runMedia/useRunMedia';
import BlockerSheet from './BlockerSheet';
import ClosedJobSummary from './ClosedJobSummary';
import CompletionSheet from './CompletionSheet';
import SiteCard from './SiteCard';
import StepsCard from './StepsCard';

/** @param {{job: import('@domain/jobRun').RunJob, onRefresh: () => unknown}} props */
const JobRunContent = ({job, onRefresh}) => {
  const {t} = useTranslation('run');
  const navigation = useNavigation();
  const {business} = useProfile();
  const shift = useSelector(selectOpenShift);
  const {startJob} = useFieldActions();
  const {requestShiftStart} = useShiftStart();
  const runMedia = useRunMedia(job);
  const [openSheetName, setOpenSheetName] = useState(null);
  const [isDeletionRequested, setIsDeletionRequested] = useState(false);

  const isOpen = isJobOpen(job);
  const hasDeletableMedia = runMedia.items.some(runMedia.canDelete);
  const isDeleting = isDeletionRequested && hasDeletableMedia;
  if (isDeletionRequested && !hasDeletableMedia) {
    setIsDeletionRequested(false);
  }

  const closeSheet = () => setOpenSheetName(null);
  const getSheetProps = name => ({
    isOpen: isOpen && openSheetName === name,
    onClose: closeSheet,
  });

  const handleStartWithShift = () => {
    closeSheet();
    requestShiftStart(job);
  };

  return (
    <>
      <ScreenHeader title={job.title}>
        {isOpen && (
          <IconButton
            icon="dots-horizontal"
            label={t('common:actions.more')}
            onPress={() => setOpenSheetName('actions')}
          />
        )}
      </ScreenHeader>
      <OfflineBanner />
      <ScrollContent onRefresh={onRefresh}>
        {!isOpen && <ClosedJobSummary job={job} />}
        {job.rejectedCount > 0 && (
          <Banner
            tone="warning"
            message={t('job.rejected', {count: job.rejectedCount})}
            actionLabel={t('job.review')}
            onAction={() => navigation.navigate('Uploads')}
          />
        )}
        <SiteCard job={job} />
        {isOpen && (
          <StepsCard
            job={job}
            runMedia={runMedia}
            isDeleting={isDeleting}
            onStart={() => (shift ? startJob(job) : setOpenSheetName('shift'))}
            onCapture={phase =>
              navigation.navigate('Camera', {jobId: job.id, phase})
            }
          />
        )}
        {!isOpen && runMedia.items.length > 0 && (
          <Card>
            <MediaGallery
              media={runMedia.items}
              onPressItem={runMedia.openMedia}
            />
          </Card>
        )}
      </ScrollContent>
      {isDeleting && (
        <Footer>
          <Text color="textSecondary" align="center">
            {t('deletion.hint')}
          </Text>
          <Button
            variant="outline"
            label={t('common:actions.done')}
            onPress={() => setIsDeletionRequested(false)}
          />
        </Footer>
      )}
      {isOpen && !isDeleting && (
        <Footer>
          <Button
            label={t('steps.complete')}
            isDisabled={getNextStep(job) !== 'complete'}
            onPress={() => setOpenSheetName('completion')}
          />
        </Footer>
      )}
      {!isOpen && (
        <Footer>
          <Button
            variant="outline"
            label={t('common:actions.done')}
            onPress={navigation.goBack}
          />
        </Footer>
      )}

      <ActionSheet
        {...getSheetProps('actions')}
        title={job.title}
        actions={[
          {
            label: t('blocker.title'),
            description: t('blocker.description'),
            icon: 'hand-back-right-outline',
            onPress: () => setOpenSheetName('blocker'),
          },
          hasDeletableMedia && {
            label: t('deletion.action'),
            icon: 'trash-can-outline',
            isDestructive: true,
            onPress: () => setIsDeletionRequested(true),
          },
        ]}
      />
      <ConfirmationSheet
        {...getSheetProps('shift')}
        title={t('shift.promptTitle')}
        message={t('shift.promptMessage', {business: business.name})}
        confirmLabel={t('shift.promptConfirm')}
        onConfirm={handleStartWithShift}
      />
      <CompletionSheet {...getSheetProps('completion')} job={job} />
      <BlockerSheet {...getSheetProps('blocker')} job={job} />
      <RunMediaSheets job={job} runMedia={runMedia} />
    </>
  );
};

export default JobRunContent;
