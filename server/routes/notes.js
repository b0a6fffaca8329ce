import { noteType } from '@hoofspoor/shared/notes.js';
import { requireContacts, requireGroupMember } from '../access/groups.js';
import { requireAssignableHorse } from '../access/horses.js';
import { requireSameUser } from '../access/users.js';
import { noteTable, removeNoteRecipient } from '../queries/notes.js';
import { emitGroupEvent } from '../services/groups.js';
import { notifyUsers } from '../services/notices.js';
import { emitUserEvent } from '../services/userEvents.js';

const NO_REFERENCES = { horseId: null, sharedUserIds: [], sharedGroupIds: [] };

const listAddedIds = (field, note, previous) =>
  note[field].filter(id => !previous[field].includes(id));

const collectIds = (field, note, previous) => [
  ...new Set([...note[field], ...previous[field]]),
];

/** Checks added references only, so that a note stays editable after a share ends. */
const requireReferences = async (request, previous) => {
  const { values } = request;
  await requireAssignableHorse(request, 'view');
  const addedUserIds = listAddedIds('sharedUserIds', values, previous);
  if (addedUserIds.length > 0) {
    await requireContacts(request, addedUserIds);
  }
  for (const groupId of listAddedIds('sharedGroupIds', values, previous)) {
    await requireGroupMember(request, groupId);
  }
};

const publishNoteChange = async (
  { transaction, context, user, id },
  note,
  previous,
) => {
  await notifyUsers(
    transaction,
    context,
    listAddedIds('sharedUserIds', note, previous).map(userId => ({
      userId,
      kind: 'note_shared',
      params: { name: user.displayName },
      screen: 'Note',
      screenParams: { noteId: id },
      actorId: user.id,
    })),
  );
  for (const groupId of collectIds('sharedGroupIds', note, previous)) {
    emitGroupEvent(transaction, context, groupId, 'feed:new');
  }
  emitUserEvent(
    transaction,
    context,
    collectIds('sharedUserIds', note, previous),
    'share:update',
    { noteId: id },
  );
};

const noteResource = {
  type: noteType,
  table: noteTable,

  async prepareCreate(request) {
    const { context, user, write } = request;
    await requireReferences(request, NO_REFERENCES);
    // A queued note keeps the time it was written. editedAt is 0 for an invalid clock.
    const createdAt =
      write.editedAt > 0 ? new Date(write.editedAt) : context.now();
    return { ownerId: user.id, createdAt };
  },

  afterCreate: request =>
    publishNoteChange(request, request.record, NO_REFERENCES),

  async prepareUpdate(request) {
    requireSameUser(request.user, request.record.ownerId);
    await requireReferences(request, request.record);
  },

  afterUpdate: request =>
    publishNoteChange(request, request.record, request.previous),

  prepareDelete: ({ user, record }) => requireSameUser(user, record.ownerId),

  afterDelete: request =>
    publishNoteChange(request, NO_REFERENCES, request.record),

  actions: {
    leave: {
      run: ({ transaction, user, id }) =>
        removeNoteRecipient(transaction, id, user.id),
    },
  },
};

export const notesFeature = { resources: [noteResource] };
