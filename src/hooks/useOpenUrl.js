import {useTranslation} from 'react-i18next';
import {useServices} from '@providers/ServicesProvider';
import {useToast} from '@providers/ToastProvider';

/** @returns {(url: string) => Promise<void>} Opens the URL in another app, and says so if none can. */
export const useOpenUrl = () => {
  const {t} = useTranslation();
  const {links} = useServices();
  const {showError} = useToast();
  return url =>
    links.openUrl(url).catch(() => showError(t('states.linkFailed')));
};
