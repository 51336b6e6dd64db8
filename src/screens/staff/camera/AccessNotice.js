import {useTranslation} from 'react-i18next';
import Button from '@components/buttons/Button';
import EmptyState from '@components/feedback/EmptyState';
import ScrollContent from '@components/layout/ScrollContent';
import {useServices} from '@providers/ServicesProvider';

/**
 * Explains a missing permission. Settings is always offered, and is the main
 * action once the system will not ask again.
 *
 * @param {{name: 'camera' | 'location', permission: ReturnType<import('@hooks/usePermission').usePermission>}} props
 */
const AccessNotice = ({name, permission}) => {
  const {t} = useTranslation('camera');
  const {permissions} = useServices();
  const {status, checkStatus, requestAccess} = permission;
  const topic = ['approximate', 'disabled'].includes(status) ? status : name;
  const settingsLabel = t('common:actions.settings');
  const content = {
    illustration: name,
    title: t(`access.${topic}.title`),
    message: t(`access.${topic}.message`),
  };

  return (
    <ScrollContent>
      {status === 'blocked' ? (
        <EmptyState
          {...content}
          actionLabel={settingsLabel}
          actionIcon="cog-outline"
          onAction={permissions.openSettings}
        />
      ) : (
        <EmptyState
          {...content}
          actionLabel={t(`access.${topic}.action`)}
          onAction={status === 'disabled' ? checkStatus : requestAccess}>
          <Button
            variant="text"
            label={settingsLabel}
            onPress={permissions.openSettings}
          />
        </EmptyState>
      )}
    </ScrollContent>
  );
};

export default AccessNotice;
