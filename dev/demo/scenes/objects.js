import {
  applyBlur,
  createLevelPlane,
  drawBox,
  drawEllipse,
  drawLathe,
  drawPolygon,
  drawRect,
  drawSprite,
  mapRange,
  shadeColor,
} from './shapes.js';

const BOOK_COLORS = [
  '#b5523b',
  '#2f5d73',
  '#e0b04e',
  '#efe6d4',
  '#44694f',
  '#33384a',
];

const drawContactShadow = (point, radiusCm) =>
  drawSprite(
    point,
    `<ellipse cx="${-radiusCm / 4}" rx="${radiusCm * 1.6}" ry="${radiusCm / 2}" fill="url(#contact)"/>`,
  );

const drawShadedPath = (path, color) =>
  `<path d="${path}" fill="${color}"/><path d="${path}" fill="url(#sphere)"/>`;

/** A potted plant, about `height` meters tall. */
export const drawPlant = (
  random,
  [x, y, z],
  height,
  potColor,
  leafColor = '#3f7d45',
) => {
  const potHeight = height * 0.26;
  const leaves = mapRange(34, index => {
    const angle = random.getNumber(-42, 42);
    const length = random.getNumber(0.4, 1) * (58 - index * 0.6);
    const color = shadeColor(leafColor, 0.62 + index * 0.02);
    return `<g transform="rotate(${angle * 0.75})"><path d="M0 0V${-length}" stroke="${shadeColor(leafColor, 0.6)}" stroke-width=".6"/><g transform="translate(0 ${-length}) rotate(${angle * 1.3})">${drawShadedPath('M0 0C-9 -5 -6 -16 0 -22C6 -16 9 -5 0 0', color)}<path d="M0 0V-19" stroke="#ffffff30" stroke-width=".4"/></g></g>`;
  });
  return [
    drawContactShadow([x, y, z], height * 14),
    drawLathe(
      [x, y, z],
      [
        [height * 0.1, 0],
        [height * 0.135, potHeight * 0.6],
        [height * 0.14, potHeight],
      ],
      potColor,
      '#33241a',
    ),
    drawSprite([x, y + potHeight, z], leaves, height),
  ];
};

/** Blossoms around `point`, to draw over a plant. */
export const drawFlowers = (random, point, radiusM, color) =>
  drawSprite(
    point,
    mapRange(
      26,
      () =>
        `<circle cx="${random.getNumber(-9, 9)}" cy="${random.getNumber(-6, 6)}" r="${random.getNumber(0.8, 1.6)}" fill="${shadeColor(color, random.getNumber(0.8, 1.2))}"/>`,
    ),
    radiusM * 10,
  );

export const drawMug = (point, color) => [
  drawContactShadow(point, 5),
  drawSprite(
    point,
    `<circle cx="5" cy="-5" r="2.8" fill="none" stroke="${color}" stroke-width="1.2"/>`,
  ),
  drawLathe(
    point,
    [
      [0.038, 0],
      [0.045, 0.1],
    ],
    color,
    '#4a2c18',
  ),
];

export const drawBottle = (point, color, height = 0.28) => [
  drawContactShadow(point, 4),
  drawLathe(
    point,
    [
      [0.038, 0],
      [0.038, height * 0.58],
      [0.014, height * 0.76],
      [0.014, height],
    ],
    color,
  ),
  drawSprite(
    point,
    `<rect x="-3.8" y="${-height * 45}" width="7.6" height="${height * 26}" fill="#f3ead6cc"/>`,
  ),
];

export const drawPlates = (random, [x, y, z], count) => [
  drawContactShadow([x, y, z], 11),
  mapRange(count, index =>
    drawLathe(
      [x + random.getNumber(-0.025, 0.025), y + index * 0.03, z],
      [
        [0.07, 0],
        [0.13, 0.025],
      ],
      '#e4ded2',
      '#c9a877',
    ),
  ),
];

export const drawFruitBowl = ([x, y, z]) => [
  drawContactShadow([x, y, z], 11),
  drawLathe(
    [x, y, z],
    [
      [0.06, 0],
      [0.13, 0.035],
      [0.16, 0.08],
    ],
    '#f2eee6',
    '#cfc7b8',
  ),
  ['#f0a323', '#d8432f', '#9dbb3c', '#f2cb3a', '#ee8f1e'].map((color, index) =>
    drawSprite(
      [x - 0.085 + index * 0.042, y + (index % 2 ? 0.14 : 0.11), z],
      drawShadedPath('M-4.2 0a4.2 4.2 0 1 0 8.4 0a4.2 4.2 0 1 0 -8.4 0', color),
    ),
  ),
];

export const drawBooks = (random, [x, y, z], count) =>
  mapRange(count, index =>
    drawBox(
      [x + index * 0.046, y, z],
      [0.04, random.getNumber(0.18, 0.28), 0.18],
      random.pickItem(BOOK_COLORS),
    ),
  );

