import {
  AVENUE_NAMES,
  BLOCK,
  CROSS_STREET_NAMES,
  getRiverY,
  GRID_ROTATION_DEGREES,
  LOTS,
  PARKS,
  RIVER_WIDTH_M,
} from '../../demo/town';

export const MAP_PALETTES = {
  light: {
    land: '#E9EDF0',
    street: '#FFFFFF',
    park: '#CFE8CF',
    water: '#BBDAF4',
    building: '#DDE2E7',
    label: '#7C8791',
  },
  dark: {
    land: '#131E2A',
    street: '#263546',
    park: '#15332A',
    water: '#10304F',
    building: '#1B2938',
    label: '#8593A3',
  },
};

/** Streets continue past the addresses, so the town has no visible edge. */
const EXTENT_M = 8000;
const DETAIL_MIN_SCALE = 0.55;
const MAIN_STREET_INTERVAL = 4;
const LABEL_SIZE_PX = 10;

const listOffsets = step => {
  const count = Math.ceil(EXTENT_M / step);
  return Array.from({length: 2 * count}, (_, index) => (index - count) * step);
};

// SVG's y axis points down, so every grid `y` is negated.
const createStreetPath = interval =>
  [
    ...listOffsets(BLOCK.height * interval).map(
      y => `M${-EXTENT_M} ${-y}H${EXTENT_M}`,
    ),
    ...listOffsets(BLOCK.width * interval).map(
      x => `M${x} ${-EXTENT_M}V${EXTENT_M}`,
    ),
  ].join('');

const STREET_PATH = createStreetPath(1);
const MAIN_STREET_PATH = createStreetPath(MAIN_STREET_INTERVAL);
const RIVER_POINTS = listOffsets(30)
  .map(x => `${x},${-getRiverY(x)}`)
  .join(' ');
const BUILDING_PATH = LOTS.map(
  ({x, y}) => `M${x - 6} ${-y - 6}h12v12h-12z`,
).join('');

/** Names the streets around `camera`, in the middle of its block. */
const StreetLabels = ({camera, color}) => {
  const x = (Math.floor(camera.x / BLOCK.width) + 0.5) * BLOCK.width;
  const y = (Math.floor(camera.y / BLOCK.height) + 0.5) * BLOCK.height;
  return (
    <g
      fill={color}
      fontFamily="Nunito-SemiBold"
      fontSize={LABEL_SIZE_PX / camera.scale}
      textAnchor="middle"
      dominantBaseline="central">
      {CROSS_STREET_NAMES.map((name, row) => (
        <text key={name} x={x} y={-row * BLOCK.height}>
          {name}
        </text>
      ))}
      {AVENUE_NAMES.map((name, column) => (
        <text
          key={name}
          transform={`translate(${column * BLOCK.width} ${-y}) rotate(-90)`}>
          {name}
        </text>
      ))}
    </g>
  );
};

const TownLayer = ({camera, palette}) => {
  const isDetailed = camera.scale >= DETAIL_MIN_SCALE;
  return (
    <g
      fill="none"
      transform={`rotate(${-GRID_ROTATION_DEGREES}) scale(${camera.scale}) translate(${-camera.x} ${camera.y})`}>
      {PARKS.map(({name, column, row, columnCount, rowCount}) => (
        <rect
          key={name}
          x={column * BLOCK.width}
          y={-(row + rowCount) * BLOCK.height}
          width={columnCount * BLOCK.width}
          height={rowCount * BLOCK.height}
          fill={palette.park}
        />
      ))}
      {isDetailed && <path d={BUILDING_PATH} fill={palette.building} />}
      <path d={STREET_PATH} stroke={palette.street} strokeWidth={14} />
      <polyline
        points={RIVER_POINTS}
        stroke={palette.water}
        strokeWidth={RIVER_WIDTH_M}
      />
      <path
        d={MAIN_STREET_PATH}
        stroke={palette.street}
        strokeWidth={isDetailed ? 18 : 32}
      />
      {isDetailed && <StreetLabels camera={camera} color={palette.label} />}
    </g>
  );
};

export default TownLayer;
