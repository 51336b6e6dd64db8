import {useTranslation} from 'react-i18next';
import Text from '@components/base/Text';
import IconButton from '@components/buttons/IconButton';
import IconCircle from '@components/display/IconCircle';
import StatusBadge from '@components/display/StatusBadge';
import Card from '@components/layout/Card';
import Divider from '@components/layout/Divider';
import Row from '@components/layout/Row';
import {createStyles} from '@theme/index';
import {formatDate} from '@utils/formatDate';
import {formatInviteCode, useShareInvite} from './inviteSharing';
import PersonRow from './PersonRow';

/** @param {{invite: import('@api/schema').Invite, onRevoke: () => void}} props */
const InviteCard = ({invite, onRevoke}) => {
  const styles = useStyles();
  const {t} = useTranslation('staff');
  const shareInvite = useShareInvite(invite);
  const {email} = invite;

  return (
    <Card>
      <PersonRow
        leading={
          <IconCircle
            icon="email-outline"
            size={44}
            fill="primaryTint"
            color="primaryText"
          />
        }
        title={email}
        description={t('invite.expiry', {date: formatDate(invite.expiresAt)})}
        badge={<StatusBadge tone="info" label={t('states.invited')} />}
      />
      <Divider />
      <Row gap="xs" style={styles.actions}>
        <Text selectable variant="subheading" style={styles.code}>
          {formatInviteCode(invite.code)}
        </Text>
        <IconButton
          icon="share-variant-outline"
          size={22}
          color="primaryText"
          label={t('share.label', {email})}
          onPress={shareInvite}
        />
        <IconButton
          icon="trash-can-outline"
          size={22}
          color="dangerText"
          label={t('revocation.label', {email})}
          onPress={onRevoke}
        />
      </Row>
    </Card>
  );
};

const useStyles = createStyles(({spacing}) => ({
  actions: {
    marginTop: -spacing.sm,
    marginRight: -10,
    marginBottom: -spacing.md,
  },
  code: {flex: 1, letterSpacing: 1.5},
}));

export default InviteCard;
