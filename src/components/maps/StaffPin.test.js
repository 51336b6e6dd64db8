import {screen} from '@testing-library/react-native';
import {renderComponent} from '../../../dev/testing/renderComponent';
import StaffPin from './StaffPin';

test.each([
  [0.5, 'Maria · now'],
  [10, 'Maria · 10 min'],
  [14.9, 'Last seen 14 min ago'],
])(
  'captions a position of %d minutes as %s',
  async (ageMinutes, expectedText) => {
    await renderComponent(
      <StaffPin id="u1" name="Maria Santos" ageMinutes={ageMinutes} />,
    );

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  },
);
