import { horseShareType } from '@hoofspoor/shared/horseShares.js';
import { requireHorsePermission } from '../access/horses.js';
import {
  buildInvitationScopesQuery,
  deleteReceivedInvitations,
} from '../queries/horseInvitations.js';
import { horseShareTable } from '../queries/horseShares.js';
import { buildShareMessage } from '../services/horseInvitationMessages.js';
import {
  emitInvitationUpdate,
  notifyAboutHorse,
  notifyDeclined,
  prepareInvitation,
  requireRecipient,
  sendInvitation,
} from '../services/horseInvitations.js';
import { emitUserEvent } from '../services/userEvents.js';

const notifyOwner = (request, kind) =>
  notifyAboutHorse(request, {
    userIds: [request.record.senderId],
    kind,
    params: { name: request.user.displayName, role: request.record.role },
    screen: 'HorseTeam',
  });

const notifyMember = (request, kind, screen) =>
  notifyAboutHorse(request, {
    userIds: [request.record.userId],
    kind,
    params: { name: request.user.displayName, role: request.record.role },
    screen,
  });

const acceptShare = async request => {
  const { transaction, user, record } = request;
  requireRecipient(request);
  if (record.status === 'accepted') {
    return;
  }
  await horseShareTable.updateRow(transaction, record.id, {
    status: 'accepted',
    userId: user.id,
  });
  await notifyOwner(request, 'share_accepted');
  await emitInvitationUpdate(request);
};

const shareResource = {
  type: horseShareType,
  table: horseShareTable,
  immutableFields: ['horseId', 'email'],

  prepareCreate: request => prepareInvitation(request, horseShareType, 'share'),

  afterCreate: request =>
    sendInvitation(request, buildShareMessage(request.record)),

  // The event is queued before the write, while the team includes those who lose access.
  async prepareUpdate(request) {
    await requireHorsePermission(request, request.record.horseId, 'share');
    await emitInvitationUpdate(request);
  },

  async afterUpdate(request) {
    const { record, previous } = request;
    if (record.status === 'accepted' && record.role !== previous.role) {
      await notifyMember(request, 'share_role_changed', 'HorseTeam');
    }
  },

  // The owner withdraws or revokes; the recipient declines or leaves.
  async prepareDelete(request) {
    const { user, record } = request;
    if (record.email !== user.email) {
      await requireHorsePermission(request, record.horseId, 'revoke');
    }
    await emitInvitationUpdate(request);
  },

  async afterDelete(request) {
    const { user, record } = request;
    const isOwner = user.id === record.senderId;
    if (record.status === 'accepted' && isOwner) {
      await notifyMember(request, 'share_revoked');
    } else if (record.status === 'accepted') {
      await notifyOwner(request, 'share_left');
    } else if (!isOwner) {
      await notifyDeclined(request, 'share_declined');
    }
  },

  actions: { accept: { run: acceptShare } },
};

export const horseSharesFeature = {
  resources: [shareResource],
  scopeQueries: [buildInvitationScopesQuery(horseShareTable)],
  constraintErrors: { horse_shares_unique_email: 'already_on_team' },
  // Shares and transfers addressed to the account have just become visible.
  onEmailVerified: (transaction, user, context) =>
    emitUserEvent(transaction, context, [user.id], 'share:update'),
  beforeUserDelete: (transaction, user) =>
    deleteReceivedInvitations(transaction, horseShareTable, user.id),
};
