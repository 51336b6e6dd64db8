import {
  applyBlur,
  BACK_WALL,
  createLevelPlane,
  drawBox,
  drawEllipse,
  drawGlow,
  drawLathe,
  drawLine,
  drawPolygon,
  drawRect,
  drawShadow,
  FLOOR,
  joinMarkup,
  mapRange,
  shadeColor,
  SIDE_WALL,
} from './shapes.js';

const ROOM_SIZE_M = 4.6;
const CEILING_HEIGHT_M = 2.6;

/** Covers `rect` with tiles that vary in shade. `stagger` offsets alternate rows. */
export const drawTiles = (
  random,
  plane,
  rect,
  {size, color, joint, stagger = 0, variation = 0.07},
) => {
  const [left, bottom, width, height] = rect;
  const [tileWidth, tileHeight] = size;
  return mapRange(Math.ceil(height / tileHeight), row =>
    mapRange(Math.ceil(width / tileWidth) + 1, column => {
      const start = (column - ((row * stagger) % 1)) * tileWidth;
      const u = Math.max(0, start);
      const v = row * tileHeight;
      const tile = [
        left + u,
        bottom + v,
        Math.min(width, start + tileWidth) - u,
        Math.min(tileHeight, height - v),
      ];
      const fill = shadeColor(
        color,
        1 + random.getNumber(-variation, variation),
      );
      return (
        tile[2] > 0 &&
        drawRect(plane, tile, fill, `stroke="${joint}" stroke-width="1.8"`)
      );
    }),
  );
};

export const drawWoodFloor = (random, color) => {
  const lengthwisePlane = (u, v) => FLOOR(v, u);
  return [
    drawTiles(random, lengthwisePlane, [0, 0, ROOM_SIZE_M, ROOM_SIZE_M], {
      size: [1.3, 0.14],
      color,
      joint: shadeColor(color, 0.6),
      stagger: 0.37,
      variation: 0.13,
    }),
    mapRange(500, () =>
      drawRect(
        FLOOR,
        [
          random.getNumber(0, 4.2),
          random.getNumber(0, 2.8),
          0.005,
          random.getNumber(0.15, 0.7),
        ],
        random.pickItem(['#2a120822', '#ffe9c81c']),
      ),
    ),
  ];
};

export const drawWalls = (backColor, sideColor) => {
  const wall = [0, 0, ROOM_SIZE_M, CEILING_HEIGHT_M];
  return [
    drawRect(
      createLevelPlane(CEILING_HEIGHT_M),
      [0, 0, ROOM_SIZE_M, ROOM_SIZE_M],
      '#ece6dc',
    ),
    drawRect(BACK_WALL, wall, backColor),
    drawRect(SIDE_WALL, wall, sideColor),
    [BACK_WALL, SIDE_WALL].map(plane => [
      drawRect(plane, wall, 'url(#falloff)'),
      drawRect(plane, [0, 0, ROOM_SIZE_M, 0.1], '#eee9e0'),
      drawRect(
        plane,
        [0, CEILING_HEIGHT_M - 0.06, ROOM_SIZE_M, 0.06],
        '#f6f2ea',
      ),
    ]),
  ];
};

/** Ambient occlusion where the walls, floor and ceiling meet. */
export const drawCornerShadows = () =>
  applyBlur('heavy', [
    drawLine(
      [
        [0, 0, 0],
        [0, CEILING_HEIGHT_M, 0],
      ],
      '#1a0f0840',
      0.12,
    ),
    [0, CEILING_HEIGHT_M].map(y =>
      drawLine(
        [
          [0, y, 2.8],
          [0, y, 0],
          [ROOM_SIZE_M, y, 0],
        ],
        '#1a0f0838',
        0.06,
      ),
    ),
  ]);

