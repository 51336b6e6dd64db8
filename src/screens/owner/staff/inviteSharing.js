import {useTranslation} from 'react-i18next';
import {useProfile} from '@hooks/useProfile';
import {useToastedRequest} from '@hooks/useToastedRequest';
import {useServices} from '@providers/ServicesProvider';
import {formatDate} from '@utils/formatDate';

/** @type {(code: string) => string} `ABCD-EFGH` */
export const formatInviteCode = code => `${code.slice(0, 4)}-${code.slice(4)}`;

/**
 * @param {import('@api/schema').Invite} invite
 * @returns {() => Promise<void>} Opens the system's share sheet.
 */
export const useShareInvite = ({code, email, expiresAt}) => {
  const {t} = useTranslation('staff');
  const {sharing} = useServices();
  const businessName = useProfile().business.name;

  const [shareInvite] = useToastedRequest(async () => {
    await sharing.shareText({
      title: t('share.title', {businessName}),
      message: t('share.message', {
        businessName,
        email,
        code: formatInviteCode(code),
        date: formatDate(expiresAt),
      }),
    });
  });
  return shareInvite;
};
