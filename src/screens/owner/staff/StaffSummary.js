import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Banner from '@components/feedback/Banner';
import Card from '@components/layout/Card';
import ListRow from '@components/lists/ListRow';
import {countUsedSeats, hasFreeSeat} from '@domain/seats';
import PlanExpiryBanner from '@screens/owner/plan/PlanExpiryBanner';
import SeatMeter from '@screens/owner/plan/SeatMeter';
import {createStyles} from '@theme/index';
import {formatDuration} from '@utils/formatQuantity';

const SeatBanner = ({plan}) => {
  const {t} = useTranslation('staff');
  const navigation = useNavigation();
  const isOverLimit = countUsedSeats(plan) > plan.limits.seatLimit;
  // An expired plan's own banner already leads to the Plan screen.
  const hasUpgrade = plan.tier !== 'business' && !plan.isExpired;

  return (
    <Banner
      tone={isOverLimit ? 'warning' : 'info'}
      icon="account-group-outline"
      message={t(isOverLimit ? 'seats.overLimit' : 'seats.full')}
      actionLabel={t('common:actions.upgrade')}
      onAction={hasUpgrade ? () => navigation.navigate('Plan') : undefined}
    />
  );
};

/** @param {{plan?: import('@api/schema').Plan, hours?: {totalMinutes: number}, hasStaff: boolean}} props */
const StaffSummary = ({plan, hours, hasStaff}) => {
  const styles = useStyles();
  const {t} = useTranslation('staff');
  const navigation = useNavigation();

  return (
    <>
      <PlanExpiryBanner />
      <Card isDivided style={styles.card}>
        {plan && (
          <View style={styles.meter}>
            <SeatMeter plan={plan} />
          </View>
        )}
        {hasStaff && (
          <ListRow
            icon="clock-outline"
            label={t('teamHours')}
            value={hours && formatDuration(hours.totalMinutes)}
            onPress={() => navigation.navigate('TeamHours')}
          />
        )}
      </Card>
      {plan && !hasFreeSeat(plan) && <SeatBanner plan={plan} />}
    </>
  );
};

const useStyles = createStyles(({colors, spacing}) => ({
  card: {
    paddingVertical: 0,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.screen,
  },
  meter: {gap: spacing.sm, paddingTop: spacing.md, paddingBottom: spacing.lg},
}));

export default StaffSummary;
