import {randomUUID} from 'node:crypto';
import {Problem} from './problems';

const issueTokens = (state, userId) => {
  const tokens = {accessToken: randomUUID(), refreshToken: randomUUID()};
  state.userIdsByAccessToken.set(tokens.accessToken, userId);
  state.userIdsByRefreshToken.set(tokens.refreshToken, userId);
  return tokens;
};

/** @returns {import('@api/schema').Session} */
export const createSession = (state, user) => ({
  ...issueTokens(state, user.id),
  profile: {user, business: state.business},
});

export const sessionRoutes = {
  'GET /me': ({state, user}) => ({user, business: state.business}),
  'POST /auth/refresh': ({state, body}) => {
    const userId = state.userIdsByRefreshToken.get(body.refreshToken);
    if (!userId) {
      throw new Problem(401, 'unauthorized');
    }
    return issueTokens(state, userId);
  },
  'POST /auth/logout': ({state, body}) => {
    state.userIdsByRefreshToken.delete(body.refreshToken);
  },
};
