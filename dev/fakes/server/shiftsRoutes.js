import {addDays} from 'date-fns/addDays';
import {format} from 'date-fns/format';
import {countMinutes} from '../../../src/domain/businessTime';
import {buildShift} from '../../testing/builders';
import {findRecord, Problem} from './problems';

// Periods are counted from the week of 11 January 2027, and a shift falls wholly
// on the UTC date of its start: the real arithmetic is the server's.
const TODAY = '2027-01-12';
const PERIODS = {
  week: {firstDate: new Date(2027, 0, 11), dayCount: 7},
  two_weeks: {firstDate: new Date(2027, 0, 4), dayCount: 14},
  month: {firstDate: new Date(2027, 0, 1), dayCount: 31},
};

const listDates = ({period = 'week', offset = 0}) => {
  const {firstDate, dayCount} = PERIODS[period];
  return Array.from({length: dayCount}, (_, index) =>
    format(addDays(firstDate, index - 7 * offset), 'yyyy-MM-dd'),
  );
};

const getDate = shift => shift.startedAt.slice(0, 10);

const sumMinutes = shifts =>
  shifts.reduce((sum, {minutes}) => sum + minutes, 0);

const listPeriodShifts = ({shifts}, query, userId) =>
  shifts.filter(
    shift =>
      (!userId || shift.userId === userId) &&
      (!shift.endedAt || listDates(query).includes(getDate(shift))),
  );

const calculateTotals = (shifts, query) => ({
  totalMinutes: sumMinutes(shifts),
  days: listDates(query).map(date => ({
    date,
    minutes: sumMinutes(shifts.filter(shift => getDate(shift) === date)),
  })),
  shiftCount: shifts.filter(({endedAt}) => endedAt).length,
  autoClosedCount: shifts.filter(({flags}) => flags.includes('auto_closed'))
    .length,
});

const buildSummary = (state, query, userId) => ({
  startDate: listDates(query)[0],
  endDate: listDates(query).at(-1),
  today: TODAY,
  hiddenCount: state.hiddenShiftCount ?? 0,
  ...calculateTotals(listPeriodShifts(state, query, userId), query),
});

const buildStaffHours = (state, query, {id, name, active = true}) => {
  const shifts = listPeriodShifts(state, query, id);
  return {
    userId: id,
    name,
    active,
    openShiftStartedAt: shifts.find(({endedAt}) => !endedAt)?.startedAt ?? null,
    ...calculateTotals(shifts, query),
  };
};

const buildMapStaffMember = (state, {id, userId, startedAt, position}) => {
  const {name, phone} = findRecord(state.users, userId);
  return {
    userId,
    name,
    phone,
    shiftId: id,
    shiftStartedAt: startedAt,
    position: position ?? null,
  };
};

const readTimes = ({startedAt, endedAt}) => ({
  startedAt,
  endedAt,
  minutes: countMinutes(startedAt, endedAt),
});

/**
 * A record of `state.shifts` can also hold `position`, `route`, `corrections`
 * and `suggestedEndAt`.
 */
export const shiftsRoutes = {
  'GET /live-map': ({state}) => ({
    staff: state.shifts
      .filter(({endedAt}) => !endedAt)
      .map(shift => buildMapStaffMember(state, shift)),
    jobs: state.jobs,
  }),
  'GET /hours': ({state, query}) => ({
    ...buildSummary(state, query),
    staff: state.users
      .filter(({role}) => role === 'staff')
      .map(user => buildStaffHours(state, query, user)),
  }),
  'GET /hours/export': ({state}) => {
    if (state.business.tier !== 'business') {
      throw new Problem(403, 'plan_upgrade_required');
    }
    return 'Staff,Start,End\r\n';
  },
  'GET /staff/{id}/timesheet': ({state, params, query}) => ({
    ...buildSummary(state, query, params.id),
    shifts: listPeriodShifts(state, query, params.id).map(shift => ({
      periodMinutes: shift.minutes,
      ...shift,
    })),
  }),
  'GET /shifts/{id}': ({state, params}) => ({
    route: {points: [], distanceM: 0, pingCount: 0},
    corrections: [],
    suggestedEndAt: null,
    ...findRecord(state.shifts, params.id),
  }),
  'POST /shifts/{id}/corrections': ({state, params, body}) =>
    Object.assign(findRecord(state.shifts, params.id), readTimes(body), {
      flags: ['corrected'],
    }),
  'POST /staff/{id}/shifts': ({state, params, body}) => {
    state.shifts.push(
      buildShift({userId: params.id, flags: ['added'], ...readTimes(body)}),
    );
    return state.shifts.at(-1);
  },
};
