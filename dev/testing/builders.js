import {randomUUID} from 'node:crypto';

export const OWNER = {
  id: '00000000-0000-4000-8000-000000000001',
  role: 'owner',
  name: 'Olivia Grant',
  email: 'olivia@example.com',
  phone: null,
  isEmailConfirmed: true,
};

export const STAFF_MEMBER = {
  id: '00000000-0000-4000-8000-000000000002',
  role: 'staff',
  name: 'Maria Santos',
  email: 'maria@example.com',
  phone: null,
  isEmailConfirmed: true,
};

const SITE = {lat: 44.05207, lon: -123.08675};
const SITE_ADDRESS = '418 Alder Street, Eastbrook';

const getCurrentTime = () => new Date().toISOString();

export const buildUser = overrides => ({
  ...STAFF_MEMBER,
  id: randomUUID(),
  name: 'Daniel Okafor',
  email: 'daniel@example.com',
  ...overrides,
});

export const buildBusiness = overrides => ({
  id: '00000000-0000-4000-8000-000000000003',
  name: 'Brightside Cleaning',
  email: null,
  phone: null,
  address: null,
  timeZone: 'America/Los_Angeles',
  weekStart: 1,
  country: 'US',
  logoUrl: null,
  tier: 'basic',
  isPlanExpired: false,
  ...overrides,
});

/** @returns {import('@api/schema').Invite} */
export const buildInvite = overrides => ({
  id: randomUUID(),
  code: 'ABCD2345',
  email: 'jun@example.com',
  expiresAt: '2027-01-19T12:00:00Z',
  ...overrides,
});

/** @returns {import('@api/schema').Job} Assigned to `STAFF_MEMBER`, scheduled for now. */
export const buildJob = overrides => ({
  id: randomUUID(),
  title: 'Weekly office clean',
  status: 'assigned',
  customerId: randomUUID(),
  customerName: 'Northgate Dental',
  customerPhone: '+15415550142',
  assigneeId: STAFF_MEMBER.id,
  assigneeName: STAFF_MEMBER.name,
  siteAddress: SITE_ADDRESS,
  siteLat: SITE.lat,
  siteLon: SITE.lon,
  scheduledAt: getCurrentTime(),
  startedAt: null,
  completedAt: null,
  cancelledAt: null,
  notes: null,
  completionNote: null,
  updatedAt: getCurrentTime(),
  beforeCount: 0,
  afterCount: 0,
  previewMedia: [],
  ...overrides,
});

/** @returns {import('@api/schema').Customer} */
export const buildCustomer = overrides => ({
  id: randomUUID(),
  name: 'Northgate Dental',
  email: 'office@northgate.example',
  phone: '+15415550142',
  address: SITE_ADDRESS,
  ...SITE,
  notes: null,
  archivedAt: null,
  jobCount: 0,
  lastVisitAt: null,
  isDeletable: true,
  ...overrides,
});

/** @returns {import('@api/schema').Media} */
export const buildMedia = ({id = randomUUID(), ...overrides} = {}) => ({
  id,
  jobId: randomUUID(),
  takenBy: STAFF_MEMBER.id,
  takenByName: STAFF_MEMBER.name,
  kind: 'photo',
  phase: 'before',
  capturedAt: '2027-01-12T18:42:07Z',
  receivedAt: '2027-01-12T18:42:09Z',
  ...SITE,
  accuracyM: 6,
  address: SITE_ADDRESS,
  resolvedAddress: null,
  stampText: `44.05207, -123.08675 ±6 m · ${SITE_ADDRESS} · 2027-01-12 10:42:07 (UTC-08:00)`,
  sha256: '9f2c41ab'.repeat(8),
  durationS: null,
  distanceM: 12,
  integrityStatus: 'verified',
  integrityCheckedAt: '2027-01-12T18:42:09Z',
  reviewFlags: [],
  processingState: 'ready',
  thumbnailUrl: `/files/${id}-thumbnail`,
  remoteUrl: `/files/${id}`,
  ...overrides,
});

/** @returns {import('@api/schema').Shift} An open shift of `STAFF_MEMBER` that started now. */
export const buildShift = overrides => ({
  id: randomUUID(),
  userId: STAFF_MEMBER.id,
  userName: STAFF_MEMBER.name,
  startedAt: getCurrentTime(),
  endedAt: null,
  minutes: null,
  flags: [],
  startEvent: null,
  endEvent: null,
  ...overrides,
});

/** @returns {import('@api/schema').Shift} Monday 11 January 2027, 08:00 to 16:00 in the business's time zone. */
export const buildClosedShift = overrides =>
  buildShift({
    startedAt: '2027-01-11T16:00:00Z',
    endedAt: '2027-01-12T00:00:00Z',
    minutes: 480,
    ...overrides,
  });
