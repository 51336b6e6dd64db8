import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import Text from '@components/base/Text';
import Touchable from '@components/base/Touchable';
import Button from '@components/buttons/Button';
import ButtonRow from '@components/buttons/ButtonRow';
import JobCard from '@components/jobs/JobCard';
import Card from '@components/layout/Card';
import {useOpenUrl} from '@hooks/useOpenUrl';
import PersonSummary from '@screens/shared/hours/PersonSummary';
import {useShiftFormat} from '@screens/shared/hours/useShiftFormat';
import {formatPresence} from './formatPresence';

/**
 * A staff member with their current job, or a job alone.
 *
 * @param {{member?: import('@api/schema').MapStaffMember, job?: import('@api/schema').MapJob, now: Date}} props
 */
const PinDetails = ({member, job, now}) => {
  const {t} = useTranslation('map');
  const navigation = useNavigation();
  const openUrl = useOpenUrl();
  const {formatShiftRange} = useShiftFormat();
  const hasMediaCounts = member && job?.status === 'in_progress';

  const openMember = () =>
    navigation.navigate('StaffDetail', {userId: member.userId});
  const openJob = () => navigation.navigate('JobDetail', {jobId: job.id});

  return (
    <>
      {member && (
        <Touchable onPress={openMember}>
          <PersonSummary
            id={member.userId}
            name={member.name}
            detail={`${formatShiftRange(member.shiftStartedAt)} · ${formatPresence(member, now)}`}
          />
        </Touchable>
      )}
      {job ? (
        <JobCard
          job={job}
          variant={member ? 'staff' : 'owner'}
          detail={hasMediaCounts ? t('common:job.mediaCounts', job) : undefined}
        />
      ) : (
        <Card>
          <Text color="textSecondary">{t('details.noJob')}</Text>
        </Card>
      )}
      <ButtonRow>
        {member?.phone && (
          <Button
            variant="outline"
            icon="phone-outline"
            label={t('common:actions.call')}
            onPress={() => openUrl(`tel:${member.phone}`)}
          />
        )}
        <Button
          label={t(job ? 'details.openJob' : 'details.openHours')}
          onPress={job ? openJob : openMember}
        />
      </ButtonRow>
    </>
  );
};

export default PinDetails;
