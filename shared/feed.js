import { z } from 'zod';
import {
  defineIdField,
  defineIdListField,
  defineOptionalField,
  defineTextField,
} from './fields.js';
import { defineRecordType } from './recordType.js';

export const FEED_PAGE_SIZE = 15;
const MAX_MESSAGE_LENGTH = 500;
const MAX_SHARE_TARGET_COUNT = 100;

const defineMessageField = () =>
  defineOptionalField(defineTextField(MAX_MESSAGE_LENGTH));

/** The user's own posts. The server derives a note's posts from the note. */
export const feedPostType = defineRecordType({
  name: 'feed-posts',
  schema: z
    .object({
      groupId: defineIdField(),
      rideId: defineOptionalField(defineIdField()),
      medalId: defineOptionalField(defineIdField()),
      message: defineMessageField(),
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
    rideId: defineIdField(),
    recipientId: defineIdField(),
    message: defineMessageField(),
  }),
  indexes: {
    byRide: share => [share.rideId],
    receivedByDate: share => (share.ride ? [share.createdAt] : null),
    receivedByRider: share =>
      share.ride ? [share.riderId, share.ride.startedAt] : null,
  },
});

export const shareFormSchema = z.object({
  groupIds: defineIdListField(MAX_SHARE_TARGET_COUNT),
  recipientIds: defineIdListField(MAX_SHARE_TARGET_COUNT),
  message: defineMessageField(),
});

export const countShareTargets = ({ groupIds, recipientIds }) =>
  groupIds.length + recipientIds.length;

/** An empty selection is valid only as a way to unshare. */
export const firstShareSchema = shareFormSchema.refine(
  values => countShareTargets(values) > 0,
  {
    path: ['groupIds'],
    error: 'share_target_required',
  },
);
