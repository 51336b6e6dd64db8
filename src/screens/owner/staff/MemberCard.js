import {useTranslation} from 'react-i18next';
import Avatar from '@components/display/Avatar';
import Card from '@components/layout/Card';
import {createStyles} from '@theme/index';
import {formatDuration} from '@utils/formatQuantity';
import MemberBadge from './MemberBadge';
import PersonRow from './PersonRow';

/** @param {{member: import('@api/schema').StaffMember, weekMinutes?: number, onPress: () => void}} props */
const MemberCard = ({member, weekMinutes, onPress}) => {
  const styles = useStyles();
  const {t} = useTranslation('staff');
  const details = [
    weekMinutes > 0 &&
      t('member.weekHours', {duration: formatDuration(weekMinutes)}),
    // No-break spaces move the whole phrase to the second line.
    t('member.openJobs', {count: member.openJobCount}).replace(/ /g, '\u00A0'),
  ];

  return (
    <Card onPress={onPress}>
      <PersonRow
        leading={
          <Avatar
            id={member.id}
            name={member.name}
            size={44}
            style={!member.active && styles.inactive}
          />
        }
        title={member.name}
        description={details.filter(Boolean).join(' · ')}
        badge={<MemberBadge member={member} />}
      />
    </Card>
  );
};

const useStyles = createStyles(() => ({inactive: {opacity: 0.5}}));

export default MemberCard;
