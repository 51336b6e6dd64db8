import {useTranslation} from 'react-i18next';
import StatusBadge from '@components/display/StatusBadge';

const APPEARANCES = {
  onShift: {tone: 'success', icon: 'circle-medium'},
  offShift: {tone: 'neutral'},
  deactivated: {tone: 'cancelled'},
  deleted: {tone: 'neutral'},
};

const getMemberState = ({active, isDeleted, shiftStartedAt}) => {
  if (active) {
    return shiftStartedAt ? 'onShift' : 'offShift';
  }
  return isDeleted ? 'deleted' : 'deactivated';
};

/** @param {{member: import('@api/schema').StaffMember}} props */
const MemberBadge = ({member}) => {
  const {t} = useTranslation('staff');
  const state = getMemberState(member);

  return <StatusBadge label={t(`states.${state}`)} {...APPEARANCES[state]} />;
};

export default MemberBadge;
