import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import Text from '@components/base/Text';
import Banner from '@components/feedback/Banner';
import Screen from '@components/layout/Screen';
import ScreenHeader from '@components/layout/ScreenHeader';
import ScrollContent from '@components/layout/ScrollContent';
import ListRow from '@components/lists/ListRow';
import {useProfile} from '@hooks/useProfile';
import {useUnsentCount} from '@hooks/useQueue';
import {useServices} from '@providers/ServicesProvider';
import PlanExpiryBanner from '@screens/owner/plan/PlanExpiryBanner';
import EmailConfirmationSheet from './account/EmailConfirmationSheet';
import OfflineBanner from './OfflineBanner';
import LocationRow from './settings/LocationRow';
import ProfileCard from './settings/ProfileCard';
import SettingsGroup from './settings/SettingsGroup';
import SignOutRow from './settings/SignOutRow';
import ThemeRow from './settings/ThemeRow';

const OwnerSettings = ({profile: {user, business}}) => {
  const {t} = useTranslation('settings');
  const navigation = useNavigation();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <PlanExpiryBanner />
      {!user.isEmailConfirmed && (
        <Banner
          icon="email-check-outline"
          message={t('confirmEmail')}
          actionLabel={t('auth:confirmation.action')}
          onAction={() => setIsConfirming(true)}
        />
      )}
      <SettingsGroup title={t('groups.business')}>
        <ListRow
          icon="storefront-outline"
          label={t('business.title')}
          description={business.name}
          onPress={() => navigation.navigate('BusinessDetails')}
        />
        <ListRow
          icon="crown-outline"
          label={t('plan:title')}
          value={t(`plan:tiers.${business.tier}`)}
          onPress={() => navigation.navigate('Plan')}
        />
      </SettingsGroup>
      <EmailConfirmationSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
};

const SettingsScreen = () => {
  const {t} = useTranslation('settings');
  const navigation = useNavigation();
  const {device} = useServices();
  const profile = useProfile();
  const unsentCount = useUnsentCount();
  const {user, business} = profile;
  const isOwner = user.role === 'owner';

  return (
    <Screen variant={isOwner ? 'detail' : 'list'}>
      <ScreenHeader
        title={t('title')}
        subtitle={isOwner ? undefined : business.name}
        variant={isOwner ? 'stack' : 'tab'}
      />
      <OfflineBanner />
      <ScrollContent>
        <ProfileCard
          user={user}
          onPress={() => navigation.navigate('Profile')}
        />
        {isOwner && <OwnerSettings profile={profile} />}
        <SettingsGroup title={t('groups.phone')}>
          <LocationRow isOwner={isOwner} />
          <ListRow
            icon="cloud-upload-outline"
            label={t('uploads.label')}
            value={
              unsentCount > 0
                ? t('uploads.unsent', {count: unsentCount})
                : t('uploads.allSent')
            }
            onPress={() => navigation.navigate('Uploads')}
          />
          <ThemeRow />
        </SettingsGroup>
        <SettingsGroup title={t('groups.account')}>
          <ListRow
            icon="lock-outline"
            label={t('password.title')}
            onPress={() => navigation.navigate('ChangePassword')}
          />
          <SignOutRow />
          <ListRow
            icon="trash-can-outline"
            label={t('deletion.title')}
            isDestructive
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </SettingsGroup>
        <Text variant="footnote" color="textSecondary" align="center">
          {t('version', {version: device.getAppVersion()})}
        </Text>
      </ScrollContent>
    </Screen>
  );
};

export default SettingsScreen;
