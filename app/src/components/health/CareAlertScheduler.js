import { useCareAlerts } from '../../hooks/useCareAlerts.js';

export const CareAlertScheduler = () => {
  useCareAlerts();
  return null;
};
