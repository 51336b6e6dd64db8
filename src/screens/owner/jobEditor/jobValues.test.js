import {buildJob} from '../../../../dev/testing/builders';
import {buildRepeatedJobValues} from './jobValues';

const job = buildJob({scheduledAt: new Date(2027, 2, 9, 8, 30).toISOString()});

test.each([
  [
    'a week after a future job',
    new Date(2027, 1, 1),
    new Date(2027, 2, 16, 8, 30),
  ],
  [
    'a week after a job of today',
    new Date(2027, 2, 9, 12),
    new Date(2027, 2, 16, 8, 30),
  ],
  [
    'on the next such weekday for an old job',
    new Date(2027, 3, 7),
    new Date(2027, 3, 13, 8, 30),
  ],
])('schedules a repeat %s', (description, now, expectedTime) => {
  expect(buildRepeatedJobValues(job, now).scheduledAt).toBe(
    expectedTime.toISOString(),
  );
});
