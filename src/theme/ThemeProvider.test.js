import {fireEvent, screen} from '@testing-library/react-native';
import Text from '@components/base/Text';
import {createFakeServices} from '../../dev/fakes/services';
import {renderComponent} from '../../dev/testing/renderComponent';
import {useThemePreference} from './ThemeProvider';

const DarkModeButton = () => {
  const {setPreference} = useThemePreference();
  return <Text onPress={() => setPreference('dark')}>Dark</Text>;
};

test('applies the override again after a restart', async () => {
  const services = createFakeServices();
  await renderComponent(<DarkModeButton />, services);
  fireEvent.press(screen.getByText('Dark'));
  screen.unmount();

  await renderComponent(<DarkModeButton />, services);

  expect(screen.getByText('Dark')).toHaveStyle({color: '#EBEBF0'});
});

test('ignores an unknown stored preference', async () => {
  const services = createFakeServices();
  await services.keyValueStorage.setItem('themePreference', 'sepia');

  await renderComponent(<DarkModeButton />, services);

  expect(screen.getByText('Dark')).toHaveStyle({color: '#2E2929'});
});
