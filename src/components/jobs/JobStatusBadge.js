import {useTranslation} from 'react-i18next';
import StatusBadge from '@components/display/StatusBadge';
import {JOB_STATUS_APPEARANCES} from './jobStatuses';

/** @param {{status: keyof typeof JOB_STATUS_APPEARANCES | 'pending', style?: object}} props `pending` marks a change that is still queued. */
const JobStatusBadge = ({status, style}) => {
  const {t} = useTranslation();

  return status === 'pending' ? (
    <StatusBadge
      tone="pending"
      icon="cloud-upload-outline"
      label={t('states.pending')}
      style={style}
    />
  ) : (
    <StatusBadge
      {...JOB_STATUS_APPEARANCES[status]}
      label={t(`jobStatus.${status}`)}
      style={style}
    />
  );
};

export default JobStatusBadge;
