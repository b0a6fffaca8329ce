import { i18n } from '../i18n/i18n.js';
import {
  formatDistance,
  formatDuration,
  formatRelativeDateTime,
  joinDetails,
} from './format.js';

const AFTERNOON_START_HOUR = 12;
const EVENING_START_HOUR = 17;

const getDayPeriod = instant => {
  const hour = new Date(instant).getHours();
  if (hour < AFTERNOON_START_HOUR) {
    return 'morning';
  }
  return hour < EVENING_START_HOUR ? 'afternoon' : 'evening';
};

/** "Morning ride" */
export const formatRideTitle = ({ startedAt, isLesson }) =>
  i18n.t(
    `rides:titles.${isLesson ? 'lesson' : 'ride'}.${getDayPeriod(startedAt)}`,
  );

/** "Yesterday, 07:15" */
export const formatRideStart = ({ startedAt }) =>
  formatRelativeDateTime(startedAt);

/** "12.4 km · 1 h 5 min" */
export const formatRideTotals = ({ distanceM, durationS }) =>
  distanceM > 0
    ? `${formatDistance(distanceM)} · ${formatDuration(durationS)}`
    : formatDuration(durationS);

/** "Storm · Yesterday, 07:15" */
export const formatHorseAndStart = ride =>
  joinDetails([ride.horseName, formatRideStart(ride)]);
