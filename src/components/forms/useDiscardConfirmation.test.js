import {fireEvent, screen} from '@testing-library/react-native';
import Button from '@components/buttons/Button';
import {renderScreen} from '../../../dev/testing/renderScreen';
import FormScreen from './FormScreen';
import {useDiscardConfirmation} from './useDiscardConfirmation';

const EditedScreen = ({navigation}) => {
  const {discardSheet, allowLeaving} = useDiscardConfirmation(true);
  const handleSave = () => {
    allowLeaving();
    navigation.goBack();
  };

  return (
    <FormScreen
      title="Edit"
      footer={<Button label="Save" onPress={handleSave} />}>
      {discardSheet}
    </FormScreen>
  );
};

test.each([
  [['Back', 'Keep editing'], 'Screen'],
  [['Back', 'Discard'], 'Previous'],
  [['Save'], 'Previous'],
])('pressing %j ends on route %s', async (buttonNames, expectedRoute) => {
  const {getCurrentRoute} = await renderScreen(EditedScreen, {role: null});

  for (const name of buttonNames) {
    fireEvent.press(await screen.findByRole('button', {name}));
  }

  expect(getCurrentRoute().name).toBe(expectedRoute);
});
