import {randomUUID} from 'node:crypto';
import {buildInvite, buildUser} from '../../testing/builders';
import {findRecord, Problem} from './problems';
import {createSession} from './sessionRoutes';

/** Every user's password until a route changes `state.password`. */
export const FAKE_PASSWORD = 'correct horse';

/** The code of every password reset and e-mail confirmation. */
export const FAKE_EMAIL_CODE = 'K7M2P9XW';

const OPEN_JOB_STATUSES = ['assigned', 'in_progress'];

const TIER_OFFERS = [
  ['basic', 3, 90, false, false],
  ['professional', 10, 365, true, false],
  ['business', 50, null, true, true],
].map(([tier, seatLimit, historyDays, hasReportLogo, hasHoursExport]) => ({
  tier,
  limits: {seatLimit, historyDays, hasReportLogo, hasHoursExport},
}));

const normalizeEmail = email => email.trim().toLowerCase();

const assertCorrect = (field, isCorrect) => {
  if (!isCorrect) {
    throw new Problem(422, 'validation_failed', [{field, code: 'incorrect'}]);
  }
};

const isPassword = (state, text) => text === (state.password ?? FAKE_PASSWORD);

// These replace the record, because the store freezes the profile of a test's session.
const updateBusiness = (state, fields) => {
  state.business = {...state.business, ...fields};
  return state.business;
};

const updateUser = (state, user, fields) => {
  const updatedUser = {...user, ...fields};
  state.users = state.users.map(item => (item === user ? updatedUser : item));
  return updatedUser;
};

const listInvites = state => (state.invites ??= []);

const listStaff = state =>
  state.users
    .filter(({role}) => role === 'staff')
    .map(({id, name, email, phone}) => ({
      ...{id, name, email, phone},
      active: !state.deactivatedUserIds?.includes(id),
      isDeleted: false,
      shiftStartedAt:
        state.shifts.find(shift => shift.userId === id && !shift.endedAt)
          ?.startedAt ?? null,
      openJobCount: state.jobs.filter(
        job => job.assigneeId === id && OPEN_JOB_STATUSES.includes(job.status),
      ).length,
    }));

const signIn = ({state, body}) => {
  const user = state.users.find(
    ({email}) => email === normalizeEmail(body.email),
  );
  if (!user || !isPassword(state, body.password)) {
    throw new Problem(401, 'invalid_credentials');
  }
  return createSession(state, user);
};

const createAccount = (state, {name, email}, role) => {
  const user = buildUser({
    role,
    name: name.trim(),
    email: normalizeEmail(email),
    isEmailConfirmed: false,
  });
  state.users.push(user);
  return createSession(state, user);
};

const checkInvite = ({state, body}) => {
  assertCorrect(
    'code',
    listInvites(state).some(({code}) => code === body.code),
  );
  return {businessName: state.business.name};
};

const setActive = ({state, params: {id}}, active) => {
  const otherIds = (state.deactivatedUserIds ?? []).filter(
    userId => userId !== id,
  );
  state.deactivatedUserIds = active ? otherIds : [...otherIds, id];
  return findRecord(listStaff(state), id);
};

export const accountsRoutes = {
  'POST /auth/login': signIn,
  'POST /auth/restore': signIn,
  'POST /auth/signup': ({state, body}) => createAccount(state, body, 'owner'),
  'POST /auth/password-reset/code': () => {},
  'POST /auth/password-reset': ({state, body}) => {
    assertCorrect('code', body.code === FAKE_EMAIL_CODE);
    state.password = body.password;
  },

  'PUT /me': ({state, user, body: {name, email, phone}}) => ({
    user: updateUser(state, user, {name, email, phone}),
    business: state.business,
  }),
  'PUT /me/password': ({state, body}) => {
    assertCorrect('currentPassword', isPassword(state, body.currentPassword));
    state.password = body.newPassword;
  },
  'POST /me/email-confirmation/code': () => {},
  'POST /me/email-confirmation': ({state, user, body}) => {
    assertCorrect('code', body.code === FAKE_EMAIL_CODE);
    updateUser(state, user, {isEmailConfirmed: true});
  },
  'POST /me/deletion': ({state, body}) =>
    assertCorrect('password', isPassword(state, body.password)),

  'PUT /business': ({state, body}) => updateBusiness(state, body),
  'POST /business/logo': ({state}) =>
    updateBusiness(state, {logoUrl: `/files/${randomUUID()}`}),
  'DELETE /business/logo': ({state}) => updateBusiness(state, {logoUrl: null}),
  'GET /time-zones': () => ({
    items: [
      {name: 'America/Los_Angeles', utcOffsetMinutes: -480},
      {name: 'Europe/London', utcOffsetMinutes: 0},
    ],
  }),

  'GET /plan': ({state}) => ({
    ...TIER_OFFERS.find(({tier}) => tier === state.business.tier),
    subscribedTier: state.business.tier,
    expiresAt: null,
    isExpired: state.business.isPlanExpired,
    requestedTier: null,
    usage: {
      activeStaffCount: listStaff(state).filter(({active}) => active).length,
      openInviteCount: listInvites(state).length,
    },
    tiers: TIER_OFFERS,
    ...state.plan,
  }),
  'POST /plan/upgrade-requests': ({state, body}) => {
    state.plan = {...state.plan, requestedTier: body.tier};
  },

  'GET /staff': ({state}) => ({items: listStaff(state)}),
  'GET /staff/{id}': ({state, params}) =>
    findRecord(listStaff(state), params.id),
  'POST /staff/{id}/deactivate': request => setActive(request, false),
  'POST /staff/{id}/reactivate': request => setActive(request, true),

  'GET /invites': ({state}) => ({items: listInvites(state)}),
  'POST /invites': ({state, user, body}) => {
    const invite = buildInvite({email: normalizeEmail(body.email)});
    state.invites = [
      invite,
      ...listInvites(state).filter(({email}) => email !== invite.email),
    ];
    return {
      ...invite,
      mailOutcome: user.isEmailConfirmed ? 'queued' : 'email_unconfirmed',
    };
  },
  'DELETE /invites/{id}': ({state, params}) => {
    state.invites = listInvites(state).filter(({id}) => id !== params.id);
  },
  'POST /invites/check': checkInvite,
  'POST /invites/redeem': request => {
    checkInvite(request);
    return createAccount(request.state, request.body, 'staff');
  },
};
