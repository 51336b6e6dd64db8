import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useGetPlanQuery, useRestorePlanMutation} from '@api/plan';
import Text from '@components/base/Text';
import Button from '@components/buttons/Button';
import Banner from '@components/feedback/Banner';
import Card from '@components/layout/Card';
import Divider from '@components/layout/Divider';
import Screen from '@components/layout/Screen';
import ScreenHeader from '@components/layout/ScreenHeader';
import ScrollContent from '@components/layout/ScrollContent';
import {useToastedRequest} from '@hooks/useToastedRequest';
import OfflineBanner from '@screens/shared/OfflineBanner';
import QueryPlaceholder from '@screens/shared/QueryPlaceholder';
import {formatDate} from '@utils/formatDate';
import SeatMeter from './plan/SeatMeter';
import TierCard from './plan/TierCard';

const PlanOverview = ({plan}) => {
  const {t} = useTranslation('plan');
  const [restorePlan] = useRestorePlanMutation();
  const date = plan.expiresAt && formatDate(plan.expiresAt);

  const [handleRestore, isRestoring] = useToastedRequest(async () => {
    const {tier} = await restorePlan().unwrap();
    return t('purchase.restored', {tier: t(`tiers.${tier}`)});
  });

  return (
    <>
      {plan.isExpired && (
        <Banner
          tone="warning"
          message={t('current.expired', {
            tier: t(`tiers.${plan.subscribedTier}`),
            date,
          })}
        />
      )}
      <Card>
        <View>
          <Text variant="caption" color="textSecondary">
            {t('current.label')}
          </Text>
          <Text variant="title">{t(`tiers.${plan.tier}`)}</Text>
          {Boolean(date) && !plan.isExpired && (
            <Text color="textSecondary">{t('current.expiresOn', {date})}</Text>
          )}
        </View>
        <Divider />
        <SeatMeter plan={plan} />
      </Card>
      {plan.tiers.map(offer => (
        <TierCard key={offer.tier} offer={offer} plan={plan} />
      ))}
      <Text color="textSecondary" align="center">
        {t('features.shared')}
      </Text>
      <Button
        variant="text"
        icon="refresh"
        label={t('purchase.restore')}
        isBusy={isRestoring}
        onPress={handleRestore}
      />
    </>
  );
};

const PlanScreen = () => {
  const {t} = useTranslation('plan');
  const planQuery = useGetPlanQuery();

  return (
    <Screen variant="detail">
      <ScreenHeader title={t('title')} />
      <OfflineBanner />
      {planQuery.data ? (
        <ScrollContent onRefresh={planQuery.refetch}>
          <PlanOverview plan={planQuery.data} />
        </ScrollContent>
      ) : (
        <QueryPlaceholder query={planQuery} />
      )}
    </Screen>
  );
};

export default PlanScreen;
