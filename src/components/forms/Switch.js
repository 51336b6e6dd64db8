import {View} from 'react-native';
import Animated from 'react-native-reanimated';
import Touchable from '@components/base/Touchable';
import {createStyles, TOUCH_TARGET_SIZE} from '@theme/index';

const THUMB_TRAVEL = 26;

/**
 * @param {object} props
 * @param {string} props.label The accessible name.
 * @param {boolean} props.value
 * @param {(value: boolean) => void} props.onChange
 * @param {boolean} [props.isDisabled]
 */
const Switch = ({label, value, onChange, isDisabled}) => {
  const styles = useStyles();

  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={isDisabled}
      onPress={() => onChange(!value)}
      style={[styles.target, isDisabled && styles.disabled]}>
      <View style={[styles.track, value && styles.activeTrack]}>
        <Animated.View
          style={{
            transform: [{translateX: value ? THUMB_TRAVEL : 0}],
            transitionProperty: 'transform',
            transitionDuration: 150,
          }}>
          <View style={styles.thumb} />
        </Animated.View>
      </View>
    </Touchable>
  );
};

const useStyles = createStyles(({colors, radii, tones}) => ({
  target: {justifyContent: 'center', minHeight: TOUCH_TARGET_SIZE},
  disabled: {opacity: 0.5},
  track: {
    width: 60,
    padding: 3,
    alignItems: 'flex-start',
    borderRadius: radii.pill,
    backgroundColor: colors.inputBorder,
  },
  activeTrack: {backgroundColor: tones.success.fill},
  thumb: {
    width: 28,
    height: 28,
    borderRadius: radii.pill,
    backgroundColor: colors.onPrimary,
  },
}));

export default Switch;
