import {Picker} from '@react-native-picker/picker';
import {View} from 'react-native';
import {createStyles, useTheme} from '@theme/index';
import FieldFrame from './FieldFrame';
import {useControlStyle} from './useControlStyle';

/**
 * The platform's picker: a dropdown on Android and a short wheel on iOS.
 *
 * @param {import('./FieldFrame').FieldProps & {
 *   options: Array<{value: string, label: string}>,
 *   value: string,
 *   onChange: (value: string) => void,
 * }} props
 */
const PickerField = ({options, value, onChange, ...frameProps}) => {
  const styles = useStyles();
  const {colors} = useTheme();
  const controlStyle = useControlStyle({hasError: Boolean(frameProps.error)});

  return (
    <FieldFrame {...frameProps}>
      <View style={[controlStyle, styles.control]}>
        <Picker
          aria-label={frameProps.label}
          accessibilityLabel={frameProps.label}
          mode="dropdown"
          selectedValue={value}
          onValueChange={nextValue => onChange(nextValue)}
          dropdownIconColor={colors.textSecondary}
          style={styles.picker}
          itemStyle={styles.wheel}>
          {options.map(option => (
            <Picker.Item
              key={option.value}
              value={option.value}
              label={option.label}
            />
          ))}
        </Picker>
      </View>
    </FieldFrame>
  );
};

const useStyles = createStyles(({colors, spacing, textStyles}) => {
  const {fontFamily, fontSize} = textStyles.input;
  const font = {fontFamily, fontSize, color: colors.text};
  return {
    control: {paddingHorizontal: spacing.sm, overflow: 'hidden'},
    picker: {
      ...font,
      flex: 1,
      minWidth: 0,
      minHeight: 46,
      borderWidth: 0,
      backgroundColor: colors.raised,
    },
    wheel: {...font, height: 112},
  };
});

export default PickerField;
