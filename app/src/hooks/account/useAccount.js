import { useContext } from 'react';
import { AccountContext } from '../../contexts/AccountContext.js';

export const useCurrentUser = () => useContext(AccountContext).user;

export const useAccountStore = () => useContext(AccountContext).store;

/** For requests that need signal. Writes that can wait belong in the outbox. */
export const useApi = () => useAccountStore().api;

/** The Socket.IO client socket, or null before it has been created. */
export const useSocket = () => useContext(AccountContext).socket;
