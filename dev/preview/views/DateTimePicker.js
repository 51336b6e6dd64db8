import {format, isValid, parse} from 'date-fns';

const INPUTS = {
  date: {type: 'date', pattern: 'yyyy-MM-dd'},
  time: {type: 'time', pattern: 'HH:mm'},
  datetime: {type: 'datetime-local', pattern: "yyyy-MM-dd'T'HH:mm"},
};

/** @param {import('@services/types').DateTimePickerProps} props */
const DateTimePicker = ({value, mode, isDark, onChange}) => {
  const {type, pattern} = INPUTS[mode];

  const handleChange = event => {
    const date = parse(event.target.value, pattern, value);
    if (isValid(date)) {
      onChange(date);
    }
  };

  return (
    <input
      data-testid="date-time-picker"
      type={type}
      value={format(value, pattern)}
      onChange={handleChange}
      style={{...inputStyle, colorScheme: isDark ? 'dark' : 'light'}}
    />
  );
};

const inputStyle = {
  alignSelf: 'center',
  maxWidth: '100%',
  boxSizing: 'border-box',
  margin: '24px 0',
  padding: '12px 16px',
  border: 0,
  borderRadius: 12,
  background: '#8882',
  font: '17px Nunito-SemiBold',
};

export default DateTimePicker;
