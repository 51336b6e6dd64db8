import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {getErrorMessage} from '@api/errorMessages';
import {useGetStaffQuery, useReassignOpenJobsMutation} from '@api/staff';
import Icon from '@components/base/Icon';
import Text from '@components/base/Text';
import Button from '@components/buttons/Button';
import Avatar from '@components/display/Avatar';
import Banner from '@components/feedback/Banner';
import SkeletonList from '@components/feedback/SkeletonList';
import ListRow from '@components/lists/ListRow';
import Sheet from '@components/sheets/Sheet';
import {useToast} from '@providers/ToastProvider';
import {getFirstName} from '@utils/formatPerson';

const AssigneeChoice = ({member, onClose}) => {
  const {t} = useTranslation('staff');
  const toast = useToast();
  const staffQuery = useGetStaffQuery();
  const [reassignOpenJobs, reassignment] = useReassignOpenJobsMutation();
  const [assignee, setAssignee] = useState(null);
  const colleagues = staffQuery.data?.items.filter(
    ({id, active}) => active && id !== member.id,
  );
  const error = colleagues ? reassignment.error : staffQuery.error;

  const handleReassign = async () => {
    const {data} = await reassignOpenJobs({
      previousAssigneeId: member.id,
      assigneeId: assignee.id,
    });
    if (data) {
      onClose();
      toast.showSuccess(
        t('reassignment.done', {
          count: data.jobCount,
          name: getFirstName(assignee.name),
        }),
      );
    }
  };

  if (colleagues?.length === 0) {
    return <Banner message={t('reassignment.nobody')} />;
  }
  return (
    <>
      <Text variant="input" color="textSecondary">
        {t('reassignment.message', {name: getFirstName(member.name)})}
      </Text>
      {!colleagues && !error && <SkeletonList variant="person" count={2} />}
      <View role="radiogroup">
        {colleagues?.map(colleague => {
          const isChecked = colleague.id === assignee?.id;
          return (
            <ListRow
              key={colleague.id}
              role="radio"
              aria-checked={isChecked}
              leading={<Avatar id={colleague.id} name={colleague.name} />}
              label={colleague.name}
              description={t('member.openJobs', {
                count: colleague.openJobCount,
              })}
              trailing={
                <Icon
                  name={isChecked ? 'radiobox-marked' : 'radiobox-blank'}
                  color={isChecked ? 'primaryText' : 'textSecondary'}
                />
              }
              hasChevron={false}
              onPress={() => setAssignee(colleague)}
            />
          );
        })}
      </View>
      {error && <Banner tone="danger" message={getErrorMessage(error)} />}
      <Button
        label={t('reassignment.action')}
        isDisabled={!assignee}
        isBusy={reassignment.isLoading}
        onPress={handleReassign}
      />
    </>
  );
};

/**
 * Moves all of a member's open jobs to one colleague.
 *
 * @param {{member: import('@api/schema').StaffMember, isOpen: boolean, onClose: () => void}} props
 */
const ReassignmentSheet = ({member, isOpen, onClose}) => {
  const {t} = useTranslation('staff');

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('reassignment.title')}>
      <AssigneeChoice member={member} onClose={onClose} />
      <Button
        variant="text"
        label={t('reassignment.decline')}
        onPress={onClose}
      />
    </Sheet>
  );
};

export default ReassignmentSheet;
