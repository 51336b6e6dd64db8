import {useTranslation} from 'react-i18next';
import EmptyState from './EmptyState';

/** @param {{message: string, onRetry?: () => void, isOffline?: boolean, title?: string, isCompact?: boolean}} props */
const ErrorState = ({onRetry, isOffline, title, ...props}) => {
  const {t} = useTranslation();

  return (
    <EmptyState
      illustration={isOffline ? 'offline' : 'error'}
      title={
        title ?? t(isOffline ? 'states.offlineTitle' : 'states.errorTitle')
      }
      actionLabel={t('actions.retry')}
      actionIcon="refresh"
      onAction={onRetry}
      {...props}
    />
  );
};

export default ErrorState;
