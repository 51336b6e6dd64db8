import {View} from 'react-native';
import Icon from '@components/base/Icon';
import Text from '@components/base/Text';
import Touchable from '@components/base/Touchable';
import {createStyles, TOUCH_TARGET_SIZE} from '@theme/index';

/**
 * A pill that shows a state, and is a button when `onPress` is set.
 *
 * @param {object} props
 * @param {string} props.label
 * @param {string} [props.icon]
 * @param {import('@theme/themes').ColorName} [props.iconColor]
 * @param {string} [props.trailingIcon]
 * @param {'flat' | 'raised' | 'overlay'} [props.variant] `raised` floats over a map and `overlay` over a photo.
 * @param {boolean} [props.isSelected]
 * @param {() => void} [props.onPress]
 * @param {object} [props.style]
 */
const Chip = ({
  label,
  icon,
  iconColor,
  trailingIcon,
  variant = 'flat',
  isSelected,
  onPress,
  style,
  ...props
}) => {
  const styles = useStyles();
  const color = isSelected || variant === 'overlay' ? 'onPrimary' : 'text';
  const Container = onPress ? Touchable : View;
  const buttonProps = onPress && {
    'aria-label': label,
    'aria-selected': isSelected,
    onPress: () => onPress(),
  };

  return (
    <Container style={[styles.target, style]} {...buttonProps} {...props}>
      <View
        style={[styles.chip, styles[variant], isSelected && styles.selected]}>
        {icon && <Icon name={icon} size={18} color={iconColor ?? color} />}
        <Text
          variant="caption"
          color={color}
          numberOfLines={1}
          style={styles.label}>
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={16} color={color} />}
      </View>
    </Container>
  );
};

const useStyles = createStyles(({colors, radii, shadow, spacing}) => ({
  target: {
    justifyContent: 'center',
    minHeight: TOUCH_TARGET_SIZE,
    maxWidth: '100%',
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: 36,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
  },
  flat: {backgroundColor: colors.card},
  raised: {
    ...shadow,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.raised,
  },
  overlay: {backgroundColor: colors.scrim},
  selected: {backgroundColor: colors.primary},
  label: {flexShrink: 1},
}));

export default Chip;
