import { randomUUID } from 'node:crypto';
import { formatReceipt } from '../../dev/standIns/plans.js';
import { renewEntitlementsJob } from '../../server/jobs/renewEntitlements.js';
import { listRecords, postHorse } from './records.js';

export const createReceipt = (planId = 'basic_monthly') =>
  formatReceipt(planId, randomUUID());

export const getTier = async user =>
  (await user.api.get('/api/account')).body.user.tier;

/** Makes the user's receipts fail verification, as after a refund, and runs the renewal job. */
export const revokePurchases = async (server, user) => {
  await server.database.query(
    "UPDATE entitlements SET receipt = 'revoked', next_check_at = 'epoch' WHERE user_id = $1",
    [user.id],
  );
  await renewEntitlementsJob.run(server.context);
};

/** Creates Storm, Pepper and Bles, oldest first. */
export const postThreeHorses = async user => ({
  storm: await postHorse(user, { name: 'Storm' }),
  pepper: await postHorse(user, { name: 'Pepper' }),
  bles: await postHorse(user, { name: 'Bles' }),
});

export const listReadOnlyHorseNames = async user =>
  (await listRecords(user, 'horses'))
    .filter(horse => horse.isReadOnly)
    .map(horse => horse.name);
