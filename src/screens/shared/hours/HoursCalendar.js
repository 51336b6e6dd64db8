import {getISODay} from 'date-fns/getISODay';
import {parseISO} from 'date-fns/parseISO';
import {View} from 'react-native';
import Text from '@components/base/Text';
import Row from '@components/layout/Row';
import {createStyles} from '@theme/index';
import {formatDay, formatWeekdayInitial} from '@utils/formatDate';
import {formatDecimal, formatDuration} from '@utils/formatQuantity';

const COLUMN_INDEXES = [0, 1, 2, 3, 4, 5, 6];

/** Rows of 7 cells; a cell outside the period is undefined. */
const groupByWeek = (days, weekStart) => {
  const blankCount = (getISODay(parseISO(days[0].date)) - weekStart + 7) % 7;
  return Array.from(
    {length: Math.ceil((blankCount + days.length) / 7)},
    (_, rowIndex) =>
      COLUMN_INDEXES.map(index => days[rowIndex * 7 + index - blankCount]),
  );
};

const DayCell = ({day: {date, minutes}}) => {
  const styles = useStyles();

  return (
    <View
      accessible
      role="img"
      aria-label={`${formatDay(date)}: ${formatDuration(minutes)}`}
      style={[styles.column, styles.day, minutes > 0 && styles.workedDay]}>
      <Text
        variant="footnote"
        color="textSecondary"
        maxFontSizeMultiplier={1.2}>
        {parseISO(date).getDate()}
      </Text>
      <Text
        variant="caption"
        color={minutes > 0 ? 'primaryText' : 'textSecondary'}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.1}>
        {minutes > 0 ? formatDecimal(minutes / 60) : '–'}
      </Text>
    </View>
  );
};

/**
 * Decimal hours for each day of a period that is too long for a bar chart.
 *
 * @param {{days: import('@api/schema').DayHours[], weekStart: number}} props At least 14 days; `weekStart` is an ISO 8601 weekday.
 */
const HoursCalendar = ({days, weekStart}) => {
  const styles = useStyles();
  const weeks = groupByWeek(days, weekStart);

  return (
    <View style={styles.calendar}>
      <Row aria-hidden gap="xs">
        {weeks[1].map(({date}) => (
          <Text
            key={date}
            variant="caption"
            color="textSecondary"
            align="center"
            style={styles.column}>
            {formatWeekdayInitial(date)}
          </Text>
        ))}
      </Row>
      {weeks.map((week, rowIndex) => (
        <Row key={rowIndex} gap="xs">
          {week.map((day, index) =>
            day ? (
              <DayCell key={index} day={day} />
            ) : (
              <View key={index} style={styles.column} />
            ),
          )}
        </Row>
      ))}
    </View>
  );
};

const useStyles = createStyles(({colors, radii, spacing}) => ({
  calendar: {gap: spacing.xs},
  column: {flex: 1},
  day: {
    alignItems: 'center',
    paddingVertical: spacing.xs,
    borderRadius: radii.thumbnail,
  },
  workedDay: {backgroundColor: colors.primaryTint},
}));

export default HoursCalendar;
