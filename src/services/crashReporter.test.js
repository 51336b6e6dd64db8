/** These tests run the real Sentry client and replace only `fetch`. */
import * as Sentry from '@sentry/react-native';
import {createCrashReporter} from './crashReporter';

const OPTIONS = {
  dsn: 'https://key@sentry.invalid/1',
  deviceDetails: {
    model: 'Phone 9',
    systemName: 'ios',
    systemVersion: '27',
    appVersion: '0.1.0',
    buildNumber: '7',
  },
  logger: {logError: jest.fn()},
};

// Sentry keeps the first `fetch` that it finds, so one mock serves every test.
const sendRequest = jest.fn();
global.fetch = sendRequest;

const reportAndFlush = async (crashReporter, error) => {
  crashReporter.reportError(error);
  await Sentry.flush();
};

const readEnvelopes = () =>
  sendRequest.mock.calls.map(([, {body}]) => Buffer.from(body).toString());

/** An envelope is one header line, then a header line and a payload line per item. */
const parseEvent = envelope => JSON.parse(envelope.split('\n')[2]);

beforeEach(() => {
  jest.clearAllMocks();
  sendRequest.mockResolvedValue(new Response('{}'));
});

afterEach(async () => {
  await Sentry.close();
  Sentry.getIsolationScope().clear();
  Sentry.getCurrentScope().clear();
});

it('sends the error with its stack and the device details', async () => {
  await reportAndFlush(
    createCrashReporter(OPTIONS),
    new TypeError('job is undefined'),
  );

  const event = parseEvent(readEnvelopes()[0]);
  expect(event).toMatchObject({
    release: 'com.fieldseal.app@0.1.0+7',
    contexts: {device: {model: 'Phone 9'}, os: {name: 'ios', version: '27'}},
    exception: {values: [{type: 'TypeError', value: 'job is undefined'}]},
  });
  expect(event.exception.values[0].stacktrace.frames.at(-1).filename).toMatch(
    /^app:\/\/\//,
  );
});

it('sends no media and no coordinates', async () => {
  const crashReporter = createCrashReporter(OPTIONS);
  const scope = Sentry.getCurrentScope();
  scope.addAttachment({filename: 'photo.jpg', data: 'JPEG-BYTES'});
  scope.addBreadcrumb({message: 'GET /geo/reverse?lat=44.05207'}, 10);
  scope.setContext('fix', {lat: 44.05207, lon: -123.08675});
  scope.setExtra('image', 'JPEG-BYTES');
  scope.setTag('lat', '44.05207');
  scope.setUser({email: 'maria@example.com'});
  const error = Object.assign(
    new Error('upload of file:///documents/photo.jpg at 44.05207, -123.08675'),
    {config: {data: '{"lat":44.05207}'}},
  );

  await reportAndFlush(crashReporter, error);

  const [envelope] = readEnvelopes();
  expect(envelope).not.toMatch(
    /44\.05207|123\.08675|JPEG-BYTES|photo\.jpg|maria/,
  );
  expect(envelope.split('\n')).toHaveLength(3);
  expect(parseEvent(envelope).exception.values[0].value).toBe(
    'upload of [path] at [coordinates]',
  );
});

it('sends no property of a thrown object', async () => {
  await reportAndFlush(createCrashReporter(OPTIONS), {
    address: '418 Alder Street',
    position: [44.05207, -123.08675],
  });

  expect(readEnvelopes()).toEqual([
    expect.not.stringMatching(/Alder|44\.05207/),
  ]);
});

it('drops an event when Sentry is unreachable', async () => {
  const crashReporter = createCrashReporter(OPTIONS);
  sendRequest.mockRejectedValueOnce(new TypeError('Network request failed'));

  await reportAndFlush(crashReporter, new Error('while offline'));
  await reportAndFlush(crashReporter, new Error('after reconnecting'));

  expect(
    readEnvelopes().map(
      envelope => parseEvent(envelope).exception.values[0].value,
    ),
  ).toEqual(['while offline', 'after reconnecting']);
  expect(Sentry.getClient().getOptions().enableNative).toBe(false);
});

it('only logs without a DSN', async () => {
  const error = new Error('job is undefined');

  await reportAndFlush(
    createCrashReporter({...OPTIONS, dsn: undefined}),
    error,
  );

  expect(sendRequest).not.toHaveBeenCalled();
  expect(OPTIONS.logger.logError).toHaveBeenCalledWith(
    'Unexpected error',
    error,
  );
});
