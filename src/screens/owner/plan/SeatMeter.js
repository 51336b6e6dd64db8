import {useTranslation} from 'react-i18next';
import Text from '@components/base/Text';
import ProgressBar from '@components/display/ProgressBar';
import Row from '@components/layout/Row';
import {countUsedSeats, hasFreeSeat} from '@domain/seats';
import {createStyles} from '@theme/index';

/** Larger limits are drawn as one continuous bar. */
const MAX_SEGMENT_COUNT = 10;

/** @param {{plan: import('@api/schema').Plan}} props */
const SeatMeter = ({plan}) => {
  const styles = useStyles();
  const {t} = useTranslation('plan');
  const {seatLimit} = plan.limits;
  const {activeStaffCount, openInviteCount} = plan.usage;
  const usedCount = countUsedSeats(plan);
  const label = t('seats.usage', {usedCount, seatLimit});

  return (
    <>
      <Row style={styles.labels}>
        <Text variant="subheading">{label}</Text>
        <Text color="textSecondary">
          {t('seats.active', {count: activeStaffCount})}
          {openInviteCount > 0 &&
            ` · ${t('seats.invited', {count: openInviteCount})}`}
        </Text>
      </Row>
      <ProgressBar
        label={label}
        value={usedCount / seatLimit}
        segmentCount={seatLimit <= MAX_SEGMENT_COUNT ? seatLimit : 1}
        color={hasFreeSeat(plan) ? 'primaryText' : 'warningAccent'}
      />
    </>
  );
};

const useStyles = createStyles(() => ({
  labels: {flexWrap: 'wrap', justifyContent: 'space-between', rowGap: 0},
}));

export default SeatMeter;
