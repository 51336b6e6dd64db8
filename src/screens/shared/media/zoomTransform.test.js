import {applyPan, applyZoom, FITTED_TRANSFORM} from './zoomTransform';

const VIEWPORT = {width: 400, height: 800, aspectRatio: 0.5};
const CENTER = {x: 200, y: 400};

test('keeps the top left corner in place when zooming on it', () => {
  expect(applyZoom(FITTED_TRANSFORM, 2, {x: 0, y: 0}, VIEWPORT)).toEqual({
    scale: 2,
    x: 200,
    y: 400,
  });
});

test('limits the scale to between 1 and 6', () => {
  const scales = [0.1, 100].map(
    factor => applyZoom(FITTED_TRANSFORM, factor, CENTER, VIEWPORT).scale,
  );

  expect(scales).toEqual([1, 6]);
});

test('stops a pan at the edge, and centers an axis that fits', () => {
  const viewport = {...VIEWPORT, aspectRatio: 2};

  const transform = applyPan(
    {scale: 2, x: 0, y: 0},
    {x: -999, y: 50},
    viewport,
  );

  expect(transform).toEqual({scale: 2, x: -200, y: 0});
});
