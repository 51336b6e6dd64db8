import {fireEvent, screen} from '@testing-library/react-native';
import {Formik} from 'formik';
import {useState} from 'react';
import {pressButton} from '../../../dev/testing/interactions';
import {renderComponent} from '../../../dev/testing/renderComponent';
import CodeField from './CodeField';
import DateTimeField from './DateTimeField';
import FormField from './FormField';
import SelectField from './SelectField';
import TextField from './TextField';

const CUSTOMERS = [
  {value: 'c1', label: 'José Núñez'},
  {value: 'c2', label: 'Hannah Reyes'},
];

const CustomerField = () => {
  const [value, setValue] = useState(null);
  return (
    <SelectField
      label="Customer"
      options={CUSTOMERS}
      value={value}
      onChange={setValue}
    />
  );
};

test('SelectField closes its sheet and shows the selected option', async () => {
  await renderComponent(<CustomerField />);
  await pressButton('Customer');

  await pressButton('Hannah Reyes');

  expect(screen.queryByRole('searchbox')).toBeNull();
  expect(
    screen.getByRole('button', {name: 'Customer'}),
  ).toHaveAccessibilityValue({text: 'Hannah Reyes'});
});

test('SelectField searches without regard to case, accents or word order', async () => {
  await renderComponent(<CustomerField />);
  await pressButton('Customer');

  fireEvent.changeText(await screen.findByRole('searchbox'), 'NUNEZ jose');

  expect(screen.getByText('José Núñez')).toBeOnTheScreen();
  expect(screen.queryByText('Hannah Reyes')).toBeNull();
});

test.each([
  ['Done', [[new Date('2027-01-12T10:00:00Z')]]],
  ['Close', []],
])(
  'DateTimeField reports the expected changes after %s',
  async (name, expectedCalls) => {
    const onChange = jest.fn();
    await renderComponent(
      <DateTimeField label="Start" value={null} onChange={onChange} />,
    );
    await pressButton('Start');
    const picker = await screen.findByTestId('date-time-picker');
    fireEvent(picker, 'change', new Date('2027-01-12T10:00:00Z'));

    await pressButton(name);

    expect(onChange.mock.calls).toEqual(expectedCalls);
  },
);

test('CodeField normalizes a pasted code', async () => {
  const onChange = jest.fn();
  await renderComponent(
    <CodeField label="Code" value="" onChange={onChange} />,
  );

  fireEvent.changeText(screen.getByLabelText('Code'), ' ab3d-ef7h ');

  expect(onChange).toHaveBeenCalledWith('AB3DEF7H');
});

test('TextField reveals a password on request', async () => {
  await renderComponent(<TextField label="Password" type="password" />);

  await pressButton('Show password');

  expect(screen.getByLabelText('Password')).toHaveProp(
    'secureTextEntry',
    false,
  );
});

test.each([
  ['common:states.noMatches', 'No matches'],
  [{key: 'pin.lastSeen', values: {minutes: 3}}, 'Last seen 3 min ago'],
  ['Format: name@example.com.', 'Format: name@example.com.'],
])('FormField shows the error %j after blur', async (error, expectedText) => {
  await renderComponent(
    <Formik initialValues={{email: 'x'}} validate={() => ({email: error})}>
      <FormField name="email" label="E-mail" />
    </Formik>,
  );

  fireEvent(screen.getByLabelText('E-mail'), 'blur');

  expect(await screen.findByRole('alert')).toHaveTextContent(expectedText);
});
