import DateTimeField from '@components/forms/DateTimeField';
import {convertFromPickerDate, convertToPickerDate} from '@domain/businessTime';
import {useProfile} from '@hooks/useProfile';

/**
 * A `DateTimeField` on the business's clock. Its values are true instants.
 *
 * @param {{value: Date | null, defaultValue: Date, onChange: (value: Date) => void}} props
 */
const BusinessTimeField = ({value, defaultValue, onChange, ...props}) => {
  const {timeZone} = useProfile().business;
  const pickerValue = value && convertToPickerDate(value, timeZone);

  // An unchanged value keeps its seconds, which may separate it from an adjacent shift.
  const handleChange = pickerDate =>
    onChange(
      pickerDate.getTime() === pickerValue?.getTime()
        ? value
        : convertFromPickerDate(pickerDate, timeZone),
    );

  return (
    <DateTimeField
      value={pickerValue}
      defaultValue={convertToPickerDate(defaultValue, timeZone)}
      onChange={handleChange}
      {...props}
    />
  );
};

export default BusinessTimeField;
