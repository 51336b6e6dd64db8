import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {getErrorMessage} from '@api/errorMessages';
import {isNetworkError} from '@api/errors';
import {useGetPlanQuery} from '@api/plan';
import {useGetHoursQuery} from '@api/shifts';
import {useGetInvitesQuery, useGetStaffQuery} from '@api/staff';
import FloatingButton from '@components/buttons/FloatingButton';
import EmptyState from '@components/feedback/EmptyState';
import Screen from '@components/layout/Screen';
import SectionHeading from '@components/layout/SectionHeading';
import PagedList from '@components/lists/PagedList';
import {hasFreeSeat} from '@domain/seats';
import OfflineBanner from '@screens/shared/OfflineBanner';
import OwnerTabHeader from './OwnerTabHeader';
import InviteCard from './staff/InviteCard';
import InviteSheets from './staff/InviteSheets';
import MemberCard from './staff/MemberCard';
import StaffSummary from './staff/StaffSummary';

const buildSection = (name, type, records) =>
  records.length === 0
    ? []
    : [
        {id: name, type: 'heading'},
        ...records.map(record => ({id: record.id, type, record})),
      ];

const buildRows = (members, invites) => [
  ...buildSection(
    'active',
    'member',
    members.filter(({active}) => active),
  ),
  ...buildSection('invited', 'invite', invites),
  ...buildSection(
    'inactive',
    'member',
    members.filter(({active}) => !active),
  ),
];

const StaffScreen = () => {
  const {t} = useTranslation('staff');
  const navigation = useNavigation();
  const staffQuery = useGetStaffQuery();
  const invitesQuery = useGetInvitesQuery();
  const planQuery = useGetPlanQuery();
  const hoursQuery = useGetHoursQuery({period: 'week', offset: 0});
  const [inviteStep, setInviteStep] = useState(null);

  const queries = [staffQuery, invitesQuery, planQuery, hoursQuery];
  const isLoaded = Boolean(staffQuery.data && invitesQuery.data);
  const error = staffQuery.error ?? invitesQuery.error;
  const rows = isLoaded
    ? buildRows(staffQuery.data.items, invitesQuery.data.items)
    : [];
  const plan = planQuery.data;
  const hours = hoursQuery.data;

  const startInvite = () =>
    setInviteStep({name: plan && !hasFreeSeat(plan) ? 'upgrade' : 'form'});

  const renderRow = ({item: {id, type, record}}) => {
    if (type === 'heading') {
      return <SectionHeading title={t(`sections.${id}`)} />;
    }
    if (type === 'invite') {
      return (
        <InviteCard
          invite={record}
          onRevoke={() => setInviteStep({name: 'revocation', invite: record})}
        />
      );
    }
    return (
      <MemberCard
        member={record}
        weekMinutes={
          hours?.staff.find(({userId}) => userId === id)?.totalMinutes
        }
        onPress={() => navigation.navigate('StaffDetail', {userId: id})}
      />
    );
  };

  return (
    <Screen>
      <OwnerTabHeader title={t('title')} />
      <OfflineBanner />
      <PagedList
        items={rows}
        renderItem={renderRow}
        getItemType={({type}) => type}
        skeleton="person"
        isLoading={!isLoaded && !error}
        error={
          error && (!isLoaded || rows.length > 0)
            ? getErrorMessage(error)
            : undefined
        }
        isOffline={isNetworkError(error)}
        onRefresh={() => Promise.all(queries.map(query => query.refetch()))}
        hasFloatingButton
        header={
          isLoaded && (
            <StaffSummary
              plan={plan}
              hours={hours}
              hasStaff={staffQuery.data.items.length > 0}
            />
          )
        }
        emptyState={
          <EmptyState
            illustration="staff"
            title={t('empty.title')}
            message={t('empty.message')}
            actionLabel={t('invite.open')}
            actionIcon="plus"
            onAction={startInvite}
          />
        }
      />
      {rows.length > 0 && (
        <FloatingButton label={t('invite.open')} onPress={startInvite} />
      )}
      <InviteSheets step={inviteStep} onChangeStep={setInviteStep} />
    </Screen>
  );
};

export default StaffScreen;
