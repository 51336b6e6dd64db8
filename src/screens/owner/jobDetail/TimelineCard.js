import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Text from '@components/base/Text';
import Card from '@components/layout/Card';
import {buildTimeline} from '@domain/jobTimeline';
import {createStyles} from '@theme/index';
import {formatRelativeDay, formatTime} from '@utils/formatDate';
import {describeEntry} from './describeEntry';

const DOT_SIZE = 10;
const WARNING_KINDS = [
  'blocker_reported',
  'media_deleted',
  'integrity_failed',
  'cancelled',
];

const TimelineRow = ({entry, isLast}) => {
  const styles = useStyles();
  const {t} = useTranslation('jobs');
  const {title, lines} = describeEntry(entry, t);

  return (
    <View accessible role="listitem" style={styles.row}>
      {!isLast && <View style={styles.line} />}
      <View
        style={[
          styles.dot,
          WARNING_KINDS.includes(entry.kind) && styles.warningDot,
        ]}
      />
      <View style={styles.texts}>
        <Text variant="value">{title}</Text>
        {lines.map(line => (
          <Text key={line} color="textSecondary">
            {line}
          </Text>
        ))}
      </View>
      <Text color="textSecondary">{formatTime(entry.occurredAt)}</Text>
    </View>
  );
};

const groupEntriesByDay = entries => {
  const entriesByDay = new Map();
  entries.forEach(entry => {
    const day = formatRelativeDay(entry.occurredAt);
    entriesByDay.set(day, [...(entriesByDay.get(day) ?? []), entry]);
  });
  return [...entriesByDay];
};

/** @param {{job: import('@api/schema').JobDetail}} props */
const TimelineCard = ({job}) => {
  const styles = useStyles();
  const {t} = useTranslation('jobs');
  const days = groupEntriesByDay(buildTimeline(job));

  return days.length === 0 ? null : (
    <Card style={styles.card}>
      <Text role="heading" variant="label">
        {t('timeline.title')}
      </Text>
      {days.map(([day, entries]) => (
        <View key={day}>
          <Text variant="caption" color="textSecondary" style={styles.day}>
            {day}
          </Text>
          <View role="list">
            {entries.map((entry, index) => (
              <TimelineRow
                key={entry.id}
                entry={entry}
                isLast={index === entries.length - 1}
              />
            ))}
          </View>
        </View>
      ))}
    </Card>
  );
};

const useStyles = createStyles(({colors, spacing}) => ({
  card: {gap: spacing.xs, paddingBottom: spacing.xs},
  day: {marginTop: 2, marginBottom: 6},
  row: {flexDirection: 'row', gap: 10, paddingBottom: 10},
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    marginTop: 5,
    borderRadius: DOT_SIZE / 2,
    backgroundColor: colors.primaryText,
  },
  warningDot: {backgroundColor: colors.dangerText},
  line: {
    position: 'absolute',
    top: DOT_SIZE,
    bottom: -5,
    left: DOT_SIZE / 2 - 1,
    width: 2,
    backgroundColor: colors.border,
  },
  texts: {flex: 1},
}));

export default TimelineCard;
