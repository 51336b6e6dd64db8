import {useTranslation} from 'react-i18next';
import {getErrorMessage} from '@api/errorMessages';
import {useGetStaffQuery} from '@api/staff';

/** The props of a `SelectionSheet` that lists the staff who can take a job. */
export const useStaffOptions = () => {
  const {t} = useTranslation('jobs');
  const {data, error, isLoading, refetch} = useGetStaffQuery();

  const buildOption = ({id, name, shiftStartedAt, openJobCount}) => ({
    value: id,
    label: name,
    hasAvatar: true,
    description: [
      shiftStartedAt && t('staff.onShift'),
      t('staff:member.openJobs', {count: openJobCount}),
    ]
      .filter(Boolean)
      .join(' · '),
  });

  return {
    options: (data?.items ?? []).filter(({active}) => active).map(buildOption),
    isLoading,
    error: error && getErrorMessage(error),
    onRetry: refetch,
    emptyMessage: t('staff.none'),
    emptyHint: t('staff.noneHint'),
  };
};
