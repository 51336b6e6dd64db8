import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useGetStaffMemberQuery} from '@api/staff';
import IconButton from '@components/buttons/IconButton';
import Card from '@components/layout/Card';
import Screen from '@components/layout/Screen';
import ScreenHeader from '@components/layout/ScreenHeader';
import PersonSummary from '@screens/shared/hours/PersonSummary';
import WorkHistory from '@screens/shared/hours/WorkHistory';
import OfflineBanner from '@screens/shared/OfflineBanner';
import QueryPlaceholder from '@screens/shared/QueryPlaceholder';
import {formatPhone} from '@utils/formatPerson';
import MemberBadge from './staff/MemberBadge';
import StaffActions from './staff/StaffActions';

/** Params: `userId`, and optionally the `range` of hours to open on. */
const StaffDetailScreen = ({navigation, route}) => {
  const {userId, range} = route.params;
  const {t} = useTranslation('shifts');
  const memberQuery = useGetStaffMemberQuery(userId);
  const member = memberQuery.currentData;
  const [areActionsOpen, setAreActionsOpen] = useState(false);

  return (
    <Screen variant="detail">
      <ScreenHeader title={t('staffDetail.title')}>
        {member && !member.isDeleted && (
          <IconButton
            icon="dots-horizontal"
            label={t('common:actions.more')}
            onPress={() => setAreActionsOpen(true)}
          />
        )}
      </ScreenHeader>
      <OfflineBanner />
      {member ? (
        <>
          <WorkHistory
            userId={userId}
            tabs={['shifts', 'jobs']}
            initialRange={range}
            header={
              <Card>
                <PersonSummary
                  id={userId}
                  name={member.name}
                  detail={
                    member.phone ? formatPhone(member.phone) : member.email
                  }
                  badge={<MemberBadge member={member} />}
                />
              </Card>
            }
            onAddShift={() => navigation.navigate('ShiftEditor', {userId})}
            onUpgrade={() => navigation.navigate('Plan')}
          />
          <StaffActions
            member={member}
            isOpen={areActionsOpen}
            onClose={() => setAreActionsOpen(false)}
          />
        </>
      ) : (
        <QueryPlaceholder query={memberQuery} />
      )}
    </Screen>
  );
};

export default StaffDetailScreen;
