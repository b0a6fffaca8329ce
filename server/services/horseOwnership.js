import { createNotFoundError } from '../errors.js';
import { horseTable } from '../queries/horses.js';
import { revokeHorseShares } from '../queries/horseShares.js';
import {
  deletePendingTransfer,
  reassignHorsePhotos,
  updateHorseOwner,
} from '../queries/horseTransfers.js';

/** Sends the horses of `ownerId` again, because `isReadOnly` depends on how many there are. */
export const resyncOwnedHorses = (transaction, ownerId) =>
  horseTable.resyncRows(transaction, 'ownerId', ownerId);

/** Also cancels what the previous owner shared or offered. Does not check access. */
export const changeHorseOwner = async (transaction, change) => {
  const { horseId, previousOwnerId, ownerId } = change;
  if (ownerId === previousOwnerId) {
    return;
  }
  if (!(await updateHorseOwner(transaction, change))) {
    throw createNotFoundError();
  }
  await revokeHorseShares(transaction, horseId);
  await deletePendingTransfer(transaction, horseId);
  await reassignHorsePhotos(transaction, change);
  await resyncOwnedHorses(transaction, previousOwnerId);
  await resyncOwnedHorses(transaction, ownerId);
};
