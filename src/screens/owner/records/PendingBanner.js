import {useTranslation} from 'react-i18next';
import Banner from '@components/feedback/Banner';

const PendingBanner = () => {
  const {t} = useTranslation('jobs');

  return (
    <Banner
      tone="warning"
      icon="cloud-clock-outline"
      title={t('common:states.pending')}
      message={t('write.pendingBanner')}
    />
  );
};

export default PendingBanner;
