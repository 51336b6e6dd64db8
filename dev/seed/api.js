/**
 * A client of the real API for the seed, end-to-end tests and benchmarks.
 * Every field that a caller omits gets a valid default.
 *
 * @typedef {import('../../src/api/schema').Session & {id: string, name: string, email: string, password: string}} Account
 */
const {createHash, randomUUID} = require('node:crypto');
const {formatStampText} = require('../../src/domain/stampText');
const {findAddress} = require('../demo/town');
const {API_URL} = require('../settings');
const {mail} = require('./mail');
const {renderPhoto, renderVideo} = require('./mediaFiles');

const DEFAULT_PASSWORD = 'correct-horse-battery';
const MEDIA_FORMATS = {
  photo: {renderFile: renderPhoto, type: 'image/jpeg', extension: 'jpg'},
  video: {renderFile: renderVideo, type: 'video/mp4', extension: 'mp4'},
};

const createCredentials = ({email, password}) => ({
  email: email ?? `${randomUUID().slice(0, 8)}@fieldseal.example`,
  password: password ?? DEFAULT_PASSWORD,
});

/** @returns {Account} */
const createAccount = (session, password) => {
  const {id, name, email} = session.profile.user;
  return {...session, id, name, email, password};
};

/** Without a `kind`, the item is a stamped photo taken now at the job's site. */
const buildMediaForm = async (job, now, options) => {
  const {scene = 'kitchen', size, durationS, bytes, ...fields} = options;
  const metadata = {
    id: randomUUID(),
    jobId: job.id,
    kind: 'photo',
    phase: 'before',
    capturedAt: now,
    lat: job.siteLat,
    lon: job.siteLon,
    accuracyM: 6,
    address: job.siteAddress,
    isMockLocation: false,
    sentAt: now,
    ...fields,
  };
  const capturedAt = new Date(metadata.capturedAt);
  metadata.stampText ??= formatStampText({
    fix: metadata,
    addressText: metadata.address ?? 'Address unavailable',
    capturedAt,
    utcOffsetMinutes: -capturedAt.getTimezoneOffset(),
  });
  const {renderFile, type, extension} = MEDIA_FORMATS[metadata.kind];
  const file =
    bytes ?? (await renderFile({...metadata, scene, size, durationS}));
  metadata.sha256 ??= createHash('sha256').update(file).digest('hex');

  const form = new FormData();
  form.append('metadata', JSON.stringify(metadata));
  form.append('file', new Blob([file], {type}), `${metadata.id}.${extension}`);
  return form;
};

