import {selectServerAgenda} from '@api/agenda';
import {selectProfile, selectSignOutReason} from '@redux/sessionSlice';
import {dropConnection} from '../../dev/fakes/server/fakeServer';
import {createSession} from '../../dev/fakes/server/sessionRoutes';
import {buildUser, STAFF_MEMBER} from '../../dev/testing/builders';
import {
  advanceTime,
  buildRunningJob,
  launchStaffPhone,
  installFakeTimers,
} from '../../dev/testing/fieldWork';

installFakeTimers();

const job = buildRunningJob();
const colleague = buildUser();

const launchPhone = () =>
  launchStaffPhone({jobs: [job], users: [STAFF_MEMBER, colleague]});

const getSignedInName = ({runtime}) =>
  selectProfile(runtime.store.getState())?.user.name ?? null;

const signIn = async ({runtime, server}, user) => {
  await runtime.sessionManager.startSession(createSession(server.state, user));
  await advanceTime();
};

const listKeyPrefixes = ({services}) =>
  [...services.keyValueStorage.items.keys()].map(key => key.split(':')[0]);

describe('a cold start', () => {
  test('opens offline on the cached profile and jobs', async () => {
    const phone = await launchPhone();
    await advanceTime(1000);
    await phone.setConnected(false);

    await phone.relaunch();

    expect(getSignedInName(phone)).toBe('Maria Santos');
    expect(selectServerAgenda(phone.runtime.store.getState())).toMatchObject([
      {id: job.id},
    ]);
  });

  test('stays signed in while the keychain is locked', async () => {
    const phone = await launchPhone();
    jest
      .spyOn(phone.services.tokenStorage, 'readTokens')
      .mockRejectedValue(new Error('E_AUTH_INTERACTION_NOT_ALLOWED'));

    await phone.relaunch();

    expect(getSignedInName(phone)).toBe('Maria Santos');
  });

  test('fetches again what is cached in a damaged form', async () => {
    const phone = await launchPhone();
    await advanceTime(1000);
    const {items} = phone.services.keyValueStorage;
    [...items.keys()].forEach(key =>
      items.set(key, '{"version":1,"record":[7]}'),
    );

    await phone.relaunch();

    expect(getSignedInName(phone)).toBe('Maria Santos');
    expect(selectServerAgenda(phone.runtime.store.getState())).toHaveLength(1);
  });
});

describe('an expired access token', () => {
  test('is refreshed once for simultaneous requests and an upload', async () => {
    const phone = await launchPhone();
    phone.server.expireAccessTokens();

    await Promise.all([
      phone.runtime.apiClient.get('/me'),
      phone.runtime.apiClient.get('/agenda'),
      phone.capture(job),
    ]);

    expect(phone.server.listRequests('POST /auth/refresh')).toHaveLength(1);
    expect(phone.server.state.media).toHaveLength(1);
  });

  test.each([
    ['a 500', server => server.failRoute('POST /auth/refresh')],
    ['a 429', server => server.failRoute('POST /auth/refresh', 429)],
    ['a 404', server => server.failRoute('POST /auth/refresh', 404)],
    [
      'no response',
      server => server.overrideRoute('POST /auth/refresh', dropConnection),
    ],
  ])('keeps the session and the entry after %s', async (name, arrange) => {
    const phone = await launchPhone();
    phone.server.expireAccessTokens();
    arrange(phone.server);

    await phone.capture(job);

    expect(getSignedInName(phone)).toBe('Maria Santos');
    expect(phone.listEntries('pending')).toHaveLength(1);
  });

  test('signs out with the reason when the refresh is rejected', async () => {
    const phone = await launchPhone();
    phone.server.expireAccessTokens();
    phone.server.failRoute('POST /auth/refresh', 401, 'account_deactivated');

    await phone.capture(job);

    expect(selectSignOutReason(phone.runtime.store.getState())).toEqual({
      code: 'account_deactivated',
    });
    expect(listKeyPrefixes(phone)).toEqual(['queue']);
  });
});

describe('sign-out', () => {
  test('removes tokens, cached records and uploaded photos', async () => {
    const phone = await launchPhone();
    await phone.capture(job);
    await advanceTime(1000);

    await phone.runtime.sessionManager.endSession();
    await advanceTime(1000);

    expect(await phone.services.tokenStorage.readTokens()).toBeNull();
    expect(listKeyPrefixes(phone)).toEqual([]);
    expect(phone.services.files.contents.size).toBe(0);
    expect(phone.server.listRequests('POST /auth/logout')).toHaveLength(1);
  });

  test('keeps unsent entries for the same user only', async () => {
    const phone = await launchPhone();
    await phone.setConnected(false);
    await phone.capture(job);
    await signIn(phone, colleague);
    await phone.setConnected(true);
    const entriesOfColleague = phone.runtime.store.getState().queue.entries;

    await signIn(phone, STAFF_MEMBER);

    expect(entriesOfColleague).toEqual([]);
    expect(phone.server.state.media).toMatchObject([
      {takenByName: 'Maria Santos'},
    ]);
  });

  test('a late 401 is not retried with the next user’s token', async () => {
    const phone = await launchPhone();
    const resumeRefresh = phone.server.pauseRoute('POST /auth/refresh');
    phone.server.expireAccessTokens();
    await phone.capture(job);
    await signIn(phone, colleague);

    resumeRefresh();
    await advanceTime();

    expect(phone.server.state.media).toEqual([]);
    expect(getSignedInName(phone)).toBe('Daniel Okafor');
  });
});
