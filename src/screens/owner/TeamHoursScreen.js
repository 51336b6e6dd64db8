import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {getQueryState} from '@api/queryState';
import {useGetHoursQuery} from '@api/shifts';
import Banner from '@components/feedback/Banner';
import EmptyState from '@components/feedback/EmptyState';
import Footer from '@components/layout/Footer';
import Screen from '@components/layout/Screen';
import ScreenHeader from '@components/layout/ScreenHeader';
import UnderlineTabs from '@components/layout/UnderlineTabs';
import PagedList from '@components/lists/PagedList';
import HoursCard from '@screens/shared/hours/HoursCard';
import TimeZoneNote from '@screens/shared/hours/TimeZoneNote';
import OfflineBanner from '@screens/shared/OfflineBanner';
import ExportButton from './teamHours/ExportButton';
import StaffHoursCard from './teamHours/StaffHoursCard';

const PERIODS = ['week', 'two_weeks', 'month'];

const TeamHoursScreen = ({navigation}) => {
  const {t} = useTranslation('shifts');
  const [range, setRange] = useState({period: 'week', offset: 0});
  const hoursQuery = useGetHoursQuery(range);
  const hours = hoursQuery.currentData;
  const listState = getQueryState(hoursQuery);

  return (
    <Screen variant="detail">
      <ScreenHeader title={t('team.title')} />
      <OfflineBanner />
      <UnderlineTabs
        tabs={PERIODS.map(value => ({value, label: t(`team.period.${value}`)}))}
        value={range.period}
        onChange={period => setRange({period, offset: 0})}
      />
      <PagedList
        {...listState}
        items={hours?.staff}
        keyExtractor={member => member.userId}
        skeleton="person"
        onRefresh={hoursQuery.refetch}
        hiddenCount={hours?.hiddenCount}
        onUpgrade={() => navigation.navigate('Plan')}
        renderItem={({item}) => (
          <StaffHoursCard
            member={item}
            onPress={() =>
              navigation.navigate('StaffDetail', {userId: item.userId, range})
            }
          />
        )}
        header={
          <>
            <HoursCard
              hours={hours}
              isLoading={listState.isLoading}
              range={range}
              onChangeRange={setRange}
            />
            {hours?.autoClosedCount > 0 && (
              <Banner
                tone="flag"
                message={t('team.autoClosedWarning', {
                  count: hours.autoClosedCount,
                })}
                actionLabel={t('team.review')}
                onAction={() => navigation.navigate('Review')}
              />
            )}
          </>
        }
        footer={<TimeZoneNote />}
        emptyState={
          <EmptyState
            isCompact
            illustration="staff"
            title={t('team.emptyTitle')}
            message={t('team.emptyMessage')}
            actionLabel={t('team.emptyAction')}
            onAction={() => navigation.popTo('Tabs', {screen: 'Staff'})}
          />
        }
      />
      <Footer>
        <ExportButton range={range} hours={hours} />
      </Footer>
    </Screen>
  );
};

export default TeamHoursScreen;
