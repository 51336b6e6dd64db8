import {screen} from '@testing-library/react-native';
import {buildJob} from '../../../dev/testing/builders';
import {leaveAndReturn, pressButton} from '../../../dev/testing/interactions';
import {renderScreen} from '../../../dev/testing/renderScreen';
import {createTestEnvironment} from '../../../dev/testing/testRuntime';
import LocationDisclosureScreen from './LocationDisclosureScreen';

const job = buildJob();

const renderDisclosure = ({promptResult = 'granted', params} = {}) => {
  const environment = createTestEnvironment({jobs: [job]});
  environment.services.permissions.setStatus('location', 'denied');
  environment.services.permissions.setPromptResult('location', promptResult);
  return renderScreen(LocationDisclosureScreen, {
    ...environment,
    role: 'staff',
    params,
  });
};

test('prompts for nothing before the user agrees', async () => {
  const {services} = await renderDisclosure();

  expect(screen.getByText(/show Brightside Cleaning where/)).toBeOnTheScreen();
  expect(services.permissions.requestedNames).toEqual([]);
});

test.each(['granted', 'approximate'])(
  'starts the shift when location is %s',
  async promptResult => {
    const {server, getCurrentRoute} = await renderDisclosure({promptResult});

    await pressButton('Agree and start shift');

    expect(server.state.shifts).toHaveLength(1);
    expect(getCurrentRoute().name).toBe('Previous');
  },
);

test('also starts the job that led here', async () => {
  const {server} = await renderDisclosure({params: {job}});

  await pressButton('Agree and start shift');

  expect(server.state.jobs[0].status).toBe('in_progress');
});

test.each([
  ['denied', /Allow it to continue/],
  ['blocked', /Allow it for Fieldseal in Settings/],
  ['disabled', /Location is switched off/],
])('explains %s location and starts nothing', async (promptResult, text) => {
  const {server} = await renderDisclosure({promptResult});

  await pressButton('Agree and start shift');

  expect(screen.getByText(text)).toBeOnTheScreen();
  expect(server.state.shifts).toEqual([]);
});

test('offers the shift again after access is granted in Settings', async () => {
  const {services} = await renderDisclosure({promptResult: 'blocked'});
  await pressButton('Agree and start shift');
  await pressButton('Settings');

  await leaveAndReturn(services, () =>
    services.permissions.setStatus('location', 'granted'),
  );

  expect(services.permissions.getSettingsOpenCount()).toBe(1);
  expect(screen.getByText('Agree and start shift')).toBeOnTheScreen();
});

test('opens Settings while location is switched off', async () => {
  const {services} = await renderDisclosure({promptResult: 'disabled'});
  await pressButton('Agree and start shift');

  await pressButton('Settings');

  expect(services.permissions.getSettingsOpenCount()).toBe(1);
});
