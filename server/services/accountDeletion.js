import { listOwnedHorseScopes, listTeammateIds } from '../queries/horses.js';
import { deleteUserJobs } from '../queries/jobs.js';
import { listUserPhotoIds, removePhotoKeys } from '../queries/photos.js';
import { deleteUserSessions } from '../queries/sessions.js';
import { deleteOrphanedScopes } from '../queries/sync.js';
import { deleteUser } from '../queries/users.js';
import { RESET_PASSWORD, VERIFY_EMAIL } from './accountCodes.js';
import { removePhotoFiles } from './photoFiles.js';
import { emitUserEvent } from './userEvents.js';

// An unverified address keeps its counters: otherwise signing up and deleting
// in a loop would reset the limits on guessing that address's code.
const listRateLimitKeys = ({ id, email, isEmailVerified }, networkKey) =>
  isEmailVerified
    ? [
        id,
        email,
        `${VERIFY_EMAIL} ${email}`,
        `${RESET_PASSWORD} ${email}`,
        `${networkKey} ${email}`,
      ]
    : [id];

/** Deletes the user with all records, files, sessions and queued jobs. */
export const deleteAccount = async (
  transaction,
  { user, networkKey },
  context,
) => {
  const { config, features, rateLimits, realtime, records } = context;
  const scopes = [
    ...(await records.listScopes(transaction, user.id)),
    ...(await listOwnedHorseScopes(transaction, user.id)),
  ];
  const teammateIds = await listTeammateIds(transaction, user.id);
  const sessionIds = await deleteUserSessions(transaction, user.id);
  transaction.afterCommit(() => realtime.disconnectSessions(sessionIds));

  for (const feature of features) {
    await feature.beforeUserDelete?.(transaction, user, context);
  }
  const photoIds = await listUserPhotoIds(transaction, user.id);
  await removePhotoKeys(transaction, photoIds);
  await deleteUser(transaction, user.id);
  await deleteUserJobs(transaction, user);
  await rateLimits.deleteCounters(
    transaction,
    listRateLimitKeys(user, networkKey),
  );
  await deleteOrphanedScopes(transaction, scopes);

  emitUserEvent(transaction, context, teammateIds, 'share:update');
  // If the process ends first, the nightly job removes these files as orphans.
  transaction.afterCommit(() =>
    removePhotoFiles(config.mediaDirectory, photoIds),
  );
};
