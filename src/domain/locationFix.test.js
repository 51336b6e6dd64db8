import {isFixUsable, isOffSite} from './locationFix';

test.each([
  [50, 30000, true],
  [50.1, 0, false],
  [6, 30001, false],
  [null, 0, false],
  [0, 0, false],
  [-1, 0, false],
])('accuracy %p m at age %p ms is usable: %p', (accuracyM, ageMs, expected) => {
  expect(isFixUsable({accuracyM}, ageMs)).toBe(expected);
});

test.each([
  [300, false],
  [300.1, true],
])('%p m is off-site: %p', (distanceM, expected) => {
  expect(isOffSite(distanceM)).toBe(expected);
});
