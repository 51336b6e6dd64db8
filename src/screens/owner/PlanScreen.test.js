import {screen} from '@testing-library/react-native';
import {createBilling} from '@services/billing';
import {buildBusiness} from '../../../dev/testing/builders';
import {pressButton} from '../../../dev/testing/interactions';
import {renderScreen} from '../../../dev/testing/renderScreen';
import {createTestEnvironment} from '../../../dev/testing/testRuntime';
import PlanScreen from './PlanScreen';

const renderWithReleaseBilling = state =>
  renderScreen(PlanScreen, createTestEnvironment(state, {createBilling}));

const listOffers = () =>
  screen
    .queryAllByRole('button', {name: /^(Upgrade|Renew)/})
    .map(
      button => button.props.accessibilityLabel ?? button.props['aria-label'],
    );

test('shows the seat usage', async () => {
  await renderScreen(PlanScreen);

  expect(screen.getByText('1 of 3 seats')).toBeOnTheScreen();
});

test.each([
  ['basic', ['Upgrade to Professional', 'Upgrade to Business']],
  ['professional', ['Upgrade to Business']],
  ['business', []],
])('offers only the tiers above %s', async (tier, expectedOffers) => {
  await renderScreen(PlanScreen, {state: {business: buildBusiness({tier})}});

  expect(listOffers()).toEqual(expectedOffers);
});

test('says that a release purchase is a request', async () => {
  await renderWithReleaseBilling();

  await pressButton('Upgrade to Professional');

  expect(
    await screen.findByText(/We've received your request for Professional/),
  ).toBeOnTheScreen();
  expect(screen.getByText('1 of 3 seats')).toBeOnTheScreen();
});

test('loads the tier that the operator set', async () => {
  const {server} = await renderWithReleaseBilling();
  server.state.business = buildBusiness({tier: 'professional'});

  await pressButton('Check for plan changes');

  expect(await screen.findByText('1 of 10 seats')).toBeOnTheScreen();
});

test('reports a failed purchase', async () => {
  const {server} = await renderWithReleaseBilling();
  server.failRoute('POST /plan/upgrade-requests', 503, 'service_unavailable');

  await pressButton('Upgrade to Business');

  expect(await screen.findByText(/Fieldseal is unavailable/)).toBeOnTheScreen();
});

test('offers to renew an expired plan', async () => {
  const plan = {
    subscribedTier: 'professional',
    expiresAt: '2027-01-05T12:00:00Z',
    isExpired: true,
  };

  await renderScreen(PlanScreen, {state: {plan}});

  expect(
    screen.getByText(/^Your Professional plan expired on 5 Jan 2027/),
  ).toBeOnTheScreen();
  expect(listOffers()).toEqual(['Renew Professional', 'Upgrade to Business']);
});

test('loads the plan on Retry after an error', async () => {
  const environment = createTestEnvironment();
  environment.server.failRoute('GET /plan');
  await renderScreen(PlanScreen, environment);
  environment.server.restoreRoute('GET /plan');

  await pressButton('Retry');

  expect(await screen.findByText('1 of 3 seats')).toBeOnTheScreen();
});
