import { usePushMessages } from '../../hooks/usePushMessages.js';

export const PushListener = () => {
  usePushMessages();
  return null;
};
