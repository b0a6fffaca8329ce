import { horseTable } from '../queries/horses.js';
import { revokeHorseShares } from '../queries/horseShares.js';
import {
  reassignHorsePhotos,
  updateHorseOwner,
} from '../queries/horseTransfers.js';
import {
  deletePendingTransfer,
  hasNotesOrPhotos,
  mergeYardProfile,
} from '../queries/yardProfiles.js';

/** Changes the profile's owner, and cancels what the previous owner shared or offered. */
export const reassignYardProfile = async (
  transaction,
  { horseId, previousOwnerId, ownerId },
) => {
  if (ownerId === previousOwnerId) {
    return;
  }
  await updateHorseOwner(transaction, horseId, ownerId);
  await revokeHorseShares(transaction, horseId);
  await deletePendingTransfer(transaction, horseId);
  await reassignHorsePhotos(transaction, {
    horseId,
    sellerId: previousOwnerId,
    buyerId: ownerId,
  });
};

/** A profile with notes or photos stays with the yard, because those are not merged. */
export const replaceYardProfile = async (transaction, profileId, horseId) => {
  await mergeYardProfile(transaction, profileId, horseId);
  if (!(await hasNotesOrPhotos(transaction, profileId))) {
    await horseTable.deleteRow(transaction, profileId);
  }
};
