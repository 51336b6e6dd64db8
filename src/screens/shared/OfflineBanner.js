import {useTranslation} from 'react-i18next';
import Banner from '@components/feedback/Banner';
import {useIsConnected} from '@hooks/useIsConnected';

const OfflineBanner = () => {
  const {t} = useTranslation();

  return useIsConnected() ? null : (
    <Banner
      isStrip
      tone="warning"
      icon="cloud-off-outline"
      message={t('states.offlineBanner')}
    />
  );
};

export default OfflineBanner;
