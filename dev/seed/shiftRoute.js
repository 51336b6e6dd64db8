const {DEMO_CUSTOMERS} = require('../demo/customers');
const {
  BLOCK,
  convertToGridPoint,
  convertToPosition,
  findAddress,
} = require('../demo/town');

const DEPOT_STREET_ADDRESS = '305 Market Street';
const PING_INTERVAL_MS = 4 * 60_000;
/** Staff are shown beside a job's pin, not underneath it. */
const PARKING_OFFSET_M = 45;

const getGridPoint = streetAddress =>
  convertToGridPoint(findAddress(streetAddress));

const findJunction = ({x, y}) => ({
  x: Math.round(x / BLOCK.width) * BLOCK.width,
  y: Math.round(y / BLOCK.height) * BLOCK.height,
});

/** Follows the streets: to the nearest junction, along a cross street, then along an avenue. */
const planDrive = (origin, destination) => {
  const [first, last] = [findJunction(origin), findJunction(destination)];
  return [origin, first, {x: last.x, y: first.y}, last, destination];
};

/** Spreads `points` evenly over the interval that ends at `endTime`. */
const spreadPings = (points, startTime, endTime) =>
  points.map((point, index) => ({
    ...convertToPosition(point),
    at: new Date(
      +startTime + ((endTime - startTime) * (index + 1)) / points.length,
    ),
  }));

/**
 * @param {import('./schedule').PlannedShift} shift
 * @returns {Array<{lat: number, lon: number, at: Date}>} Pings from the depot through the shift's jobs.
 */
const planPings = ({startedAt, lastPingAt, endedAt, jobs}) => {
  const depot = getGridPoint(DEPOT_STREET_ADDRESS);
  const pings = [];
  let point = depot;
  let time = startedAt;

  for (const job of jobs) {
    const site = getGridPoint(DEMO_CUSTOMERS[job.customer].streetAddress);
    const parking = {x: site.x + PARKING_OFFSET_M, y: site.y};
    const departureTime = job.completedAt ?? lastPingAt;
    const stayPingCount = Math.ceil(
      (departureTime - job.startedAt) / PING_INTERVAL_MS,
    );
    pings.push(
      ...spreadPings(planDrive(point, parking), time, job.startedAt),
      ...spreadPings(
        Array(stayPingCount).fill(parking),
        job.startedAt,
        departureTime,
      ),
    );
    point = parking;
    time = departureTime;
  }
  return endedAt
    ? [...pings, ...spreadPings(planDrive(point, depot), time, endedAt)]
    : pings;
};

module.exports = {DEPOT_STREET_ADDRESS, planPings};
