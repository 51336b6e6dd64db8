import {fireEvent, screen, within} from '@testing-library/react-native';
import {BackHandler, Keyboard, Platform} from 'react-native';
import Text from '@components/base/Text';
import SelectField from '@components/forms/SelectField';
import {renderComponent} from '../../../dev/testing/renderComponent';
import Sheet from './Sheet';

afterEach(() => jest.restoreAllMocks());

test('closes on the Android back button', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  const onClose = jest.fn();
  await renderComponent(<Sheet isOpen title="Filters" onClose={onClose} />);
  await screen.findByText('Filters');

  const isHandled = addListener.mock.lastCall[1]();

  expect(isHandled).toBe(true);
  expect(onClose).toHaveBeenCalledTimes(1);
});

test('hides an open keyboard when the backdrop is pressed', async () => {
  await renderComponent(<Sheet isOpen title="Invite" onClose={jest.fn()} />);
  const backdrop = await screen.findByTestId('sheet-backdrop', {
    includeHiddenElements: true,
  });
  jest.spyOn(Keyboard, 'isVisible').mockReturnValue(true);
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  fireEvent.press(backdrop);

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});

test('hides the screen from screen readers while it is open', async () => {
  await renderComponent(
    <>
      <Text>Jobs</Text>
      <Sheet isOpen title="Filters" onClose={jest.fn()} />
    </>,
  );

  await screen.findByText('Filters');

  expect(screen.queryByText('Jobs')).toBeNull();
});

test('hides the screen from TalkBack while it is open', async () => {
  await renderComponent(
    <>
      <Text>Jobs</Text>
      <Sheet isOpen title="Filters" onClose={jest.fn()} />
    </>,
  );
  await screen.findByText('Filters');

  const hiddenView = screen.UNSAFE_getAllByProps({
    importantForAccessibility: 'no-hide-descendants',
  })[0];

  expect(
    within(hiddenView).getByText('Jobs', {includeHiddenElements: true}),
  ).toBeOnTheScreen();
});

test('returns to the lower sheet after a nested one closes', async () => {
  await renderComponent(
    <Sheet isOpen title="Filters" onClose={jest.fn()}>
      <SelectField
        label="Staff"
        options={[{value: 'u1', label: 'Maria'}]}
        value={null}
        onChange={jest.fn()}
      />
    </Sheet>,
  );
  fireEvent.press(await screen.findByRole('button', {name: 'Staff'}));

  fireEvent.press(await screen.findByRole('button', {name: 'Maria'}));

  expect(screen.getByText('Filters')).toBeOnTheScreen();
});
