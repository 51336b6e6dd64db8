import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import Chip from '@components/buttons/Chip';
import {selectSyncStatus, selectWaitingCount} from '@redux/queueSlice';

const APPEARANCES = {
  idle: {key: 'allSent', icon: 'cloud-check-outline', color: 'successText'},
  sending: {
    key: 'sendingCount',
    icon: 'cloud-upload-outline',
    color: 'primaryText',
  },
  waiting: {
    key: 'waitingCount',
    icon: 'cloud-clock-outline',
    color: 'warningText',
  },
  rejected: {
    key: 'needsAttention',
    icon: 'cloud-alert-outline',
    color: 'dangerText',
  },
};

/** A header action that summarizes the offline queue and opens Uploads. */
const SyncIndicator = () => {
  const {t} = useTranslation('uploads');
  const navigation = useNavigation();
  const status = useSelector(selectSyncStatus);
  const waitingCount = useSelector(selectWaitingCount);
  const {key, icon, color} = APPEARANCES[status];

  return (
    <Chip
      label={t(key, {waitingCount})}
      icon={icon}
      iconColor={color}
      onPress={() => navigation.navigate('Uploads')}
      style={styles.chip}
    />
  );
};

const styles = StyleSheet.create({chip: {marginRight: 10}});

export default SyncIndicator;
