import {createStyles} from '@theme/index';

/**
 * Returns the style of the bordered box that every field draws.
 *
 * @param {{isFocused?: boolean, hasError?: boolean, isDisabled?: boolean}} state
 */
export const useControlStyle = ({isFocused, hasError, isDisabled}) => {
  const styles = useStyles();
  return [
    styles.control,
    isFocused && styles.focused,
    hasError && styles.invalid,
    isDisabled && styles.disabled,
  ];
};

const useStyles = createStyles(({colors, radii, spacing}) => ({
  control: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 48,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radii.control,
    backgroundColor: colors.raised,
  },
  focused: {
    borderColor: colors.primaryText,
    boxShadow: `0 0 0 1px ${colors.primaryText}`,
  },
  invalid: {borderColor: colors.dangerText, boxShadow: 'none'},
  disabled: {opacity: 0.6},
}));
