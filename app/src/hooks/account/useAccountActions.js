import { useApi } from './useAccount.js';
import { useSession } from './useSession.js';

/** The requests of the signed-out screens. All of them need signal. */
export const useAuthenticationActions = () => {
  const { anonymousApi, startSession } = useSession();
  const requestSession = async (path, body) =>
    startSession(await anonymousApi.post(path, body));

  return {
    signIn: credentials => requestSession('/api/sessions', credentials),
    signUp: account => requestSession('/api/accounts', account),
    requestResetCode: email =>
      anonymousApi.post('/api/password-reset-codes', { email }),
    resetPassword: reset => requestSession('/api/password-resets', reset),
  };
};

export const useEmailVerificationActions = () => {
  const api = useApi();
  const { updateUser } = useSession();

  return {
    requestVerificationCode: () => api.post('/api/email-verification-codes'),
    verifyEmail: async code => {
      const { user } = await api.post('/api/email-verifications', { code });
      await updateUser(user);
    },
  };
};
