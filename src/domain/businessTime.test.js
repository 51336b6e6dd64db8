import fc from 'fast-check';
import {
  convertFromPickerDate,
  convertToPickerDate,
  countMinutes,
  getLocalDateAndTime,
} from './businessTime';

const NEW_YORK = 'America/New_York';

// Only the getters that the conversion reads, so the result does not depend on the test's time zone.
const buildPickerDate = text =>
  Object.assign(new Date(`${text}Z`), {getTimezoneOffset: () => 0});

test('reads midnight as 00:00 of the new day', () => {
  expect(getLocalDateAndTime('2027-01-12T05:00:59Z', NEW_YORK)).toEqual({
    date: '2027-01-12',
    time: '00:00',
  });
});

test('counts the minutes between the displayed clock times', () => {
  expect(countMinutes('2027-01-12T09:00:50Z', '2027-01-12T09:02:10Z')).toBe(2);
});

test.each([
  ['a time after the change', '2027-03-14T06:00', '2027-03-14T10:00:00.000Z'],
  ['a skipped time', '2027-03-14T02:30', '2027-03-14T07:30:00.000Z'],
  ['a repeated time', '2027-11-07T01:30', '2027-11-07T05:30:00.000Z'],
])('converts %s in New York', (_, pickerText, expected) => {
  const instant = convertFromPickerDate(buildPickerDate(pickerText), NEW_YORK);

  expect(instant.toISOString()).toBe(expected);
});

test('converts to the picker and back without a change', () => {
  const januaryStart = Date.parse('2027-01-01T00:00:00Z');

  fc.assert(
    fc.property(
      fc.nat(31 * 24 * 60),
      fc.constantFrom(NEW_YORK, 'Asia/Kathmandu', 'Pacific/Kiritimati'),
      (minutes, timeZone) => {
        const instant = new Date(januaryStart + minutes * 60_000);
        const pickerDate = convertToPickerDate(instant, timeZone);
        expect(convertFromPickerDate(pickerDate, timeZone)).toEqual(instant);
      },
    ),
    {seed: 1},
  );
});

test("uses the phone's clock for a time zone that the phone lacks", () => {
  const phoneTime = new Date(2027, 0, 12, 8, 30);

  expect(getLocalDateAndTime(phoneTime, 'Europe/Unknown')).toEqual({
    date: '2027-01-12',
    time: '08:30',
  });
});
