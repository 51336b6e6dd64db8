import {getErrorMessage, getFieldErrors} from './errorMessages';
import {normalizeError, parseResponse} from './errors';

const parseFailure = response => {
  try {
    return parseResponse(response);
  } catch (error) {
    return normalizeError(error);
  }
};

test('a 204 has no data', () => {
  expect(parseResponse({status: 204, body: ''})).toBeNull();
});

test.each(['<html>Sign in to Wi-Fi</html>', '', '"ok"'])(
  'a 200 with the body %p is a failure',
  body => {
    expect(parseFailure({status: 200, body})).toMatchObject({
      status: 0,
      code: 'invalid_response',
    });
  },
);

test('a refusal from a proxy gets a code from its status', () => {
  expect(parseFailure({status: 413, body: '<html>'}).code).toBe(
    'payload_too_large',
  );
});

test('field errors are worded by field name', () => {
  const error = parseFailure({
    status: 422,
    body: '{"code":"validation_failed","errors":[{"field":"x","code":"too_long"}]}',
  });

  expect(getFieldErrors(error)).toEqual({x: 'This is too long'});
});

test('an unknown code is never shown', () => {
  expect(getErrorMessage({code: 'added_in_a_later_version'})).toBe(
    'Something went wrong. Try again.',
  );
});
