import {getCountry, getLocales, getTimeZone} from 'react-native-localize';

const MAX_UTC_OFFSET_MINUTES = 14 * 60;
const WALL_CLOCK_PATTERN = /^(\d+)\/(\d+)\/(\d{4})\D+(\d+):(\d+):(\d+)$/;

/** Returns NaN when the engine formats the date in an unexpected way. */
const deriveUtcOffsetMinutes = date => {
  const wallClockText = new Intl.DateTimeFormat('en-US', {
    year: 'numeric',
    month: 'numeric',
    day: 'numeric',
    hour: 'numeric',
    minute: 'numeric',
    second: 'numeric',
    hourCycle: 'h23',
  }).format(date);
  const [, month, day, year, hour, minute, second] =
    WALL_CLOCK_PATTERN.exec(wallClockText) ?? [];
  const wallClockMs = Date.UTC(year, month - 1, day, hour % 24, minute, second);
  return (wallClockMs - (date.getTime() - date.getUTCMilliseconds())) / 60_000;
};

/** @type {import('./types').Locale} */
export const locale = {
  getLanguageTags: () => getLocales().map(({languageTag}) => languageTag),
  getCountry,
  getTimeZone,

  // Hermes caches the zone behind `getTimezoneOffset` until the app restarts,
  // while a new `Intl.DateTimeFormat` follows a change.
  getUtcOffsetMinutes: date => {
    const offsetMinutes = deriveUtcOffsetMinutes(date);
    return Math.abs(offsetMinutes) <= MAX_UTC_OFFSET_MINUTES
      ? offsetMinutes
      : -date.getTimezoneOffset();
  },
};
