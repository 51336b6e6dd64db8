import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';
import {format} from 'date-fns/format';
import {isSameMonth} from 'date-fns/isSameMonth';
import {isSameYear} from 'date-fns/isSameYear';
import {enUS} from 'date-fns/locale/en-US';
import {es} from 'date-fns/locale/es';
import {parseISO} from 'date-fns/parseISO';
import {i18n} from '@translations/index';

/**
 * An instant, shown in the phone's time zone, or a `YYYY-MM-DD` calendar date.
 *
 * @typedef {Date | number | string} DateInput
 */

const LOCALES = {en: enUS, es};

const RELATIVE_DAY_KEYS = {
  [-1]: 'time.yesterday',
  0: 'time.today',
  1: 'time.tomorrow',
};

// parseISO reads a calendar date as local midnight; the Date constructor as UTC.
const toDate = value =>
  typeof value === 'string' ? parseISO(value) : new Date(value);

const formatPattern = (value, pattern) => {
  const text = format(toDate(value), pattern, {locale: LOCALES[i18n.language]});
  return text[0].toUpperCase() + text.slice(1);
};

const findRelativeDay = (value, now) => {
  const key = RELATIVE_DAY_KEYS[differenceInCalendarDays(toDate(value), now)];
  return key && i18n.t(key);
};

/** @type {(value: DateInput) => string} `08:30` */
export const formatTime = value => formatPattern(value, 'HH:mm');

/** @type {(start: DateInput, end: DateInput) => string} `08:30 – 10:48`, or one time when both are in the same minute. */
export const formatTimeRange = (start, end) =>
  [...new Set([formatTime(start), formatTime(end)])].join(' – ');

/** @type {(value: DateInput) => string} `12 Jan 2027` */
export const formatDate = value => formatPattern(value, 'd MMM yyyy');

/** @type {(value: DateInput) => string} `12 Jan 2027, 10:42` */
export const formatDateTime = value =>
  formatPattern(value, 'd MMM yyyy, HH:mm');

/** @type {(value: DateInput) => string} `12 Jan 2027, 10:42:07` */
export const formatTimestamp = value =>
  formatPattern(value, 'd MMM yyyy, HH:mm:ss');

/** @type {(value: DateInput) => string} `T` */
export const formatWeekdayInitial = value => formatPattern(value, 'EEEEE');

/** @type {(value: DateInput, now?: Date) => string} `Tuesday 12 January`, with the year unless it is the current one. */
export const formatDay = (value, now = new Date()) =>
  formatPattern(
    value,
    i18n.t(
      isSameYear(toDate(value), now)
        ? 'datePatterns.day'
        : 'datePatterns.dayWithYear',
    ),
  );

/** @type {(value: DateInput, now?: Date) => string} `Today`, `Tomorrow`, `Yesterday`, `Fri 15 Jan` or `15 Jan 2026`. */
export const formatRelativeDay = (value, now = new Date()) =>
  findRelativeDay(value, now) ??
  (isSameYear(toDate(value), now)
    ? formatPattern(value, 'EEE d MMM')
    : formatDate(value));

/** @type {(value: DateInput, now?: Date) => string} `Today, 14:00` */
export const formatRelativeDateTime = (value, now = new Date()) =>
  `${formatRelativeDay(value, now)}, ${formatTime(value)}`;

/** @type {(value: DateInput, now?: Date) => string} `14:00` today, otherwise `Tomorrow, 07:30`. */
export const formatDayAndTime = (value, now = new Date()) =>
  differenceInCalendarDays(toDate(value), now) === 0
    ? formatTime(value)
    : formatRelativeDateTime(value, now);

/** @type {(start: DateInput, end: DateInput) => string} `4 – 10 January` or `28 Dec – 3 Jan`. */
export const formatDateRange = (start, end) =>
  isSameMonth(toDate(start), toDate(end))
    ? `${formatPattern(start, 'd')} – ${formatPattern(end, i18n.t('datePatterns.dayOfMonth'))}`
    : `${formatPattern(start, 'd MMM')} – ${formatPattern(end, 'd MMM')}`;
