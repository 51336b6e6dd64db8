import {useTranslation} from 'react-i18next';
import {useGetShiftQuery} from '@api/shifts';
import Button from '@components/buttons/Button';
import Banner from '@components/feedback/Banner';
import Footer from '@components/layout/Footer';
import Screen from '@components/layout/Screen';
import ScreenHeader from '@components/layout/ScreenHeader';
import ScrollContent from '@components/layout/ScrollContent';
import {useProfile} from '@hooks/useProfile';
import TimeZoneNote from './hours/TimeZoneNote';
import OfflineBanner from './OfflineBanner';
import QueryPlaceholder from './QueryPlaceholder';
import CorrectionCard from './shiftDetail/CorrectionCard';
import PhoneEventsCard from './shiftDetail/PhoneEventsCard';
import RouteCard from './shiftDetail/RouteCard';
import SummaryCard from './shiftDetail/SummaryCard';

const ShiftDetailScreen = ({navigation, route}) => {
  const {shiftId} = route.params;
  const {t} = useTranslation('shifts');
  const {role} = useProfile().user;
  const shiftQuery = useGetShiftQuery(shiftId);
  const shift = shiftQuery.currentData;
  const isOwner = role === 'owner';
  const isAutoClosed = shift?.flags.includes('auto_closed');

  return (
    <Screen variant="detail">
      <ScreenHeader
        title={t('detail.title')}
        subtitle={isOwner ? shift?.userName : undefined}
      />
      <OfflineBanner />
      {shift ? (
        <ScrollContent onRefresh={shiftQuery.refetch}>
          <SummaryCard shift={shift} />
          {isAutoClosed && (
            <Banner tone="flag" message={t(`detail.autoClosed.${role}`)} />
          )}
          {shift.corrections.map(correction => (
            <CorrectionCard key={correction.id} correction={correction} />
          ))}
          <RouteCard route={shift.route} isOpen={!shift.endedAt} />
          <PhoneEventsCard shift={shift} />
          <TimeZoneNote />
        </ScrollContent>
      ) : (
        <QueryPlaceholder query={shiftQuery} />
      )}
      {shift && isOwner && (
        <Footer>
          <Button
            variant={isAutoClosed ? 'primary' : 'outline'}
            icon="pencil-outline"
            label={t('editor.correctTitle')}
            onPress={() =>
              navigation.navigate('ShiftEditor', {
                userId: shift.userId,
                shiftId,
              })
            }
          />
        </Footer>
      )}
    </Screen>
  );
};

export default ShiftDetailScreen;
