import { z } from 'zod';
import {
  defineBooleanField,
  defineEnumField,
  defineIdField,
  defineTextField,
} from './fields.js';
import { defineRecordType, getNameKey } from './recordType.js';

export const GROUP_KINDS = ['friends', 'yard', 'coaching'];
const MAX_GROUP_NAME_LENGTH = 80;
const MAX_ANNOUNCEMENT_LENGTH = 4000;

// Excludes both characters of each look-alike set: 0 O, 1 I L, 2 Z, 5 S, 6 G, 8 B, U V.
export const INVITE_CODE_ALPHABET = 'ACDEFHJKMNPQRTWXY3479';
export const INVITE_CODE_LENGTH = 8;

export const formatInviteCode = code => `${code.slice(0, 4)} ${code.slice(4)}`;

export const joinGroupSchema = z.object({
  inviteCode: defineTextField(40)
    .overwrite(text => text.replace(/[\s-]/g, '').toUpperCase())
    .regex(
      new RegExp(`^[A-Z0-9]{${INVITE_CODE_LENGTH}}$`),
      'invalid_invite_code',
    ),
});

/** Records carry the viewer's `isAdmin` and `joinedAt`; `inviteCode` may be null. */
export const groupType = defineRecordType({
  name: 'groups',
  schema: z.object({
    name: defineTextField(MAX_GROUP_NAME_LENGTH),
    kind: defineEnumField(GROUP_KINDS),
  }),
  indexes: { byName: group => [getNameKey(group.name)] },
});

/** Records carry `groupId`, `userId` and `displayName`. */
export const groupMemberType = defineRecordType({
  name: 'group-members',
  schema: z.object({
    isAdmin: defineBooleanField(),
    isOnBoard: defineBooleanField(),
  }),
  indexes: {
    byGroup: member => [member.groupId, getNameKey(member.displayName)],
    byUser: member => [member.userId, member.groupId],
  },
});

export const announcementType = defineRecordType({
  name: 'announcements',
  schema: z.object({
    groupId: defineIdField(),
    body: defineTextField(MAX_ANNOUNCEMENT_LENGTH),
  }),
  indexes: {
    byGroup: announcement => [announcement.groupId, announcement.createdAt],
  },
});
