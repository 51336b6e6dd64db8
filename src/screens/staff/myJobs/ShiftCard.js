import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSelector} from 'react-redux';
import Icon from '@components/base/Icon';
import Text from '@components/base/Text';
import Banner from '@components/feedback/Banner';
import Switch from '@components/forms/Switch';
import Card from '@components/layout/Card';
import Row from '@components/layout/Row';
import ConfirmationSheet from '@components/sheets/ConfirmationSheet';
import {useFieldActions} from '@hooks/useFieldActions';
import {useShiftStart} from '@hooks/useShiftStart';
import {useServices} from '@providers/ServicesProvider';
import {selectIsLocationBlocked, selectOpenShift} from '@redux/trackingSlice';
import {createStyles} from '@theme/index';
import {formatDayAndTime} from '@utils/formatDate';
import {formatDuration} from '@utils/formatQuantity';

/** @param {{now: Date, isLoading: boolean}} props While loading, a shift may be open on another phone. */
const ShiftCard = ({now, isLoading}) => {
  const styles = useStyles();
  const {t} = useTranslation('run');
  const {permissions} = useServices();
  const shift = useSelector(selectOpenShift);
  const isLocationBlocked = useSelector(selectIsLocationBlocked);
  const {requestShiftStart} = useShiftStart();
  const {endShift} = useFieldActions();
  const [endingShiftId, setEndingShiftId] = useState(null);

  const isSharing = Boolean(shift) && !isLocationBlocked;
  const duration =
    shift && formatDuration((now - Date.parse(shift.startedAt)) / 60000);
  const secondaryColor = shift ? 'onPrimary' : 'textSecondary';

  const handleEnd = async () => {
    if (await endShift(shift)) {
      setEndingShiftId(null);
    }
  };

  return (
    <>
      <Card style={[styles.card, shift && styles.activeCard]}>
        <Row>
          <View style={styles.fill}>
            <Text variant="caption" color={secondaryColor}>
              {shift
                ? t('shift.since', {time: formatDayAndTime(shift.startedAt)})
                : t('shift.offHint')}
            </Text>
            <Text variant="display" color={shift ? 'onPrimary' : 'text'}>
              {duration ?? t('shift.off')}
            </Text>
          </View>
          <Switch
            label={t('shift.switch')}
            value={Boolean(shift)}
            isDisabled={isLoading && !shift}
            onChange={isOn =>
              isOn ? requestShiftStart() : setEndingShiftId(shift.id)
            }
          />
        </Row>
        <View style={[styles.divider, shift && styles.activeDivider]} />
        <Row>
          <Icon
            name={
              isSharing ? 'map-marker-radius-outline' : 'map-marker-off-outline'
            }
            size={18}
            color={secondaryColor}
          />
          <Text color={secondaryColor} style={styles.fill}>
            {t(isSharing ? 'shift.sharing' : 'shift.notSharing')}
          </Text>
        </Row>
      </Card>
      {shift && isLocationBlocked && (
        <Banner
          tone="warning"
          message={t('shift.blocked')}
          actionLabel={t('common:actions.settings')}
          onAction={permissions.openSettings}
        />
      )}
      <ConfirmationSheet
        isOpen={shift?.id === endingShiftId}
        title={t('shift.endTitle')}
        message={t('shift.endMessage', {duration})}
        confirmLabel={t('shift.end')}
        onConfirm={handleEnd}
        onClose={() => setEndingShiftId(null)}
      />
    </>
  );
};

const useStyles = createStyles(({colors}) => ({
  card: {gap: 10},
  activeCard: {backgroundColor: colors.primary},
  fill: {flex: 1},
  divider: {height: 1, backgroundColor: colors.border},
  activeDivider: {backgroundColor: colors.onPrimary, opacity: 0.25},
}));

export default ShiftCard;
