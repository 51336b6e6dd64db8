import {BottomSheetScrollView} from '@gorhom/bottom-sheet';
import {useFocusEffect} from '@react-navigation/native';
import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Text from '@components/base/Text';
import IconButton from '@components/buttons/IconButton';
import Row from '@components/layout/Row';
import {subscribeToBackButton} from '@components/sheets/backButton';
import ShiftBadge from '@screens/shared/hours/ShiftBadge';
import {createStyles} from '@theme/index';
import MapSheet from './MapSheet';
import PinDetails from './PinDetails';

/**
 * The selected pin's sheet.
 *
 * @param {Parameters<typeof PinDetails>[0] & {onClose: () => void}} props `onClose` must be stable.
 */
const PinSheet = ({onClose, ...details}) => {
  const styles = useStyles();
  const {t} = useTranslation('map');
  const {member, job} = details;

  useFocusEffect(useCallback(() => subscribeToBackButton(onClose), [onClose]));

  return (
    <MapSheet enablePanDownToClose onClose={onClose}>
      <BottomSheetScrollView>
        <View
          role="dialog"
          aria-label={member?.name ?? job.title}
          onAccessibilityEscape={onClose}
          style={styles.content}>
          <Row style={styles.header}>
            {member ? (
              <ShiftBadge state="on_shift" />
            ) : (
              <Text role="heading" variant="heading">
                {t('details.job')}
              </Text>
            )}
            <IconButton
              icon="close"
              size={22}
              color="textSecondary"
              label={t('common:actions.close')}
              onPress={onClose}
            />
          </Row>
          <PinDetails {...details} />
        </View>
      </BottomSheetScrollView>
    </MapSheet>
  );
};

const useStyles = createStyles(({spacing}) => ({
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.md,
  },
  header: {
    justifyContent: 'space-between',
    marginRight: -10,
    marginBottom: -spacing.md,
  },
}));

export default PinSheet;
