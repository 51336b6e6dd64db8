import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import Text from '@components/base/Text';
import Card from '@components/layout/Card';
import ListRow from '@components/lists/ListRow';
import {formatDuration} from '@utils/formatQuantity';
import ShiftBadge from './ShiftBadge';
import {useShiftFormat} from './useShiftFormat';

const ShiftRow = ({shift}) => {
  const {t} = useTranslation('shifts');
  const navigation = useNavigation();
  const {formatShiftDay, formatShiftRange} = useShiftFormat();
  const {id, startedAt, endedAt, minutes, periodMinutes, flags} = shift;
  const details = [
    formatShiftRange(startedAt, endedAt),
    ...flags.map(flag => t(`badge.${flag}`).toLowerCase()),
  ];
  const lines = [
    details.join(' · '),
    periodMinutes !== minutes &&
      t('shift.partOfShift', {duration: formatDuration(minutes)}),
  ];

  return (
    <ListRow
      label={formatShiftDay(startedAt)}
      description={
        <Text
          color={flags.includes('auto_closed') ? 'flagText' : 'textSecondary'}>
          {lines.filter(Boolean).join('\n')}
        </Text>
      }
      value={endedAt && formatDuration(periodMinutes)}
      trailing={!endedAt && <ShiftBadge state="on_shift" />}
      onPress={() => navigation.navigate('ShiftDetail', {shiftId: id})}
    />
  );
};

/**
 * Each row shows the minutes that fall in the period, so the rows add up to its total.
 *
 * @param {{shifts: import('@api/schema').PeriodShift[]}} props
 */
const ShiftRows = ({shifts}) => (
  <Card isDivided>
    {shifts.map(shift => (
      <ShiftRow key={shift.id} shift={shift} />
    ))}
  </Card>
);

export default ShiftRows;
