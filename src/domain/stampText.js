// The demo seed loads this module in Node, so it imports nothing through an alias.

const COORDINATE_DECIMALS = 5;

/** @type {(value: number) => string} `05` */
export const padTwoDigits = value => String(value).padStart(2, '0');

/** The round trip through `Number` turns "-0.00000" into "0.00000". */
const formatCoordinate = degrees =>
  Number(degrees.toFixed(COORDINATE_DECIMALS)).toFixed(COORDINATE_DECIMALS);

export const formatUtcOffset = offsetMinutes => {
  const sign = offsetMinutes < 0 ? '-' : '+';
  const hours = padTwoDigits(Math.floor(Math.abs(offsetMinutes) / 60));
  return `UTC${sign}${hours}:${padTwoDigits(Math.abs(offsetMinutes) % 60)}`;
};

/**
 * Uses arithmetic only, because Hermes caches the time zone until a restart.
 *
 * @param {Date} date
 * @param {number} utcOffsetMinutes
 */
export const formatStampTime = (date, utcOffsetMinutes) => {
  const localTime = new Date(date.getTime() + utcOffsetMinutes * 60000)
    .toISOString()
    .slice(0, 19)
    .replace('T', ' ');
  return `${localTime} (${formatUtcOffset(utcOffsetMinutes)})`;
};

/**
 * The accuracy is rounded up, so the stamp never claims more than was measured.
 *
 * @param {{lat: number, lon: number, accuracyM: number}} fix
 */
export const formatStampPosition = ({lat, lon, accuracyM}) =>
  `${formatCoordinate(lat)}, ${formatCoordinate(lon)} ±${Math.ceil(accuracyM)} m`;

/**
 * @param {object} stamp
 * @param {{lat: number, lon: number, accuracyM: number}} stamp.fix
 * @param {string} stamp.addressText
 * @param {Date} stamp.capturedAt
 * @param {number} stamp.utcOffsetMinutes
 */
export const formatStampText = ({
  fix,
  addressText,
  capturedAt,
  utcOffsetMinutes,
}) =>
  [
    formatStampPosition(fix),
    addressText,
    formatStampTime(capturedAt, utcOffsetMinutes),
  ].join(' · ');
