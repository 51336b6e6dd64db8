/** Creates Brightside Cleaning through the real API, by replaying its history on the server's clock. */
const {addDays, addHours, min} = require('date-fns');
const {DEMO_CUSTOMERS} = require('../demo/customers');
const {DEMO_LOGINS} = require('../demo/logins');
const {SCENE_NAMES} = require('../demo/scenes');
const {findAddress, moveNorth} = require('../demo/town');
const {createApi} = require('./api');
const {getScenePath} = require('./mediaFiles');
const {planSchedule} = require('./schedule');
const {DEPOT_STREET_ADDRESS, planPings} = require('./shiftRoute');

const CAPTURE_INTERVAL_MS = 80_000;
const OFF_SITE_DISTANCE_M = 520;
const VIDEO_DURATION_S = 6;

const createPeople = async api => {
  const {owner: ownerLogin, ...staffLogins} = DEMO_LOGINS;
  const {name, email, password} = ownerLogin;
  const owner = await api.createBusiness({
    name,
    email,
    password,
    tier: 'business',
  });
  const accounts = {owner};
  for (const [key, login] of Object.entries(staffLogins)) {
    accounts[key] = await api.createStaff(owner, login);
  }
  for (const [key, {name, email, phone}] of Object.entries(DEMO_LOGINS)) {
    await api.request(accounts[key], 'PUT /me', {name, email, phone});
  }
  await api.request(owner, 'PUT /business', {
    ...owner.profile.business,
    email: 'hello@brightside.example',
    phone: ownerLogin.phone,
    address: findAddress(DEPOT_STREET_ADDRESS).address,
  });
  await api.confirmEmail(owner);
  await api.request(owner, 'POST /invites', {email: 'noah@brightside.example'});

  const customers = {};
  for (const [
    key,
    {name, streetAddress, phone, email, notes},
  ] of Object.entries(DEMO_CUSTOMERS)) {
    customers[key] = await api.createCustomer(owner, {
      name,
      streetAddress,
      phone,
      email,
      notes,
    });
  }
  return {accounts, customers};
};

/** @returns {object[]} Options of `uploadMedia` for each item of the started job `plan`. */
const planMedia = (plan, customer, now) => {
  const {startedAt, completedAt, sceneCount, extra} = plan;
  const scenes = DEMO_CUSTOMERS[plan.customer].scenes.slice(0, sceneCount);
  const intervalMs = Math.min(
    CAPTURE_INTERVAL_MS,
    ((completedAt ?? now) - startedAt) / 10,
  );
  const planPhase = (phase, startTime) =>
    scenes.map((scene, index) => ({
      scene,
      phase,
      capturedAt: new Date(+startTime + (index + 1) * intervalMs),
      ...moveNorth(customer, 4 + index * 4),
      accuracyM: 5 + index * 2,
    }));

  const items = [
    ...planPhase('before', startedAt),
    ...(completedAt
      ? planPhase('after', completedAt - (scenes.length + 1) * intervalMs)
      : []),
  ];
  if (extra === 'video') {
    Object.assign(items.at(-1), {kind: 'video', durationS: VIDEO_DURATION_S});
  }
  if (extra === 'offSite') {
    Object.assign(items.at(-1), moveNorth(customer, OFF_SITE_DISTANCE_M), {
      address: null,
    });
  }
  return items;
};

/** An event is `[time, sendRequest]`. */
const listJobEvents = ({api, accounts, customers, now}, plan) => {
  const {title, scheduledAt, startedAt, completedAt, extra} = plan;
  const assignee = accounts[plan.staff];
  const customer = customers[plan.customer];
  let job;

  const createJob = async () => {
    job = await api.createJob(accounts.owner, {
      title,
      customer,
      assignee,
      scheduledAt,
      notes: customer.notes,
    });
  };
  const cancelJob = () =>
    api.request(accounts.owner, `POST /jobs/${job.id}/cancel`);
  const reportBlocker = () =>
    api.reportBlocker(assignee, job, {
      note: 'The bedrooms are locked and the manager is not answering.',
    });
  const completeJob = () =>
    api.completeJob(assignee, job, {
      note:
        extra === 'video'
          ? 'Oven, hob and grout all came up well. Keys are back in the lockbox.'
          : null,
    });

  return [
    [min([addDays(scheduledAt, -3), addDays(now, -1)]), createJob],
    extra === 'cancellation' && [addHours(scheduledAt, -5), cancelJob],
    startedAt && [startedAt, () => api.startJob(assignee, job)],
    ...(startedAt ? planMedia(plan, customer, now) : []).map(item => [
      item.capturedAt,
      () => api.uploadMedia(assignee, job, item),
    ]),
    extra === 'blocker' && [new Date((+startedAt + +now) / 2), reportBlocker],
    completedAt && [completedAt, completeJob],
  ].filter(Boolean);
};

const listShiftEvents = ({api, accounts}, plan) => {
  const staff = accounts[plan.staff];
  let shift;
  const startShift = async () => {
    shift = await api.startShift(staff);
  };
  return [
    [plan.startedAt, startShift],
    [plan.lastPingAt, () => api.sendPings(staff, shift, planPings(plan))],
    plan.endedAt && [plan.endedAt, () => api.endShift(staff, shift)],
  ].filter(Boolean);
};

const seedDemo = async (api = createApi(), now = new Date()) => {
  const [people] = await Promise.all([
    createPeople(api),
    ...SCENE_NAMES.flatMap(scene =>
      ['before', 'after'].map(phase => getScenePath(scene, phase)),
    ),
  ]);
  const context = {api, now, ...people};
  const {jobs, shifts} = planSchedule(now);
  const events = [
    ...shifts.flatMap(shift => listShiftEvents(context, shift)),
    ...jobs.flatMap(job => listJobEvents(context, job)),
  ].sort(([firstTime], [secondTime]) => firstTime - secondTime);

  try {
    for (const [time, sendRequest] of events) {
      await api.setClock(time);
      await sendRequest();
    }
  } finally {
    await api.setClock(null);
  }
};

/** @returns {Promise<boolean>} Whether the demo owner can sign in. */
const hasDemo = async (api = createApi()) => {
  try {
    await api.signIn(DEMO_LOGINS.owner);
    return true;
  } catch (error) {
    if (error.status >= 400 && error.status < 500) {
      return false;
    }
    throw error;
  }
};

module.exports = {hasDemo, seedDemo};
