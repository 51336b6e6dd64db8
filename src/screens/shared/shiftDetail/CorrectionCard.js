import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Text from '@components/base/Text';
import Card from '@components/layout/Card';
import Divider from '@components/layout/Divider';
import Row from '@components/layout/Row';
import SectionHeading from '@components/layout/SectionHeading';
import ValueRow from '@components/lists/ValueRow';
import {countMinutes} from '@domain/businessTime';
import {formatDuration} from '@utils/formatQuantity';
import {useShiftFormat} from '../hours/useShiftFormat';

/** @param {{correction: import('@api/schema').ShiftCorrection}} props */
const CorrectionCard = ({correction}) => {
  const {t} = useTranslation('shifts');
  const {formatShiftDay, formatShiftDateTime, formatShiftRange} =
    useShiftFormat();
  const {oldStartedAt, oldEndedAt, newStartedAt, newEndedAt} = correction;
  const hasDayChanged =
    oldStartedAt &&
    formatShiftDay(oldStartedAt) !== formatShiftDay(newStartedAt);

  const formatTimes = (startedAt, endedAt) =>
    [
      hasDayChanged && formatShiftDay(startedAt),
      formatShiftRange(startedAt, endedAt),
      endedAt && formatDuration(countMinutes(startedAt, endedAt)),
    ]
      .filter(Boolean)
      .join('\n');

  return (
    <Card>
      <View>
        <SectionHeading
          title={t(
            oldStartedAt ? 'correction.correctedBy' : 'correction.addedBy',
            {name: correction.correctedByName},
          )}
        />
        <Text color="textSecondary">
          {formatShiftDateTime(correction.createdAt)}
        </Text>
      </View>
      <Text>{correction.reason}</Text>
      <Divider />
      <Row>
        <ValueRow
          isStacked
          label={t('correction.oldTimes')}
          value={
            oldStartedAt
              ? formatTimes(oldStartedAt, oldEndedAt)
              : t('correction.notRecorded')
          }
          valueColor="textSecondary"
        />
        <ValueRow
          isStacked
          label={t('correction.newTimes')}
          value={formatTimes(newStartedAt, newEndedAt)}
        />
      </Row>
    </Card>
  );
};

export default CorrectionCard;
