import { ApiError } from '../errors.js';

/** Sets `request.user` and `request.sessionId`, or refuses with 401. */
export const createAuthentication =
  ({ sessions }) =>
  async (request, _response, next) => {
    const token = request.get('Authorization')?.match(/^Bearer (\S+)$/i)?.[1];
    const session = await sessions.authenticateToken(token);
    if (!session) {
      throw new ApiError(401, 'session_expired', 'A session is required.');
    }
    request.user = session.user;
    request.sessionId = session.sessionId;
    next();
  };
