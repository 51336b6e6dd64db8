import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Text from '@components/base/Text';
import IconButton from '@components/buttons/IconButton';
import HoursChart from '@components/charts/HoursChart';
import Skeleton from '@components/feedback/Skeleton';
import Card from '@components/layout/Card';
import Row from '@components/layout/Row';
import {useProfile} from '@hooks/useProfile';
import {createStyles} from '@theme/index';
import {formatDateRange} from '@utils/formatDate';
import {formatDuration} from '@utils/formatQuantity';
import HoursCalendar from './HoursCalendar';
import OpenShiftNote from './OpenShiftNote';

const CHART_HEIGHT = 134;

const formatPeriod = ({startDate, endDate, today}) => {
  const range = formatDateRange(startDate, endDate);
  const year = endDate.slice(0, 4);
  return today.startsWith(year) ? range : `${range} ${year}`;
};

/**
 * A period's total and days, with buttons that move the period.
 *
 * @param {object} props
 * @param {import('@api/schema').HoursSummary} [props.hours] Undefined while loading or after an error.
 * @param {boolean} props.isLoading
 * @param {import('@api/shifts').HoursRange} props.range
 * @param {(range: import('@api/shifts').HoursRange) => void} props.onChangeRange
 * @param {string} [props.openShiftStartedAt]
 */
const HoursCard = ({
  hours,
  isLoading,
  range,
  onChangeRange,
  openShiftStartedAt,
}) => {
  const styles = useStyles();
  const {t} = useTranslation('shifts');
  const {weekStart} = useProfile().business;
  const unit = range.period === 'month' ? 'month' : 'week';
  const moveRange = step =>
    onChangeRange({...range, offset: range.offset + step});

  return (
    <Card>
      <Row style={styles.heading}>
        <IconButton
          icon="chevron-left"
          label={t(`hours.previous.${unit}`)}
          onPress={() => moveRange(1)}
        />
        <View style={styles.total}>
          {isLoading ? (
            <Skeleton width={150} height={48} />
          ) : (
            <>
              <Text variant="caption" color="textSecondary" align="center">
                {hours ? formatPeriod(hours) : t('hours.unavailable')}
              </Text>
              <Text variant="title" align="center" testID="total-hours">
                {hours ? formatDuration(hours.totalMinutes) : '–'}
              </Text>
            </>
          )}
        </View>
        <IconButton
          icon="chevron-right"
          label={t(`hours.next.${unit}`)}
          isDisabled={range.offset === 0}
          onPress={() => moveRange(-1)}
        />
      </Row>
      {openShiftStartedAt && (
        <View style={styles.openShift}>
          <OpenShiftNote startedAt={openShiftStartedAt} align="center" />
        </View>
      )}
      {isLoading && <Skeleton width="100%" height={CHART_HEIGHT} />}
      {hours &&
        (range.period === 'week' ? (
          <HoursChart days={hours.days} />
        ) : (
          <HoursCalendar days={hours.days} weekStart={weekStart} />
        ))}
    </Card>
  );
};

const useStyles = createStyles(({spacing}) => ({
  heading: {minHeight: 52, marginHorizontal: -10},
  total: {flex: 1, alignItems: 'center'},
  openShift: {marginTop: -spacing.sm},
}));

export default HoursCard;
