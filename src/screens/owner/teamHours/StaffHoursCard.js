import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Text from '@components/base/Text';
import Avatar from '@components/display/Avatar';
import Card from '@components/layout/Card';
import Row from '@components/layout/Row';
import OpenShiftNote from '@screens/shared/hours/OpenShiftNote';
import {createStyles} from '@theme/index';
import {formatDuration} from '@utils/formatQuantity';

/** @param {{member: import('@api/schema').StaffHours, onPress: () => void}} props */
const StaffHoursCard = ({member, onPress}) => {
  const styles = useStyles();
  const {t} = useTranslation('shifts');
  const details = [
    t('team.shiftCount', {count: member.shiftCount}),
    !member.active && t('badge.deactivated'),
  ];

  return (
    <Card onPress={onPress}>
      <Row gap="md">
        <Avatar id={member.userId} name={member.name} size={40} />
        <View style={styles.fill}>
          <Row style={styles.heading}>
            <Text variant="subheading" numberOfLines={2} style={styles.fill}>
              {member.name}
            </Text>
            <Text variant="subheading">
              {formatDuration(member.totalMinutes)}
            </Text>
          </Row>
          <Text color="textSecondary">
            {details.filter(Boolean).join(' · ')}
            {member.autoClosedCount > 0 && (
              <Text color="flagText">
                {` · ${t('team.autoClosedCount', {count: member.autoClosedCount})}`}
              </Text>
            )}
          </Text>
          {member.openShiftStartedAt && (
            <OpenShiftNote startedAt={member.openShiftStartedAt} />
          )}
        </View>
      </Row>
    </Card>
  );
};

const useStyles = createStyles(() => ({
  fill: {flex: 1},
  heading: {alignItems: 'flex-start'},
}));

export default StaffHoursCard;
