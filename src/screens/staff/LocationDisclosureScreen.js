import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import Button from '@components/buttons/Button';
import Banner from '@components/feedback/Banner';
import EmptyState from '@components/feedback/EmptyState';
import Card from '@components/layout/Card';
import Footer from '@components/layout/Footer';
import Screen from '@components/layout/Screen';
import ScreenHeader from '@components/layout/ScreenHeader';
import ScrollContent from '@components/layout/ScrollContent';
import ListRow from '@components/lists/ListRow';
import {canShareLocation} from '@domain/locationFix';
import {usePermission} from '@hooks/usePermission';
import {useProfile} from '@hooks/useProfile';
import {useShiftStart} from '@hooks/useShiftStart';
import {useServices} from '@providers/ServicesProvider';

const POINT_ICONS = {
  shift: 'clock-outline',
  visible: 'eye-outline',
  stamp: 'shield-check-outline',
};

const LocationDisclosureScreen = ({navigation, route}) => {
  const {t} = useTranslation('run');
  const {permissions} = useServices();
  const {business} = useProfile();
  const {status, requestAccess} = usePermission('location');
  const {acceptDisclosure} = useShiftStart();
  const [hasAsked, setHasAsked] = useState(false);
  const [isBusy, setIsBusy] = useState(false);
  const isRefused =
    status === 'blocked' ||
    status === 'disabled' ||
    (status === 'denied' && hasAsked);

  const handleAccept = async () => {
    setIsBusy(true);
    const hasStarted =
      canShareLocation(await requestAccess()) &&
      (await acceptDisclosure(route.params?.job));
    if (hasStarted) {
      navigation.goBack();
    } else {
      setHasAsked(true);
      setIsBusy(false);
    }
  };

  return (
    <Screen>
      <ScreenHeader title={t('disclosure.header')} />
      <ScrollContent>
        <EmptyState
          isCompact
          illustration="location"
          title={t('disclosure.title')}
          message={t('disclosure.message', {business: business.name})}
        />
        <Card isDivided>
          {Object.entries(POINT_ICONS).map(([point, icon]) => (
            <ListRow
              key={point}
              icon={icon}
              label={t(`disclosure.${point}.label`)}
              description={t(`disclosure.${point}.description`)}
            />
          ))}
        </Card>
      </ScrollContent>
      <Footer>
        {isRefused && (
          <Banner
            tone="warning"
            message={t(`disclosure.${status}`)}
            actionLabel={t('common:actions.settings')}
            onAction={
              status === 'disabled' ? permissions.openSettings : undefined
            }
          />
        )}
        {status === 'blocked' ? (
          <Button
            label={t('common:actions.settings')}
            icon="cog-outline"
            onPress={permissions.openSettings}
          />
        ) : (
          <Button
            label={t('disclosure.accept')}
            isBusy={isBusy}
            onPress={handleAccept}
          />
        )}
        <Button
          variant="text"
          label={t('disclosure.decline')}
          onPress={navigation.goBack}
        />
      </Footer>
    </Screen>
  );
};

export default LocationDisclosureScreen;
