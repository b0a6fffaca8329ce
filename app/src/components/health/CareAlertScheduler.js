import { useCareAlerts } from '../../hooks/health/useCareAlerts.js';

export const CareAlertScheduler = () => {
  useCareAlerts();
  return null;
};
