import { z } from 'zod';
import {
  MAX_NOTES_LENGTH,
  defineIdField,
  defineIdListField,
  defineOptionalField,
  defineTextField,
} from './fields.js';
import { defineRecordType } from './recordType.js';

const MAX_SHARED_USERS = 50;
const MAX_SHARED_GROUPS = 20;

export const noteType = defineRecordType({
  name: 'notes',
  schema: z.object({
    body: defineTextField(MAX_NOTES_LENGTH),
    horseId: defineOptionalField(defineIdField()),
    sharedUserIds: defineIdListField(MAX_SHARED_USERS),
    sharedGroupIds: defineIdListField(MAX_SHARED_GROUPS),
  }),
  indexes: {
    byDate: note => [note.createdAt],
    byHorse: note => (note.horseId ? [note.horseId, note.createdAt] : null),
  },
});

export const NOTE_VISIBILITIES = ['private', 'shared', 'received'];

export const getNoteVisibility = (note, viewerId) => {
  if (note.ownerId !== viewerId) {
    return 'received';
  }
  const targetCount = note.sharedUserIds.length + note.sharedGroupIds.length;
  return targetCount > 0 ? 'shared' : 'private';
};
