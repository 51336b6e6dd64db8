import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Text from '@components/base/Text';
import Card from '@components/layout/Card';
import Divider from '@components/layout/Divider';
import Row from '@components/layout/Row';
import ValueRow from '@components/lists/ValueRow';
import {countMinutes} from '@domain/businessTime';
import {useNow} from '@hooks/useNow';
import {createStyles} from '@theme/index';
import {formatDuration} from '@utils/formatQuantity';
import ShiftBadge from '../hours/ShiftBadge';
import {useShiftFormat} from '../hours/useShiftFormat';

/** @param {{shift: import('@api/schema').ShiftDetail}} props */
const SummaryCard = ({shift}) => {
  const styles = useStyles();
  const {t} = useTranslation('shifts');
  const now = useNow(15_000);
  const {formatShiftDay, formatShiftDateTime} = useShiftFormat();
  const {startedAt, endedAt, minutes, flags} = shift;
  const states = endedAt ? flags : ['on_shift', ...flags];

  return (
    <Card>
      <View>
        <Text variant="caption" color="textSecondary">
          {formatShiftDay(startedAt)}
        </Text>
        <Text variant="title">
          {formatDuration(minutes ?? countMinutes(startedAt, now))}
        </Text>
      </View>
      {states.length > 0 && (
        <Row style={styles.badges}>
          {states.map(state => (
            <ShiftBadge key={state} state={state} />
          ))}
        </Row>
      )}
      <Divider />
      <Row>
        <ValueRow
          isStacked
          label={t('shift.start')}
          value={formatShiftDateTime(startedAt)}
        />
        <ValueRow
          isStacked
          label={t('shift.end')}
          value={endedAt ? formatShiftDateTime(endedAt) : t('detail.notEnded')}
        />
      </Row>
    </Card>
  );
};

const useStyles = createStyles(({spacing}) => ({
  badges: {flexWrap: 'wrap', marginBottom: spacing.xs},
}));

export default SummaryCard;
