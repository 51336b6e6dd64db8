import {drawPendant, drawPicture, drawTable} from './furniture.js';
import {
  CRUMBS,
  drawBooks,
  drawCarton,
  drawCloth,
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
} from './room.js';
import {
  createBackPlane,
  createLevelPlane,
  drawBox,
  drawLathe,
  drawLine,
  drawRect,
  drawShadow,
  FLOOR,
  mapRange,
  SIDE_WALL,
  BACK_WALL,
} from './shapes.js';

const DESK_Y = 0.74;
const OAK = '#d3a872';
const DESK_XS = [1.12, 2.36];

const drawBookcase = random => [
  drawShadow(BACK_WALL, [0, 0, 0.98, 2.05], 0.4),
  drawShadow(FLOOR, [0, 0, 1, 0.45], 0.55),
  drawRect(BACK_WALL, [0.1, 0, 0.8, 2], '#8d6a42'),
  drawBox([0.08, 0, 0], [0.03, 2, 0.32], OAK),
  mapRange(5, shelf => [
    drawBox([0.11, 0.05 + shelf * 0.39, 0], [0.78, 0.03, 0.32], OAK),
    drawBooks(
      random,
      [0.14 + (shelf % 2) * 0.2, 0.08 + shelf * 0.39, 0.1],
      9 + (shelf % 3) * 2,
    ),
  ]),
  drawBox([0.89, 0, 0], [0.03, 2, 0.32], OAK),
  drawBox([0.08, 2, 0], [0.84, 0.03, 0.32], OAK),
];

const drawDesk = x => {
  const screen = createBackPlane(0.3);
  return [
    drawTable([x, 0.1], [1.18, DESK_Y, 0.7], OAK, '#2c2f34'),
    drawBox([x + 0.76, 0.03, 0.55], [0.34, 0.55, 0.2], '#e9eaea'),
    [0.22, 0.42].map(y =>
      drawRect(createBackPlane(0.75), [x + 0.76, y, 0.34, 0.008], '#8e9294'),
    ),
    drawBox([x + 0.52, DESK_Y, 0.24], [0.07, 0.16, 0.03], '#9da3a8'),
    drawBox([x + 0.24, 0.86, 0.27], [0.62, 0.37, 0.03], '#1c1f24'),
    drawRect(screen, [x + 0.255, 0.88, 0.59, 0.335], 'url(#screen)'),
    drawBox([x + 0.34, DESK_Y, 0.52], [0.4, 0.014, 0.13], '#e6e7e8'),
  ];
};

const drawOfficeChair = (x, z, color) => [
  drawShadow(FLOOR, [x - 0.32, z - 0.22, 0.55, 0.5], 0.45),
  mapRange(5, index => {
    const wheel = [
      x + 0.28 * Math.cos(index * 1.257),
      z + 0.28 * Math.sin(index * 1.257),
    ];
    return [
      drawLathe(
        FLOOR(...wheel),
        [
          [0.025, 0],
          [0.025, 0.05],
        ],
        '#17191c',
      ),
      drawLine(
        [
          [x, 0.12, z],
          [wheel[0], 0.06, wheel[1]],
        ],
        '#2c2f34',
        0.032,
      ),
    ];
  }),
  drawLine(
    [
      [x, 0.12, z],
      [x, 0.44, z],
    ],
    '#aab0b5',
    0.045,
  ),
  drawBox([x - 0.2, 0.44, z - 0.2], [0.4, 0.03, 0.4], color, 0.03),
  drawBox([x - 0.17, 0.62, z + 0.22], [0.34, 0.32, 0.02], color, 0.045),
  drawLine(
    [
      [x, 0.4, z + 0.1],
      [x, 0.42, z + 0.28],
      [x, 0.74, z + 0.28],
    ],
    '#2c2f34',
    0.04,
  ),
];

const drawDeskMess = (random, x) => [
  drawLitter(
    random,
    createLevelPlane(DESK_Y),
    [x + 0.15, 0.4, 0.9, 0.28],
    PAPERS,
  ),
  mapRange(7, index =>
    drawBox(
      [x + 0.02 + random.getNumber(0, 0.04), DESK_Y + index * 0.028, 0.35],
      [0.2, 0.022, 0.28],
      random.pickItem(PAPERS.colors),
    ),
  ),
  drawLitter(random, createBackPlane(0.3), [x + 0.26, 0.9, 0.58, 0.3], {
    count: 4,
    size: 0.045,
    colors: ['#f5dc55', '#f29cb0'],
  }),
  drawPlates(random, [x + 0.98, DESK_Y, 0.42], 2),
  drawMug([x + 0.85, DESK_Y, 0.68], '#c8513a'),
];

export const drawOffice = (random, isMessy) => [
  drawTiles(random, FLOOR, [0, 0, 4.5, 3.5], {
    size: [0.5, 0.5],
    color: '#8793a0',
    joint: '#76818d',
    variation: 0.08,
  }),
  drawLitter(random, FLOOR, [0, 0, 4, 2.8], {
    count: 900,
    size: 0.007,
    colors: ['#aab4bf', '#6c7783'],
  }),
  drawWalls('#eeeae2', '#2f5876'),
  drawCornerShadows(),
  DESK_XS.map(x => drawWindow(random, [x + 0.1, 1.05, 1, 1.25], '#3a3f46')),
  drawPicture(
    SIDE_WALL,
    [0.7, 1.15, 1, 0.75],
    ['#f5e6c8', '#ef8a3c', '#f0b95b', '#4f93a8', '#21405a'],
  ),
  drawBookcase(random),
  isMessy
    ? [
        drawStains(random, FLOOR, [0.8, 1, 2.2, 1.3], {
          count: 11,
          radius: 0.17,
        }),
        drawLitter(random, FLOOR, [0.6, 0.9, 2.5, 1.5], {...PAPERS, count: 20}),
        drawLitter(random, FLOOR, [0.6, 0.9, 2.5, 1.5], CRUMBS),
      ]
    : DESK_XS.map(x => drawSunlight(x - 0.1, 1, 1)),
  DESK_XS.map(x => [
    drawDesk(x),
    isMessy
      ? drawDeskMess(random, x)
      : drawPlant(random, [x + 1.02, DESK_Y, 0.35], 0.34, '#f4f1ea', '#559447'),
  ]),
  drawPlant(
    random,
    [0.38, 0, 1.15],
    1.15,
    '#ece7dd',
    isMessy ? '#77793c' : '#3f7d45',
  ),
  isMessy
    ? [
        drawOfficeChair(1.5, 1.2, '#dd8a35'),
        drawCloth([1.5, 0.94, 1.42], '#3e4a63', 0.8),
        drawTrashBag([2.2, 0, 1.1], 0.9),
        drawOfficeChair(2.85, 1.35, '#dd8a35'),
        drawCarton([0.85, 0, 1.6], [0.45, 0.3, 0.36]),
      ]
    : DESK_XS.map(x => drawOfficeChair(x + 0.42, 0.92, '#dd8a35')),
  drawPendant(1.9, 1.3, '#e3a63b'),
];
