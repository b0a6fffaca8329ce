import { ApiError } from '../errors.js';
import { groupTable, lockGroupByInviteCode } from '../queries/groups.js';
import { addGroupMember } from './groups.js';

const INVITE_RATE_LIMITS = {
  guessPerUser: { name: 'invite-guess-user', limit: 10, windowS: 15 * 60 },
  guessPerNetwork: { name: 'invite-guess-network', limit: 200, windowS: 3600 },
};

const createUnknownCodeError = () =>
  new ApiError(404, 'unknown_invite_code', 'No group has this inviteCode.', {
    fields: { inviteCode: 'unknown_invite_code' },
  });

/** Returns the joined group. Only wrong codes count towards the rate limits. */
export const joinGroupByCode = async (
  context,
  { userId, networkKey, inviteCode },
) => {
  const { database, rateLimits, records } = context;
  const counters = [
    [INVITE_RATE_LIMITS.guessPerUser, userId],
    [INVITE_RATE_LIMITS.guessPerNetwork, networkKey],
  ];
  // Consumed before the lookup, so that parallel guesses all count.
  for (const counter of counters) {
    await rateLimits.consume(...counter);
  }
  const record = await database.runTransaction(async transaction => {
    const group = await lockGroupByInviteCode(transaction, inviteCode);
    if (!group) {
      throw createUnknownCodeError();
    }
    await addGroupMember(transaction, context, { groupId: group.id, userId });
    return records.requireRecord(transaction, userId, groupTable, group.id);
  });
  await Promise.all(counters.map(counter => rateLimits.refund(...counter)));
  return record;
};
