import {
  applyBlur,
  BACK_WALL,
  createLevelPlane,
  drawBox,
  drawEllipse,
  drawGlow,
  drawLine,
  drawRect,
  drawShadow,
  FLOOR,
  joinMarkup,
  mapRange,
  shadeColor,
  SIDE_WALL,
} from './shapes.js';

const ROOM_SIZE_M = 4.6;
export const CEILING_HEIGHT_M = 2.6;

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
