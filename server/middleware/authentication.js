import { ApiError } from '../errors.js';

/** Sets `request.user` and `request.sessionId`, or refuses with 401. */
export const createAuthentication =
  ({ sessions }) =>
  async (request, _response, next) => {
    const token = request.get('Authorization')?.match(/^Bearer (\S+)$/i)?.[1];
    const session = await sessions.authenticateToken(token);
    if (!session) {
      const code = (await sessions.isAccountDeleted(token))
        ? 'account_deleted'
        : 'session_expired';
      throw new ApiError(401, code, 'A session is required.');
    }
    request.user = session.user;
    request.sessionId = session.sessionId;
    next();
  };
