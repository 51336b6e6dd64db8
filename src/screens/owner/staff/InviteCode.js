import {useTranslation} from 'react-i18next';
import Text from '@components/base/Text';
import Button from '@components/buttons/Button';
import Banner from '@components/feedback/Banner';
import Card from '@components/layout/Card';
import {createStyles} from '@theme/index';
import {formatDate} from '@utils/formatDate';
import {formatInviteCode, useShareInvite} from './inviteSharing';

/** @param {{invite: import('@api/schema').CreatedInvite, onConfirmEmail: () => void}} props */
const InviteCode = ({invite, onConfirmEmail}) => {
  const styles = useStyles();
  const {t} = useTranslation('staff');
  const shareInvite = useShareInvite(invite);
  const {email, mailOutcome} = invite;

  return (
    <>
      <Card style={styles.card}>
        <Text
          selectable
          variant="display"
          color="primaryText"
          align="center"
          maxFontSizeMultiplier={1.2}
          style={styles.code}>
          {formatInviteCode(invite.code)}
        </Text>
        <Text color="textSecondary" align="center">
          {t('code.validity', {email, date: formatDate(invite.expiresAt)})}
        </Text>
      </Card>
      <Banner
        tone={mailOutcome === 'queued' ? 'success' : 'info'}
        message={t(`code.mail.${mailOutcome}`)}
        actionLabel={t('auth:confirmation.action')}
        onAction={
          mailOutcome === 'email_unconfirmed' ? onConfirmEmail : undefined
        }
      />
      <Button
        icon="share-variant-outline"
        label={t('share.action')}
        onPress={shareInvite}
      />
    </>
  );
};

const useStyles = createStyles(({spacing}) => ({
  card: {gap: spacing.xs, paddingVertical: spacing.xl},
  code: {letterSpacing: 3},
}));

export default InviteCode;
