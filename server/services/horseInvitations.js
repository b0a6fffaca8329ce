// Steps common to shares and transfers. `request.record` is either of the two.
import { buildInvitationSchema } from '@hoofspoor/shared/horseShares.js';
import { requireHorsePermission } from '../access/horses.js';
import { createForbiddenError } from '../access/users.js';
import { parseInput } from '../errors.js';
import { horseTable } from '../queries/horses.js';
import { findVerifiedUserId } from '../queries/users.js';
import { emitHorseUpdate } from './horseEvents.js';
import { notifyUsers } from './notices.js';

// Keyed by sender. A counter per address would reveal other users' invitations.
export const INVITATION_RATE_LIMIT = {
  name: 'horse-invitation',
  limit: 50,
  windowS: 24 * 60 * 60,
  errorCode: 'invitation_limit_reached',
};

export const prepareInvitation = async (request, { schema }, permission) => {
  const { transaction, context, user, values } = request;
  // The lock keeps a concurrent transfer from changing the owner after the check.
  await horseTable.lockRow(transaction, values.horseId);
  await requireHorsePermission(request, values.horseId, permission);
  parseInput(buildInvitationSchema(schema, user), values);
  await context.rateLimits.consume(INVITATION_RATE_LIMIT, user.id);
  return { senderId: user.id };
};

/** Visibility already implies that the address is verified. */
export const requireRecipient = ({ user, record }) => {
  if (record.email !== user.email) {
    throw createForbiddenError('The invitation is addressed to another user.');
  }
};

export const emitInvitationUpdate = async ({
  transaction,
  context,
  record,
}) => {
  const recipientId = await findVerifiedUserId(transaction, record.email);
  const recipientIds = recipientId ? [recipientId] : [];
  await emitHorseUpdate(transaction, context, record.horseId, recipientIds);
};

export const sendInvitation = async (request, message) => {
  const { transaction, context, record } = request;
  await context.mail.enqueue(transaction, { ...message, to: record.email });
  await emitInvitationUpdate(request);
};

/** Sends `userIds` a notice about the record's horse, with the caller as its actor. */
export const notifyAboutHorse = (
  { transaction, context, user, record },
  { userIds, kind, params, screen },
) =>
  notifyUsers(
    transaction,
    context,
    userIds.map(userId => ({
      userId,
      kind,
      params: { horseName: record.horseName, ...params },
      screen,
      screenParams: { horseId: record.horseId },
      actorId: user.id,
    })),
  );

/** Names the address only: a recipient who declines does not disclose their name. */
export const notifyDeclined = (request, kind) =>
  notifyAboutHorse(request, {
    userIds: [request.record.senderId],
    kind,
    params: { name: request.record.email },
    screen: 'HorseTeam',
  });
