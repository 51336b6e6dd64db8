import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import FloatingButton from '@components/buttons/FloatingButton';
import IconButton from '@components/buttons/IconButton';
import Banner from '@components/feedback/Banner';
import EmptyState from '@components/feedback/EmptyState';
import Card from '@components/layout/Card';
import Screen from '@components/layout/Screen';
import ScreenHeader from '@components/layout/ScreenHeader';
import SectionHeading from '@components/layout/SectionHeading';
import {useCustomerRecord} from '@hooks/useOwnerRecords';
import JobList from '@screens/shared/jobs/JobList';
import OfflineBanner from '@screens/shared/OfflineBanner';
import RecordPlaceholder from '@screens/shared/RecordPlaceholder';
import ContactCard from './customers/ContactCard';
import CustomerSummary from './customers/CustomerSummary';
import {useCustomerActions} from './customers/useCustomerActions';
import NotesCard from './records/NotesCard';
import PendingBanner from './records/PendingBanner';

const CustomerDetail = ({customer, refetch}) => {
  const {t} = useTranslation('customers');
  const navigation = useNavigation();
  const {openMenu, toggleArchived, sheets} = useCustomerActions(customer);
  const customerId = customer.id;

  const header = (
    <>
      {customer.isPending && <PendingBanner />}
      {customer.archivedAt && (
        <Banner
          icon="archive-outline"
          title={t('archived')}
          message={t('detail.archivedBanner')}
          actionLabel={t('actions.restore')}
          onAction={toggleArchived}
        />
      )}
      <Card>
        <CustomerSummary customer={customer} />
      </Card>
      <ContactCard customer={customer} />
      <NotesCard title={t('fields.notes')} text={customer.notes} />
      <SectionHeading title={t('detail.history')} />
    </>
  );

  return (
    <Screen variant="detail">
      <ScreenHeader title={t('detail.title')}>
        <IconButton
          icon="dots-horizontal"
          label={t('common:actions.more')}
          onPress={openMenu}
        />
      </ScreenHeader>
      <OfflineBanner />
      <JobList
        filter={{customerId}}
        header={header}
        onRefresh={refetch}
        hasFloatingButton
        emptyState={
          <EmptyState
            isCompact
            illustration="jobs"
            title={t('detail.emptyTitle')}
            message={t('detail.emptyMessage')}
          />
        }
      />
      {!customer.archivedAt && (
        <FloatingButton
          label={t('jobs:newJob')}
          onPress={() => navigation.navigate('JobEditor', {customerId})}
        />
      )}
      {sheets}
    </Screen>
  );
};

const CustomerDetailScreen = ({route}) => {
  const {t} = useTranslation('customers');
  const {record, ...request} = useCustomerRecord(route.params.customerId);

  return record ? (
    <CustomerDetail customer={record} refetch={request.refetch} />
  ) : (
    <RecordPlaceholder
      title={t('detail.title')}
      variant="detail"
      {...request}
    />
  );
};

export default CustomerDetailScreen;
