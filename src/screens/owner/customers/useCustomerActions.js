import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  useDeleteCustomerMutation,
  useSetCustomerArchivedMutation,
} from '@api/customers';
import ActionSheet from '@components/sheets/ActionSheet';
import ConfirmationSheet from '@components/sheets/ConfirmationSheet';
import {useToastedRequest} from '@hooks/useToastedRequest';

/**
 * Render `sheets`, and call `openMenu` to list the actions.
 *
 * @param {import('@api/schema').Customer & {isPending?: boolean}} customer
 */
export const useCustomerActions = customer => {
  const {t} = useTranslation('customers');
  const navigation = useNavigation();
  const [openSheet, setOpenSheet] = useState(null);
  const [setCustomerArchived] = useSetCustomerArchivedMutation();
  const [deleteCustomer] = useDeleteCustomerMutation();
  const {id, name, archivedAt, isDeletable, isPending} = customer;
  const closeSheet = () => setOpenSheet(null);

  const [toggleArchived, isArchiving] = useToastedRequest(async () => {
    await setCustomerArchived({id, isArchived: !archivedAt}).unwrap();
    closeSheet();
    return t(archivedAt ? 'actions.restored' : 'actions.archived');
  });

  // After a refusal the customer is refetched, and the open sheet offers Archive.
  const [confirmDeletion, isDeleting] = useToastedRequest(async () => {
    await deleteCustomer(id).unwrap();
    closeSheet();
    navigation.goBack();
    return t('actions.deleted');
  });

  const actions = [
    {
      label: t('common:actions.edit'),
      icon: 'pencil-outline',
      onPress: () => navigation.navigate('CustomerEditor', {customerId: id}),
    },
    !isPending && {
      label: t(archivedAt ? 'actions.restore' : 'actions.archive'),
      icon: archivedAt ? 'archive-arrow-up-outline' : 'archive-outline',
      onPress: toggleArchived,
    },
    !isPending &&
      (isDeletable || !archivedAt) && {
        label: t('common:actions.delete'),
        icon: 'trash-can-outline',
        isDestructive: true,
        onPress: () => setOpenSheet('deletion'),
      },
  ];

  const deletionProps = isDeletable
    ? {
        title: t('deletion.title'),
        message: t('deletion.message', {name}),
        confirmLabel: t('common:actions.delete'),
        isDestructive: true,
        onConfirm: confirmDeletion,
      }
    : {
        title: t('deletion.blockedTitle'),
        message: t('deletion.blockedMessage'),
        confirmLabel: t('actions.archive'),
        onConfirm: toggleArchived,
      };

  return {
    openMenu: () => setOpenSheet('menu'),
    toggleArchived,
    sheets: (
      <>
        <ActionSheet
          isOpen={openSheet === 'menu'}
          onClose={closeSheet}
          title={t('detail.title')}
          actions={actions}
        />
        <ConfirmationSheet
          isOpen={openSheet === 'deletion'}
          onClose={closeSheet}
          isBusy={isArchiving || isDeleting}
          {...deletionProps}
        />
      </>
    ),
  };
};
