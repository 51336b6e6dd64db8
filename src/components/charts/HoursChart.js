import {View} from 'react-native';
import Text from '@components/base/Text';
import {createStyles} from '@theme/index';
import {formatDay, formatWeekdayInitial} from '@utils/formatDate';
import {formatDecimal, formatDuration} from '@utils/formatQuantity';

const MAX_BAR_HEIGHT = 94;
const MIN_BAR_HEIGHT = 4;
// A week of short days must not look like a week of full ones.
const MIN_SCALE_MINUTES = 8 * 60;

/**
 * One bar for each day, labelled in decimal hours.
 *
 * @param {{days: Array<{date: string, minutes: number}>}} props `date` is `YYYY-MM-DD`.
 */
const HoursChart = ({days}) => {
  const styles = useStyles();
  const scaleMinutes = Math.max(
    MIN_SCALE_MINUTES,
    ...days.map(day => day.minutes),
  );

  return (
    <View style={styles.chart}>
      {days.map(({date, minutes}) => (
        <View
          key={date}
          accessible
          role="img"
          aria-label={`${formatDay(date)}: ${formatDuration(minutes)}`}
          style={styles.day}>
          {minutes > 0 && (
            <Text
              variant="caption"
              color="textSecondary"
              maxFontSizeMultiplier={1.3}>
              {formatDecimal(minutes / 60)}
            </Text>
          )}
          <View
            style={[
              styles.bar,
              minutes === 0 && styles.emptyBar,
              {height: (minutes / scaleMinutes) * MAX_BAR_HEIGHT},
            ]}
          />
          <Text variant="caption" color="textSecondary">
            {formatWeekdayInitial(date)}
          </Text>
        </View>
      ))}
    </View>
  );
};

const useStyles = createStyles(({colors}) => ({
  chart: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    minHeight: MAX_BAR_HEIGHT + 40,
  },
  day: {width: '11%', alignItems: 'center', gap: 2},
  bar: {
    alignSelf: 'stretch',
    minHeight: MIN_BAR_HEIGHT,
    borderRadius: 6,
    backgroundColor: colors.primaryText,
  },
  emptyBar: {backgroundColor: colors.track},
}));

export default HoursChart;
