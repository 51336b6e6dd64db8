import {act} from '@testing-library/react-native';
import {DeviceEventEmitter, ScrollView, TextInput} from 'react-native';
import {renderScreen} from '../../../dev/testing/renderScreen';
import FormScreen from './FormScreen';

const Form = () => <FormScreen title="New job" />;

const emitKeyboardEvent = name =>
  act(() => DeviceEventEmitter.emit(name, {endCoordinates: {height: 336}}));

const focusInput = measureLayout =>
  jest
    .spyOn(TextInput.State, 'currentlyFocusedInput')
    .mockReturnValue({measureLayout});

beforeEach(() => ScrollView.prototype.scrollTo.mockClear());
afterEach(() => emitKeyboardEvent('keyboardDidHide'));

test('scrolls the focused field to the top when the keyboard opens', async () => {
  await renderScreen(Form);
  focusInput((content, onSuccess) => onSuccess(16, 544));

  emitKeyboardEvent('keyboardDidShow');

  expect(ScrollView.prototype.scrollTo.mock.calls).toEqual([[{y: 500}]]);
});

test('does not scroll for an input outside the form', async () => {
  await renderScreen(Form);
  focusInput((content, onSuccess, onFailure) => onFailure());

  emitKeyboardEvent('keyboardDidShow');

  expect(ScrollView.prototype.scrollTo).not.toHaveBeenCalled();
});