export const drawCushion = (point, color, degrees = 0) =>
  drawSprite(
    point,
    `<g transform="rotate(${degrees})">${drawShadedPath('M-21 0Q-17 -19 -21 -38Q0 -34 21 -38Q17 -19 21 0Q0 -3 -21 0', color)}</g>`,
  );

/** A dropped towel or garment. */
export const drawCloth = (point, color, size = 1) => [
  drawContactShadow(point, 22 * size),
  drawSprite(
    point,
    [
      drawShadedPath(
        'M-31 3L-19 -3Q-14 -10 -5 -8Q2 -13 9 -8L18 -6Q22 -1 31 1L22 7Q12 3 8 9L-6 11Q-10 5 -18 8Z',
        color,
      ),
      '<path d="M-20 2Q-8 -6 4 -4M-8 5Q2 -2 16 -3M2 -8Q12 -5 9 4M14 1L24 2" fill="none" stroke="#00000026" stroke-width="1.1" stroke-linecap="round"/>',
    ],
    size,
  ),
];

export const drawTrashBag = (point, size = 1) => [
  drawContactShadow(point, 28 * size),
  drawSprite(
    point,
    [
      drawShadedPath(
        'M-22 1Q-34 -12 -25 -32Q-18 -46 -4 -52L-11 -64L-1 -60L9 -66L4 -52Q21 -45 27 -28Q33 -8 22 2Q0 8 -22 1',
        '#25282d',
      ),
      '<path d="M-3 -49Q-17 -34 -16 -12M2 -49Q8 -30 3 -16M6 -47Q20 -34 20 -18" fill="none" stroke="#ffffff26" stroke-width="1.5" stroke-linecap="round"/><path d="M-5 -52h10" stroke="#e0b23a" stroke-width="2.4"/>',
    ],
    size,
  ),
];

export const drawCarton = ([x, y, z], [width, height, depth]) => {
  const top = y + height;
  const front = z + depth;
  return [
    drawContactShadow([x + width / 2, y, front - 0.08], width * 62),
    drawBox([x, y, z], [width, height, depth], '#c39560'),
    drawRect(
      createLevelPlane(top),
      [x + 0.01, z + 0.01, width - 0.02, depth - 0.02],
      '#5d4023',
    ),
    drawPolygon(
      [
        [x, top, z],
        [x + width, top, z],
        [x + width, top + 0.14, z - 0.06],
        [x, top + 0.14, z - 0.06],
      ],
      '#b98b57',
    ),
    drawPolygon(
      [
        [x, top, front],
        [x + width, top, front],
        [x + width, top - 0.06, front + 0.13],
        [x, top - 0.06, front + 0.13],
      ],
      '#d6ab75',
    ),
  ];
};

const pickPoint = (random, [u, v, width, height]) => [
  u + random.getNumber(0, width),
  v + random.getNumber(0, height),
];

/** Irregular stains, each with splashes around it. */
export const drawStains = (
  random,
  plane,
  rect,
  {count, radius, color = '#4a2e1266'},
) =>
  applyBlur(
    'light',
    mapRange(count, () => {
      const [u, v] = pickPoint(random, rect);
      const size = radius * random.getNumber(0.35, 1);
      const phase = random.getNumber(0, 6);
      const getRadiusFactor = angle =>
        1 +
        0.22 * Math.sin(3 * angle + phase) +
        0.14 * Math.sin(5 * angle + 2 * phase);
      return [
        drawEllipse(plane, [u, v, size], color, getRadiusFactor),
        drawEllipse(plane, [u, v, size * 0.55], color, getRadiusFactor),
        mapRange(4, () =>
          drawEllipse(
            plane,
            [
              ...pickPoint(random, [
                u - 2 * size,
                v - 2 * size,
                4 * size,
                4 * size,
              ]),
              size / 7,
            ],
            color,
          ),
        ),
      ];
    }),
  );

/** Scatters flat pieces, such as crumbs, paper or leaves. */
export const drawLitter = (random, plane, rect, {count, size, colors}) =>
  mapRange(count, () => {
    const [u, v] = pickPoint(random, rect);
    const rotation = random.getNumber(0, Math.PI);
    const radius = size * random.getNumber(0.75, 1);
    return drawPolygon(
      [0, 1.2, Math.PI, Math.PI + 1.2].map(angle =>
        plane(
          u + radius * Math.cos(angle + rotation),
          v + radius * Math.sin(angle + rotation),
        ),
      ),
      random.pickItem(colors),
      'stroke="#0000002a"',
    );
  });

export const CRUMBS = {
  count: 160,
  size: 0.014,
  colors: ['#3a2815', '#d9c398', '#6b5636'],
};
export const PAPERS = {
  count: 9,
  size: 0.16,
  colors: ['#f1eee6', '#e2ddd0', '#f0e2a4'],
};
