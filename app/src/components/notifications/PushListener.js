import { usePushMessages } from '../../hooks/sync/usePushMessages.js';

export const PushListener = () => {
  usePushMessages();
  return null;
};
