import {randomUUID} from 'node:crypto';

/** @returns {import('@api/schema').Report} */
export const buildReport = ({id = randomUUID(), ...overrides} = {}) => ({
  id,
  jobId: randomUUID(),
  version: 1,
  pdfUrl: `/reports/${id}/pdf`,
  fileName: `report-${id}.pdf`,
  sha256: '5d0e77c3'.repeat(8),
  verificationUrl: 'https://proof.example.com/verify/token',
  failedCount: 0,
  isOutdated: false,
  isAttachable: true,
  emailedAt: null,
  createdAt: '2027-01-12T18:52:00Z',
  ...overrides,
});

/** @returns {import('@api/schema').ReviewEntry} A photo taken 500 m from the site. */
export const buildReviewEntry = overrides => ({
  id: randomUUID(),
  kind: 'flagged_media',
  createdAt: '2027-01-12T18:42:09Z',
  staffName: 'Maria Santos',
  jobId: randomUUID(),
  jobTitle: 'Patio clean-up',
  mediaId: randomUUID(),
  mediaKind: 'photo',
  mediaPhase: 'before',
  reviewFlags: ['off_site'],
  distanceM: 500,
  thumbnailUrl: null,
  blockerReason: null,
  blockerNote: null,
  shiftId: null,
  shiftStartedAt: null,
  ...overrides,
});
