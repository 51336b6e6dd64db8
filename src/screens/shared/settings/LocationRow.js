import {useTranslation} from 'react-i18next';
import ListRow from '@components/lists/ListRow';
import {usePermission} from '@hooks/usePermission';
import {useToastedRequest} from '@hooks/useToastedRequest';
import {useServices} from '@providers/ServicesProvider';

/** @param {{isOwner: boolean}} props */
const LocationRow = ({isOwner}) => {
  const {t} = useTranslation('settings');
  const {permissions} = useServices();
  const {status, requestAccess} = usePermission('location');
  const [openSettings] = useToastedRequest(() => permissions.openSettings());

  const getAction = () => {
    if (status !== 'denied') {
      return openSettings;
    }
    // Staff are first asked at a shift start, after the disclosure screen.
    return isOwner ? requestAccess : undefined;
  };
  const hasHint = !isOwner && status !== null && status !== 'granted';

  return (
    <ListRow
      icon="map-marker-outline"
      label={t('location.label')}
      value={status && t(`location.statuses.${status}`)}
      description={hasHint ? t(`location.hints.${status}`) : undefined}
      onPress={getAction()}
    />
  );
};

export default LocationRow;
