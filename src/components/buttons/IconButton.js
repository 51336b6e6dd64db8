import {View} from 'react-native';
import Icon from '@components/base/Icon';
import Touchable from '@components/base/Touchable';
import {createStyles, TOUCH_TARGET_SIZE} from '@theme/index';

/**
 * @param {object} props
 * @param {string} props.icon
 * @param {string} props.label The accessible name.
 * @param {() => void} props.onPress
 * @param {'plain' | 'raised' | 'tonal'} [props.variant] `raised` floats over a map.
 * @param {import('@theme/themes').ColorName} [props.color]
 * @param {number} [props.size] The icon's size; the target stays 44 points.
 * @param {boolean} [props.hasDot] Marks an active filter or unread content.
 * @param {boolean} [props.isDisabled]
 * @param {object} [props.style]
 */
const IconButton = ({
  icon,
  label,
  onPress,
  variant = 'plain',
  color = variant === 'tonal' ? 'primaryText' : 'text',
  size,
  hasDot,
  isDisabled,
  style,
  ...props
}) => {
  const styles = useStyles();

  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[
        styles.button,
        styles[variant],
        isDisabled && styles.disabled,
        style,
      ]}
      {...props}>
      <Icon name={icon} size={size} color={color} />
      {hasDot && <View style={styles.dot} />}
    </Touchable>
  );
};

const useStyles = createStyles(({colors, radii, shadow}) => ({
  button: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  raised: {
    ...shadow,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.raised,
  },
  tonal: {backgroundColor: colors.primaryTint},
  disabled: {opacity: 0.35},
  dot: {
    position: 'absolute',
    top: 8,
    right: 6,
    width: 9,
    height: 9,
    borderRadius: radii.pill,
    backgroundColor: colors.primaryText,
  },
}));

export default IconButton;
