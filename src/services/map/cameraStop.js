const EDGE_PADDING = 56;
/** About 300 m. Fitting anything smaller would zoom in past street level. */
const MIN_SPAN_DEGREES = 0.003;
const STREET_ZOOM_LEVEL = 15;
const WORLD_ZOOM_LEVEL = 1;

/**
 * @param {import('../types').Position[]} positions
 * @param {{top: number, bottom: number}} insets
 * @returns {import('@rnmapbox/maps').CameraStop} A stop that frames `positions` between the insets.
 */
export const calculateCameraStop = (positions, insets) => {
  if (positions.length === 0) {
    return {zoomLevel: WORLD_ZOOM_LEVEL};
  }
  const lats = positions.map(({lat}) => lat);
  const lons = positions.map(({lon}) => lon);
  const [south, north] = [Math.min(...lats), Math.max(...lats)];
  const [west, east] = [Math.min(...lons), Math.max(...lons)];
  const padding = {
    paddingTop: insets.top + EDGE_PADDING,
    paddingBottom: insets.bottom + EDGE_PADDING,
    paddingLeft: EDGE_PADDING,
    paddingRight: EDGE_PADDING,
  };

  if (Math.max(north - south, east - west) < MIN_SPAN_DEGREES) {
    return {
      centerCoordinate: [(west + east) / 2, (south + north) / 2],
      zoomLevel: STREET_ZOOM_LEVEL,
      padding,
    };
  }
  return {bounds: {ne: [east, north], sw: [west, south]}, padding};
};
