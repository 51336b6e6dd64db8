import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import IconButton from '@components/buttons/IconButton';
import ScreenHeader from '@components/layout/ScreenHeader';
import {useProfile} from '@hooks/useProfile';

/** @param {{title: string, children?: import('react').ReactNode}} props `children` are actions before Settings. */
const OwnerTabHeader = ({title, children}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {business} = useProfile();

  return (
    <ScreenHeader variant="tab" title={title} subtitle={business.name}>
      {children}
      <IconButton
        icon="cog-outline"
        label={t('actions.settings')}
        onPress={() => navigation.navigate('Settings')}
      />
    </ScreenHeader>
  );
};

export default OwnerTabHeader;
