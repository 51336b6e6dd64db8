/**
 * A camera is `{x, y, scale}`: the grid point at the center of the view, and
 * pixels per meter. Offsets are pixels from that center, with `y` downward.
 */
import {
  convertToGridPoint,
  convertToPosition,
  findAddress,
  GRID_ROTATION_DEGREES,
  rotatePoint,
} from '../../demo/town';

const MIN_SCALE = 0.02;
const MAX_SCALE = 4;
const MAX_FIT_SCALE = 0.8;
const FIT_PADDING_PX = 56;

export const convertToOffset = (camera, position) => {
  const point = convertToGridPoint(position);
  const {x, y} = rotatePoint(
    {x: point.x - camera.x, y: point.y - camera.y},
    GRID_ROTATION_DEGREES,
  );
  return {x: x * camera.scale, y: -y * camera.scale};
};

/** @returns {object} `camera` centered on the point that is now at `offset`. */
export const moveCamera = (camera, offset) => {
  const {x, y} = rotatePoint(
    {x: offset.x / camera.scale, y: -offset.y / camera.scale},
    -GRID_ROTATION_DEGREES,
  );
  return {...camera, x: camera.x + x, y: camera.y + y};
};

export const getPositionAt = (camera, offset) =>
  convertToPosition(moveCamera(camera, offset));

/** Keeps the point at `offset` in place. */
export const zoomCamera = (camera, factor, offset) => {
  const scale = Math.min(MAX_SCALE, Math.max(MIN_SCALE, camera.scale * factor));
  return moveCamera(
    {...moveCamera(camera, offset), scale},
    {x: -offset.x, y: -offset.y},
  );
};

/** Frames `positions` in the part of the view that `insets` leave uncovered. */
export const fitCamera = (positions, size, insets = {top: 0, bottom: 0}) => {
  if (positions.length === 0) {
    return {...convertToGridPoint(findAddress('418 Alder Street')), scale: 0.3};
  }
  const unitCamera = {x: 0, y: 0, scale: 1};
  const offsets = positions.map(item => convertToOffset(unitCamera, item));
  const measureAxis = (axis, lengthPx) => {
    const values = offsets.map(offset => offset[axis]);
    const [min, max] = [Math.min(...values), Math.max(...values)];
    const usablePx = Math.max(lengthPx - 2 * FIT_PADDING_PX, lengthPx / 2, 1);
    return {center: (min + max) / 2, scale: usablePx / (max - min)};
  };
  const horizontal = measureAxis('x', size.width);
  const vertical = measureAxis('y', size.height - insets.top - insets.bottom);
  return moveCamera(
    {
      ...moveCamera(unitCamera, {x: horizontal.center, y: vertical.center}),
      scale: Math.min(MAX_FIT_SCALE, horizontal.scale, vertical.scale),
    },
    {x: 0, y: (insets.bottom - insets.top) / 2},
  );
};
