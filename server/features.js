import { accountsFeature } from './routes/accounts.js';
import { healthCheckFeature } from './routes/healthCheck.js';
import { passwordsFeature } from './routes/passwords.js';
import { sessionsFeature } from './routes/sessions.js';
import { horsesFeature } from './routes/horses.js';
import { horseSharesFeature } from './routes/horseShares.js';
import { horseTransfersFeature } from './routes/horseTransfers.js';
import { notesFeature } from './routes/notes.js';
import { noticesFeature } from './routes/notices.js';
import { photosFeature } from './routes/photos.js';
import { plansFeature } from './routes/plans.js';
import { settingsFeature } from './routes/settings.js';
import { profilesFeature } from './routes/profiles.js';
import { groupsFeature } from './routes/groups.js';
import { ridesFeature } from './routes/rides.js';
import { challengesFeature } from './routes/challenges.js';
import { healthFeature } from './routes/health.js';
import { outingsFeature } from './routes/outings.js';
import { lungeFeature } from './routes/lunge.js';
import { showsFeature } from './routes/shows.js';
import { trailsFeature } from './routes/trails.js';
import { feedFeature } from './routes/feed.js';
import { followingFeature } from './routes/following.js';
import { booksFeature } from './routes/books.js';
import { invoicesFeature } from './routes/invoices.js';
import { monthEndFeature } from './routes/monthEnd.js';
import { lessonsFeature } from './routes/lessons.js';
import { syncFeature } from './routes/sync.js';
import { stablesFeature } from './routes/stables.js';
import { liveryClientsFeature } from './routes/liveryClients.js';
import { liveryContractsFeature } from './routes/liveryContracts.js';
import { feedStockFeature } from './routes/feedStock.js';
import { arenasFeature } from './routes/arenas.js';
import { yardEventsFeature } from './routes/yardEvents.js';

/**
 * Every key of a feature is optional:
 * - resources: synced record types, see sync/resourceRoutes.js
 * - scopeQueries: SQL that selects a sync scope per row for the user id in $1
 * - registerRoutes(router, context): routes that require a session
 * - registerPublicRoutes(router, context): routes that do not
 * - bodyLimits: {pathPrefix: size} for JSON bodies above the default limit
 * - jobs: [{name, cron?, run(context, data)}], cron in South African time
 * - roomQueries: SQL that selects a `room` per row for the user id in $1
 * - constraintErrors: {constraintName: errorCode}, answered with 409
 * - onEmailVerified(transaction, user, context)
 * - beforeUserDelete(transaction, user, context): removes what foreign keys cannot
 */
export const features = [
  // Routes are matched in this order.
  healthCheckFeature,
  accountsFeature,
  sessionsFeature,
  passwordsFeature,
  profilesFeature,
  photosFeature,
  plansFeature,
  settingsFeature,
  horsesFeature,
  horseSharesFeature,
  horseTransfersFeature,
  noticesFeature,
  notesFeature,
  groupsFeature,
  stablesFeature,
  liveryClientsFeature,
  liveryContractsFeature,
  invoicesFeature,
  monthEndFeature,
  booksFeature,
  ridesFeature,
  challengesFeature,
  healthFeature,
  outingsFeature,
  trailsFeature,
  lungeFeature,
  showsFeature,
  feedFeature,
  followingFeature,
  lessonsFeature,
  feedStockFeature,
  arenasFeature,
  yardEventsFeature,
  // Last, because a resource's /:id route also matches fixed paths beside it.
  syncFeature,
];
