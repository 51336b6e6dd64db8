import {render, screen} from '@testing-library/react-native';
import {StyleSheet} from 'react-native';
import StampBand from './StampBand';

const LONG_STAMP_TEXT = `44.05207, -123.08675 ±6 m · ${'Long Road '.repeat(20)} · 2027-01-12 10:42:07 (UTC-08:00)`;

it('sets no line or height limit that could cut a 200-character address', () => {
  render(<StampBand text={LONG_STAMP_TEXT} imageWidth={384} />);

  expect(screen.getByText(LONG_STAMP_TEXT).props.numberOfLines).toBeUndefined();
  expect(StyleSheet.flatten(screen.root.props.style)).toEqual({
    backgroundColor: '#040B11',
    width: 384,
    paddingHorizontal: 12,
    paddingVertical: 7.5,
  });
});

it("ignores the system's font scale", () => {
  render(<StampBand text="stamp" imageWidth={384} />);

  expect(screen.getByText('stamp')).toHaveProp('allowFontScaling', false);
});
