import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import Banner from '@components/feedback/Banner';
import {useProfile} from '@hooks/useProfile';

/** Renders nothing unless the plan has expired. */
const PlanExpiryBanner = () => {
  const {t} = useTranslation('plan');
  const navigation = useNavigation();

  return useProfile().business.isPlanExpired ? (
    <Banner
      tone="warning"
      title={t('expiry.title')}
      message={t('expiry.message')}
      actionLabel={t('expiry.action')}
      onAction={() => navigation.navigate('Plan')}
    />
  ) : null;
};

export default PlanExpiryBanner;
