import { accountsFeature } from './routes/accounts.js';
import { healthCheckFeature } from './routes/healthCheck.js';
import { passwordsFeature } from './routes/passwords.js';
import { sessionsFeature } from './routes/sessions.js';

/**
 * Every key of a feature is optional:
 * - registerRoutes(router, context): routes that require a session
 * - registerPublicRoutes(router, context): routes that do not
 * - bodyLimits: {pathPrefix: size} for JSON bodies above the default limit
 * - jobs: [{name, cron?, run(context, data)}], cron in South African time
 * - roomQueries: SQL that selects a `room` per row for the user id in $1
 * - constraintErrors: {constraintName: errorCode}, answered with 409
 * - onEmailVerified(transaction, user, context)
 */
export const features = [
  // Routes are matched in this order.
  healthCheckFeature,
  accountsFeature,
  sessionsFeature,
  passwordsFeature,
];
