import {useTranslation} from 'react-i18next';
import Button from '@components/buttons/Button';
import {useToastedRequest} from '@hooks/useToastedRequest';

/** @param {{onResend: () => Promise<unknown>}} props */
const ResendCodeButton = ({onResend}) => {
  const {t} = useTranslation('auth');
  const [resendCode, isBusy] = useToastedRequest(async () => {
    await onResend();
    return t('code.resent');
  });

  return (
    <Button
      variant="text"
      label={t('code.resend')}
      isBusy={isBusy}
      onPress={resendCode}
    />
  );
};

export default ResendCodeButton;
