import fc from 'fast-check';
import {formatStampText, formatStampTime} from './stampText';

const CAPTURED_AT = new Date('2027-01-12T18:42:07.900Z');

const formatWithFix = fix =>
  formatStampText({
    fix: {lat: 44.05207, lon: -123.08675, accuracyM: 6, ...fix},
    addressText: '418 Alder Street, Eastbrook',
    capturedAt: CAPTURED_AT,
    utcOffsetMinutes: -480,
  });

test('joins position, address and local time', () => {
  expect(formatWithFix({})).toBe(
    '44.05207, -123.08675 ±6 m · 418 Alder Street, Eastbrook · 2027-01-12 10:42:07 (UTC-08:00)',
  );
});

test('rounds the accuracy up', () => {
  expect(formatWithFix({accuracyM: 0.4})).toContain('±1 m');
});

test('prints no negative zero at the prime meridian', () => {
  expect(formatWithFix({lat: 51.4779, lon: -0.000001})).toContain(
    '51.47790, 0.00000 ',
  );
});

test.each([
  [0, '2027-01-12 18:42:07 (UTC+00:00)'],
  [345, '2027-01-13 00:27:07 (UTC+05:45)'],
  [-210, '2027-01-12 15:12:07 (UTC-03:30)'],
])('formats an offset of %i minutes', (offsetMinutes, expected) => {
  expect(formatStampTime(CAPTURED_AT, offsetMinutes)).toBe(expected);
});

test('the time parses back to the captured second at any offset', () => {
  fc.assert(
    fc.property(
      fc.integer({min: 0, max: 4e9}),
      fc.integer({min: -720, max: 840}),
      (epochS, offsetMinutes) => {
        const text = formatStampTime(new Date(epochS * 1000), offsetMinutes);
        const isoText = text.replace(/(.+) (.+) \(UTC(.+)\)/, '$1T$2$3');
        expect(Date.parse(isoText)).toBe(epochS * 1000);
      },
    ),
    {seed: 1},
  );
});
