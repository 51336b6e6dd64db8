import {drawCurtain, drawPicture, drawRug, drawTable} from './furniture.js';
import {
  CRUMBS,
  drawBooks,
  drawBottle,
  drawCarton,
  drawCloth,
  drawCushion,
  drawFlowers,
  drawLitter,
  drawMug,
  drawPlant,
  drawPlates,
  drawStains,
  PAPERS,
} from './objects.js';
import {
  drawCornerShadows,
  drawSunlight,
  drawWalls,
  drawWindow,
  drawWoodFloor,
} from './room.js';
import {
  BACK_WALL,
  drawBox,
  drawGlow,
  drawLathe,
  drawLine,
  drawShadow,
  createSidePlane,
  drawRect,
  FLOOR,
  mapRange,
  SIDE_WALL,
} from './shapes.js';

const SOFA_COLOR = '#3d6f8e';
const TABLE_Y = 0.4;

const drawSofa = () => [
  drawShadow(BACK_WALL, [0.45, 0, 2.1, 0.9], 0.35),
  drawShadow(FLOOR, [0.45, 0.1, 2.15, 1], 0.7),
  [0.66, 2.48].map(x => drawBox([x, 0, 0.88], [0.05, 0.14, 0.05], '#4a3323')),
  drawBox([0.62, 0.16, 0.1], [1.92, 0.66, 0.14], SOFA_COLOR, 0.04),
  drawBox([0.6, 0.16, 0.15], [0.13, 0.44, 0.8], SOFA_COLOR, 0.04),
  drawBox([0.78, 0.15, 0.25], [1.6, 0.12, 0.7], SOFA_COLOR, 0.025),
  [0.82, 1.62].map(x => [
    drawBox([x, 0.5, 0.26], [0.71, 0.38, 0.1], '#4a80a0', 0.045),
    drawBox([x, 0.34, 0.42], [0.71, 0.08, 0.54], '#4a80a0', 0.04),
  ]),
  drawBox([2.43, 0.16, 0.15], [0.13, 0.44, 0.8], SOFA_COLOR, 0.04),
];

const drawFloorLamp = (x, z) => [
  drawLathe(
    [x, 0, z],
    [
      [0.15, 0],
      [0.15, 0.025],
    ],
    '#2d2925',
  ),
  drawLine(
    [
      [x, 0, z],
      [x, 1.5, z],
    ],
    '#a98240',
    0.02,
  ),
  drawLathe(
    [x, 1.48, z],
    [
      [0.22, 0],
      [0.15, 0.3],
    ],
    '#ffe9bd',
    '#fff8e0',
  ),
  drawGlow([x, 1.6, z], 0.75),
];

const drawSideboard = () => [
  drawShadow(FLOOR, [0, 0.95, 0.5, 1.5], 0.6),
  drawBox([0.02, 0.08, 1], [0.38, 0.56, 1.4], '#9a6238'),
  mapRange(20, index =>
    drawRect(
      createSidePlane(0.4),
      [1.03 + index * 0.068, 0.11, 0.012, 0.5],
      '#00000038',
    ),
  ),
];

export const drawLivingRoom = (random, isMessy) => [
  drawWoodFloor(random, '#c59a66'),
  drawWalls('#e8dccb', '#c8805f'),
  drawCornerShadows(),
  drawWindow(random, [2.82, 0.7, 1, 1.55]),
  drawCurtain(2.62, 0.3, '#f3ead9'),
  drawLine(
    [
      [2.52, 2.41, 0.12],
      [4.2, 2.41, 0.12],
    ],
    '#3a2e25',
    0.025,
  ),
  drawPicture(
    BACK_WALL,
    [0.85, 1.2, 0.66, 0.86],
    ['#f4d9b5', '#e2703a', '#d9a066', '#5f8a8b', '#27495c'],
  ),
  drawPicture(
    BACK_WALL,
    [1.62, 1.2, 0.66, 0.86],
    ['#d5e3e0', '#f2c14e', '#8fb3a5', '#c8674a', '#33504f'],
  ),
  drawPicture(
    SIDE_WALL,
    [0.85, 1.2, 0.9, 0.65],
    ['#f1e7d3', '#c8674a', '#b9b48c', '#70805d'],
  ),
  drawRug(random, [0.75, 0.85, 2.3, 1.5], '#e9dfcc', '#b5623f'),
  !isMessy && drawSunlight(2.6, 0.75, 1),
  drawFloorLamp(0.3, 0.35),
  drawSofa(),
  drawSideboard(),
  drawBooks(random, [0.1, 0.64, 1.15], 4),
  drawPlant(
    random,
    [3.02, 0, 0.6],
    1.35,
    '#e8e1d3',
    isMessy ? '#6c7a3e' : '#3f7d45',
  ),
  isMessy
    ? [
        drawStains(random, FLOOR, [1, 1.3, 1.9, 0.9], {
          count: 11,
          radius: 0.16,
          color: '#5a321a55',
        }),
        drawLitter(random, FLOOR, [0.7, 1, 2.4, 1.5], CRUMBS),
        drawLitter(random, FLOOR, [0.8, 1.2, 2.1, 1.2], PAPERS),
        drawCloth([1.15, 0.48, 0.7], '#b9b2a4', 1.3),
        drawCloth([1.9, 0.92, 0.32], '#a8433a', 0.9),
        drawCushion([2.05, 0.44, 0.7], '#e0a93e', 38),
        drawCushion([0.85, 0.02, 1.35], '#d9714e', -24),
        drawCarton([2.55, 0, 1.15], [0.45, 0.34, 0.38]),
      ]
    : [
        drawCushion([1.03, 0.46, 0.55], '#e0a93e', -6),
        drawCushion([1.32, 0.46, 0.6], '#f0e6d4', 5),
        drawCushion([2.17, 0.46, 0.55], '#d9714e', 7),
      ],
  drawTable([1.35, 1.35], [1, TABLE_Y, 0.52], '#8d5a34', '#2d2925'),
  isMessy
    ? [
        drawBottle([1.5, TABLE_Y, 1.48], '#6d3414', 0.24),
        drawPlates(random, [1.82, TABLE_Y, 1.6], 2),
        drawBottle([2.2, TABLE_Y, 1.5], '#35602f'),
        drawMug([2.1, TABLE_Y, 1.75], '#eee8dc'),
        drawCloth([2.45, 0, 2.1], '#47546e'),
      ]
    : [
        drawBox([1.5, TABLE_Y, 1.52], [0.3, 0.03, 0.22], '#2f5d73'),
        drawBox([1.53, TABLE_Y + 0.03, 1.54], [0.25, 0.025, 0.18], '#efe6d4'),
        drawPlant(random, [2.08, TABLE_Y, 1.6], 0.36, '#f6f1e8'),
        drawFlowers(random, [2.08, TABLE_Y + 0.26, 1.6], 0.12, '#f4c542'),
      ],
];
