/** The pin of a maps link, then its query, then the center of its view. */
const LINK_PATTERNS = [
  /!3d(-?[\d.]+)!4d(-?[\d.]+)/,
  /(?:^geo:|[?&](?:q|ll|query|coordinate|destination)=)(-?[\d.]+)(?:,|%2C)\+?(-?[\d.]+)/i,
  /@(-?[\d.]+),(-?[\d.]+)/,
];

const DECIMAL = String.raw`\d+(?:[.,]\d+)?`;
const ANGLE = String.raw`([-+]?)(${DECIMAL})\s*(?:[°º]\s*(?:(${DECIMAL})\s*['′’]\s*(?:(${DECIMAL})\s*["″”])?)?)?\s*([NSEW]?)`;
const PAIR_PATTERN = new RegExp(
  String.raw`^\(?${ANGLE}(?:\s*[,;]\s*|\s+)${ANGLE}\)?$`,
  'i',
);

const parseDecimal = (text = '0') => Number(text.replace(',', '.'));

const parseAngle = ([sign, degrees, minutes, seconds, hemisphere]) => {
  const magnitude =
    parseDecimal(degrees) +
    parseDecimal(minutes) / 60 +
    parseDecimal(seconds) / 3600;
  return sign === '-' || /[SW]/i.test(hemisphere) ? -magnitude : magnitude;
};

/** @returns {[number, number] | null} Latitude, then longitude. */
const parseAngles = text => {
  const linkMatch = LINK_PATTERNS.map(pattern => pattern.exec(text)).find(
    Boolean,
  );
  if (linkMatch) {
    return [Number(linkMatch[1]), Number(linkMatch[2])];
  }
  const pairMatch = PAIR_PATTERN.exec(text);
  if (!pairMatch) {
    return null;
  }
  const angles = [pairMatch.slice(1, 6), pairMatch.slice(6)].map(parseAngle);
  const isLongitudeFirst = /[EW]/i.test(pairMatch[5]);
  return isLongitudeFirst ? angles.reverse() : angles;
};

/**
 * Reads decimal degrees, degrees with minutes and seconds, or a maps link.
 *
 * @param {string} text
 * @returns {import('@services/types').Position | null}
 */
export const parseCoordinates = text => {
  const [lat, lon] = parseAngles(text.trim().replaceAll('−', '-')) ?? [];
  const isInRange = Math.abs(lat) <= 90 && Math.abs(lon) <= 180;
  // Whole degrees locate no site, and "44,05" is one number with a decimal comma.
  const hasFraction = !Number.isInteger(lat) || !Number.isInteger(lon);
  return isInRange && hasFraction ? {lat, lon} : null;
};

/**
 * Rounds to about 1 cm. A JSON parser can change the 17th digit of a raw
 * position, which would make an untouched pin count as moved at the next edit.
 *
 * @type {(position: import('@services/types').Position) => import('@services/types').Position}
 */
export const roundPosition = ({lat, lon}) => ({
  lat: Number(lat.toFixed(7)),
  lon: Number(lon.toFixed(7)),
});

/** @param {import('@services/types').Position} position */
export const formatCoordinates = ({lat, lon}) =>
  `${lat.toFixed(5)}, ${lon.toFixed(5)}`;
