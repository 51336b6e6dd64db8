import {
  convertToOffset,
  fitCamera,
  getPositionAt,
  zoomCamera,
} from './mapCamera';

const POSITION = {lat: 44.05, lon: -123.09};
const SIZE = {width: 390, height: 800};

test('centers a position in the area that insets leave uncovered', () => {
  const camera = fitCamera([POSITION], SIZE, {top: 100, bottom: 300});

  expect(convertToOffset(camera, POSITION)).toEqual({
    x: expect.closeTo(0),
    y: expect.closeTo(-100),
  });
});

test('keeps the position under the pointer while zooming', () => {
  const camera = fitCamera([{lat: 44.051, lon: -123.091}], SIZE);
  const offset = convertToOffset(camera, POSITION);

  expect(getPositionAt(zoomCamera(camera, 2, offset), offset)).toEqual(
    POSITION,
  );
});
