// The actions with which a livery client grants or withdraws the yard's access to a horse.
import { hasYardProfile } from '@hoofspoor/shared/livery.js';
import {
  requireHorseCapacity,
  requireHorsePermission,
} from '../access/horses.js';
import { requireSameUser } from '../access/users.js';
import { ApiError } from '../errors.js';
import { horseTable } from '../queries/horses.js';
import { findLiveryClient, liveryContractTable } from '../queries/livery.js';
import { hasNotesOrPhotos, mergeYardProfile } from '../queries/yardProfiles.js';
import { changeHorseOwner, resyncOwnedHorses } from './horseOwnership.js';
import { emitToManagers } from './stableEvents.js';

const adoptYardProfile = async ({ transaction, user, record: contract }) => {
  if (!hasYardProfile(contract)) {
    throw new ApiError(
      404,
      'horse_not_found',
      'The contract has no yard profile to adopt.',
    );
  }
  await requireHorseCapacity(transaction, user);
  await changeHorseOwner(transaction, {
    horseId: contract.horseId,
    previousOwnerId: contract.consentUserId,
    ownerId: user.id,
  });
};

/** A profile with notes or photos stays with the yard, because those are not merged. */
const replaceYardProfile = async (transaction, contract, horseId) => {
  await mergeYardProfile(transaction, contract.horseId, horseId);
  if (!(await hasNotesOrPhotos(transaction, contract.horseId))) {
    await horseTable.deleteRow(transaction, contract.horseId);
    await resyncOwnedHorses(transaction, contract.consentUserId);
  }
};

const substituteOwnHorse = async (request, horseId) => {
  const { transaction, record: contract } = request;
  await requireHorsePermission(request, horseId, 'share');
  if (hasYardProfile(contract) && contract.horseId !== horseId) {
    await replaceYardProfile(transaction, contract, horseId);
  }
};

/** Links the client's own `values.horseId`, or hands them the yard's profile if it is null. */
export const linkHorse = async request => {
  const { transaction, context, user, record: contract, values } = request;
  const client = await findLiveryClient(transaction, contract.clientId);
  requireSameUser(user, client.userId);
  if (contract.status === 'ended') {
    throw new ApiError(409, 'contract_ended', 'The contract has ended.');
  }
  const horseId = values.horseId ?? contract.horseId;
  if (contract.consentUserId === user.id && contract.horseId === horseId) {
    return;
  }
  if (values.horseId) {
    await substituteOwnHorse(request, horseId);
  } else {
    await adoptYardProfile(request);
  }
  await liveryContractTable.updateRow(transaction, contract.id, {
    horseId,
    isYardProfile: false,
    consentUserId: user.id,
  });
  await emitToManagers(transaction, context, contract.stableId);
};

export const unlinkHorse = async ({
  transaction,
  context,
  user,
  record: contract,
}) => {
  if (contract.consentUserId) {
    requireSameUser(user, contract.consentUserId);
    await liveryContractTable.updateRow(transaction, contract.id, {
      consentUserId: null,
    });
    await emitToManagers(transaction, context, contract.stableId);
  }
};