export const drawFoliage = (
  random,
  plane,
  [left, bottom, width, height],
  leafCount,
  leafRadius = 0.06,
) =>
  mapRange(leafCount, () => {
    const heightFraction = random.getNumber(0, 1) * random.getNumber(0.5, 1);
    const color = random.pickItem(['#4f8a3c', '#6fa648', '#3b7038', '#8ab957']);
    return drawEllipse(
      plane,
      [
        left + random.getNumber(0, width),
        bottom + heightFraction * height,
        leafRadius * random.getNumber(0.6, 1.4),
        leafRadius * 0.75,
      ],
      shadeColor(color, 0.75 + heightFraction * 0.55),
    );
  });

/** A window in the back wall, with a garden outside. */
export const drawWindow = (random, rect, frameColor = '#fbf9f4') => {
  const [x, y, width, height] = rect;
  const clipId = `window${Math.round(x * 100)}`;
  return [
    drawShadow(
      BACK_WALL,
      [x - 0.08, y - 0.12, width + 0.14, height + 0.14],
      0.25,
    ),
    drawRect(
      BACK_WALL,
      [x - 0.06, y - 0.06, width + 0.12, height + 0.12],
      frameColor,
    ),
    drawRect(BACK_WALL, rect, 'url(#sky)'),
    `<clipPath id="${clipId}">${drawRect(BACK_WALL, rect, '#000')}</clipPath>`,
    `<g clip-path="url(#${clipId})">${joinMarkup([
      applyBlur(
        'light',
        drawFoliage(random, BACK_WALL, [x, y, width, height * 0.62], 130, 0.08),
      ),
      drawRect(BACK_WALL, rect, '#fffbe840'),
    ])}</g>`,
    drawRect(BACK_WALL, [x + width / 2 - 0.02, y, 0.04, height], frameColor),
    drawRect(BACK_WALL, [x, y + height * 0.62, width, 0.03], frameColor),
    drawBox([x - 0.09, y - 0.07, 0], [width + 0.18, 0.035, 0.09], frameColor),
    drawGlow([x + width / 2, y + height * 0.7, 0], width),
  ];
};

/** The four panes of sunlight that a window at `x` casts on the floor. */
export const drawSunlight = (x, z, width) => {
  const skewedFloor = (u, v) => FLOOR(x + u - v * 0.38, z + v);
  return applyBlur(
    'light',
    mapRange(4, index =>
      drawRect(
        skewedFloor,
        [
          ((index % 2) * width) / 2,
          index < 2 ? 0 : 0.72,
          width / 2 - 0.05,
          0.65,
        ],
        '#ffedbe55',
      ),
    ),
  );
};

export const drawCurtain = (x, width, color) =>
  mapRange(7, index =>
    drawLathe(
      [x + (index * width) / 7, 0.04, 0.12],
      [
        [width / 11, 0],
        [width / 13, 2.36],
      ],
      color,
    ),
  );

/** A framed print of hills under a sun. */
export const drawPicture = (
  plane,
  [u, v, width, height],
  [skyColor, sunColor, ...hillColors],
) => {
  const getPrintPoint = (s, t) =>
    plane(u + width * (0.1 + 0.8 * s), v + height * (0.1 + 0.8 * t));
  return [
    applyBlur(
      'light',
      drawRect(plane, [u - 0.01, v - 0.025, width + 0.02, height], '#0005'),
    ),
    drawRect(
      plane,
      [u, v, width, height],
      '#faf6ee',
      'stroke="#3d2f24" stroke-width="6"',
    ),
    drawRect(getPrintPoint, [0, 0, 1, 1], skyColor),
    drawEllipse(
      getPrintPoint,
      [0.66, 0.7, 0.16, (0.16 * width) / height],
      sunColor,
    ),
    hillColors.map((color, layer) =>
      drawPolygon(
        [
          getPrintPoint(1, 0),
          getPrintPoint(0, 0),
          ...mapRange(21, step =>
            getPrintPoint(
              step / 20,
              0.5 -
                layer * 0.17 +
                0.09 * Math.sin(step / 3.5 + layer * 2.4 + u),
            ),
          ),
        ],
        color,
      ),
    ),
  ];
};

