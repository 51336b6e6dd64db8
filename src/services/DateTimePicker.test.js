import {render, screen} from '@testing-library/react-native';
import DateTimePicker from './DateTimePicker';

jest.mock('react-native-date-picker', () => 'DatePicker');

it("renders the inline picker in the app's theme", () => {
  const value = new Date('2027-01-12T18:00:00Z');
  const onChange = jest.fn();

  render(
    <DateTimePicker value={value} mode="datetime" isDark onChange={onChange} />,
  );

  expect(screen.root.props).toEqual({
    date: value,
    mode: 'datetime',
    theme: 'dark',
    onDateChange: onChange,
    style: {alignSelf: 'center'},
  });
});
