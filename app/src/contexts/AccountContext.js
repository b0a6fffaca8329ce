import { createContext } from 'react';

/** `{user, store, socket}` of the signed-in account. */
export const AccountContext = createContext(null);
