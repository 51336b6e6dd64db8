import {
  drawChair,
  drawDoors,
  drawFaucet,
  drawPendant,
  drawPicture,
  drawTable,
} from './furniture.js';
import {
  CRUMBS,
  drawBottle,
  drawCarton,
  drawCloth,
  drawFlowers,
  drawFruitBowl,
  drawLitter,
  drawMug,
  drawPlant,
  drawPlates,
  drawStains,
  drawTrashBag,
  PAPERS,
} from './objects.js';
import {
  drawCornerShadows,
  drawSunlight,
  drawTiles,
  drawWalls,
  drawWindow,
  drawWoodFloor,
} from './room.js';
import {
  applyBlur,
  BACK_WALL,
  createBackPlane,
  createLevelPlane,
  createSidePlane,
  drawBox,
  drawEllipse,
  drawLathe,
  drawLine,
  drawRect,
  drawShadow,
  FLOOR,
  mapRange,
  SIDE_WALL,
} from './shapes.js';

const CABINET_COLOR = '#3f6f68';
const UPPER_COLOR = '#f3ecdd';
const COUNTER_Y = 0.92;
const COUNTER = createLevelPlane(COUNTER_Y);
const BACKSPLASH = {
  size: [0.2, 0.09],
  color: '#e9b949',
  joint: '#f7edd2',
  stagger: 0.5,
  variation: 0.1,
};

const drawOven = () => {
  const front = createBackPlane(0.6);
  return [
    drawRect(front, [0.66, 0.1, 0.6, 0.77], '#aeb3b6'),
    drawRect(front, [0.7, 0.2, 0.52, 0.46], '#191c20'),
    drawRect(front, [0.7, 0.2, 0.52, 0.46], 'url(#cylinder)'),
    drawLine([front(0.72, 0.71), front(1.2, 0.71)], '#eceff0', 0.022),
    mapRange(4, index =>
      drawEllipse(front, [0.76 + index * 0.135, 0.81, 0.02], '#2b2f33'),
    ),
    drawRect(COUNTER, [0.68, 0.08, 0.56, 0.48], '#1d2024'),
    mapRange(4, index =>
      drawEllipse(
        COUNTER,
        [0.82 + (index % 2) * 0.28, index < 2 ? 0.2 : 0.44, 0.085],
        '#4a4f55',
      ),
    ),
  ];
};

const drawCabinets = () => [
  drawShadow(FLOOR, [0, 0, 2.95, 0.72], 0.6),
  drawShadow(FLOOR, [0, 0, 0.72, 2.6], 0.6),
  drawBox([0, 0, 0], [2.8, 0.1, 0.54], '#22332f'),
  drawBox([0, 0, 0.54], [0.54, 0.1, 2.1], '#22332f'),
  drawBox([0, 0.1, 0], [2.84, 0.78, 0.6], CABINET_COLOR),
  drawDoors(
    createBackPlane(0.6),
    [1.28, 0.1, 1.56, 0.77],
    4,
    CABINET_COLOR,
    0.66,
  ),
  drawBox([0, 0.1, 0.6], [0.6, 0.78, 2.05], CABINET_COLOR),
  drawDoors(createSidePlane(0.6), [0.64, 0.1, 2, 0.77], 4, CABINET_COLOR, 0.66),
  drawBox([0, 0.88, 0], [2.87, 0.04, 0.63], '#e6e1d8'),
  drawBox([0, 0.88, 0.63], [0.63, 0.04, 2.05], '#e6e1d8'),
  drawOven(),
  drawRect(
    COUNTER,
    [1.85, 0.14, 0.62, 0.38],
    '#7d858a',
    'stroke="#c6cbce" stroke-width="4"',
  ),
  drawFaucet([2.16, COUNTER_Y, 0.08], '#b98c3a'),
  drawShadow(BACK_WALL, [0, 1.38, 1.5, 0.8], 0.4),
  drawShadow(SIDE_WALL, [0, 1.38, 2.6, 0.8], 0.4),
  drawBox([0, 1.52, 0], [1.46, 0.78, 0.34], UPPER_COLOR),
  drawDoors(
    createBackPlane(0.34),
    [0.36, 1.52, 1.1, 0.78],
    3,
    UPPER_COLOR,
    1.57,
  ),
  drawBox([0, 1.52, 0.34], [0.34, 0.78, 2.3], UPPER_COLOR),
  drawDoors(
    createSidePlane(0.34),
    [0.36, 1.52, 2.28, 0.78],
    5,
    UPPER_COLOR,
    1.57,
  ),
];

