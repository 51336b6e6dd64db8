import {ActivityIndicator} from 'react-native';
import Icon from '@components/base/Icon';
import Text from '@components/base/Text';
import Touchable from '@components/base/Touchable';
import {createStyles, TOUCH_TARGET_SIZE, useTheme} from '@theme/index';

const LABEL_COLORS = {
  primary: 'onPrimary',
  outline: 'primaryText',
  tonal: 'primaryText',
  destructive: 'onPrimary',
  text: 'primaryText',
};

/**
 * @param {object} props
 * @param {string} props.label Also the accessible name, unless `aria-label` is set.
 * @param {() => void} props.onPress
 * @param {keyof typeof LABEL_COLORS} [props.variant]
 * @param {string} [props.icon]
 * @param {boolean} [props.isCompact]
 * @param {boolean} [props.isBusy] Shows a spinner and ignores presses.
 * @param {boolean} [props.isDisabled]
 * @param {object} [props.style]
 */
const Button = ({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact,
  isBusy = false,
  isDisabled = false,
  style,
  ...props
}) => {
  const styles = useStyles();
  const {colors} = useTheme();
  const color = isDisabled ? 'textSecondary' : LABEL_COLORS[variant];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[
        styles.button,
        styles[variant],
        (isCompact || variant === 'text') && styles.compact,
        isDisabled && variant !== 'text' && styles.disabled,
        style,
      ]}
      {...props}>
      {isBusy && <ActivityIndicator aria-hidden color={colors[color]} />}
      {!isBusy && icon && <Icon name={icon} size={20} color={color} />}
      <Text
        variant="subheading"
        color={color}
        align="center"
        style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
};

const useStyles = createStyles(({colors, radii, spacing}) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: 48,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: radii.control,
  },
  compact: {minHeight: TOUCH_TARGET_SIZE, paddingHorizontal: spacing.md},
  primary: {backgroundColor: colors.primary},
  outline: {borderColor: colors.primaryText},
  tonal: {backgroundColor: colors.primaryTint},
  destructive: {backgroundColor: colors.danger},
  disabled: {borderColor: 'transparent', backgroundColor: colors.border},
  label: {flexShrink: 1},
}));

export default Button;
