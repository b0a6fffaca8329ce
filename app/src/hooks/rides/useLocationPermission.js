import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useServices } from '../../contexts/ServicesContext.js';

/** Reads the permission again whenever the user returns from the phone's Settings. */
export const useLocationPermission = initialPermission => {
  const { crashReports, location } = useServices();
  const [permission, setPermission] = useState(initialPermission);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') {
        location.getPermission().then(setPermission, crashReports.recordError);
      }
    });
    return () => subscription.remove();
  }, [crashReports, location]);

  return permission;
};
