import { toSastInstant } from '@hoofspoor/shared/dates.js';
import { getRelativeDate } from './dates.js';

export const listAlertInstants = async phone =>
  (await phone.listScheduledAlerts()).map(alert =>
    new Date(alert.fireAt).toISOString(),
  );

/** Returns 08:00 South African time, `dayCount` days from now. */
export const getAlertInstant = dayCount =>
  toSastInstant(getRelativeDate(dayCount), '08:00');
