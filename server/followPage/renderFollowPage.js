import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { HOOFPRINT_PATHS } from '@hoofspoor/shared/brand.js';
import { HOUR_MS, MINUTE_MS } from '@hoofspoor/shared/dates.js';
import {
  STALE_POSITION_MS,
  STATIONARY_WARNING_MS,
} from '@hoofspoor/shared/following.js';
import { contentSecurityPolicy } from 'helmet';
import Mustache from 'mustache';
import { MESSAGES } from './messages.js';
import { buildRouteDrawing } from './routeDrawing.js';

const readAsset = name => readFileSync(new URL(name, import.meta.url), 'utf8');

const TEMPLATE = readAsset('page.mustache');
const STYLESHEET = readAsset('page.css');
const SCRIPT = readAsset('refreshPage.js');

const toHashSource = text =>
  `'sha256-${createHash('sha256').update(text).digest('base64')}'`;

/** Allows only the page's own inline style and script. */
export const setFollowPagePolicy = contentSecurityPolicy({
  useDefaults: false,
  directives: {
    defaultSrc: ["'none'"],
    baseUri: ["'none'"],
    connectSrc: ["'self'"],
    frameAncestors: ["'none'"],
    scriptSrc: [toHashSource(SCRIPT)],
    styleSrc: [toHashSource(STYLESHEET)],
  },
});

const formatElapsedTime = durationMs => {
  if (durationMs < MINUTE_MS) {
    return `${Math.floor(durationMs / 1000)} s`;
  }
  const hours = Math.floor(durationMs / HOUR_MS);
  const minutes = Math.floor((durationMs % HOUR_MS) / MINUTE_MS);
  return hours > 0 ? `${hours} h ${minutes} min` : `${minutes} min`;
};

const buildPositionView = (link, text, now) => {
  const ageMs = Math.max(0, now - Date.parse(link.locatedAt));
  return {
    lat: link.lat.toFixed(5),
    lng: link.lng.toFixed(5),
    age: text.formatAge(formatElapsedTime(ageMs)),
    distanceKm: (link.distanceM / 1000).toFixed(1),
    staleWarning:
      ageMs >= STALE_POSITION_MS && text.formatStale(formatElapsedTime(ageMs)),
    stationaryWarning:
      link.stationaryMs >= STATIONARY_WARNING_MS &&
      text.formatStationary(formatElapsedTime(link.stationaryMs)),
    ...buildRouteDrawing(link.route, link),
  };
};

const getStatus = (link, position) => {
  if (!position || position.staleWarning) {
    return 'delayed';
  }
  return link.isPaused ? 'paused' : 'live';
};

const buildRideView = (link, text, now) => {
  const position = link.locatedAt && buildPositionView(link, text, now);
  const status = getStatus(link, position);
  return {
    riderName: link.riderName,
    position,
    status,
    statusLabel: text[status],
  };
};

/** Returns the page's HTML. `link` is null if it has ended or never existed. */
export const renderFollowPage = ({ link, language, now }) => {
  const text = MESSAGES[language];
  return Mustache.render(TEMPLATE, {
    language,
    text,
    stylesheet: STYLESHEET,
    script: SCRIPT,
    markPaths: HOOFPRINT_PATHS,
    ride: link && buildRideView(link, text, now),
  });
};