export const drawPendant = (x, z, color) => [
  drawLine(
    [
      [x, CEILING_HEIGHT_M, z],
      [x, 2.05, z],
    ],
    '#2b2622',
    0.008,
  ),
  drawLathe(
    [x, 1.9, z],
    [
      [0.19, 0],
      [0.175, 0.07],
      [0.12, 0.14],
      [0.035, 0.18],
      [0.03, 0.23],
    ],
    color,
    '#fff6d8',
  ),
  drawGlow([x, 1.86, z], 0.42),
];

export const drawTable = (
  [x, z],
  [width, height, depth],
  topColor,
  legColor,
) => [
  drawShadow(FLOOR, [x - 0.12, z, width + 0.05, depth + 0.12], 0.38),
  mapRange(4, index =>
    drawBox(
      [
        x + (index % 2 ? width - 0.08 : 0.04),
        0,
        z + (index < 2 ? 0.04 : depth - 0.08),
      ],
      [0.04, height - 0.04, 0.04],
      legColor,
    ),
  ),
  drawBox([x, height - 0.04, z], [width, 0.04, depth], topColor),
];

/** A chair with its back on the far side. */
export const drawChair = (x, z, color, legColor) => [
  [0.04, 0.36].map(offset =>
    drawBox([x + offset, 0.45, z + 0.02], [0.025, 0.3, 0.025], legColor),
  ),
  drawBox([x + 0.02, 0.66, z + 0.04], [0.38, 0.2, 0.02], color, 0.02),
  drawTable([x, z], [0.42, 0.45, 0.42], legColor, legColor),
  drawBox([x + 0.02, 0.45, z + 0.03], [0.38, 0.02, 0.37], color, 0.015),
];

/** A row of shaker doors. */
export const drawDoors = (
  plane,
  [u, v, width, height],
  count,
  color,
  handleHeight,
) =>
  mapRange(count, index => {
    const doorWidth = width / count;
    const left = u + index * doorWidth;
    const handleU = left + (index % 2 ? 0.035 : doorWidth - 0.035);
    return [
      drawRect(
        plane,
        [left, v, doorWidth, height],
        'none',
        `stroke="${shadeColor(color, 0.5)}" stroke-width="2"`,
      ),
      drawRect(
        plane,
        [left + 0.065, v + 0.065, doorWidth - 0.13, height - 0.13],
        '#00000010',
        `stroke="${shadeColor(color, 0.74)}" stroke-width="2"`,
      ),
      drawLine(
        [plane(handleU, handleHeight), plane(handleU, handleHeight + 0.12)],
        '#d9ae5b',
        0.014,
      ),
    ];
  });

export const drawFaucet = ([x, y, z], color) =>
  drawLine(
    [
      [x, y, z],
      ...mapRange(9, step => [
        x,
        y + 0.2 + 0.09 * Math.sin((step * Math.PI) / 8),
        z + 0.09 - 0.09 * Math.cos((step * Math.PI) / 8),
      ]),
    ],
    color,
    0.024,
  );

export const drawRug = (random, [x, z, width, depth], color, accentColor) => [
  applyBlur('light', drawRect(FLOOR, [x, z, width, depth + 0.02], '#0006')),
  drawRect(FLOOR, [x, z, width, depth], color),
  drawRect(
    FLOOR,
    [x + 0.08, z + 0.08, width - 0.16, depth - 0.16],
    'none',
    `stroke="${accentColor}" stroke-width="7"`,
  ),
  mapRange(900, () =>
    drawRect(
      FLOOR,
      [
        x + random.getNumber(0, width - 0.03),
        z + random.getNumber(0, depth - 0.01),
        0.03,
        0.008,
      ],
      random.pickItem(['#0000000f', '#ffffff22', `${accentColor}33`]),
    ),
  ),
];
