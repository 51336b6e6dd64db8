import {addHours} from 'date-fns/addHours';
import {addWeeks} from 'date-fns/addWeeks';
import {differenceInWeeks} from 'date-fns/differenceInWeeks';
import {startOfHour} from 'date-fns/startOfHour';
import {getCustomerSite} from '../customers/customerValues';

/**
 * @typedef {object} JobValues
 * @property {string} title
 * @property {string | null} customerId
 * @property {string | null} customerName
 * @property {{address: string, lat: number | null, lon: number | null}} site
 * @property {string} scheduledAt Kept as text, because a `Date` would drop the server's microseconds.
 * @property {string | null} assigneeId
 * @property {string | null} assigneeName
 * @property {string} notes
 */

/** @type {(customer: import('@api/schema').Customer | undefined, now: Date) => JobValues} */
export const buildNewJobValues = (customer, now) => ({
  title: '',
  customerId: customer?.id ?? null,
  customerName: customer?.name ?? null,
  site: getCustomerSite(customer),
  scheduledAt: startOfHour(addHours(now, 1)).toISOString(),
  assigneeId: null,
  assigneeName: null,
  notes: '',
});

/** @type {(job: import('@api/schema').Job) => JobValues} */
export const buildJobValues = job => ({
  title: job.title,
  customerId: job.customerId,
  customerName: job.customerName,
  site: {address: job.siteAddress, lat: job.siteLat, lon: job.siteLon},
  scheduledAt: job.scheduledAt,
  assigneeId: job.assigneeId,
  assigneeName: job.assigneeName,
  notes: job.notes ?? '',
});

/**
 * A copy at the next occurrence of the job's weekday and time that follows both the job and `now`.
 *
 * @type {(job: import('@api/schema').Job, now: Date) => JobValues}
 */
export const buildRepeatedJobValues = (job, now) => {
  const scheduledAt = new Date(job.scheduledAt);
  const weekCount = Math.max(differenceInWeeks(now, scheduledAt), 0) + 1;
  return {
    ...buildJobValues(job),
    scheduledAt: addWeeks(scheduledAt, weekCount).toISOString(),
  };
};

/**
 * The server ignores the two names; they label the job while it is queued.
 *
 * @param {string} id
 * @param {JobValues} values
 */
export const buildJobPayload = (id, {title, site, notes, ...values}) => ({
  ...values,
  id,
  title: title.trim(),
  siteAddress: site.address.trim(),
  siteLat: site.lat,
  siteLon: site.lon,
  notes: notes.trim() || null,
});