const createApi = (apiUrl = API_URL) => {
  let frozenTime = null;
  const getNow = () => frozenTime ?? new Date();

  /**
   * Resolves to the JSON body, or a `Buffer` for a file. A status other than
   * 2xx rejects with an error that has `status`.
   *
   * @param {Account | null} account
   * @param {string} route Such as `GET /jobs?view=today`.
   * @param {object | FormData} [body]
   */
  const request = async (account, route, body) => {
    const [method, path] = route.split(' ');
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(apiUrl + path, {
      method,
      headers: {
        'Idempotency-Key': randomUUID(),
        ...(account && {Authorization: `Bearer ${account.accessToken}`}),
        ...(isJson && {'Content-Type': 'application/json'}),
      },
      body: isJson ? JSON.stringify(body) : body,
    });
    const {ok, status, headers} = response;
    if (!ok) {
      const message = `${route} returned ${status}: ${await response.text()}`;
      throw Object.assign(new Error(message), {status});
    }
    return headers.get('Content-Type')?.includes('json')
      ? response.json()
      : Buffer.from(await response.arrayBuffer());
  };

  const api = {
    request,

    /** Freezes the server's clock, and this client's default times. `null` releases it. */
    setClock: async now => {
      await request(null, 'POST /dev/clock', {now});
      frozenTime = now;
    },

    signIn: async ({email, password}) =>
      createAccount(
        await request(null, 'POST /auth/login', {email, password}),
        password,
      ),

    /** @returns {Promise<Account>} The owner of a new business. */
    createBusiness: async ({tier, ...fields} = {}) => {
      const credentials = createCredentials(fields);
      const session = await request(null, 'POST /auth/signup', {
        name: 'Olivia Bennett',
        businessName: 'Brightside Cleaning',
        timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
        country: 'US',
        ...fields,
        ...credentials,
      });
      if (tier) {
        await api.setPlan(session, tier);
      }
      return createAccount(session, credentials.password);
    },

    /** Lets the business e-mail other people. */
    confirmEmail: async owner => {
      // The mail directory outlives a dropped database.
      const skipCount = mail.listMessages(owner.email).length;
      await request(owner, 'POST /me/email-confirmation/code');
      const {body} = await mail.waitForMessage(
        owner.email,
        /confirm/i,
        skipCount,
      );
      const [code] = body.match(/^\w{4}-\w{4}/m);
      await request(owner, 'POST /me/email-confirmation', {code});
    },

    setPlan: (owner, tier) => request(owner, 'POST /dev/plan', {tier}),

    /** @returns {Promise<Account>} */
    createStaff: async (owner, {name = 'Maria Santos', ...fields} = {}) => {
      const {email, password} = createCredentials(fields);
      const {code} = await request(owner, 'POST /invites', {email});
      const session = await request(null, 'POST /invites/redeem', {
        code,
        email,
        name,
        password,
      });
      return createAccount(session, password);
    },

    createCustomer: (
      owner,
      {streetAddress = '418 Alder Street', ...fields} = {},
    ) =>
      request(owner, 'POST /customers', {
        id: randomUUID(),
        name: 'Hannah Reyes',
        ...findAddress(streetAddress),
        ...fields,
      }),

    /** The site is the address of `customer`, who is created when omitted. */
    createJob: async (owner, {customer, assignee, ...fields} = {}) => {
      const {id, address, lat, lon} =
        customer ?? (await api.createCustomer(owner));
      return request(owner, 'POST /jobs', {
        id: randomUUID(),
        title: 'Move-out deep clean',
        customerId: id,
        assigneeId: assignee?.id ?? null,
        siteAddress: address,
        siteLat: lat,
        siteLon: lon,
        scheduledAt: getNow(),
        ...fields,
      });
    },

    startShift: (staff, startedAt = getNow()) =>
      request(staff, 'POST /shifts', {id: randomUUID(), startedAt}),

    endShift: (staff, shift, endedAt = getNow()) =>
      request(staff, `POST /shifts/${shift.id}/end`, {endedAt}),

    /** @param {Array<{lat: number, lon: number, accuracyM?: number, at?: Date}>} pings */
    sendPings: (staff, shift, pings) =>
      request(staff, 'POST /pings', {
        shiftId: shift.id,
        pings: pings.map(({lat, lon, accuracyM = 8, at = getNow()}) => ({
          lat,
          lon,
          accuracyM,
          at,
        })),
      }),

    startJob: (staff, job, occurredAt = getNow()) =>
      request(staff, `POST /jobs/${job.id}/start`, {occurredAt}),

    completeJob: (staff, job, fields) =>
      request(staff, `POST /jobs/${job.id}/complete`, {
        occurredAt: getNow(),
        ...fields,
      }),

    reportBlocker: (staff, job, fields) =>
      request(staff, `POST /jobs/${job.id}/blockers`, {
        occurredAt: getNow(),
        reason: 'no_access',
        ...fields,
      }),

    /**
     * @param {object} [options] Metadata fields, and `scene`, `size`, `durationS` or `bytes` for the file.
     * @returns {Promise<import('../../src/api/schema').Media>}
     */
    uploadMedia: async (staff, job, options = {}) => {
      const form = await buildMediaForm(job, getNow(), options);
      return (await request(staff, 'POST /media', form)).media;
    },

    /**
     * Starts a shift if `assignee` has none, starts a new job and uploads one
     * item for each element of `media`, which holds options of `uploadMedia`.
     */
    createStartedJob: async (owner, {media = [], ...fields}) => {
      const {assignee} = fields;
      const {shift} = await request(assignee, 'GET /shifts/current');
      if (!shift) {
        await api.startShift(assignee);
      }
      const job = await api.createJob(owner, fields);
      await api.startJob(assignee, job);
      for (const options of media) {
        await api.uploadMedia(assignee, job, options);
      }
      return request(owner, `GET /jobs/${job.id}`);
    },

    createCompletedJob: async (owner, {note, ...fields}) => {
      const job = await api.createStartedJob(owner, {
        media: [{phase: 'before'}, {phase: 'after'}],
        ...fields,
      });
      await api.completeJob(fields.assignee, job, {note});
      return request(owner, `GET /jobs/${job.id}`);
    },
  };
  return api;
};

module.exports = {buildMediaForm, createApi};
