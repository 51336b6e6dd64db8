import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import FloatingButton from '@components/buttons/FloatingButton';
import EmptyState from '@components/feedback/EmptyState';
import SearchBar from '@components/forms/SearchBar';
import Card from '@components/layout/Card';
import Screen from '@components/layout/Screen';
import UnderlineTabs from '@components/layout/UnderlineTabs';
import PagedList from '@components/lists/PagedList';
import {useDebouncedValue} from '@hooks/useDebouncedValue';
import {useCustomerList} from '@hooks/useOwnerRecords';
import OfflineBanner from '@screens/shared/OfflineBanner';
import {createStyles} from '@theme/index';
import CustomerSummary from './customers/CustomerSummary';
import OwnerTabHeader from './OwnerTabHeader';

const TABS = ['current', 'archived'];

const CustomersScreen = ({navigation}) => {
  const styles = useStyles();
  const {t} = useTranslation('customers');
  const [tab, setTab] = useState('current');
  const [searchText, setSearchText] = useState('');
  const q = useDebouncedValue(searchText.trim()) || undefined;
  const list = useCustomerList({q, archived: tab === 'archived' || undefined});
  const isFirstCustomer =
    tab === 'current' &&
    !q &&
    !list.isLoading &&
    !list.error &&
    !list.items.length;
  const openEditor = () => navigation.navigate('CustomerEditor');

  const renderCustomer = ({item}) => (
    <Card
      onPress={() =>
        navigation.navigate('CustomerDetail', {customerId: item.id})
      }>
      <CustomerSummary customer={item} isListItem />
    </Card>
  );

  const emptyState = q ? (
    <EmptyState
      illustration="search"
      title={t('common:states.noMatches')}
      message={t('common:states.noMatchesHint')}
    />
  ) : (
    <EmptyState
      illustration="customers"
      title={t(`empty.${tab}.title`)}
      message={t(`empty.${tab}.message`)}
      actionLabel={t('newCustomer')}
      actionIcon="plus"
      onAction={isFirstCustomer ? openEditor : undefined}
    />
  );

  return (
    <Screen>
      <OwnerTabHeader title={t('title')} />
      <SearchBar
        label={t('search')}
        value={searchText}
        onChangeText={setSearchText}
        style={styles.searchBar}
      />
      <UnderlineTabs
        tabs={TABS.map(value => ({value, label: t(`tabs.${value}`)}))}
        value={tab}
        onChange={setTab}
      />
      <OfflineBanner />
      <PagedList
        key={`${tab} ${q}`}
        {...list}
        renderItem={renderCustomer}
        skeleton="person"
        emptyState={emptyState}
        hasFloatingButton
      />
      {!isFirstCustomer && (
        <FloatingButton label={t('newCustomer')} onPress={openEditor} />
      )}
    </Screen>
  );
};

const useStyles = createStyles(({spacing}) => ({
  searchBar: {marginHorizontal: spacing.gutter, marginVertical: spacing.xs},
}));

export default CustomersScreen;
