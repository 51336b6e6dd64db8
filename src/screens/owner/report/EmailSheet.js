import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {getErrorMessage} from '@api/errorMessages';
import {useEmailReportMutation} from '@api/reports';
import Avatar from '@components/display/Avatar';
import Banner from '@components/feedback/Banner';
import ListRow from '@components/lists/ListRow';
import ConfirmationSheet from '@components/sheets/ConfirmationSheet';
import {useIsConnected} from '@hooks/useIsConnected';
import {useToast} from '@providers/ToastProvider';
import EmailConfirmationSheet from '@screens/shared/account/EmailConfirmationSheet';
import {formatDateTime} from '@utils/formatDate';

/**
 * Confirms the recipient, and has the owner confirm their own address first if the server asks.
 *
 * @param {{report: import('@api/schema').Report, customer: import('@api/schema').ReportRecipient, isOpen: boolean, onClose: () => void}} props
 */
const EmailSheet = ({report, customer, isOpen, onClose}) => {
  const {t} = useTranslation('proof');
  const navigation = useNavigation();
  const {showSuccess} = useToast();
  const isConnected = useIsConnected();
  const [emailReport, {isLoading, error, reset}] = useEmailReportMutation();
  const [isConfirmingOwner, setIsConfirmingOwner] = useState(false);

  const closeSheet = () => {
    reset();
    onClose();
  };

  const sendEmail = async () => {
    const result = await emailReport(report.id);
    if (!result.error) {
      closeSheet();
      showSuccess(t('email.sent', {email: customer.email}));
    } else if (result.error.code === 'email_unconfirmed') {
      reset();
      setIsConfirmingOwner(true);
    }
  };

  const editCustomer = () => {
    closeSheet();
    navigation.navigate('CustomerEditor', {customerId: customer.id});
  };

  if (!customer.email) {
    return (
      <ConfirmationSheet
        isOpen={isOpen}
        onClose={closeSheet}
        title={t('email.missingTitle')}
        message={t('email.missingMessage', {name: customer.name})}
        confirmLabel={t('email.addAddress')}
        onConfirm={editCustomer}
      />
    );
  }

  return (
    <>
      <ConfirmationSheet
        isOpen={isOpen && !isConfirmingOwner}
        onClose={() => !isConfirmingOwner && closeSheet()}
        title={t('email.action')}
        message={t(report.isAttachable ? 'email.attached' : 'email.linkOnly')}
        confirmLabel={t(report.emailedAt ? 'email.sendAgain' : 'email.send')}
        isBusy={isLoading}
        error={error && getErrorMessage(error)}
        onConfirm={sendEmail}>
        <ListRow
          leading={<Avatar id={customer.id} name={customer.name} size={40} />}
          label={customer.name}
          description={customer.email}
        />
        {report.emailedAt && (
          <Banner
            icon="email-check-outline"
            message={t('email.alreadySent', {
              time: formatDateTime(report.emailedAt),
            })}
          />
        )}
        {!isConnected && !error && (
          <Banner
            tone="warning"
            icon="cloud-off-outline"
            message={t('email.needsConnection')}
          />
        )}
      </ConfirmationSheet>
      <EmailConfirmationSheet
        isOpen={isConfirmingOwner}
        onClose={() => setIsConfirmingOwner(false)}
        onConfirmed={() => {
          setIsConfirmingOwner(false);
          sendEmail();
        }}
      />
    </>
  );
};

export default EmailSheet;
