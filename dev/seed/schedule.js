/**
 * Plans Brightside Cleaning's two weeks, without calling the API.
 *
 * @typedef {object} PlannedJob
 * @property {string} title
 * @property {string} customer A key of `DEMO_CUSTOMERS`.
 * @property {string} [staff] A key of `DEMO_LOGINS`; a draft has none.
 * @property {Date} scheduledAt
 * @property {Date} [startedAt]
 * @property {Date} [completedAt]
 * @property {number} [sceneCount] Scenes photographed in each phase.
 * @property {'video' | 'offSite' | 'blocker' | 'cancellation'} [extra]
 *
 * @typedef {object} PlannedShift
 * @property {string} staff
 * @property {Date} startedAt
 * @property {Date} lastPingAt
 * @property {Date} [endedAt]
 * @property {PlannedJob[]} jobs
 */
const {
  addDays,
  addMinutes,
  differenceInMinutes,
  isSaturday,
  isSunday,
  startOfDay,
} = require('date-fns');
const {createRandom} = require('../demo/random');

const PAST_DAY_COUNT = 9;
const FUTURE_DAY_COUNT = 5;
const TODAY_SPAN_MINUTES = 300;

const TITLES = {
  hannah: 'Move-out deep clean',
  northgate: 'Weekly office clean',
  tom: 'Carpet shampoo',
  harbor: 'Terrace pressure wash',
  amara: 'Bathroom descale',
  linden: 'Office clean',
  george: 'Patio clean-up',
  maple: 'End of tenancy clean',
  sofia: 'Regular home clean',
  studio: 'Studio refresh',
};
const CUSTOMERS = Object.keys(TITLES);
const REGULAR_STAFF = ['maria', 'daniel', 'jun', 'priya'];

/** Times are minutes from now: scheduled, started, completed. */
const TODAY_JOBS = [
  {
    staff: 'maria',
    customer: 'hannah',
    times: [-200, -198, -60],
    sceneCount: 3,
    extra: 'video',
  },
  {staff: 'maria', customer: 'amara', times: [-40, -36], sceneCount: 2},
  {staff: 'maria', customer: 'studio', times: [120]},
  {
    staff: 'daniel',
    customer: 'linden',
    times: [-240, -237, -160],
    sceneCount: 1,
  },
  {
    staff: 'daniel',
    customer: 'george',
    times: [-140, -134, -55],
    sceneCount: 2,
    extra: 'offSite',
  },
  {staff: 'daniel', customer: 'northgate', times: [-30, -25], sceneCount: 3},
  {staff: 'daniel', customer: 'sofia', times: [150]},
  {staff: 'jun', customer: 'harbor', times: [-220, -216, -105], sceneCount: 2},
  {
    staff: 'jun',
    customer: 'maple',
    times: [-70, -66],
    sceneCount: 1,
    extra: 'blocker',
  },
  {staff: 'jun', customer: 'tom', times: [90]},
  {
    staff: 'priya',
    customer: 'sofia',
    times: [-270, -268, -170],
    sceneCount: 2,
    title: 'Spring clean',
  },
  {staff: 'priya', customer: 'harbor', times: [240], title: 'Kitchen degrease'},
];

const TODAY_SHIFTS = [
  {staff: 'maria', start: -215, lastPing: -1},
  {staff: 'daniel', start: -255, lastPing: 0},
  {staff: 'jun', start: -235, lastPing: -14},
  {staff: 'priya', start: -290, lastPing: -150, isEnded: true},
];

const planJob = fields => ({title: TITLES[fields.customer], ...fields});

