import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {getErrorMessage} from '@api/errorMessages';
import Icon from '@components/base/Icon';
import Text from '@components/base/Text';
import Button from '@components/buttons/Button';
import ButtonRow from '@components/buttons/ButtonRow';
import ProgressBar from '@components/display/ProgressBar';
import Card from '@components/layout/Card';
import Row from '@components/layout/Row';
import MediaThumbnail from '@components/media/MediaThumbnail';
import {EntryType} from '@domain/queueEntries';
import {useIsConnected} from '@hooks/useIsConnected';
import {useNow} from '@hooks/useNow';
import {useServices} from '@providers/ServicesProvider';
import {createStyles} from '@theme/index';
import {formatDayAndTime} from '@utils/formatDate';
import {formatClipDuration} from '@utils/formatQuantity';

const THUMBNAIL_SIZE = 56;

const ICONS = {
  [EntryType.shiftStart]: 'clock-start',
  [EntryType.shiftEnd]: 'clock-end',
  [EntryType.ping]: 'map-marker-path',
  [EntryType.jobStart]: 'play-circle-outline',
  [EntryType.jobCompletion]: 'check-circle-outline',
  [EntryType.jobBlocker]: 'hand-back-right-outline',
  [EntryType.mediaDeletion]: 'trash-can-outline',
  [EntryType.jobCreation]: 'clipboard-plus-outline',
  [EntryType.jobUpdate]: 'clipboard-edit-outline',
  [EntryType.customerCreation]: 'account-plus-outline',
  [EntryType.customerUpdate]: 'account-edit-outline',
};

const formatRejection = ({error, payload}, t) => {
  const isUnassigned = error.code === 'not_found' && payload.jobId;
  return t(`rejections.${isUnassigned ? 'job_unassigned' : error.code}`, {
    defaultValue: getErrorMessage(error),
  });
};

const WaitingStatus = ({entry}) => {
  const {t} = useTranslation('uploads');
  const isConnected = useIsConnected();
  const now = useNow(1000);
  const delayS = (entry.nextAttemptAtMs - Math.max(now, Date.now())) / 1000;

  const formatStatus = () => {
    if (entry.status === 'sending') {
      return entry.type === EntryType.mediaUpload
        ? t('status.uploading', {percent: Math.round(entry.progress * 100)})
        : t('status.sending');
    }
    if (!isConnected) {
      return t('status.offline');
    }
    return delayS > 0
      ? t('status.nextAttempt', {delay: formatClipDuration(delayS)})
      : t('status.queued');
  };

  return (
    <Text
      variant="value"
      color={entry.status === 'sending' ? 'primaryText' : 'warningText'}>
      {formatStatus()}
    </Text>
  );
};

/** @param {{group: import('./entryGroups').EntryGroup, onRetry: () => void, onDiscard: () => void}} props */
const EntryCard = ({group: {entry, entryIds}, onRetry, onDiscard}) => {
  const styles = useStyles();
  const {t} = useTranslation('uploads');
  const {files} = useServices();
  const {type, status, payload} = entry;
  const isUpload = type === EntryType.mediaUpload;
  const title = isUpload
    ? t(`media.${payload.phase}.${payload.kind}`)
    : t(`types.${type}`, {count: entryIds.length});
  const time = formatDayAndTime(payload.capturedAt ?? entry.createdAt);

  return (
    <Card style={styles.card}>
      <Row gap="md">
        {isUpload ? (
          <MediaThumbnail
            mediaId={entry.id}
            kind={payload.kind}
            uri={payload.kind === 'photo' ? files.getUri(payload.path) : null}
            size={THUMBNAIL_SIZE}
          />
        ) : (
          <View style={styles.iconTile}>
            <Icon name={ICONS[type]} size={26} color="primaryText" />
          </View>
        )}
        <View style={styles.texts}>
          <Text variant="subheading">{title}</Text>
          <Text color="textSecondary" numberOfLines={2}>
            {[entry.label, time].filter(Boolean).join(' · ')}
          </Text>
          {status !== 'rejected' && <WaitingStatus entry={entry} />}
        </View>
      </Row>
      {isUpload && status === 'sending' && (
        <ProgressBar label={title} value={entry.progress} />
      )}
      {status === 'rejected' && (
        <>
          <Text variant="value" color="dangerText">
            {formatRejection(entry, t)}
          </Text>
          <ButtonRow>
            <Button
              isCompact
              variant="text"
              label={t('discard.action')}
              onPress={onDiscard}
            />
            <Button
              isCompact
              variant="outline"
              icon="refresh"
              label={t('common:actions.retry')}
              onPress={onRetry}
            />
          </ButtonRow>
        </>
      )}
    </Card>
  );
};

const useStyles = createStyles(({colors, radii, spacing}) => ({
  card: {paddingHorizontal: spacing.md, paddingVertical: spacing.md},
  iconTile: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.thumbnail,
    backgroundColor: colors.primaryTint,
  },
  texts: {flex: 1},
}));

export default EntryCard;
