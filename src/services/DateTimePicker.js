import {StyleSheet} from 'react-native';
import DatePicker from 'react-native-date-picker';

/**
 * Always inline: the patch in `patches/` unregisters the library's iOS modal.
 *
 * @type {import('./types').Services['DateTimePicker']}
 */
const DateTimePicker = ({value, mode, isDark, onChange}) => (
  <DatePicker
    date={value}
    mode={mode}
    theme={isDark ? 'dark' : 'light'}
    onDateChange={onChange}
    style={styles.picker}
  />
);

const styles = StyleSheet.create({picker: {alignSelf: 'center'}});

export default DateTimePicker;
