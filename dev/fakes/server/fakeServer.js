import axios, {AxiosError} from 'axios';
import {buildBusiness, OWNER, STAFF_MEMBER} from '../../testing/builders';
import {accountsRoutes} from './accountsRoutes';
import {fieldWorkRoutes} from './fieldWorkRoutes';
import {geoRoutes} from './geoRoutes';
import {jobsRoutes} from './jobsRoutes';
import {mediaRoutes} from './mediaRoutes';
import {Problem} from './problems';
import {proofRoutes} from './proofRoutes';
import {sessionRoutes} from './sessionRoutes';
import {shiftsRoutes} from './shiftsRoutes';

/**
 * Handlers by `METHOD /path/{parameter}`, as `server/openapi.json` spells it.
 * A handler receives `{state, user, params, query, body}`, and returns the
 * JSON body, bytes, or nothing for 204.
 */
export const ROUTES = {
  ...sessionRoutes,
  ...fieldWorkRoutes,
  ...accountsRoutes,
  ...geoRoutes,
  ...jobsRoutes,
  ...mediaRoutes,
  ...proofRoutes,
  ...shiftsRoutes,
};

const PUBLIC_PATH_PATTERN = /^\/(auth\/|files\/|invites\/(redeem|check))/;

const countParameters = route => route.split('{').length;

/** Prefers literal segments, so `/shifts/current` wins over `/shifts/{id}`. */
const matchRoute = (routeNames, requestLine) =>
  routeNames
    .map(route => {
      const pattern = route
        .replace(/\{\*(\w+)\}/g, '(?<$1>.+)')
        .replace(/\{(\w+)\}/g, '(?<$1>[^/]+)');
      return {route, match: requestLine.match(`^${pattern}$`)};
    })
    .filter(({match}) => match)
    .sort((a, b) => countParameters(a.route) - countParameters(b.route))
    .map(({route, match}) => ({route, params: {...match.groups}}))[0];

const encodeResult = result => {
  if (result === undefined) {
    return {status: 204, data: ''};
  }
  const isRaw = typeof result === 'string' || ArrayBuffer.isView(result);
  return {status: 200, data: isRaw ? result : JSON.stringify(result)};
};

/** A handler for a request that gets no response. */
export const dropConnection = () => {
  throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
};

/**
 * An in-memory API behind an axios adapter.
 *
 * @param {object} [initialState] Records, such as `{jobs: [buildJob()]}`.
 * @param {(exchange: {route: string, status: number, body: unknown, result: unknown}) => void} [onExchange]
 */
export const createFakeServer = (initialState = {}, onExchange) => {
  const state = {
    business: buildBusiness(),
    users: [{...OWNER}, {...STAFF_MEMBER}],
    customers: [],
    jobs: [],
    media: [],
    deletedMediaIds: [],
    shifts: [],
    pings: [],
    ...JSON.parse(JSON.stringify(initialState)),
    userIdsByAccessToken: new Map(),
    userIdsByRefreshToken: new Map(),
  };
  const overrides = {};
  const requests = [];
  const resultsByIdempotencyKey = new Map();

  const parseRequest = config => {
    const url = new URL(axios.getUri(config));
    const requestLine = `${config.method.toUpperCase()} ${url.pathname}`;
    const accessToken = config.headers.Authorization?.replace('Bearer ', '');
    const userId = state.userIdsByAccessToken.get(accessToken);
    const routeNames = Object.keys({...ROUTES, ...overrides});
    return {
      ...matchRoute(routeNames, requestLine),
      requestLine,
      path: url.pathname,
      query: Object.fromEntries(url.searchParams),
      body:
        typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
      user: state.users.find(({id}) => id === userId),
      idempotencyKey: config.headers['Idempotency-Key'],
      onUploadProgress: config.onUploadProgress,
    };
  };

  const runRoute = async request => {
    const {route, idempotencyKey} = request;
    if (resultsByIdempotencyKey.has(idempotencyKey)) {
      return resultsByIdempotencyKey.get(idempotencyKey);
    }
    const result = await ROUTES[route]({...request, state});
    if (idempotencyKey) {
      resultsByIdempotencyKey.set(idempotencyKey, result);
    }
    return result;
  };

  const handleRequest = async request => {
    if (!request.route) {
      console.error(`the fake server has no route ${request.requestLine}`);
      throw new Problem(404, 'not_found');
    }
    if (!request.user && !PUBLIC_PATH_PATTERN.test(request.path)) {
      throw new Problem(401, 'unauthorized');
    }
    const override = overrides[request.route];
    const result = await (override
      ? override({...request, state}, () => runRoute(request))
      : runRoute(request));
    onExchange?.({...request, result});
    return result;
  };

  return {
    state,

    /** @type {import('axios').AxiosAdapter} */
    adapter: async config => {
      const request = parseRequest(config);
      requests.push(request);
      const response = await handleRequest(request).then(
        encodeResult,
        error => {
          if (error instanceof Problem) {
            return {status: error.status, data: JSON.stringify(error.document)};
          }
          if (!axios.isAxiosError(error)) {
            console.error(`fake route ${request.route} threw`, error);
          }
          throw error;
        },
      );
      return {...response, headers: {}, config};
    },

    /** @param {string} [route] All requests when omitted. */
    listRequests: route =>
      requests.filter(request => !route || request.route === route),

    /**
     * @param {string} route
     * @param {(request: object, runRoute: () => Promise<unknown>) => unknown} handler
     */
    overrideRoute: (route, handler) => {
      overrides[route] = handler;
    },

    /** Answers `route` with a problem document until `restoreRoute`. */
    failRoute: (route, status = 500, code = 'internal_error', fieldErrors) => {
      overrides[route] = () => {
        throw new Problem(status, code, fieldErrors);
      };
    },

    /** Holds the requests of `route` until the returned function is called. */
    pauseRoute: route => {
      let resumeRoute;
      const resumed = new Promise(resolve => {
        resumeRoute = resolve;
      });
      overrides[route] = (request, runOriginal) => resumed.then(runOriginal);
      return resumeRoute;
    },

    restoreRoute: route => {
      delete overrides[route];
    },

    expireAccessTokens: () => state.userIdsByAccessToken.clear(),
    revokeRefreshTokens: () => state.userIdsByRefreshToken.clear(),
  };
};
