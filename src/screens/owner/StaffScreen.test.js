import {act, screen} from '@testing-library/react-native';
import {FAKE_EMAIL_CODE} from '../../../dev/fakes/server/accountsRoutes';
import {
  buildBusiness,
  buildInvite,
  buildJob,
  buildShift,
  buildUser,
  OWNER,
  STAFF_MEMBER,
} from '../../../dev/testing/builders';
import {fillFields, pressButton} from '../../../dev/testing/interactions';
import {renderScreen} from '../../../dev/testing/renderScreen';
import {createTestEnvironment} from '../../../dev/testing/testRuntime';
import StaffScreen from './StaffScreen';

const renderStaff = state => renderScreen(StaffScreen, {state});

const inviteStaff = async () => {
  await pressButton('Invite staff');
  await fillFields({'Their e-mail': 'jun@example.com'});
  await pressButton('Create invite');
};

test('invites the owner of a new business to add staff', async () => {
  await renderStaff({users: [OWNER]});

  expect(
    await screen.findByText('Invite your first staff member'),
  ).toBeOnTheScreen();
});

test('shows skeletons while loading', async () => {
  const environment = createTestEnvironment();
  environment.server.pauseRoute('GET /staff');

  await renderScreen(StaffScreen, environment);

  expect(
    await screen.findByRole('progressbar', {name: 'Loading'}),
  ).toBeOnTheScreen();
});

test('loads the staff on Retry after an error', async () => {
  const environment = createTestEnvironment();
  environment.server.failRoute('GET /staff');
  await renderScreen(StaffScreen, environment);
  environment.server.restoreRoute('GET /staff');

  await pressButton('Retry');

  expect(await screen.findByText('Maria Santos')).toBeOnTheScreen();
});

test("shows a member's shift state and open jobs", async () => {
  await renderStaff({shifts: [buildShift()], jobs: [buildJob(), buildJob()]});

  expect(
    await screen.findByRole('button', {name: /Maria Santos/}),
  ).toHaveTextContent(/On shift.*2 open jobs/);
});

test.each([
  [/Maria Santos/, {name: 'StaffDetail', params: {userId: STAFF_MEMBER.id}}],
  [/Hours this week/, {name: 'TeamHours'}],
])('navigates from %s', async (name, expectedRoute) => {
  const {getCurrentRoute} = await renderStaff();

  await pressButton(name);

  expect(getCurrentRoute()).toEqual(expectedRoute);
});

test('counts an open invite as a seat', async () => {
  await renderStaff({invites: [buildInvite()]});

  expect(await screen.findByText('2 of 3 seats')).toBeOnTheScreen();
});

test('shares the code of a new invite', async () => {
  const {services} = await renderStaff();
  await inviteStaff();

  await pressButton('Share code');

  expect(services.sharing.sharedTexts[0].message).toContain(
    'enter ABCD-2345 with your address, jun@example.com',
  );
});

test('e-mails the invite once the owner confirms their address', async () => {
  await renderStaff({users: [{...OWNER, isEmailConfirmed: false}]});
  await inviteStaff();
  await screen.findByText(/^Not e-mailed/);

  await pressButton('Confirm');
  await pressButton('Send code');
  await fillFields({Code: FAKE_EMAIL_CODE});
  await pressButton('Confirm');

  expect(
    await screen.findByText("We're e-mailing them this code."),
  ).toBeOnTheScreen();
});

test('says that inviting needs a connection', async () => {
  const {services} = await renderStaff();
  act(() => services.connectivity.setConnected(false));

  await pressButton('Invite staff');

  expect(
    await screen.findByText(/Inviting someone needs a connection/),
  ).toBeOnTheScreen();
});

test('leads to the plans when every seat is taken', async () => {
  const {getCurrentRoute} = await renderStaff({
    users: [OWNER, STAFF_MEMBER, buildUser(), buildUser()],
  });
  await pressButton('Invite staff');

  await pressButton('See plans');

  expect(getCurrentRoute().name).toBe('Plan');
});

test('shows the upgrade prompt when the server refuses the seat', async () => {
  const {server} = await renderStaff();
  server.failRoute('POST /invites', 403, 'seat_limit_reached');

  await inviteStaff();

  expect(await screen.findByText('All your seats are taken')).toBeOnTheScreen();
});

test('offers no upgrade on the highest tier', async () => {
  await renderStaff({
    business: buildBusiness({tier: 'business'}),
    plan: {usage: {activeStaffCount: 50, openInviteCount: 0}},
  });

  await pressButton('Invite staff');

  expect(
    await screen.findByText(/^Business is our largest plan/),
  ).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'See plans'})).toBeNull();
});

test('frees the seat of a revoked invite', async () => {
  await renderStaff({invites: [buildInvite()]});
  await pressButton('Revoke the invite for jun@example.com');

  await pressButton('Revoke invite');

  expect(await screen.findByText('1 of 3 seats')).toBeOnTheScreen();
});

test('shows the expiry of the plan', async () => {
  await renderStaff({business: buildBusiness({isPlanExpired: true})});

  expect(await screen.findByText('Your plan has expired')).toBeOnTheScreen();
});
