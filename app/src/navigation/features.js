import { accountsFeature } from '../screens/accounts/index.js';
import { challengesFeature } from '../screens/challenges/index.js';
import { dashboardFeature } from '../screens/dashboard/index.js';
import { feedFeature } from '../screens/feed/index.js';
import { followingFeature } from '../screens/following/index.js';
import { groupsFeature } from '../screens/groups/index.js';
import { healthFeature } from '../screens/health/index.js';
import { horsesFeature } from '../screens/horses/index.js';
import { lessonsFeature } from '../screens/lessons/index.js';
import { outingsFeature } from '../screens/outings/index.js';
import { plansFeature } from '../screens/plans/index.js';
import { inboxFeature } from '../screens/inbox/index.js';
import { notesFeature } from '../screens/notes/index.js';
import { sharingFeature } from '../screens/sharing/index.js';
import { analysisFeature } from '../screens/analysis/index.js';
import { gpxFeature } from '../screens/gpx/index.js';
import { lungeFeature } from '../screens/lunge/index.js';
import { showsFeature } from '../screens/shows/index.js';
import { exercisesFeature } from '../screens/exercises/index.js';
import { trailsFeature } from '../screens/trails/index.js';
import { settingsFeature } from '../screens/settings/index.js';
import { ridesFeature } from '../screens/rides/index.js';
import { syncFeature } from '../screens/sync/index.js';
import { youFeature } from '../screens/you/index.js';
import { stableFeature } from '../screens/stable/index.js';
import { feedStockFeature } from '../screens/feedStock/index.js';
import { liveryFeature } from '../screens/livery/index.js';
import { invoicesFeature } from '../screens/invoices/index.js';
import { expensesFeature } from '../screens/expenses/index.js';
import { arenasFeature } from '../screens/arenas/index.js';

/**
 * A manifest has a `name` (its i18next namespace), `translations`, and any of:
 * - recordTypes: synced types to index on the phone
 * - storeModules: local-only state, see store/accountStore.js
 * - screens, fullScreens (no tab bar), signedOutScreens: {RouteName: Component}
 * - extensions: {slot: [contribution]}, see docs/architecture.md
 */
export const features = [
  // Store modules are migrated and created in this order.
  accountsFeature,
  syncFeature,
  dashboardFeature,
  youFeature,
  plansFeature,
  settingsFeature,
  horsesFeature,
  healthFeature,
  outingsFeature,
  inboxFeature,
  sharingFeature,
  notesFeature,
  groupsFeature,
  stableFeature,
  ridesFeature,
  challengesFeature,
  analysisFeature,
  trailsFeature,
  gpxFeature,
  exercisesFeature,
  lungeFeature,
  showsFeature,
  feedFeature,
  followingFeature,
  lessonsFeature,
  feedStockFeature,
  liveryFeature,
  invoicesFeature,
  expensesFeature,
  arenasFeature,
];

export const listContributions = key =>
  features.flatMap(feature => feature[key] ?? []);

/** Returns `[routeName, Component]` pairs. */
export const listScreens = key =>
  features.flatMap(feature => Object.entries(feature[key] ?? {}));
