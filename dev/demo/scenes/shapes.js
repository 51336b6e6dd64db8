/**
 * Draws 3D shapes as SVG, in perspective. Points are `[x, y, z]` in meters from
 * the room's far left floor corner: `x` along the back wall, `y` up and `z`
 * toward the viewer. Later shapes cover earlier ones. Every function returns
 * SVG markup or nested arrays of it.
 */

export const SCENE_SIZE = 1600;

const EYE = [3, 1.45, 4.2];
const YAW = (23 * Math.PI) / 180;
const FOCAL_LENGTH = 1480;
const HORIZON_Y = 620;
const NEAR_DEPTH = 0.5;

const getDepth = ([x, , z]) =>
  (EYE[0] - x) * Math.sin(YAW) + (EYE[2] - z) * Math.cos(YAW);

const projectPoint = point => {
  const [x, y, z] = point;
  const scale = FOCAL_LENGTH / getDepth(point);
  const right = (x - EYE[0]) * Math.cos(YAW) - (z - EYE[2]) * Math.sin(YAW);
  return {
    x: SCENE_SIZE / 2 + right * scale,
    y: HORIZON_Y + (EYE[1] - y) * scale,
    scale,
  };
};

const clipToNearPlane = points =>
  points.flatMap((point, index) => {
    const next = points[(index + 1) % points.length];
    const depth = getDepth(point) - NEAR_DEPTH;
    const nextDepth = getDepth(next) - NEAR_DEPTH;
    const fraction = depth / (depth - nextDepth);
    const crossing = point.map(
      (value, axis) => value + (next[axis] - value) * fraction,
    );
    return [depth >= 0 && point, depth * nextDepth < 0 && crossing].filter(
      Boolean,
    );
  });

const formatPoints = points =>
  points
    .map(projectPoint)
    .map(({x, y}) => `${x.toFixed(1)},${y.toFixed(1)}`)
    .join(' ');

export const mapRange = (count, callback) =>
  Array.from({length: count}, (_, index) => callback(index));

/** @returns {string} The hexadecimal `color` with each channel multiplied by `factor`. */
export const shadeColor = (color, factor) =>
  `#${color
    .slice(1)
    .match(/../g)
    .map(channel =>
      Math.min(255, Math.round(parseInt(channel, 16) * factor))
        .toString(16)
        .padStart(2, '0'),
    )
    .join('')}`;

/** A plane maps `(u, v)` to a point. On a wall, `v` is the height. */
export const createBackPlane = z => (u, v) => [u, v, z];
export const createSidePlane = x => (u, v) => [x, v, u];
export const createLevelPlane = y => (u, v) => [u, y, v];

export const BACK_WALL = createBackPlane(0);
export const SIDE_WALL = createSidePlane(0);
export const FLOOR = createLevelPlane(0);

export const drawPolygon = (points, fill, attributes = '') =>
  `<polygon points="${formatPoints(clipToNearPlane(points))}" fill="${fill}" ${attributes}/>`;

export const drawRect = (plane, [u, v, width, height], fill, attributes) =>
  drawPolygon(
    [
      plane(u, v),
      plane(u + width, v),
      plane(u + width, v + height),
      plane(u, v + height),
    ],
    fill,
    attributes,
  );

/** `getRadiusFactor(angle)` makes the outline irregular. */
export const drawEllipse = (
  plane,
  [u, v, radiusU, radiusV = radiusU],
  fill,
  getRadiusFactor = () => 1,
) =>
  drawPolygon(
    mapRange(40, index => {
      const angle = (index * Math.PI) / 20;
      const factor = getRadiusFactor(angle);
      return plane(
        u + Math.cos(angle) * radiusU * factor,
        v + Math.sin(angle) * radiusV * factor,
      );
    }),
    fill,
  );

export const drawLine = (points, color, widthM) =>
  `<polyline points="${formatPoints(points)}" fill="none" stroke="${color}" stroke-width="${widthM * projectPoint(points[0]).scale}" stroke-linecap="round" stroke-linejoin="round"/>`;

