import {useFormikContext} from 'formik';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {v4 as createUuid} from 'uuid';
import FormField from '@components/forms/FormField';
import SelectField from '@components/forms/SelectField';
import {useDebouncedValue} from '@hooks/useDebouncedValue';
import {useIsConnected} from '@hooks/useIsConnected';
import {useCustomerList} from '@hooks/useOwnerRecords';
import {getCustomerSite} from '../customers/customerValues';
import NewCustomerSheet from './NewCustomerSheet';

/**
 * Sets the form's customer, and prefills the site with their address and pin.
 *
 * @param {{
 *   onAddCustomer: (customer: {id: string} & import('../customers/customerValues').CustomerValues) => void,
 * }} props
 */
const CustomerField = ({onAddCustomer}) => {
  const {t} = useTranslation('customers');
  const {values, setValues} = useFormikContext();
  const isConnected = useIsConnected();
  const [searchText, setSearchText] = useState('');
  const [newCustomerName, setNewCustomerName] = useState(null);
  const q = useDebouncedValue(searchText.trim());
  const list = useCustomerList({q: (isConnected && q) || undefined});

  const selectCustomer = customer => {
    const previousCustomer = list.items.find(
      ({id}) => id === values.customerId,
    );
    const isSiteReplaced =
      customer.address || values.site.address === previousCustomer?.address;
    setValues({
      ...values,
      customerId: customer.id,
      customerName: customer.name,
      site: isSiteReplaced ? getCustomerSite(customer) : values.site,
    });
  };

  const handleAddCustomer = customerValues => {
    const customer = {...customerValues, id: createUuid()};
    onAddCustomer(customer);
    selectCustomer({id: customer.id, name: customer.name.trim()});
  };

  return (
    <>
      <FormField
        name="customerId"
        as={SelectField}
        label={t('jobs:fields.customer')}
        icon="account-outline"
        valueLabel={values.customerName ?? undefined}
        options={list.items.map(customer => ({
          value: customer.id,
          label: customer.name,
          description: customer.address,
          hasAvatar: true,
          customer,
        }))}
        onChange={(id, {customer}) =>
          id !== values.customerId && selectCustomer(customer)
        }
        sheetProps={{
          // Offline, the sheet searches the cached customers itself.
          onSearch: isConnected ? setSearchText : undefined,
          onEndReached: list.onLoadNextPage,
          isLoading: list.isLoading,
          error: list.error,
          onRetry: list.onRefresh,
          emptyMessage: t('empty.picker'),
          action: {label: t('newCustomer'), onPress: setNewCustomerName},
        }}
      />
      <NewCustomerSheet
        name={newCustomerName}
        onClose={() => setNewCustomerName(null)}
        onSubmit={handleAddCustomer}
      />
    </>
  );
};

export default CustomerField;
