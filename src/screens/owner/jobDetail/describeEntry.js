import {calculateDistance} from '@domain/distance';
import {formatDateTime} from '@utils/formatDate';
import {getFirstName} from '@utils/formatPerson';
import {formatDistance} from '@utils/formatQuantity';

const LATE_RECEIPT_MS = 15 * 60 * 1000;

const describeChange = ({field, from, to}, t) =>
  t(`timeline.changes.${field}`, {
    from: field === 'scheduledAt' ? formatDateTime(from) : from,
    distance:
      field === 'sitePosition' && formatDistance(calculateDistance(from, to)),
  });

/**
 * @param {import('@domain/jobTimeline').TimelineEntry} entry
 * @param {import('i18next').TFunction} t Of the namespace `jobs`.
 * @returns {{title: string, lines: string[]}}
 */
export const describeEntry = (entry, t) => {
  const {kind, count, actorName, assigneeName, details = {}} = entry;
  const delayMs = Date.parse(entry.receivedAt) - Date.parse(entry.occurredAt);
  return {
    title: t(`timeline.${kind}`, {
      count,
      name: actorName && getFirstName(actorName),
      assigneeName,
      reportVersion: details.reportVersion,
    }),
    lines: [
      ...(details.changes ?? []).map(change => describeChange(change, t)),
      details.reason &&
        [t(`run:blocker.reasons.${details.reason}`), details.note]
          .filter(Boolean)
          .join(' · '),
      details.recipient,
      kind === 'media_deleted' && `SHA-256 ${details.sha256.slice(0, 12)}…`,
      delayMs > LATE_RECEIPT_MS &&
        t('timeline.received', {time: formatDateTime(entry.receivedAt)}),
    ].filter(Boolean),
  };
};
