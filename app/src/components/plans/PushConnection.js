import { usePushConnection } from '../../hooks/usePushConnection.js';

export const PushConnection = () => {
  usePushConnection();
  return null;
};
