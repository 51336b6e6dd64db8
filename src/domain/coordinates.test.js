import {formatCoordinates, parseCoordinates} from './coordinates';

test.each([
  '44.05207, -123.08675',
  ' 44.05207 −123.08675 ',
  '(44.05207,-123.08675)',
  '44,05207; -123,08675',
  '44,05207, -123,08675',
  '44.05207° N, 123.08675° W',
  '123.08675W 44.05207N',
  `44°03'07.45"N 123°05'12.3"W`,
  'geo:44.05207,-123.08675',
  'https://maps.example/?q=44.05207%2C-123.08675',
  'https://maps.example/place/@44.1,-123.1,17z/data=!3d44.05207!4d-123.08675',
])('parses %s', text => {
  expect(formatCoordinates(parseCoordinates(text))).toBe(
    '44.05207, -123.08675',
  );
});

test.each(['', '44,05', '0, 0', '-123.08675, 44.05207', '418 Alder Street'])(
  'rejects "%s"',
  text => {
    expect(parseCoordinates(text)).toBeNull();
  },
);
