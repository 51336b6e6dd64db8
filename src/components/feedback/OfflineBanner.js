import {useTranslation} from 'react-i18next';
import Banner from './Banner';

/** @param {{isOffline: boolean}} props */
const OfflineBanner = ({isOffline}) => {
  const {t} = useTranslation();

  return isOffline ? (
    <Banner
      isStrip
      tone="warning"
      icon="cloud-off-outline"
      message={t('states.offlineBanner')}
    />
  ) : null;
};

export default OfflineBanner;
