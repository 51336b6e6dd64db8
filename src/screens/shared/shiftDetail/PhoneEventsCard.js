import {useTranslation} from 'react-i18next';
import Text from '@components/base/Text';
import Card from '@components/layout/Card';
import Row from '@components/layout/Row';
import SectionHeading from '@components/layout/SectionHeading';
import ValueRow from '@components/lists/ValueRow';
import {countMinutes} from '@domain/businessTime';
import {useShiftFormat} from '../hours/useShiftFormat';

/**
 * Both times of each event that arrived late or differs from the time that counts.
 *
 * @param {{shift: import('@api/schema').ShiftDetail}} props
 */
const PhoneEventsCard = ({shift}) => {
  const {t} = useTranslation('shifts');
  const {formatShiftDateTime} = useShiftFormat();
  const isUncorrected = shift.corrections.length === 0;
  const entries = [
    {name: 'start', event: shift.startEvent, countedAt: shift.startedAt},
    {name: 'end', event: shift.endEvent, countedAt: shift.endedAt},
  ].filter(
    ({event, countedAt}) =>
      event &&
      (event.isLate ||
        (isUncorrected &&
          Math.abs(countMinutes(countedAt, event.occurredAt)) > 1)),
  );

  if (entries.length === 0) {
    return null;
  }
  return (
    <Card>
      <SectionHeading title={t('events.title')} />
      {entries.map(({name, event}) => (
        <Row key={name}>
          <ValueRow
            isStacked
            label={t(`events.${name}`)}
            value={formatShiftDateTime(event.occurredAt)}
          />
          <ValueRow
            isStacked
            label={t('events.received')}
            value={formatShiftDateTime(event.receivedAt)}
          />
        </Row>
      ))}
      {shift.flags.includes('received_late') && (
        <Text color="textSecondary">{t('events.lateExplanation')}</Text>
      )}
    </Card>
  );
};

export default PhoneEventsCard;
