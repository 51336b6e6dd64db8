const EARTH_RADIUS_M = 6371008.8;

const convertToRadians = degrees => (degrees * Math.PI) / 180;

/**
 * The great-circle distance in meters.
 *
 * @param {import('@services/types').Position} from
 * @param {import('@services/types').Position} to
 */
export const calculateDistance = (from, to) => {
  const haversine =
    Math.sin(convertToRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(convertToRadians(from.lat)) *
      Math.cos(convertToRadians(to.lat)) *
      Math.sin(convertToRadians(to.lon - from.lon) / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
};

/**
 * @param {import('@services/types').Position} position
 * @param {import('@api/schema').Job} job
 */
export const calculateSiteDistance = (position, {siteLat, siteLon}) =>
  calculateDistance(position, {lat: siteLat, lon: siteLon});
