import {locale} from './locale';

jest.mock('react-native-localize', () => ({
  getLocales: () => [{languageTag: 'es-MX'}, {languageTag: 'en-US'}],
}));

const {DateTimeFormat} = Intl;

afterEach(() => jest.restoreAllMocks());

it('lists language tags in order of preference', () => {
  expect(locale.getLanguageTags()).toEqual(['es-MX', 'en-US']);
});

it.each([
  ['America/Los_Angeles', '2027-01-12T08:00:00.750Z', -480],
  ['America/Los_Angeles', '2027-07-12T08:00:00Z', -420],
  ['Asia/Kathmandu', '2027-12-31T20:00:00Z', 345],
  ['UTC', '2027-01-12T00:00:00Z', 0],
])('follows a change of time zone to %s at %s', (timeZone, time, expected) => {
  jest
    .spyOn(Intl, 'DateTimeFormat')
    .mockImplementation(
      (languageTag, options) =>
        new DateTimeFormat(languageTag, {...options, timeZone}),
    );

  expect(locale.getUtcOffsetMinutes(new Date(time))).toBe(expected);
});

it('falls back to getTimezoneOffset when the engine uses a 12-hour clock', () => {
  jest
    .spyOn(Intl, 'DateTimeFormat')
    .mockReturnValue({format: () => '1/12/2027, 8:00:00 PM'});
  jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(300);

  expect(locale.getUtcOffsetMinutes(new Date('2027-01-13T01:00:00Z'))).toBe(
    -300,
  );
});
