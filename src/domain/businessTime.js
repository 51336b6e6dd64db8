/**
 * Shift times are shown on the business's clock, as the server totals and
 * exports them, whatever the phone's time zone.
 *
 * @typedef {Date | string | number} Instant
 */

const DAY_MS = 24 * 60 * 60 * 1000;
const formatters = new Map();

const CLOCK_OPTIONS = {
  hour12: false,
  year: 'numeric',
  month: '2-digit',
  day: '2-digit',
  hour: '2-digit',
  minute: '2-digit',
};

/** Hermes rejects a name that the phone's system lacks, as `Europe/Kyiv` before 2022. The phone's clock then applies. */
const createFormatter = timeZone => {
  try {
    return new Intl.DateTimeFormat('en-US', {...CLOCK_OPTIONS, timeZone});
  } catch {
    return new Intl.DateTimeFormat('en-US', CLOCK_OPTIONS);
  }
};

const getFormatter = timeZone => {
  if (!formatters.has(timeZone)) {
    formatters.set(timeZone, createFormatter(timeZone));
  }
  return formatters.get(timeZone);
};

const truncateToMinute = instant => Math.floor(new Date(instant) / 60_000);

/** The wall-clock time in `timeZone`, as milliseconds of the same reading in UTC. */
const readClock = (instant, timeZone) => {
  const text = getFormatter(timeZone).format(new Date(instant));
  const [month, day, year, hour, minute] = text.match(/\d+/g).map(Number);
  // Some engines write midnight as 24:00.
  return Date.UTC(year, month - 1, day, hour % 24, minute);
};

/** @type {(instant: Instant, timeZone: string) => {date: string, time: string}} `2027-01-12` and `08:30`. */
export const getLocalDateAndTime = (instant, timeZone) => {
  const text = new Date(readClock(instant, timeZone)).toISOString();
  return {date: text.slice(0, 10), time: text.slice(11, 16)};
};

/** @type {(instant: Instant, timeZone: string) => number} -480 for UTC-08:00. */
export const getUtcOffsetMinutes = (instant, timeZone) =>
  truncateToMinute(readClock(instant, timeZone)) - truncateToMinute(instant);

/** @type {(start: Instant, end: Instant) => number} Drops the seconds of both, as the server does. */
export const countMinutes = (start, end) =>
  truncateToMinute(end) - truncateToMinute(start);

/** @type {(instant: Instant, timeZone: string) => Date} A date that reads the same on the phone's clock. */
export const convertToPickerDate = (instant, timeZone) => {
  const {date, time} = getLocalDateAndTime(instant, timeZone);
  return new Date(`${date}T${time}:00`);
};

/**
 * The inverse of `convertToPickerDate`. A repeated time resolves to its first
 * occurrence, and a skipped one moves forward.
 *
 * @type {(pickerDate: Date, timeZone: string) => Date}
 */
export const convertFromPickerDate = (pickerDate, timeZone) => {
  const clockMs =
    (truncateToMinute(pickerDate) - pickerDate.getTimezoneOffset()) * 60_000;
  const candidates = [clockMs - DAY_MS, clockMs + DAY_MS].map(
    nearbyMs => clockMs - getUtcOffsetMinutes(nearbyMs, timeZone) * 60_000,
  );
  return new Date(
    candidates.find(instant => readClock(instant, timeZone) === clockMs) ??
      candidates[0],
  );
};