const drawCounterMess = random => [
  drawStains(random, BACK_WALL, [0.6, 1.02, 0.8, 0.3], {
    count: 9,
    radius: 0.06,
  }),
  drawStains(random, createBackPlane(0.6), [0.8, 0.25, 1.9, 0.5], {
    count: 9,
    radius: 0.05,
  }),
  drawStains(random, COUNTER, [0.15, 0.7, 0.3, 1.2], {count: 8, radius: 0.09}),
  drawLathe(
    [0.86, COUNTER_Y, 0.3],
    [
      [0.13, 0],
      [0.135, 0.17],
    ],
    '#74787b',
    '#6d3b1a',
  ),
  drawLathe(
    [1.14, COUNTER_Y, 0.44],
    [
      [0.11, 0],
      [0.15, 0.05],
    ],
    '#2c2c2e',
    '#8b5a25',
  ),
  drawPlates(random, [1.6, COUNTER_Y, 0.35], 6),
  drawPlates(random, [2.02, COUNTER_Y - 0.02, 0.36], 8),
  drawPlates(random, [2.33, COUNTER_Y - 0.02, 0.4], 4),
  drawBottle([2.6, COUNTER_Y, 0.3], '#35602f'),
  drawBottle([0.3, COUNTER_Y, 0.7], '#6d3414'),
  drawMug([2.74, COUNTER_Y, 0.48], '#c8513a'),
  drawCloth([0.4, COUNTER_Y, 1.05], '#b8574a', 0.7),
  drawPlates(random, [0.35, COUNTER_Y, 1.45], 3),
];

export const drawKitchen = (random, isMessy) => [
  drawWoodFloor(random, '#a9703f'),
  drawWalls('#dfe0cb', '#e9e7d4'),
  drawTiles(random, BACK_WALL, [0, COUNTER_Y, 2.87, 0.62], BACKSPLASH),
  drawTiles(random, SIDE_WALL, [0, COUNTER_Y, 2.7, 0.62], BACKSPLASH),
  drawCornerShadows(),
  drawWindow(random, [1.7, 1.22, 1, 1.05]),
  drawPicture(
    BACK_WALL,
    [3.02, 1.3, 0.5, 0.7],
    ['#f6dcae', '#e4572e', '#e39b4a', '#b9532f', '#6b3326'],
  ),
  drawCabinets(),
  isMessy
    ? [
        drawCounterMess(random),
        drawStains(random, FLOOR, [0.9, 0.9, 1.6, 1.4], {
          count: 12,
          radius: 0.17,
        }),
        drawLitter(random, FLOOR, [0.7, 0.7, 2.2, 1.8], CRUMBS),
        drawLitter(random, FLOOR, [0.9, 1, 1.3, 1.3], {
          ...PAPERS,
          count: 5,
          size: 0.12,
        }),
        drawTrashBag([1.62, 0, 0.95]),
        drawCarton([0.78, 0, 1.3], [0.42, 0.3, 0.36]),
      ]
    : [
        drawSunlight(1.55, 0.95, 1),
        applyBlur(
          'heavy',
          drawRect(FLOOR, [0.75, 0.8, 0.25, 1.6], '#ffffff22'),
        ),
        drawLathe(
          [0.84, COUNTER_Y, 0.3],
          [
            [0.11, 0],
            [0.12, 0.11],
            [0.07, 0.14],
            [0.015, 0.15],
            [0.02, 0.18],
          ],
          '#d1492e',
        ),
        drawPlant(random, [1.52, COUNTER_Y, 0.25], 0.42, '#f4efe6', '#5a9a44'),
        drawBottle([2.62, COUNTER_Y, 0.18], '#c88a2e', 0.2),
        drawFruitBowl([0.32, COUNTER_Y, 1.05]),
      ],
  drawChair(2.62, 0.95, '#c9683f', '#4a3323'),
  drawTable([2.3, 1.3], [1.2, 0.75, 0.7], '#d8b07c', '#4a3323'),
  isMessy
    ? [
        drawStains(random, createLevelPlane(0.75), [2.45, 1.45, 0.7, 0.4], {
          count: 6,
          radius: 0.07,
        }),
        drawBottle([2.85, 0.75, 1.45], '#35602f'),
        drawPlates(random, [2.55, 0.75, 1.6], 3),
        drawMug([2.82, 0.75, 1.82], '#3b6c8f'),
      ]
    : [
        drawPlant(random, [2.72, 0.75, 1.62], 0.4, '#e9f0f2'),
        drawFlowers(random, [2.72, 1.04, 1.62], 0.13, '#f7d9dd'),
      ],
  drawPendant(2.05, 1.35, '#2d3b3a'),
];
