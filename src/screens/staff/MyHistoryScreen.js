import {useTranslation} from 'react-i18next';
import Screen from '@components/layout/Screen';
import ScreenHeader from '@components/layout/ScreenHeader';
import {useProfile} from '@hooks/useProfile';
import WorkHistory from '@screens/shared/hours/WorkHistory';
import OfflineBanner from '@screens/shared/OfflineBanner';

const MyHistoryScreen = () => {
  const {t} = useTranslation();
  const {user} = useProfile();

  return (
    <Screen>
      <ScreenHeader variant="tab" title={t('tabs.MyHistory')} />
      <OfflineBanner />
      <WorkHistory userId={user.id} tabs={['jobs', 'shifts']} />
    </Screen>
  );
};

export default MyHistoryScreen;
