import {useBottomSheetInternal} from '@gorhom/bottom-sheet';
import {TextInput as NativeTextInput} from 'react-native';
import {createStyles, TOUCH_TARGET_SIZE, useTheme} from '@theme/index';

/**
 * A borderless themed input. Inside a sheet it registers as the keyboard's
 * target, which makes the sheet move above the keyboard.
 *
 * @param {import('react-native').TextInputProps} props
 */
const TextInput = ({onFocus, style, ...props}) => {
  const styles = useStyles();
  const {colors, isDark} = useTheme();
  const sheet = useBottomSheetInternal(true);

  const handleFocus = event => {
    const target = event?.nativeEvent?.target;
    sheet?.animatedKeyboardState.set({
      ...sheet.animatedKeyboardState.get(),
      target,
    });
    onFocus?.(event);
  };

  return (
    <NativeTextInput
      placeholderTextColor={colors.textSecondary}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      maxFontSizeMultiplier={2}
      onFocus={handleFocus}
      style={[styles.input, style]}
      {...props}
    />
  );
};

const useStyles = createStyles(({colors, textStyles}) => ({
  // No lineHeight: on iOS it shifts the text of a single-line input.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET_SIZE,
    padding: 0,
    fontFamily: textStyles.input.fontFamily,
    fontSize: textStyles.input.fontSize,
    color: colors.text,
  },
}));

export default TextInput;
