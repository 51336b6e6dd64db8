import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {useDeleteAccountMutation} from '@api/account';
import Text from '@components/base/Text';
import Banner from '@components/feedback/Banner';
import FormField from '@components/forms/FormField';
import Card from '@components/layout/Card';
import ListRow from '@components/lists/ListRow';
import {accountDeletionSchema} from '@domain/validation/accounts';
import {useProfile} from '@hooks/useProfile';
import {useGetQueue, useUnsentCount} from '@hooks/useQueue';
import {useRequestForm} from '@hooks/useRequestForm';
import {useServices} from '@providers/ServicesProvider';
import {useToast} from '@providers/ToastProvider';
import {signOut} from '@redux/sessionSlice';
import AccountForm from './account/AccountForm';

const CONSEQUENCE_ICONS = {
  owner: {
    access: 'account-off-outline',
    records: 'trash-can-outline',
    undo: 'backup-restore',
  },
  staff: {
    access: 'account-off-outline',
    records: 'clipboard-text-outline',
    undo: 'alert-outline',
  },
};

const DeleteAccountScreen = () => {
  const {t} = useTranslation('settings');
  const dispatch = useDispatch();
  const toast = useToast();
  const {user, business} = useProfile();
  const unsentCount = useUnsentCount();
  const getQueue = useGetQueue();
  const {logger} = useServices();
  const [deleteAccount] = useDeleteAccountMutation();
  const translateForRole = key =>
    t(`deletion.${user.role}.${key}`, {businessName: business.name});

  const {formik} = useRequestForm({
    initialValues: {password: ''},
    validationSchema: accountDeletionSchema,
    onSubmit: async fields => {
      const queue = getQueue();
      await deleteAccount(fields).unwrap();
      await dispatch(signOut());
      // Nobody can sign in to send these entries. An owner can restore the business.
      if (user.role === 'staff') {
        await queue
          .removeEntries(queue.getEntries().map(({id}) => id))
          .catch(error =>
            logger.logError('removing unsent entries failed', error),
          );
      }
      toast.showSuccess(translateForRole('done'));
    },
  });

  return (
    <AccountForm
      formik={formik}
      title={t('deletion.title')}
      submitLabel={translateForRole('action')}
      submitVariant="destructive">
      <Text variant="input">{translateForRole('message')}</Text>
      <Card isDivided>
        {Object.entries(CONSEQUENCE_ICONS[user.role]).map(([name, icon]) => (
          <ListRow
            key={name}
            icon={icon}
            label={translateForRole(`${name}.title`)}
            description={translateForRole(`${name}.message`)}
          />
        ))}
      </Card>
      {unsentCount > 0 && (
        <Banner
          tone="warning"
          message={t('deletion.unsent', {count: unsentCount})}
        />
      )}
      {/* The return key does not submit: deleting takes a press of the button. */}
      <FormField
        name="password"
        type="password"
        label={t('auth:fields.password')}
      />
    </AccountForm>
  );
};

export default DeleteAccountScreen;
