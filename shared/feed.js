import { z } from 'zod';
import { idField, idListField, optionalField, textField } from './fields.js';
import { defineRecordType } from './recordType.js';

export const FEED_PAGE_SIZE = 15;
const MAX_MESSAGE_LENGTH = 500;
const MAX_SHARE_TARGET_COUNT = 100;

const messageField = () => optionalField(textField(MAX_MESSAGE_LENGTH));

/** The user's own posts. The server derives a note's posts from the note. */
export const feedPostType = defineRecordType({
  name: 'feed-posts',
  schema: z
    .object({
      groupId: idField(),
      rideId: optionalField(idField()),
      medalId: optionalField(idField()),
      message: messageField(),
    })
    .refine(post => Boolean(post.rideId) !== Boolean(post.medalId), {
      path: ['rideId'],
      error: 'invalid_choice',
    }),
  indexes: {
    bySubject: post => [post.rideId ?? post.medalId ?? post.noteId],
    byGroup: post => [post.groupId, post.createdAt],
  },
});

/** A ride shared with one person. The recipient's copy carries `ride`. */
export const rideShareType = defineRecordType({
  name: 'ride-shares',
  schema: z.object({
    rideId: idField(),
    recipientId: idField(),
    message: messageField(),
  }),
  indexes: {
    byRide: share => [share.rideId],
    receivedByDate: share => (share.ride ? [share.createdAt] : null),
    receivedByRider: share =>
      share.ride ? [share.riderId, share.ride.startedAt] : null,
  },
});

export const shareFormSchema = z.object({
  groupIds: idListField(MAX_SHARE_TARGET_COUNT),
  recipientIds: idListField(MAX_SHARE_TARGET_COUNT),
  message: messageField(),
});