export const joinMarkup = content =>
  [content].flat(Infinity).filter(Boolean).join('');

/** @param {'light' | 'heavy'} strength */
export const applyBlur = (strength, content) =>
  `<g filter="url(#${strength}Blur)">${joinMarkup(content)}</g>`;

export const drawShadow = (plane, rect, opacity = 0.45) =>
  applyBlur('heavy', drawRect(plane, rect, '#1a0f08', `opacity="${opacity}"`));

/** Flat artwork that faces the viewer, in centimeters from `point`, with `y` downward. */
export const drawSprite = (point, content, size = 1) => {
  const {x, y, scale} = projectPoint(point);
  return `<g transform="translate(${x} ${y}) scale(${(scale * size) / 100})">${joinMarkup(content)}</g>`;
};

export const drawGlow = (point, radiusM) =>
  drawSprite(point, `<circle r="${radiusM * 100}" fill="url(#glow)"/>`);

/** Light comes from the right, so the right face is the brighter side. */
export const drawBox = (
  [x, y, z],
  [width, height, depth],
  color,
  cornerRadiusM = 0.002,
) => {
  const strokeWidth = 2 * cornerRadiusM * projectPoint([x, y, z]).scale;
  const drawFace = (plane, rect, brightness) => {
    const fill = shadeColor(color, brightness);
    const outline = `stroke-width="${strokeWidth}" stroke-linejoin="round"`;
    return [
      drawRect(plane, rect, fill, `stroke="${fill}" ${outline}`),
      cornerRadiusM < 0.01 && drawRect(plane, rect, 'url(#falloff)'),
    ];
  };
  const faces = [
    x + width < EYE[0] &&
      drawFace(createSidePlane(x + width), [z, y, depth, height], 0.98),
    x > EYE[0] && drawFace(createSidePlane(x), [z, y, depth, height], 0.72),
    drawFace(createBackPlane(z + depth), [x, y, width, height], 0.88),
    y + height < EYE[1] &&
      drawFace(createLevelPlane(y + height), [x, z, width, depth], 1.08),
    y > EYE[1] && drawFace(createLevelPlane(y), [x, z, width, depth], 0.62),
  ];
  return cornerRadiusM < 0.01
    ? faces
    : `<g filter="url(#upholstery)">${joinMarkup(faces)}</g>`;
};

/**
 * A solid of revolution standing on `point`.
 *
 * @param {Array<[number, number]>} profile `[radius, height]` pairs, from the bottom.
 */
export const drawLathe = (
  [x, y, z],
  profile,
  color,
  topColor = shadeColor(color, 1.1),
) => {
  const getRimPoint = ([radius, height], angle) => [
    x + Math.cos(angle + YAW) * radius,
    y + height,
    z - Math.sin(angle + YAW) * radius,
  ];
  // Seen from above, the near half of a rim is the lower half.
  const getArcSign = ([, height]) => (y + height < EYE[1] ? 1 : -1);
  const [bottom, top] = [profile[0], profile.at(-1)];
  const outline = [
    ...mapRange(13, step =>
      getRimPoint(bottom, Math.PI * (1 + (getArcSign(bottom) * step) / 12)),
    ),
    ...profile.map(rim => getRimPoint(rim, 0)),
    ...mapRange(13, step =>
      getRimPoint(top, (getArcSign(top) * Math.PI * step) / 12),
    ),
    ...[...profile].reverse().map(rim => getRimPoint(rim, Math.PI)),
  ];
  const [radius, height] = getArcSign(top) > 0 ? top : bottom;
  return [
    drawPolygon(outline, color),
    drawPolygon(outline, 'url(#cylinder)'),
    drawEllipse(
      createLevelPlane(y + height),
      [x, z, radius],
      shadeColor(color, 1.12),
    ),
    drawEllipse(createLevelPlane(y + height), [x, z, radius * 0.86], topColor),
  ];
};
