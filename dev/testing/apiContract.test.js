import {ROUTES} from '../fakes/server/fakeServer';
import {findOperation, listContractViolations} from './apiContract';

test('every fake route is in openapi.json, apart from the development routes', () => {
  const unknownRoutes = Object.keys(ROUTES).filter(
    route => !findOperation(route) && !route.includes(' /dev/'),
  );

  expect(unknownRoutes).toEqual([]);
});

test('reports a response that lacks a required field', () => {
  const exchange = {route: 'GET /agenda', query: {}, result: {}};

  expect(listContractViolations(exchange)).toEqual([
    "GET /agenda: response must have required property 'items'",
  ]);
});

test('reports a request field of the wrong type', () => {
  const exchange = {
    route: 'POST /auth/logout',
    query: {},
    body: {refreshToken: 7},
  };

  expect(listContractViolations(exchange)).toEqual([
    'POST /auth/logout: request/refreshToken must be string',
  ]);
});
