import {FormikProvider} from 'formik';
import {useTranslation} from 'react-i18next';
import {
  useConfirmEmailMutation,
  useRequestEmailConfirmationMutation,
} from '@api/account';
import {getErrorMessage} from '@api/errorMessages';
import Text from '@components/base/Text';
import Button from '@components/buttons/Button';
import Banner from '@components/feedback/Banner';
import CodeField from '@components/forms/CodeField';
import FormField from '@components/forms/FormField';
import SubmitButton from '@components/forms/SubmitButton';
import Sheet from '@components/sheets/Sheet';
import {codeSchema} from '@domain/validation/accounts';
import {useProfile} from '@hooks/useProfile';
import {useRequestForm} from '@hooks/useRequestForm';
import {useToast} from '@providers/ToastProvider';
import ResendCodeButton from './ResendCodeButton';

const CodeForm = ({email, onConfirmed}) => {
  const {t} = useTranslation('auth');
  const toast = useToast();
  const [requestCode] = useRequestEmailConfirmationMutation();
  const [confirmEmail] = useConfirmEmailMutation();

  const {formik, linkInput} = useRequestForm({
    initialValues: {code: ''},
    validationSchema: codeSchema,
    onSubmit: async fields => {
      await confirmEmail(fields).unwrap();
      toast.showSuccess(t('confirmation.done'));
      onConfirmed();
    },
  });

  return (
    <FormikProvider value={formik}>
      <Text variant="input" color="textSecondary">
        {t('confirmation.codeMessage', {email})}
      </Text>
      <FormField
        {...linkInput('code')}
        as={CodeField}
        label={t('fields.code')}
      />
      <SubmitButton label={t('confirmation.action')} />
      <ResendCodeButton onResend={() => requestCode().unwrap()} />
    </FormikProvider>
  );
};

const ConfirmationSteps = ({onConfirmed}) => {
  const {t} = useTranslation('auth');
  const {email} = useProfile().user;
  const [requestCode, {isLoading, isSuccess, error}] =
    useRequestEmailConfirmationMutation();

  if (isSuccess) {
    return <CodeForm email={email} onConfirmed={onConfirmed} />;
  }
  return (
    <>
      <Text variant="input" color="textSecondary">
        {t('confirmation.message', {email})}
      </Text>
      {error && <Banner tone="danger" message={getErrorMessage(error)} />}
      <Button label={t('code.send')} isBusy={isLoading} onPress={requestCode} />
    </>
  );
};

/**
 * Confirms the owner's address with an e-mailed code.
 *
 * @param {{isOpen: boolean, onClose: () => void, onConfirmed?: () => void}} props
 *   `onConfirmed` is called after `onClose`.
 */
const EmailConfirmationSheet = ({isOpen, onClose, onConfirmed}) => {
  const {t} = useTranslation('auth');

  const handleConfirmed = () => {
    onClose();
    onConfirmed?.();
  };

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('confirmation.title')}>
      <ConfirmationSteps onConfirmed={handleConfirmed} />
    </Sheet>
  );
};

export default EmailConfirmationSheet;
