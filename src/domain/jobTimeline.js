/**
 * @typedef {import('@api/schema').JobEvent | {id: string, kind: 'before' | 'after', count: number, occurredAt: string}} TimelineEntry
 */

const compareTimes = (left, right) =>
  Date.parse(left.occurredAt) - Date.parse(right.occurredAt);

/**
 * The job's events and captures, latest first. Consecutive captures of one
 * phase form one entry, at the time of the last.
 *
 * @param {import('@api/schema').JobDetail} job
 * @returns {TimelineEntry[]}
 */
export const buildTimeline = ({timeline, media}) => {
  const captures = media.map(({id, phase, capturedAt}) => ({
    id,
    kind: phase,
    count: 1,
    occurredAt: capturedAt,
  }));
  const entries = [];
  [...timeline, ...captures].sort(compareTimes).forEach(entry => {
    const previous = entries.at(-1);
    if (entry.count && previous?.kind === entry.kind) {
      previous.count += 1;
      previous.occurredAt = entry.occurredAt;
    } else {
      entries.push(entry);
    }
  });
  return entries.reverse();
};

/**
 * The latest blocker of an open job, unless the job was assigned or started since.
 *
 * @param {import('@api/schema').JobDetail} job
 * @returns {import('@api/schema').JobEvent | undefined}
 */
export const findCurrentBlocker = ({timeline}) => {
  const event = timeline
    .filter(({kind}) =>
      [
        'blocker_reported',
        'assigned',
        'started',
        'completed',
        'cancelled',
      ].includes(kind),
    )
    .at(-1);
  return event?.kind === 'blocker_reported' ? event : undefined;
};
