import {drawDoors, drawFaucet, drawRug} from './furniture.js';
import {
  CRUMBS,
  drawBottle,
  drawCloth,
  drawLitter,
  drawMug,
  drawPlant,
  drawStains,
} from './objects.js';
import {
  drawCornerShadows,
  drawSunlight,
  drawTiles,
  drawWalls,
  drawWindow,
} from './room.js';
import {
  BACK_WALL,
  createBackPlane,
  createLevelPlane,
  createSidePlane,
  drawBox,
  drawEllipse,
  drawGlow,
  drawLathe,
  drawLine,
  drawPolygon,
  drawRect,
  drawShadow,
  FLOOR,
  mapRange,
  SIDE_WALL,
} from './shapes.js';

const BRASS = '#c39a45';
const PORCELAIN = '#f4f4f0';
const VANITY_COLOR = '#b07a48';
const VANITY_Y = 0.82;
const MOLD = {count: 26, radius: 0.08, color: '#33351655'};

const drawBathtub = isMessy => {
  const rim = createLevelPlane(0.58);
  const getSquircleFactor = angle =>
    (Math.cos(angle) ** 4 + Math.sin(angle) ** 4) ** -0.25;
  return [
    drawShadow(FLOOR, [0, 0, 0.98, 2], 0.55),
    drawBox([0, 0, 0], [0.85, 0.53, 1.9], '#ecece6'),
    mapRange(3, index =>
      drawRect(
        createSidePlane(0.85),
        [0.08 + index * 0.6, 0.08, 0.53, 0.38],
        '#0000000c',
        'stroke="#c4c4bc" stroke-width="2"',
      ),
    ),
    drawBox([0, 0.53, 0], [0.88, 0.05, 1.93], PORCELAIN),
    drawEllipse(
      rim,
      [0.44, 0.96, 0.35, 0.86],
      isMessy ? '#a99a6c' : '#c4d1d4',
      getSquircleFactor,
    ),
    drawEllipse(
      rim,
      [0.51, 1.04, 0.27, 0.76],
      isMessy ? '#c9c0a0' : '#e3ecee',
      getSquircleFactor,
    ),
    drawFaucet([0.44, 0.58, 0.05], BRASS),
    drawLine(
      [
        [0.44, 1, 0.03],
        [0.44, 2.15, 0.03],
        [0.44, 2.2, 0.1],
        [0.44, 2.2, 0.36],
        [0.44, 2.13, 0.36],
      ],
      BRASS,
      0.024,
    ),
    drawLathe(
      [0.44, 2.1, 0.36],
      [
        [0.13, 0],
        [0.12, 0.025],
      ],
      BRASS,
    ),
  ];
};

const drawVanity = () => [
  drawEllipse(BACK_WALL, [1.68, 1.62, 0.42], BRASS),
  drawEllipse(BACK_WALL, [1.68, 1.62, 0.395], 'url(#mirror)'),
  drawPolygon(
    [
      BACK_WALL(1.42, 1.42),
      BACK_WALL(1.48, 1.35),
      BACK_WALL(1.92, 1.86),
      BACK_WALL(1.82, 1.92),
    ],
    '#ffffff55',
  ),
  [1.12, 2.24].map(x => [
    drawLathe(
      [x, 1.62, 0.06],
      [
        [0.035, 0],
        [0.035, 0.05],
      ],
      BRASS,
    ),
    drawLathe(
      [x, 1.67, 0.06],
      [
        [0.05, 0],
        [0.05, 0.2],
      ],
      '#fff3d2',
    ),
    drawGlow([x, 1.77, 0.06], 0.4),
  ]),
  drawShadow(FLOOR, [1.05, 0, 1.15, 0.62], 0.55),
  drawShadow(BACK_WALL, [1.05, 0.05, 1.15, 0.75], 0.45),
  drawBox([1.15, 0.22, 0], [1.06, 0.56, 0.48], VANITY_COLOR),
  drawDoors(
    createBackPlane(0.48),
    [1.15, 0.22, 1.06, 0.56],
    2,
    VANITY_COLOR,
    0.58,
  ),
  drawBox([1.13, 0.78, 0], [1.1, 0.04, 0.5], PORCELAIN),
  drawFaucet([1.68, VANITY_Y, 0.04], BRASS),
  drawLathe(
    [1.68, VANITY_Y, 0.28],
    [
      [0.12, 0],
      [0.19, 0.05],
      [0.21, 0.12],
    ],
    PORCELAIN,
    '#c9d3d5',
  ),
];

