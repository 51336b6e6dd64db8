import {drawChair, drawTable} from './furniture.js';
import {
  drawBottle,
  drawCarton,
  drawCushion,
  drawFlowers,
  drawFruitBowl,
  drawLitter,
  drawPlant,
  drawStains,
  drawTrashBag,
} from './objects.js';
import {drawFoliage, drawTiles} from './room.js';
import {
  applyBlur,
  BACK_WALL,
  createLevelPlane,
  drawBox,
  drawGlow,
  drawLine,
  drawPolygon,
  drawRect,
  drawShadow,
  drawSprite,
  FLOOR,
  mapRange,
  SCENE_SIZE,
  shadeColor,
  SIDE_WALL,
} from './shapes.js';

const TEAK = '#b9803f';
const TABLE_Y = 0.72;
const LEAVES = {
  count: 420,
  size: 0.042,
  colors: ['#b5651d', '#d39a2f', '#7d4420', '#8a7a2c'],
};

const drawGarden = random => [
  `<rect width="${SCENE_SIZE}" height="${SCENE_SIZE / 2}" fill="url(#sky)"/>`,
  applyBlur(
    'heavy',
    [
      [2.6, 2.85],
      [3.1, 2.95],
      [1.2, 3.1],
    ].map(([x, y]) =>
      drawSprite([x, y, 0], '<ellipse rx="48" ry="11" fill="#fff"/>'),
    ),
  ),
  drawFoliage(random, BACK_WALL, [0, 1.5, 4.3, 0.75], 700, 0.07),
  drawFoliage(random, BACK_WALL, [0, 1.9, 1.2, 1], 380, 0.07),
  mapRange(11, index => {
    const slat = [0, 0.03 + index * 0.15, 4.5, 0.15];
    return [
      drawRect(
        BACK_WALL,
        slat,
        shadeColor('#b9854f', random.getNumber(0.88, 1.1)),
        'stroke="#4b321b" stroke-width="4"',
      ),
      drawRect(BACK_WALL, slat, 'url(#falloff)'),
    ];
  }),
  [1.4, 2.8].map(x => drawBox([x, 0, 0], [0.08, 1.74, 0.05], '#8e6135')),
  drawTiles(random, SIDE_WALL, [0, 0, 2.8, 3.3], {
    size: [0.24, 0.085],
    color: '#b5654a',
    joint: '#d9c7b0',
    stagger: 0.5,
    variation: 0.16,
  }),
  drawRect(SIDE_WALL, [0.75, 0.04, 1.5, 2.12], '#2c3338'),
  [0.81, 1.53].map(z =>
    drawRect(SIDE_WALL, [z, 0.12, 0.66, 1.98], 'url(#mirror)'),
  ),
  drawShadow(FLOOR, [0, 0, 4.4, 0.3], 0.45),
];

const drawStringLights = () => {
  const points = mapRange(13, index => [
    index * 0.33,
    2.5 - 0.34 * Math.sin((index * Math.PI) / 12),
    0.9 - index * 0.03,
  ]);
  return [
    drawLine(points, '#2b2622', 0.008),
    points.map(([x, y, z]) => [
      drawGlow([x, y - 0.05, z], 0.13),
      drawSprite(
        [x, y, z],
        '<path d="M0 0v3" stroke="#2b2622" stroke-width="2"/><circle cy="5.5" r="2.8" fill="#ffeeb5"/>',
      ),
    ]),
  ];
};

const drawParasol = (x, z) => {
  const getRimPoint = index => [
    x + 0.85 * Math.cos(index * 0.785),
    1.9,
    z + 0.85 * Math.sin(index * 0.785),
  ];
  const drawPanel = (index, brightness) =>
    drawPolygon(
      [[x, 2.28, z], getRimPoint(index), getRimPoint(index + 1)],
      shadeColor(index % 2 ? '#f6efe0' : '#e2703a', brightness),
    );
  return [
    [4, 5, 6, 7].map(index => drawPanel(index, 0.75)),
    drawLine(
      [
        [x, TABLE_Y, z],
        [x, 2.32, z],
      ],
      '#6e4a26',
      0.032,
    ),
    [3, 0, 2, 1].map(index => drawPanel(index, 1.02 - index * 0.04)),
  ];
};

export const drawPatio = (random, isMessy) => [
  drawTiles(random, FLOOR, [0, 0, 4.6, 3.6], {
    size: [0.6, 0.4],
    color: isMessy ? '#8e8a70' : '#dccbb0',
    joint: isMessy ? '#39481f' : '#a5957c',
    stagger: 0.5,
    variation: 0.09,
  }),
  drawGarden(random),
  isMessy && [
    drawStains(random, FLOOR, [0.3, 0.4, 3, 2.1], {
      count: 44,
      radius: 0.2,
      color: '#35461c55',
    }),
    drawStains(random, BACK_WALL, [0.3, 0.15, 3.4, 0.7], {
      count: 24,
      radius: 0.12,
      color: '#35461c44',
    }),
    drawLitter(random, FLOOR, [0.1, 0.2, 3.4, 2.4], LEAVES),
  ],
  [
    [0.35, 0.35, 1.4, '#f08aa6'],
    [0.95, 0.3, 0.8, '#fbe9ee'],
    [3.4, 0.4, 1.1, '#b58ae0'],
  ].map(([x, z, height, color]) => [
    drawPlant(
      random,
      [x, 0, z],
      height,
      '#c2653c',
      isMessy ? '#7d7a3a' : '#478a42',
    ),
    !isMessy && drawFlowers(random, [x, height * 0.72, z], height * 0.3, color),
  ]),
  drawStringLights(),
  [1.6, 2.25].map(x => [
    drawChair(x, 0.62, '#2f6f73', '#26302f'),
    !isMessy && drawCushion([x + 0.2, 0.5, 0.76], '#f2c14e'),
  ]),
  drawTable(
    [1.5, 1],
    [1.3, TABLE_Y, 0.72],
    isMessy ? '#85765a' : TEAK,
    '#26302f',
  ),
  mapRange(6, index =>
    drawRect(
      createLevelPlane(TABLE_Y),
      [1.5, 1.1 + index * 0.103, 1.3, 0.01],
      '#00000050',
    ),
  ),
  drawParasol(2.2, 1.3),
  isMessy
    ? [
        drawLitter(random, createLevelPlane(TABLE_Y), [1.56, 1.06, 1.2, 0.6], {
          ...LEAVES,
          count: 36,
        }),
        drawBottle([1.75, TABLE_Y, 1.35], '#6d3414', 0.24),
        drawBottle([2.55, TABLE_Y, 1.5], '#35602f'),
        drawTrashBag([0.75, 0, 1.1]),
        drawCarton([0.85, 0, 1.55], [0.42, 0.26, 0.34]),
      ]
    : [
        drawFruitBowl([1.85, TABLE_Y, 1.4]),
        drawBottle([2.52, TABLE_Y, 1.42], '#9fd0d6'),
      ],
];
