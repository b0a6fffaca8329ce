import { seedAccounts } from './accounts.js';
import { seedChallenges } from './challenges.js';
import { seedGroups } from './groups.js';
import { seedHealth } from './health.js';
import { seedOutings } from './outings.js';
import { seedHorses } from './horses.js';
import { seedLessons } from './lessons.js';
import { seedLungeLogs } from './lunge.js';
import { seedShows } from './shows.js';
import { seedTrails } from './trails.js';
import { seedPlans } from './plans.js';
import { seedStable } from './stable.js';
import { seedBooks } from './books.js';
import { seedRides } from './rides.js';
import { seedSharing } from './sharing.js';

/**
 * Seeders run in this order. Each receives {accounts, context, database} and
 * the properties of the objects that earlier seeders returned, and writes
 * through the real API with `accounts.<tier>.api`.
 */
const SEEDERS = [
  // Horses come first, because most other records refer to one.
  seedHorses,
  seedPlans,
  seedStable,
  seedBooks,
  seedRides,
  seedGroups,
  seedLessons,
  seedSharing,
  seedChallenges,
  seedTrails,
  seedLungeLogs,
  seedShows,
  seedOutings,
  // After the seeders that add horses.
  seedHealth,
];

const runSeeders = async server => {
  const demo = {
    accounts: await seedAccounts(server),
    context: server.context,
    database: server.context.database,
  };
  for (const runSeeder of SEEDERS) {
    Object.assign(demo, await runSeeder(demo));
  }
  return demo;
};

/** Seeds a database that has no users. Returns null for any other. */
export const seedDemoData = async server => {
  const { database } = server.context;
  if (await database.queryOne('SELECT 1 FROM users LIMIT 1')) {
    return null;
  }
  try {
    return await runSeeders(server);
  } catch (error) {
    // Remove the partial data, so that the next start seeds again.
    await database.query('TRUNCATE users CASCADE');
    throw error;
  }
};
