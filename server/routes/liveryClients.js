import { randomUUID } from 'node:crypto';
import {
  acceptInvitationSchema,
  liveryClientType,
  liveryInvitationType,
} from '@hoofspoor/shared/livery.js';
import { managerHooks } from '../access/managerHooks.js';
import { requireStableManager } from '../access/stables.js';
import { createForbiddenError } from '../access/users.js';
import { ApiError } from '../errors.js';
import {
  anonymizeLinkedClients,
  CLIENT_SCOPES_QUERY,
  deleteClientInvitation,
  INVITATION_SCOPES_QUERY,
  liveryClientTable,
  liveryInvitationTable,
  unlinkClient,
} from '../queries/livery.js';
import { findStable } from '../queries/stables.js';
import { addGroupMember } from '../services/groups.js';
import { emitToYard } from '../services/stableEvents.js';
import { notifyInvitee, notifyManagers } from '../services/stableNotices.js';

const INVITATION_RATE_LIMIT = {
  name: 'livery-invitations',
  errorCode: 'invitation_limit_reached',
  limit: 500,
  windowS: 24 * 60 * 60,
};

const sendInvitation = async (request, client) => {
  const { context, user } = request;
  const stable = await requireStableManager(request, client.stableId);
  if (!client.email || client.userId) {
    throw new ApiError(
      409,
      'client_not_invitable',
      'The client has no email or is already linked.',
    );
  }
  await context.rateLimits.consume(INVITATION_RATE_LIMIT, user.id);
  await notifyInvitee(request, stable, client);
};

/** Moves an unlinked client's invitation to its current e-mail address. */
const renewInvitation = async request => {
  const { transaction, record, previous } = request;
  if (record.userId || record.email === previous?.email) {
    return;
  }
  await deleteClientInvitation(transaction, record.id);
  if (record.email) {
    await sendInvitation(request, record);
    await liveryInvitationTable.insertRow(transaction, {
      id: randomUUID(),
      clientId: record.id,
    });
  }
};

const clientResource = {
  type: liveryClientType,
  table: liveryClientTable,
  ...managerHooks,
  afterCreate: renewInvitation,
  afterUpdate: renewInvitation,

  actions: {
    // Only the managers and the linked user see the record, and either side may unlink.
    unlink: {
      async run({ transaction, context, record }) {
        await emitToYard(transaction, context, record.stableId);
        await unlinkClient(transaction, record);
      },
    },
  },
};

const acceptInvitation = async ({
  transaction,
  context,
  user,
  record,
  values,
}) => {
  if (!record.isInvitee) {
    throw createForbiddenError('The invitation is for another e-mail address.');
  }
  await liveryClientTable.updateRow(transaction, record.clientId, {
    userId: user.id,
  });
  await liveryInvitationTable.deleteRow(transaction, record.id);
  const { groupId } = await findStable(transaction, record.stableId);
  if (values.shouldJoinGroup && groupId) {
    await addGroupMember(transaction, context, { groupId, userId: user.id });
  }
  await notifyManagers(transaction, context, record.stableId, [
    {
      kind: 'livery_linked',
      actorId: user.id,
      params: { actorName: user.displayName },
      screen: 'LiveryClient',
      screenParams: { clientId: record.clientId },
    },
  ]);
};

const invitationResource = {
  type: liveryInvitationType,
  table: liveryInvitationTable,

  async prepareCreate(request) {
    const { transaction, context, user, values } = request;
    const client = await context.records.requireRecord(
      transaction,
      user.id,
      liveryClientTable,
      values.clientId,
    );
    await sendInvitation(request, client);
  },

  // Seeing the invitation is enough: the invitee declines it, or a manager withdraws it.
  prepareDelete: () => {},

  actions: {
    accept: { schema: acceptInvitationSchema, run: acceptInvitation },
  },
};

export const liveryClientsFeature = {
  resources: [clientResource, invitationResource],
  scopeQueries: [CLIENT_SCOPES_QUERY, INVITATION_SCOPES_QUERY],
  constraintErrors: {
    livery_contracts_client: 'client_has_contracts',
    livery_invitations_one_per_client: 'client_already_invited',
  },
  beforeUserDelete: (transaction, user) =>
    anonymizeLinkedClients(transaction, user.id),
};
