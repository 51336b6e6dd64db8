import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import Button from '@components/buttons/Button';
import IconButton from '@components/buttons/IconButton';
import Card from '@components/layout/Card';
import ListRow from '@components/lists/ListRow';
import {useOpenUrl} from '@hooks/useOpenUrl';
import {formatPhone} from '@utils/formatPerson';

/** @param {{customer: import('@api/schema').Customer}} props */
const ContactCard = ({customer: {id, phone, email, address}}) => {
  const {t} = useTranslation('customers');
  const navigation = useNavigation();
  const openUrl = useOpenUrl();
  // A queued number is still as the owner typed it.
  const phoneDigits = phone?.replace(/[^\d+]/g, '');

  const renderAction = (icon, label, url) => (
    <IconButton
      variant="tonal"
      size={20}
      icon={icon}
      label={label}
      onPress={() => openUrl(url)}
    />
  );

  return phone || email || address ? (
    <Card isDivided>
      {phone && (
        <ListRow
          label={t('fields.phone')}
          description={formatPhone(phone)}
          trailing={
            <>
              {renderAction(
                'message-text-outline',
                t('detail.text'),
                `sms:${phoneDigits}`,
              )}
              {renderAction(
                'phone-outline',
                t('common:actions.call'),
                `tel:${phoneDigits}`,
              )}
            </>
          }
        />
      )}
      {email && (
        <ListRow
          label={t('fields.email')}
          description={email}
          trailing={renderAction(
            'email-outline',
            t('detail.email'),
            `mailto:${email.split('@').map(encodeURIComponent).join('@')}`,
          )}
        />
      )}
      {address && <ListRow label={t('fields.address')} description={address} />}
    </Card>
  ) : (
    <Button
      variant="tonal"
      icon="plus"
      label={t('detail.addContact')}
      onPress={() => navigation.navigate('CustomerEditor', {customerId: id})}
    />
  );
};

export default ContactCard;
