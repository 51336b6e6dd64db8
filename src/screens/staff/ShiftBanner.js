import {NavigationContainerRefContext} from '@react-navigation/native';
import {useContext, useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useSelector} from 'react-redux';
import Banner from '@components/feedback/Banner';
import {selectIsLocationBlocked, selectOpenShift} from '@redux/trackingSlice';
import {ThemeScope, useTheme} from '@theme/index';

/** Its shift card already says that the location is shared. */
const SHIFT_CARD_ROUTE = 'MyJobs';

/** These screens set a light status bar, which needs a dark background. */
const DARK_ROUTES = ['Camera', 'Compare'];

const useCurrentRouteName = () => {
  const container = useContext(NavigationContainerRefContext);
  const [routeName, setRouteName] = useState(SHIFT_CARD_ROUTE);
  useEffect(
    () =>
      container.addListener('state', () =>
        setRouteName(container.getCurrentRoute()?.name),
      ),
    [container],
  );
  return routeName;
};

const SharingStrip = () => {
  const {t} = useTranslation('run');
  const backgroundColor = useTheme().colors.background;
  const paddingTop = useSafeAreaInsets().top;
  const isBlocked = useSelector(selectIsLocationBlocked);

  return (
    <View style={{paddingTop, backgroundColor}}>
      <Banner
        isStrip
        tone={isBlocked ? 'warning' : 'sharing'}
        message={t(isBlocked ? 'shift.bannerBlocked' : 'shift.banner')}
      />
    </View>
  );
};

/** Sits above the staff navigator, so that no screen can leave it out. */
const ShiftBanner = () => {
  const shift = useSelector(selectOpenShift);
  const routeName = useCurrentRouteName();

  return shift && routeName !== SHIFT_CARD_ROUTE ? (
    <ThemeScope scheme={DARK_ROUTES.includes(routeName) ? 'dark' : undefined}>
      <SharingStrip />
    </ThemeScope>
  ) : null;
};

export default ShiftBanner;
