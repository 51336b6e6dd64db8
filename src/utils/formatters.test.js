import {applyLanguage} from '@translations/index';
import {
  formatDateRange,
  formatDay,
  formatDayAndTime,
  formatTimeRange,
} from './formatDate';
import {formatPhone, getInitials} from './formatPerson';
import {
  formatAge,
  formatClipDuration,
  formatDistance,
  formatDuration,
} from './formatQuantity';

const NOW = new Date(2027, 0, 12, 11, 0);

describe.each([
  [
    'en',
    [
      [formatDay, ['2027-01-12', NOW], 'Tuesday 12 January'],
      [formatDay, ['2026-12-31', NOW], 'Thursday 31 December 2026'],
      [formatDayAndTime, ['2027-01-12T14:00', NOW], '14:00'],
      [formatDayAndTime, ['2027-01-13T07:30', NOW], 'Tomorrow, 07:30'],
      [formatDayAndTime, ['2027-01-15T07:30', NOW], 'Fri 15 Jan, 07:30'],
      [formatDateRange, ['2027-01-04', '2027-01-10'], '4 – 10 January'],
      [formatDateRange, ['2026-12-28', '2027-01-03'], '28 Dec – 3 Jan'],
      [
        formatTimeRange,
        ['2027-01-12T08:31:05', '2027-01-12T08:31:50'],
        '08:31',
      ],
      [formatDuration, [59.9], '59 min'],
      [formatDuration, [480], '8 h 00 min'],
      [formatDuration, [-2], '0 min'],
      [formatAge, [0.5], 'just now'],
      [formatClipDuration, [59.6], '1:00'],
      [formatDistance, [999.4], '999 m'],
      [formatDistance, [999.6], '1 km'],
      [formatPhone, ['+15415550142'], '+1 541 555 0142'],
      [formatPhone, ['reception'], 'reception'],
      [getInitials, [' maria de  santos '], 'MS'],
      [getInitials, ['👩🏽‍🔧 Lee'], '👩🏽‍🔧L'],
      [getInitials, ['🇲🇽'], '🇲🇽'],
      [getInitials, [''], ''],
    ],
  ],
  [
    'es',
    [
      [formatDay, ['2027-01-12', NOW], 'Martes 12 de enero'],
      [formatDayAndTime, ['2027-01-11T07:30', NOW], 'Ayer, 07:30'],
      [formatDateRange, ['2027-01-04', '2027-01-10'], '4 – 10 de enero'],
      [formatAge, [14], 'hace 14 min'],
      [formatDistance, [2440], '2,4 km'],
    ],
  ],
])('in language %s', (language, cases) => {
  beforeAll(() => applyLanguage([language]));

  test.each(cases)('%p of %j returns %j', (formatValue, args, expectedText) => {
    expect(formatValue(...args)).toBe(expectedText);
  });
});
