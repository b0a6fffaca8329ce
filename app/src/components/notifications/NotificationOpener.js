import { useEffect } from 'react';
import { useServices } from '../../contexts/ServicesContext.js';
import { openScreen } from '../../navigation/openScreen.js';

const openNotificationScreen = ({ screen, ...params }) => {
  if (screen) {
    openScreen(screen, params);
  }
};

/** Opens `data.screen` of a tapped notification, with the rest of `data` as its params. */
export const NotificationOpener = () => {
  const { notifications } = useServices();
  useEffect(
    () => notifications.onOpen(openNotificationScreen),
    [notifications],
  );
  return null;
};
