import {act, fireEvent, screen} from '@testing-library/react-native';
import {useState} from 'react';
import {TextInput} from 'react-native';
import FormField from '@components/forms/FormField';
import {completionSchema} from '@domain/validation/jobRun';
import {renderComponent} from '../../../../dev/testing/renderComponent';
import NoteFormSheet from './NoteFormSheet';

/** Like React Native's input, it renders once for each edit, and a stale `value` would undo the edit. */
const RecordingInput = ({value, onChange, staleValues}) => {
  const [nativeText, setNativeText] = useState(value);
  if (value !== nativeText) {
    staleValues.push(value);
  }
  const handleChangeText = text => {
    setNativeText(text);
    onChange(text);
  };
  return (
    <TextInput
      aria-label="Note"
      value={value}
      onChangeText={handleChangeText}
    />
  );
};

const buildSheet = ({isOpen = true, staleValues = []} = {}) => (
  <NoteFormSheet
    isOpen={isOpen}
    onClose={() => {}}
    title="Complete"
    confirmLabel="Save"
    savedMessage="Saved"
    schema={completionSchema}
    initialValues={{note: ''}}
    onSave={async () => true}>
    <FormField name="note" as={RecordingInput} staleValues={staleValues} />
  </NoteFormSheet>
);

const typeNote = async text => {
  const input = await screen.findByLabelText('Note');
  await act(async () => fireEvent.changeText(input, text));
};

const reopenSheet = async () => {
  await act(async () => screen.rerender(buildSheet({isOpen: false})));
  await act(async () => screen.rerender(buildSheet()));
};

test('passes typed text to the input in the same render', async () => {
  const staleValues = [];
  await renderComponent(buildSheet({staleValues}));

  await typeNote('Keys returned');

  expect(staleValues).toEqual([]);
});

test('keeps the typed text after the sheet is closed', async () => {
  await renderComponent(buildSheet());
  await typeNote('Keys returned');

  await reopenSheet();

  expect(await screen.findByLabelText('Note')).toHaveDisplayValue(
    'Keys returned',
  );
});

test('starts empty after a save', async () => {
  await renderComponent(buildSheet());
  await typeNote('Keys returned');
  await act(async () =>
    fireEvent.press(screen.getByRole('button', {name: 'Save'})),
  );

  await reopenSheet();

  expect(await screen.findByLabelText('Note')).toHaveDisplayValue('');
});
