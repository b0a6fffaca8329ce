import { dequal } from 'dequal';
import { createStore } from 'zustand/vanilla';
import { createApiClient } from '../services/apiClient.js';
import { openAccountStore } from './accountStore.js';

const SIGNED_OUT_STATE = {
  status: 'signedOut',
  token: null,
  user: null,
  store: null,
};

/**
 * Owns the signed-in account and its store. `status` is initial, loading,
 * failed, signedOut, signedIn or expired. An expired session keeps its store
 * open, so that a recording continues while the user signs in again.
 */
export const createSession = ({
  services,
  recordTypes,
  storeModules,
  getLanguage,
}) => {
  const { keychain, config } = services;
  const state = createStore(() => ({ ...SIGNED_OUT_STATE, status: 'initial' }));
  const apiOptions = {
    baseUrl: config.apiUrl,
    timeoutMs: config.requestTimeoutMs,
    getLanguage,
  };

  const saveCredentials = ({ token, user }) =>
    keychain.writeSecret(JSON.stringify({ token, user }));

  const updateUser = async user => {
    const current = state.getState();
    if (current.user?.id === user.id && !dequal(current.user, user)) {
      state.setState({ user });
      await saveCredentials(state.getState());
    }
  };

  let isDeletingAccount = false;

  const expireSession = async error => {
    // The deletion itself causes this 401, and deleteAccount ends the session.
    if (isDeletingAccount) {
      return;
    }
    state.setState({ status: 'expired', token: null });
    await saveCredentials(state.getState());
    // Unsynced work stays, because a server restored from a backup sends this code too.
    if (error.code === 'account_deleted') {
      await signOut();
    }
  };

  const openStore = userId => {
    const getToken = () => {
      const { user, token } = state.getState();
      return user?.id === userId ? token : null;
    };
    return openAccountStore({
      services,
      userId,
      recordTypes,
      storeModules,
      api: createApiClient({
        ...apiOptions,
        getToken,
        onUnauthorized: expireSession,
      }),
      canSync: () => getToken() !== null,
      onUserLoaded: updateUser,
    });
  };

  const activateAccount = async ({ token, user }) => {
    let { store } = state.getState();
    if (store?.userId !== user.id) {
      state.setState({ store: null });
      await store?.close();
      store = await openStore(user.id);
    }
    state.setState({
      status: token ? 'signedIn' : 'expired',
      token,
      user,
      store,
    });
    services.crashReports.setUserId(user.id);
  };

  /** Opens the last account from the keychain, without using the network. */
  const restoreSession = async () => {
    if (!['initial', 'failed'].includes(state.getState().status)) {
      return;
    }
    state.setState({ status: 'loading' });
    try {
      const secret = await keychain.readSecret();
      if (secret) {
        await activateAccount(JSON.parse(secret));
      } else {
        state.setState(SIGNED_OUT_STATE);
      }
    } catch (error) {
      services.crashReports.recordError(error);
      state.setState({ status: 'failed' });
    }
  };

  /** `credentials` is the `{token, user}` that sign-in and sign-up return. */
  const startSession = async credentials => {
    await saveCredentials(credentials);
    await activateAccount(credentials);
  };

  const endSession = async ({ shouldErase }) => {
    const { store } = state.getState();
    state.setState({ ...SIGNED_OUT_STATE, status: 'loading' });
    try {
      await keychain.clearSecret();
      await store.close({ shouldErase });
    } finally {
      state.setState(SIGNED_OUT_STATE);
      services.crashReports.setUserId(null);
    }
  };

  /** Unsynced work stays on the phone until the same account signs in again. */
  const signOut = async () => {
    const { store, token } = state.getState();
    await endSession({ shouldErase: (await store.countUnsyncedItems()) === 0 });
    // Offline, the server's session is left to expire; its only token is gone.
    createApiClient({
      ...apiOptions,
      getToken: () => token,
      onUnauthorized: () => {},
    })
      .delete('/api/sessions/current')
      .catch(() => {});
  };

  /** Deletes the account on the server, then erases its data on this phone. */
  const deleteAccount = async ({ password }) => {
    isDeletingAccount = true;
    try {
      await state
        .getState()
        .store.api.post('/api/account/deletion', { password });
    } catch (error) {
      // account_deleted: an earlier attempt succeeded and its response was lost.
      if (error.code !== 'account_deleted') {
        throw error;
      }
    } finally {
      isDeletingAccount = false;
    }
    await endSession({ shouldErase: true });
  };

  return {
    state,
    anonymousApi: createApiClient(apiOptions),
    restoreSession,
    startSession,
    updateUser,
    signOut,
    deleteAccount,
  };
};
