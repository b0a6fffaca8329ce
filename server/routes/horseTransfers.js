import { horseTransferType } from '@hoofspoor/shared/horseShares.js';
import { requireHorseCapacity } from '../access/horses.js';
import { ApiError } from '../errors.js';
import {
  buildInvitationScopesQuery,
  deleteReceivedInvitations,
} from '../queries/horseInvitations.js';
import { listTeamUserIds } from '../queries/horses.js';
import { horseTransferTable } from '../queries/horseTransfers.js';
import { emitHorseUpdate } from '../services/horseEvents.js';
import { buildTransferMessage } from '../services/horseInvitationMessages.js';
import {
  emitInvitationUpdate,
  notifyAboutHorse,
  notifyDeclined,
  prepareInvitation,
  requireRecipient,
  sendInvitation,
} from '../services/horseInvitations.js';
import { changeHorseOwner } from '../services/horseOwnership.js';

const notifyFormerTeam = async (request, formerUserIds) => {
  const { user, record } = request;
  await notifyAboutHorse(request, {
    userIds: [record.senderId],
    kind: 'transfer_accepted',
    params: { name: user.displayName },
  });
  const memberIds = formerUserIds.filter(
    userId => userId !== record.senderId && userId !== user.id,
  );
  await notifyAboutHorse(request, {
    userIds: memberIds,
    kind: 'horse_transferred',
  });
};

const acceptTransfer = async request => {
  const { transaction, context, user, record } = request;
  const { horseId, senderId } = record;
  requireRecipient(request);
  if (record.status === 'accepted') {
    return;
  }
  await requireHorseCapacity(transaction, user);
  const formerUserIds = await listTeamUserIds(transaction, horseId);
  await horseTransferTable.updateRow(transaction, record.id, {
    status: 'accepted',
    userId: user.id,
  });
  await changeHorseOwner(transaction, {
    horseId,
    previousOwnerId: senderId,
    ownerId: user.id,
  });
  await notifyFormerTeam(request, formerUserIds);
  await emitHorseUpdate(transaction, context, horseId, formerUserIds);
};

const transferResource = {
  type: horseTransferType,
  table: horseTransferTable,

  prepareCreate: request =>
    prepareInvitation(request, horseTransferType, 'transfer'),

  afterCreate: request =>
    sendInvitation(request, buildTransferMessage(request.record)),

  // Only the two parties see a transfer: the seller cancels, the buyer declines.
  prepareDelete({ record }) {
    if (record.status === 'accepted') {
      throw new ApiError(
        409,
        'transfer_completed',
        'The transfer has already been accepted.',
      );
    }
  },

  async afterDelete(request) {
    if (request.user.id !== request.record.senderId) {
      await notifyDeclined(request, 'transfer_declined');
    }
    await emitInvitationUpdate(request);
  },

  actions: { accept: { run: acceptTransfer } },
};

export const horseTransfersFeature = {
  resources: [transferResource],
  scopeQueries: [buildInvitationScopesQuery(horseTransferTable)],
  constraintErrors: { horse_transfers_one_pending: 'transfer_pending' },
  beforeUserDelete: (transaction, user) =>
    deleteReceivedInvitations(transaction, horseTransferTable, user.id),
};
