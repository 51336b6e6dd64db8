import {redactText} from './redaction';

it.each([
  [
    'GET /geo/reverse?lat=44.05&lon=-123.08 failed',
    'GET /geo/reverse?[query] failed',
  ],
  ['invalid position 44.05, -123.08', 'invalid position [coordinates]'],
  ['{"lat":44.1,"lon":-123.2}', '{"[coordinate],"[coordinate]}'],
  ['out of range: -123.08675', 'out of range: [coordinate]'],
  [
    'cannot draw 44.05207, -123.08675 ±6 m · 418 Alder Street · 2027-01-12 10:42:07 (UTC-08:00) here',
    'cannot draw [stamp] here',
  ],
  ['ENOENT file:///var/mobile/Documents/a.jpg', 'ENOENT [path]'],
  ['ENOENT /data/user/0/com.fieldseal.app/files/a', 'ENOENT [path]'],
  ['missing media/user-1/a.mp4', 'missing [path]'],
  ['bad data:image/jpeg;base64,/9j/4AAQ source', 'bad [data] source'],
  [`bad ${'/9j/4AAQ'.repeat(9)}`, 'bad [data]'],
  ['rejected Bearer abc.def', 'rejected [token]'],
  ['unknown maria@example.com', 'unknown [email]'],
])('redacts %s', (text, expected) => {
  expect(redactText(text)).toBe(expected);
});

it('leaves an ordinary error message unchanged', () => {
  expect(
    redactText("Cannot read property 'id' of undefined (status 500)"),
  ).toBe("Cannot read property 'id' of undefined (status 500)");
});

it('limits the length', () => {
  expect(redactText('word '.repeat(1000))).toHaveLength(500);
});
