import {findOpenShift, isPingDue} from './shiftTracking';

const LAST_PING = {lat: 44, lon: -123, at: '2027-01-12T10:00:00Z'};
const METERS_PER_DEGREE = 111195;

test.each([
  {elapsedS: 59, movedM: 49, accuracyM: 5, expected: false},
  {elapsedS: 60, movedM: 0, accuracyM: 5, expected: true},
  {elapsedS: 1, movedM: 51, accuracyM: 5, expected: true},
  {elapsedS: 1, movedM: 51, accuracyM: null, expected: true},
  {elapsedS: 1, movedM: 80, accuracyM: 120, expected: false},
  {elapsedS: -3600, movedM: 0, accuracyM: 5, expected: true},
])(
  'a ping is due after $elapsedS s and $movedM m at ±$accuracyM m: $expected',
  ({elapsedS, movedM, accuracyM, expected}) => {
    const fix = {lat: 44 + movedM / METERS_PER_DEGREE, lon: -123, accuracyM};
    const nowMs = Date.parse(LAST_PING.at) + elapsedS * 1000;

    expect(isPingDue(LAST_PING, fix, nowMs)).toBe(expected);
  },
);

test('a rejected start opens no shift', () => {
  const start = {type: 'shiftStart', status: 'rejected', payload: {id: 'a'}};

  expect(findOpenShift(null, [start])).toBeNull();
});

test('a rejected end still closes the shift', () => {
  const end = {type: 'shiftEnd', status: 'rejected', payload: {shiftId: 'a'}};

  expect(findOpenShift({id: 'a'}, [end])).toBeNull();
});

test('the end of an earlier shift leaves the current one open', () => {
  const end = {type: 'shiftEnd', status: 'sent', payload: {shiftId: 'a'}};

  expect(findOpenShift({id: 'b'}, [end])).toEqual({id: 'b'});
});