const drawToilet = x => [
  drawShadow(FLOOR, [x - 0.3, 0.05, 0.48, 0.68], 0.5),
  drawBox([x - 0.18, 0.42, 0.03], [0.36, 0.36, 0.14], PORCELAIN, 0.02),
  drawLathe(
    [x, 0, 0.42],
    [
      [0.15, 0],
      [0.13, 0.14],
      [0.19, 0.28],
      [0.21, 0.39],
    ],
    PORCELAIN,
  ),
  drawLathe(
    [x, 0.395, 0.42],
    [
      [0.22, 0],
      [0.22, 0.03],
    ],
    PORCELAIN,
    '#fbfbf8',
  ),
];

export const drawBathroom = (random, isMessy) => {
  const wallTiles = {
    size: [0.1, 0.26],
    color: '#4f9a9a',
    joint: isMessy ? '#4b4a30' : '#d5ebe8',
    variation: 0.13,
  };
  return [
    drawTiles(random, FLOOR, [0, 0, 4.4, 3.6], {
      size: [0.4, 0.4],
      color: '#d9d4ca',
      joint: isMessy ? '#5d5238' : '#f5f2ec',
      variation: 0.05,
    }),
    drawWalls('#f0e9de', '#f3eee5'),
    drawTiles(random, SIDE_WALL, [0, 0, 2.8, 2.34], wallTiles),
    drawTiles(random, BACK_WALL, [0, 0, 0.9, 2.34], wallTiles),
    drawTiles(random, BACK_WALL, [0.9, 0, 3.4, 1.04], wallTiles),
    drawCornerShadows(),
    drawWindow(random, [2.55, 1.35, 0.62, 0.85]),
    isMessy && [
      drawStains(random, SIDE_WALL, [0.1, 0.65, 1.8, 0.8], MOLD),
      drawStains(random, BACK_WALL, [0.1, 0.6, 0.7, 1.5], {...MOLD, count: 14}),
      drawStains(random, FLOOR, [1, 0.6, 2.1, 1.7], {
        count: 16,
        radius: 0.17,
        color: '#5b471f44',
      }),
    ],
    drawBathtub(isMessy),
    drawVanity(),
    drawToilet(2.78),
    isMessy
      ? [
          drawStains(random, BACK_WALL, [1.48, 1.42, 0.4, 0.4], {
            count: 14,
            radius: 0.04,
            color: '#7b755c55',
          }),
          drawStains(random, createSidePlane(0.85), [0.2, 0.1, 1.5, 0.33], {
            count: 10,
            radius: 0.07,
            color: '#6b531f44',
          }),
          ['#d65c7a', '#3f74b5', '#e3a52f'].map((color, index) => [
            drawBottle(
              [1.2 + index * 0.09, VANITY_Y, 0.22 + index * 0.08],
              color,
              0.22 - index * 0.03,
            ),
            drawBottle([0.82, 0.58, 0.7 + index * 0.3], color, 0.2),
          ]),
          drawCloth([2.06, VANITY_Y, 0.36], '#c9bda6', 0.55),
          drawLitter(random, FLOOR, [1, 0.7, 2.1, 1.7], CRUMBS),
          drawLitter(random, FLOOR, [2.1, 0.7, 0.9, 0.9], {
            count: 8,
            size: 0.08,
            colors: ['#f3f0e8'],
          }),
          drawCloth([1.45, 0, 1.15], '#d08a6b', 1.3),
          drawCloth([2.3, 0, 1.7], '#56698a', 1.1),
          drawCloth([1.55, 0, 1.95], '#e3dccb', 0.9),
        ]
      : [
          drawRug(random, [1.2, 0.85, 1.05, 0.65], '#f3ede1', '#d08a6b'),
          drawSunlight(2.35, 1, 0.75),
          drawBottle([2.02, VANITY_Y, 0.2], '#a8642a', 0.19),
          drawMug([2.13, VANITY_Y, 0.3], '#e9e4d8'),
          drawPlant(random, [1.27, VANITY_Y, 0.25], 0.36, '#f0e9dc'),
          mapRange(3, index =>
            drawBox(
              [0.6, 0.6 + index * 0.055, 1.45],
              [0.24, 0.02, 0.3],
              index % 2 ? '#f4eee2' : '#dd9573',
              0.016,
            ),
          ),
          drawRect(createSidePlane(0.885), [0.65, 0.2, 0.4, 0.385], '#dd9573'),
          drawRect(createSidePlane(0.885), [0.65, 0.25, 0.4, 0.025], '#f4eee2'),
        ],
    drawPlant(
      random,
      [3.3, 0, 0.6],
      1.05,
      '#c9a377',
      isMessy ? '#77793c' : '#3f7d45',
    ),
  ];
};
