import {
  addDirectionMarks,
  calculateStampBandMetrics,
  calculateStampBandRect,
} from './stampBand';

it.each([
  {width: 1920, height: 2560},
  {width: 2560, height: 1920},
])('sizes the text by the shorter side of %j', imageSize => {
  expect(calculateStampBandMetrics(imageSize)).toEqual({
    fontSize: 60,
    lineHeight: 82.5,
    paddingHorizontal: 60,
    paddingVertical: 37.5,
  });
});

it('scales a band of another width to the bottom edge, in whole pixels', () => {
  expect(
    calculateStampBandRect(
      {width: 1944, height: 2592},
      {width: 648, height: 81.2},
    ),
  ).toEqual({x: 0, y: 2348, width: 1944, height: 244});
});

it('marks the end of a right-to-left address', () => {
  expect(addDirectionMarks('±6 m · شارع النيل 12 · 2027-01-12')).toBe(
    '±6 m · شارع النيل 12\u200E · 2027-01-12',
  );
});
