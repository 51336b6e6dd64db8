import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {getErrorMessage} from '@api/errorMessages';
import Text from '@components/base/Text';
import Button from '@components/buttons/Button';
import EmptyState from '@components/feedback/EmptyState';
import Footer from '@components/layout/Footer';
import Screen from '@components/layout/Screen';
import ScreenHeader from '@components/layout/ScreenHeader';
import SectionHeading from '@components/layout/SectionHeading';
import PagedList from '@components/lists/PagedList';
import ConfirmationSheet from '@components/sheets/ConfirmationSheet';
import {isEntryWaiting} from '@domain/queueEntries';
import {useGetQueue} from '@hooks/useQueue';
import {useToast} from '@providers/ToastProvider';
import {selectQueueEntries} from '@redux/queueSlice';
import OfflineBanner from './OfflineBanner';
import EntryCard from './uploads/EntryCard';
import {groupEntries} from './uploads/entryGroups';

const buildSection = (heading, entries) =>
  entries.length > 0 ? [heading, ...groupEntries(entries)] : [];

const getRowType = row => (row.entry ? 'entry' : 'heading');

const UploadsScreen = ({navigation}) => {
  const {t} = useTranslation('uploads');
  const {showError} = useToast();
  const getQueue = useGetQueue();
  const entries = useSelector(selectQueueEntries);
  const [groupToDiscard, setGroupToDiscard] = useState(null);

  const waitingEntries = entries.filter(isEntryWaiting);
  const rows = [
    ...buildSection(
      {id: 'rejected', title: t('needsAttention')},
      entries.filter(({status}) => status === 'rejected'),
    ),
    ...buildSection(
      {id: 'waiting', title: t('waiting'), hint: t('waitingHint')},
      waitingEntries,
    ),
  ];

  const handleDiscard = () => {
    setGroupToDiscard(null);
    getQueue()
      .removeEntries(groupToDiscard.entryIds)
      .catch(error => showError(getErrorMessage(error)));
  };

  const renderRow = ({item: row}) =>
    row.entry ? (
      <EntryCard
        group={row}
        onRetry={() => getQueue().retryEntries(row.entryIds)}
        onDiscard={() => setGroupToDiscard(row)}
      />
    ) : (
      <>
        <SectionHeading title={row.title} />
        {row.hint && <Text color="textSecondary">{row.hint}</Text>}
      </>
    );

  return (
    <Screen variant="detail">
      <ScreenHeader title={t('title')} />
      <OfflineBanner />
      <PagedList
        items={rows}
        renderItem={renderRow}
        getItemType={getRowType}
        emptyState={
          <EmptyState
            illustration="uploads"
            title={t('allSent')}
            message={t('allSentMessage')}
            actionLabel={t('common:actions.done')}
            onAction={navigation.goBack}
          />
        }
      />
      {waitingEntries.length > 0 && (
        <Footer>
          <Button
            label={t('sendNow')}
            icon="cloud-upload-outline"
            onPress={() => getQueue().sendNow()}
          />
        </Footer>
      )}
      <ConfirmationSheet
        isDestructive
        isOpen={Boolean(groupToDiscard)}
        title={t('discard.title')}
        message={t(
          groupToDiscard?.entry.payload.path
            ? 'discard.mediaMessage'
            : 'discard.message',
        )}
        confirmLabel={t('discard.action')}
        onConfirm={handleDiscard}
        onClose={() => setGroupToDiscard(null)}
      />
    </Screen>
  );
};

export default UploadsScreen;
