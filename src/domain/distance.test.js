import {calculateDistance} from './distance';

test.each([
  ['one degree of latitude', {lat: 44, lon: 0}, {lat: 45, lon: 0}, 111195],
  ['the antimeridian', {lat: 0, lon: 179.999}, {lat: 0, lon: -179.999}, 222],
  ['antipodes', {lat: 0, lon: 0}, {lat: 0, lon: 180}, 20015114],
  ['no movement', {lat: 44, lon: -123}, {lat: 44, lon: -123}, 0],
])('measures %s', (name, from, to, expectedM) => {
  expect(Math.round(calculateDistance(from, to))).toBe(expectedM);
});
