import { ApiError } from '../errors.js';
import { listContacts } from '../queries/contacts.js';
import { findMembership } from '../queries/groups.js';
import { createForbiddenError } from './users.js';

/** Returns the user's membership (`id`, `isAdmin`, `isOnBoard`), or throws. */
export const requireGroupMember = async (
  { context, user, transaction = context.database },
  groupId,
) => {
  const membership = await findMembership(transaction, groupId, user.id);
  if (!membership) {
    throw new ApiError(
      404,
      'group_not_found',
      'The group does not exist or the caller is not a member.',
    );
  }
  return membership;
};

export const requireGroupAdmin = async (request, groupId) => {
  const membership = await requireGroupMember(request, groupId);
  if (!membership.isAdmin) {
    throw createForbiddenError('The caller is not an admin of the group.');
  }
  return membership;
};

/** Throws unless each of `userIds` is in a group or on a horse's team with the user. */
export const requireContacts = async (
  { context, user, transaction = context.database },
  userIds,
) => {
  const contacts = await listContacts(transaction, user.id);
  const contactIds = new Set(contacts.map(contact => contact.id));
  const unknownId = userIds.find(id => !contactIds.has(id));
  if (unknownId) {
    throw new ApiError(
      404,
      'contact_not_found',
      `User "${unknownId}" is not a contact of the caller.`,
    );
  }
};
