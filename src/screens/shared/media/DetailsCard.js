import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import Touchable from '@components/base/Touchable';
import Card from '@components/layout/Card';
import ValueRow from '@components/lists/ValueRow';
import {formatStampPosition} from '@domain/stampText';
import {createStyles, TOUCH_TARGET_SIZE} from '@theme/index';
import {formatDateTime, formatTimestamp} from '@utils/formatDate';
import {formatClipDuration, formatDistance} from '@utils/formatQuantity';

const MAX_PROMPT_UPLOAD_DELAY_MS = 15 * 60 * 1000;

const abbreviateHash = hash =>
  `${hash.slice(0, 4)} ${hash.slice(4, 8)} … ${hash.slice(-4)}`;

const groupHash = hash => hash.match(/.{1,8}/g).join(' ');

const isUploadDelayed = ({capturedAt, receivedAt}) =>
  Math.abs(Date.parse(receivedAt) - Date.parse(capturedAt)) >
  MAX_PROMPT_UPLOAD_DELAY_MS;

/** @param {{item: import('@api/schema').Media}} props */
const DetailsCard = ({item}) => {
  const styles = useStyles();
  const {t} = useTranslation('media', {keyPrefix: 'details'});
  const [isHashExpanded, setIsHashExpanded] = useState(false);

  const valuesByKey = {
    takenBy: item.takenByName,
    time: formatTimestamp(item.capturedAt),
    receivedAt: isUploadDelayed(item) && formatDateTime(item.receivedAt),
    duration: item.durationS && formatClipDuration(item.durationS),
    address: item.address ?? t('addressUnavailable'),
    resolvedAddress: item.resolvedAddress,
    position: formatStampPosition(item),
    distance: formatDistance(item.distanceM),
  };

  return (
    <Card isDivided>
      {Object.entries(valuesByKey).map(
        ([key, value]) =>
          Boolean(value) && <ValueRow key={key} label={t(key)} value={value} />,
      )}
      {isHashExpanded ? (
        <ValueRow label={t('sha256')} value={groupHash(item.sha256)} />
      ) : (
        <Touchable
          aria-label={t('showHash')}
          onPress={() => setIsHashExpanded(true)}
          style={styles.hashButton}>
          <ValueRow label={t('sha256')} value={abbreviateHash(item.sha256)} />
        </Touchable>
      )}
    </Card>
  );
};

const useStyles = createStyles(() => ({
  hashButton: {
    justifyContent: 'center',
    minHeight: TOUCH_TARGET_SIZE,
    pointerEvents: 'box-only',
  },
}));

export default DetailsCard;
