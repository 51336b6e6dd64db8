import {CEILING_HEIGHT_M} from './room.js';
import {
  applyBlur,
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
  shadeColor,
} from './shapes.js';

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
