/**
 * Eastbrook, the fictional demo town. Its geometry is in grid coordinates:
 * meters along the cross streets (`x`) and along the avenues (`y`), from the
 * south-west corner.
 */

export const TOWN_NAME = 'Eastbrook';
export const TOWN_ATTRIBUTION = 'Fictional addresses of Eastbrook';
export const GRID_ROTATION_DEGREES = 14;
export const BLOCK = {width: 220, height: 160};
export const RIVER_WIDTH_M = 110;

const METERS_PER_DEGREE = 111320;
const SETBACK_M = 14;
const CORNER_CLEARANCE_M = 22;

/** South to north. */
export const CROSS_STREET_NAMES = (
  'Foundry Road,Tanner Street,Juniper Street,Hawthorn Road,Mill Road,' +
  'Birch Street,Alder Street,Market Street,Cedar Street,Chapel Street,' +
  'Quay Street,Ferry Road,Heron Way,Summit Road'
).split(',');

/** West to east. */
export const AVENUE_NAMES = (
  'Westgate Avenue,Larch Avenue,Linden Avenue,Bridge Avenue,Willow Avenue,' +
  'Orchard Lane,Maple Avenue,Station Avenue,Aspen Avenue,Meadow Lane,' +
  'Eastgate Avenue'
).split(',');

/** Each park fills whole blocks. */
export const PARKS = [
  {name: 'Founders Park', column: 5, row: 7, columnCount: 2, rowCount: 1},
  {name: 'Mill Green', column: 1, row: 2, columnCount: 1, rowCount: 2},
  {name: 'Aspen Common', column: 8, row: 3, columnCount: 1, rowCount: 2},
  {name: 'Chapel Gardens', column: 2, row: 8, columnCount: 1, rowCount: 1},
  {name: 'Orchard Fields', column: 6, row: 0, columnCount: 2, rowCount: 1},
];

export const getRiverY = x => 1790 + 110 * Math.sin((x - 500) / 260);

const getLotOffset = (blockLength, number, numberCount) =>
  CORNER_CLEARANCE_M +
  ((blockLength - 2 * CORNER_CLEARANCE_M) * Math.floor((number - 1) / 2)) /
    (numberCount / 2 - 1);

/** Numbers are 100 per block, with even numbers on the north or east side. */
const listStreetLots = ({street, blockCount, blockLength, numberCount}) =>
  Array.from({length: blockCount * numberCount}, (_, index) => {
    const blockIndex = Math.floor(index / numberCount);
    const number = (index % numberCount) + 1;
    return {
      street,
      number: blockIndex * 100 + number,
      along:
        blockIndex * blockLength +
        getLotOffset(blockLength, number, numberCount),
      across: number % 2 === 0 ? SETBACK_M : -SETBACK_M,
    };
  });

const isInPark = ({x, y}) =>
  PARKS.some(({column, row, columnCount, rowCount}) => {
    const columnOffset = x / BLOCK.width - column;
    const rowOffset = y / BLOCK.height - row;
    return (
      columnOffset >= 0 &&
      columnOffset <= columnCount &&
      rowOffset >= 0 &&
      rowOffset <= rowCount
    );
  });

export const LOTS = [
  ...CROSS_STREET_NAMES.flatMap((street, row) =>
    listStreetLots({
      street,
      blockCount: AVENUE_NAMES.length - 1,
      blockLength: BLOCK.width,
      numberCount: 22,
    }).map(({number, along, across}) => ({
      street,
      number,
      x: along,
      y: row * BLOCK.height + across,
    })),
  ),
  ...AVENUE_NAMES.flatMap((street, column) =>
    listStreetLots({
      street,
      blockCount: CROSS_STREET_NAMES.length - 1,
      blockLength: BLOCK.height,
      numberCount: 10,
    }).map(({number, along, across}) => ({
      street,
      number,
      x: column * BLOCK.width + across,
      y: along,
    })),
  ),
].filter(
  lot =>
    !isInPark(lot) &&
    Math.abs(lot.y - getRiverY(lot.x)) > RIVER_WIDTH_M / 2 + SETBACK_M,
);

const findLot = streetAddress => {
  const lot = LOTS.find(
    ({number, street}) => `${number} ${street}` === streetAddress,
  );
  if (!lot) {
    throw new Error(`streetAddress "${streetAddress}" is not in ${TOWN_NAME}`);
  }
  return lot;
};

const ANCHOR = {...findLot('418 Alder Street'), lat: 44.05207, lon: -123.08675};
const METERS_PER_DEGREE_LON =
  METERS_PER_DEGREE * Math.cos((ANCHOR.lat * Math.PI) / 180);

/** @returns {{x: number, y: number}} `point` rotated counterclockwise about the origin. */
export const rotatePoint = ({x, y}, degrees) => {
  const cosine = Math.cos((degrees * Math.PI) / 180);
  const sine = Math.sin((degrees * Math.PI) / 180);
  return {x: x * cosine - y * sine, y: x * sine + y * cosine};
};

/** @returns {{lat: number, lon: number}} */
export const convertToPosition = ({x, y}) => {
  const offset = rotatePoint(
    {x: x - ANCHOR.x, y: y - ANCHOR.y},
    GRID_ROTATION_DEGREES,
  );
  return {
    lat: Number((ANCHOR.lat + offset.y / METERS_PER_DEGREE).toFixed(6)),
    lon: Number((ANCHOR.lon + offset.x / METERS_PER_DEGREE_LON).toFixed(6)),
  };
};

/** @returns {{x: number, y: number}} */
export const convertToGridPoint = ({lat, lon}) => {
  const offset = rotatePoint(
    {
      x: (lon - ANCHOR.lon) * METERS_PER_DEGREE_LON,
      y: (lat - ANCHOR.lat) * METERS_PER_DEGREE,
    },
    -GRID_ROTATION_DEGREES,
  );
  return {x: ANCHOR.x + offset.x, y: ANCHOR.y + offset.y};
};

/** @returns {{lat: number, lon: number}} The position `distanceM` north of `position`. */
export const moveNorth = ({lat, lon}, distanceM) => ({
  lat: lat + distanceM / METERS_PER_DEGREE,
  lon,
});

/**
 * @param {string} streetAddress Such as `418 Alder Street`.
 * @returns {{address: string, lat: number, lon: number}}
 */
export const findAddress = streetAddress => ({
  address: `${streetAddress}, ${TOWN_NAME}`,
  ...convertToPosition(findLot(streetAddress)),
});

/** @returns {string} Every address, in the OpenAddresses CSV format. */
export const formatAddressCsv = () =>
  [
    'LON,LAT,NUMBER,STREET,UNIT,CITY,DISTRICT,REGION,POSTCODE,ID,HASH',
    ...LOTS.map((lot, index) => {
      const {lat, lon} = convertToPosition(lot);
      return `${lon},${lat},${lot.number},${lot.street},,${TOWN_NAME},,,,${index + 1},`;
    }),
    '',
  ].join('\n');
