const MAX_SCALE = 6;

/** @typedef {{scale: number, x: number, y: number}} ZoomTransform `x` and `y` offset the picture's center from the viewport's. */

/** @type {ZoomTransform} */
export const FITTED_TRANSFORM = {scale: 1, x: 0, y: 0};

const clampOffset = (offset, pictureLength, viewportLength) => {
  'worklet';
  const limit = Math.max(0, (pictureLength - viewportLength) / 2);
  return Math.min(Math.max(offset, -limit), limit);
};

/**
 * Moves the picture, stopping at its edges.
 *
 * @param {ZoomTransform} transform
 * @param {{x: number, y: number}} change
 * @param {{width: number, height: number, aspectRatio: number}} viewport `aspectRatio` is the picture's.
 * @returns {ZoomTransform}
 */
export const applyPan = ({scale, x, y}, change, viewport) => {
  'worklet';
  const {width, height, aspectRatio} = viewport;
  const pictureWidth = Math.min(width, height * aspectRatio) * scale;
  return {
    scale,
    x: clampOffset(x + change.x, pictureWidth, width),
    y: clampOffset(y + change.y, pictureWidth / aspectRatio, height),
  };
};

/**
 * Multiplies the scale, keeping the part of the picture under `focalPoint` in place.
 *
 * @param {ZoomTransform} transform
 * @param {number} factor
 * @param {{x: number, y: number}} focalPoint From the viewport's top left corner.
 * @param {{width: number, height: number, aspectRatio: number}} viewport
 * @returns {ZoomTransform}
 */
export const applyZoom = ({scale, x, y}, factor, focalPoint, viewport) => {
  'worklet';
  const nextScale = Math.min(Math.max(scale * factor, 1), MAX_SCALE);
  const growth = nextScale / scale - 1;
  const change = {
    x: (x + viewport.width / 2 - focalPoint.x) * growth,
    y: (y + viewport.height / 2 - focalPoint.y) * growth,
  };
  return applyPan({scale: nextScale, x, y}, change, viewport);
};
