import {isSameDay} from 'date-fns';
import {planSchedule} from './schedule';
import {planPings} from './shiftRoute';

describe.each(['00:05', '10:40', '23:55'])('at %s', time => {
  const now = new Date(`2027-01-12T${time}`);
  const {jobs, shifts} = planSchedule(now);

  test('schedules 12 jobs today', () => {
    expect(jobs.filter(job => isSameDay(job.scheduledAt, now))).toHaveLength(
      12,
    );
  });

  test('starts and completes no job in the future', () => {
    expect(
      jobs.filter(job => job.startedAt > now || job.completedAt > now),
    ).toEqual([]);
  });

  test('keeps every ping inside its shift', () => {
    const outsidePings = shifts.flatMap(shift =>
      planPings(shift).filter(
        ({at}) => at < shift.startedAt || at > shift.lastPingAt,
      ),
    );

    expect(outsidePings).toEqual([]);
  });
});
