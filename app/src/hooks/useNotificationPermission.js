import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useServices } from '../contexts/ServicesContext.js';

const QUERY_KEY = ['notificationPermission'];

/** `permission` is undefined until read, and is read again when the app returns to the foreground. */
export const useNotificationPermission = () => {
  const { notifications } = useServices();
  const queryClient = useQueryClient();
  const { data: permission } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => notifications.getPermission(),
    refetchOnWindowFocus: 'always',
  });

  const requestPermission = useCallback(async () => {
    queryClient.setQueryData(
      QUERY_KEY,
      await notifications.requestPermission(),
    );
  }, [notifications, queryClient]);

  return {
    permission,
    requestPermission,
    openSettings: notifications.openSettings,
  };
};
