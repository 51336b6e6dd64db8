import {FormikProvider} from 'formik';
import {useTranslation} from 'react-i18next';
import {useCreateInviteMutation} from '@api/staff';
import Text from '@components/base/Text';
import Banner from '@components/feedback/Banner';
import FormField from '@components/forms/FormField';
import SubmitButton from '@components/forms/SubmitButton';
import {emailSchema} from '@domain/validation/accounts';
import {useIsConnected} from '@hooks/useIsConnected';
import {useRequestForm} from '@hooks/useRequestForm';

/** @param {{onCreated: (invite: import('@api/schema').CreatedInvite) => void, onSeatLimit: () => void}} props */
const InviteForm = ({onCreated, onSeatLimit}) => {
  const {t} = useTranslation('staff');
  const isConnected = useIsConnected();
  const [createInvite] = useCreateInviteMutation();

  const {formik, linkInput} = useRequestForm({
    initialValues: {email: ''},
    validationSchema: emailSchema,
    onSubmit: async fields => {
      const {data: invite, error} = await createInvite(fields);
      if (error?.code === 'seat_limit_reached') {
        onSeatLimit();
      } else if (error) {
        throw error;
      } else {
        onCreated(invite);
      }
    },
  });

  return (
    <FormikProvider value={formik}>
      <Text variant="input" color="textSecondary">
        {t('invite.message')}
      </Text>
      {!isConnected && (
        <Banner
          tone="warning"
          icon="cloud-off-outline"
          message={t('invite.offline')}
        />
      )}
      <FormField
        {...linkInput('email')}
        type="email"
        autoComplete="off"
        label={t('invite.email')}
      />
      <SubmitButton label={t('invite.action')} />
    </FormikProvider>
  );
};

export default InviteForm;
