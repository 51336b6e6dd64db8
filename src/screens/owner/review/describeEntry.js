import {i18n} from '@translations/index';
import {formatDateTime} from '@utils/formatDate';
import {getFirstName} from '@utils/formatPerson';
import {formatDistance} from '@utils/formatQuantity';

/**
 * @typedef {object} EntryDescription
 * @property {string} title
 * @property {Array<{label: string, tone: string, icon: string}>} badges
 * @property {string[]} explanations
 * @property {string} openLabel
 * @property {[string, object]} route The arguments of `navigation.navigate`.
 */

const translateKey = (key, values) => i18n.t(`proof:review.${key}`, values);

const buildFlagBadge = label => ({label, tone: 'flag', icon: 'flag-outline'});

const describeMedia = entry => ({
  title: entry.jobTitle,
  openLabel: translateKey(`open.${entry.mediaKind}`),
  route: ['MediaItem', {jobId: entry.jobId, mediaId: entry.mediaId}],
});

const DESCRIBERS = {
  flagged_media: entry => ({
    ...describeMedia(entry),
    badges: entry.reviewFlags.map(flag =>
      buildFlagBadge(translateKey(`flags.${flag}.label`)),
    ),
    explanations: entry.reviewFlags.map(flag =>
      translateKey(`flags.${flag}.explanation`, {
        distance: formatDistance(entry.distanceM),
        name: getFirstName(entry.staffName),
      }),
    ),
  }),

  integrity_failure: entry => ({
    ...describeMedia(entry),
    badges: [
      {
        label: i18n.t('mediaStatus.failed'),
        tone: 'danger',
        icon: 'shield-alert-outline',
      },
    ],
    explanations: [translateKey('integrityFailure')],
  }),

  job_blocker: entry => ({
    title: entry.jobTitle,
    badges: [
      {
        label: translateKey('blocker.label'),
        tone: 'progress',
        icon: 'hand-back-right-outline',
      },
    ],
    explanations: [
      translateKey(`blocker.${entry.blockerReason}`, {
        name: getFirstName(entry.staffName),
      }),
      entry.blockerNote &&
        translateKey('blocker.note', {note: entry.blockerNote}),
    ].filter(Boolean),
    openLabel: translateKey('open.job'),
    route: ['JobDetail', {jobId: entry.jobId}],
  }),

  auto_closed_shift: entry => ({
    title: translateKey('shift.title', {
      time: formatDateTime(entry.shiftStartedAt),
    }),
    badges: [buildFlagBadge(translateKey('shift.label'))],
    explanations: [
      translateKey('shift.explanation', {name: getFirstName(entry.staffName)}),
    ],
    openLabel: translateKey('open.shift'),
    route: ['ShiftDetail', {shiftId: entry.shiftId}],
  }),
};

/** @type {(entry: import('@api/schema').ReviewEntry) => EntryDescription} */
export const describeEntry = entry => DESCRIBERS[entry.kind](entry);
