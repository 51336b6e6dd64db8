import {View} from 'react-native';
import {
  CodeField as CodeInput,
  Cursor,
} from 'react-native-confirmation-code-field';
import Text from '@components/base/Text';
import TextInput from '@components/base/TextInput';
import {createStyles} from '@theme/index';
import FieldFrame from './FieldFrame';
import {useControlStyle} from './useControlStyle';

const CodeCell = ({symbol, isFocused, hasError}) => {
  const styles = useStyles();
  const controlStyle = useControlStyle({isFocused, hasError});

  return (
    <View aria-hidden style={[controlStyle, styles.cell]}>
      <Text variant="heading" maxFontSizeMultiplier={1.3}>
        {symbol || (isFocused && <Cursor />)}
      </Text>
    </View>
  );
};

/**
 * Accepts a typed or pasted code, ignoring case, spaces and dashes.
 *
 * @param {import('./FieldFrame').FieldProps & import('react-native').TextInputProps & {
 *   value: string,
 *   onChange: (code: string) => void,
 *   cellCount?: number,
 * }} props
 */
const CodeField = ({
  label,
  error,
  hint,
  style,
  onChange,
  cellCount = 8,
  ...inputProps
}) => {
  const styles = useStyles();

  const handleChangeText = text =>
    onChange(
      text
        .replace(/[^a-z\d]/gi, '')
        .toUpperCase()
        .slice(0, cellCount),
    );

  return (
    <FieldFrame {...{label, error, hint, style}}>
      <CodeInput
        InputComponent={TextInput}
        aria-label={label}
        cellCount={cellCount}
        // The default of cellCount would truncate a pasted code with separators.
        maxLength={cellCount * 4}
        keyboardType="ascii-capable"
        autoCapitalize="characters"
        autoComplete="one-time-code"
        onChangeText={handleChangeText}
        rootStyle={styles.cells}
        renderCell={({index, symbol, isFocused}) => (
          <CodeCell
            key={index}
            symbol={symbol}
            isFocused={isFocused}
            hasError={Boolean(error)}
          />
        )}
        {...inputProps}
      />
    </FieldFrame>
  );
};

const useStyles = createStyles(({radii}) => ({
  cells: {gap: 6},
  cell: {
    flex: 1,
    justifyContent: 'center',
    paddingHorizontal: 0,
    borderRadius: radii.thumbnail,
  },
}));

export default CodeField;
