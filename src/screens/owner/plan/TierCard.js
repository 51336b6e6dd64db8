import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {usePurchaseTierMutation} from '@api/plan';
import Icon from '@components/base/Icon';
import Text from '@components/base/Text';
import Button from '@components/buttons/Button';
import IconCircle from '@components/display/IconCircle';
import StatusBadge from '@components/display/StatusBadge';
import Banner from '@components/feedback/Banner';
import Card from '@components/layout/Card';
import Divider from '@components/layout/Divider';
import Row from '@components/layout/Row';
import {useProfile} from '@hooks/useProfile';
import {useToastedRequest} from '@hooks/useToastedRequest';
import {createStyles} from '@theme/index';

const DAYS_PER_YEAR = 365;

const TIER_ICONS = {
  basic: 'sprout-outline',
  professional: 'briefcase-outline',
  business: 'domain',
};

const describeHistory = (t, dayCount) => {
  if (dayCount === null) {
    return t('features.historyUnlimited');
  }
  return dayCount === DAYS_PER_YEAR
    ? t('features.historyYear')
    : t('features.historyDays', {dayCount});
};

const Feature = ({label, isIncluded = true}) => {
  const styles = useStyles();
  const {t} = useTranslation('plan');

  return (
    <Row
      accessible
      aria-label={
        isIncluded ? label : t('features.excluded', {feature: label})
      }>
      <Icon
        name={isIncluded ? 'check-circle' : 'minus-circle-outline'}
        size={18}
        color={isIncluded ? 'successText' : 'textSecondary'}
      />
      <Text
        variant={isIncluded ? 'value' : 'body'}
        color={isIncluded ? 'text' : 'textSecondary'}
        style={styles.fill}>
        {label}
      </Text>
    </Row>
  );
};

/** @param {{offer: import('@api/schema').TierOffer, plan: import('@api/schema').Plan}} props */
const TierCard = ({offer: {tier, limits}, plan}) => {
  const styles = useStyles();
  const {t} = useTranslation('plan');
  const {email} = useProfile().user;
  const [purchaseTier] = usePurchaseTierMutation();
  const name = t(`tiers.${tier}`);
  const isCurrent = tier === plan.tier;
  const isRequested = tier === plan.requestedTier;
  const isRenewal = tier === plan.subscribedTier && Boolean(plan.expiresAt);
  const isUpgrade = limits.seatLimit > plan.limits.seatLimit;

  const [handlePurchase, isPurchasing] = useToastedRequest(async () => {
    const {status} = await purchaseTier(tier).unwrap();
    return t(status === 'granted' ? 'purchase.granted' : 'purchase.sent', {
      tier: name,
    });
  });

  return (
    <Card
      role="group"
      aria-label={name}
      style={[styles.card, isCurrent && styles.current]}>
      <Row gap="md">
        <IconCircle
          icon={TIER_ICONS[tier]}
          fill="primaryTint"
          color="primaryText"
        />
        <View style={styles.fill}>
          <Row style={styles.title}>
            <Text role="heading" variant="heading">
              {name}
            </Text>
            {isRequested ? (
              <StatusBadge
                tone="pending"
                icon="clock-outline"
                label={t('purchase.requestedBadge')}
              />
            ) : (
              isCurrent && (
                <StatusBadge
                  tone="success"
                  icon="check"
                  label={t('current.badge')}
                />
              )
            )}
          </Row>
          <Text color="textSecondary">{t(`audiences.${tier}`)}</Text>
        </View>
      </Row>
      <Divider />
      <Feature label={t('features.seats', {seatLimit: limits.seatLimit})} />
      <Feature label={describeHistory(t, limits.historyDays)} />
      <Feature label={t('features.logo')} isIncluded={limits.hasReportLogo} />
      <Feature
        label={t('features.hoursExport')}
        isIncluded={limits.hasHoursExport}
      />
      {isRequested && (
        <Banner
          icon="email-outline"
          message={t('purchase.requested', {tier: name, email})}
          style={styles.action}
        />
      )}
      {!isRequested && (isUpgrade || isRenewal) && (
        <Button
          variant={isCurrent ? 'outline' : 'primary'}
          label={t(isRenewal ? 'purchase.renew' : 'purchase.upgrade', {
            tier: name,
          })}
          isBusy={isPurchasing}
          onPress={handlePurchase}
          style={styles.action}
        />
      )}
    </Card>
  );
};

const useStyles = createStyles(({colors, spacing}) => ({
  card: {borderWidth: 1.5, borderColor: 'transparent'},
  current: {borderColor: colors.primaryText},
  title: {flexWrap: 'wrap', justifyContent: 'space-between', rowGap: 0},
  fill: {flex: 1},
  action: {marginTop: spacing.xs},
}));

export default TierCard;
