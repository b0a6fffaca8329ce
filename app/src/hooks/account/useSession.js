import { useContext } from 'react';
import { useStore as useZustandStore } from 'zustand';
import { SessionContext } from '../../contexts/SessionContext.js';

/** The session's state (`status`, `user`) with its methods; works while signed out. */
export const useSession = () => {
  const session = useContext(SessionContext);
  return { ...session, ...useZustandStore(session.state) };
};
