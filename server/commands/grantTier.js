import {
  addDaysToDate,
  toSastDate,
  toSastInstant,
} from '@hoofspoor/shared/dates.js';
import { defineDateField, defineEmailField } from '@hoofspoor/shared/fields.js';
import { TIERS } from '@hoofspoor/shared/tiers.js';
import { z } from 'zod';
import { loadConfig } from '../config.js';
import { createDatabase } from '../database.js';
import { createLogger } from '../logger.js';
import { findUserByEmail } from '../queries/users.js';
import { grantTier } from '../services/entitlements.js';

const USAGE = `Usage: npm run grant-tier -- EMAIL ${TIERS.join('|')} [LAST_DATE as YYYY-MM-DD]`;

const argumentsSchema = z.tuple([
  defineEmailField(),
  z.string().toLowerCase().pipe(z.enum(TIERS)),
  defineDateField().optional(),
]);

const parseArguments = commandArguments => {
  const { data } = argumentsSchema.safeParse(commandArguments);
  if (!data) {
    throw new Error(USAGE);
  }
  const [email, tier, lastDate] = data;
  if (lastDate && lastDate < toSastDate(Date.now())) {
    throw new Error(`LAST_DATE "${lastDate}" is in the past.`);
  }
  const expiresAt = lastDate ? toSastInstant(addDaysToDate(lastDate, 1)) : null;
  return { email, tier, expiresAt };
};

const runCommand = async () => {
  const { email, tier, expiresAt } = parseArguments(process.argv.slice(2));
  const config = loadConfig(process.env);
  const database = createDatabase({ config, logger: createLogger('error') });
  const now = () => new Date();
  try {
    const user = await findUserByEmail(database, email, now());
    if (!user) {
      throw new Error(`EMAIL "${email}" has no account.`);
    }
    const effectiveTier = await grantTier(
      { database, now },
      { userId: user.id, tier, expiresAt },
    );
    console.log(`${email} now has tier ${effectiveTier}.`);
  } finally {
    await database.close();
  }
};

try {
  await runCommand();
} catch (error) {
  // A refused connection is an AggregateError with a code and no message.
  console.error(error.message || error.code);
  process.exitCode = 1;
}
