import {buildJob} from '../../dev/testing/builders';
import {applyQueueToJob, getNextStep, splitAgenda} from './jobRun';

const NOW = new Date(2027, 0, 12, 11, 0);

const formatLocalTime = (day, hour) =>
  new Date(2027, 0, day, hour).toISOString();

const listTitles = jobs => jobs.map(({title}) => title);

test('Today lists running jobs, then overdue ones, then the rest of the day', () => {
  const {today} = splitAgenda(
    [
      buildJob({title: 'afternoon', scheduledAt: formatLocalTime(12, 14)}),
      buildJob({title: 'overdue', scheduledAt: formatLocalTime(9, 9)}),
      buildJob({
        title: 'started early',
        status: 'in_progress',
        scheduledAt: formatLocalTime(13, 9),
      }),
    ],
    NOW,
  );

  expect(listTitles(today)).toEqual(['started early', 'overdue', 'afternoon']);
});

test('a job at midnight tonight is upcoming', () => {
  const job = buildJob({title: 'night', scheduledAt: formatLocalTime(13, 0)});

  expect(listTitles(splitAgenda([job], NOW).upcoming)).toEqual(['night']);
});

test.each([
  [false, []],
  [true, ['done']],
])(
  'with a pending completion %p, a job done yesterday gives %p',
  (isSyncPending, expected) => {
    const job = buildJob({
      title: 'done',
      status: 'completed',
      scheduledAt: formatLocalTime(11, 9),
      completedAt: formatLocalTime(11, 12),
      isSyncPending,
    });

    expect(listTitles(splitAgenda([job], NOW).today)).toEqual(expected);
  },
);

test('a queued start does not override a cancellation', () => {
  const job = buildJob({status: 'cancelled', media: []});
  const start = {type: 'jobStart', status: 'pending', payload: {jobId: job.id}};

  expect(applyQueueToJob(job, [start]).status).toBe('cancelled');
});

test('a rejected upload does not complete its step', () => {
  const job = buildJob({status: 'in_progress', media: []});
  const upload = {
    id: 'a',
    type: 'mediaUpload',
    status: 'rejected',
    payload: {id: 'a', jobId: job.id, phase: 'before'},
  };

  expect(getNextStep(applyQueueToJob(job, [upload]))).toBe('before');
});