/** Near midnight the offsets shrink, so that every job still falls on today. */
const planToday = now => {
  const elapsedMinutes = differenceInMinutes(now, startOfDay(now));
  const remainingMinutes = differenceInMinutes(
    startOfDay(addDays(now, 1)),
    now,
  );
  const getTime = offset => {
    const availableMinutes = offset < 0 ? elapsedMinutes : remainingMinutes;
    return addMinutes(
      now,
      offset * Math.min(1, availableMinutes / TODAY_SPAN_MINUTES),
    );
  };

  const jobs = TODAY_JOBS.map(({times, ...fields}) => {
    const [scheduledAt, startedAt, completedAt] = times.map(getTime);
    scheduledAt.setMinutes(
      scheduledAt.getMinutes() - (scheduledAt.getMinutes() % 15),
      0,
      0,
    );
    return planJob({...fields, scheduledAt, startedAt, completedAt});
  });
  const shifts = TODAY_SHIFTS.map(({staff, start, lastPing, isEnded}) => ({
    staff,
    startedAt: getTime(start),
    lastPingAt: getTime(lastPing),
    endedAt: isEnded ? getTime(lastPing) : undefined,
    jobs: jobs.filter(job => job.staff === staff && job.startedAt),
  }));
  return {jobs, shifts};
};

const planPastShift = (random, day, staff, customers) => {
  const getTime = (minutes, jitter = 0) =>
    addMinutes(day, minutes + random.getNumber(0, jitter));
  const jobs = customers.map((customer, index) => {
    const startMinutes = 510 + index * 240;
    return planJob({
      staff,
      customer,
      scheduledAt: getTime(startMinutes),
      startedAt: getTime(startMinutes, 9),
      completedAt: getTime(startMinutes + 110, 80),
      sceneCount: 1,
    });
  });
  const endedAt = addMinutes(jobs.at(-1).completedAt, random.getNumber(25, 70));
  return {
    staff,
    startedAt: getTime(465, 25),
    lastPingAt: endedAt,
    endedAt,
    jobs,
  };
};

/** @returns {{jobs: PlannedJob[], shifts: PlannedShift[]}} */
const planSchedule = now => {
  const random = createRandom(1);
  const getDay = offset => startOfDay(addDays(now, offset));
  let jobCount = 0;
  const takeCustomers = count =>
    Array.from(
      {length: count},
      () => CUSTOMERS[(jobCount++ * 3) % CUSTOMERS.length],
    );

  const pastShifts = Array.from({length: PAST_DAY_COUNT}, (_, index) =>
    getDay(index - PAST_DAY_COUNT),
  )
    .filter(day => !isSunday(day))
    .flatMap(day =>
      REGULAR_STAFF.slice(0, isSaturday(day) ? 2 : undefined).map(staff =>
        planPastShift(
          random,
          day,
          staff,
          takeCustomers(isSaturday(day) || staff === 'priya' ? 1 : 2),
        ),
      ),
    );
  // Tomas never ends the first shift, so the server closes it at the 16 h limit.
  const tomasShifts = [-2, -1].map(offset =>
    planPastShift(random, getDay(offset), 'tomas', takeCustomers(1)),
  );
  tomasShifts[0].endedAt = undefined;

  const futureJobs = Array.from({length: FUTURE_DAY_COUNT}, (_, index) =>
    getDay(index + 1),
  ).flatMap((day, dayIndex) =>
    takeCustomers(3).map((customer, index) =>
      planJob({
        customer,
        // The last job of every other day is a draft.
        staff:
          index === 2 && dayIndex % 2 === 0
            ? undefined
            : REGULAR_STAFF[(dayIndex + index) % REGULAR_STAFF.length],
        scheduledAt: addMinutes(day, 540 + index * 150),
      }),
    ),
  );
  const windowClean = planJob({
    title: 'Window clean',
    customer: 'harbor',
    staff: 'daniel',
    scheduledAt: addMinutes(getDay(1), 450),
  });
  const cancelledJobs = [-1, -5].map(offset =>
    planJob({
      customer: takeCustomers(1)[0],
      staff: 'priya',
      scheduledAt: addMinutes(getDay(offset), 900),
      extra: 'cancellation',
    }),
  );

  const today = planToday(now);
  const closedShifts = [...pastShifts, ...tomasShifts];
  return {
    jobs: [
      ...closedShifts.flatMap(({jobs}) => jobs),
      ...cancelledJobs,
      ...today.jobs,
      windowClean,
      ...futureJobs,
    ],
    shifts: [...closedShifts, ...today.shifts],
  };
};

module.exports = {planSchedule};
