import {calculateRetryDelay} from './retryDelay';

test.each([
  [1, 30000],
  [2, 60000],
  [6, 960000],
  [7, 1800000],
  [5000, 1800000],
])('after %i failed attempts the delay is %i ms', (attemptCount, expected) => {
  expect(calculateRetryDelay(attemptCount)).toBe(expected);
});
