// The actions with which a livery client grants or withdraws the yard's access to a horse.
import { hasYardProfile } from '@hoofspoor/shared/livery.js';
import {
  requireHorseCapacity,
  requireHorsePermission,
} from '../access/horses.js';
import { requireSameUser } from '../access/users.js';
import { ApiError } from '../errors.js';
import { horseTable } from '../queries/horses.js';
import {
  findLiveryClient,
  liveryContractTable,
  moveHealthRecords,
} from '../queries/livery.js';
import { emitToManagers } from './stableEvents.js';

const adoptYardProfile = async ({ transaction, user }, yardHorseId) => {
  if (!yardHorseId) {
    throw new ApiError(
      404,
      'horse_not_found',
      'The contract has no yard profile to adopt.',
    );
  }
  await requireHorseCapacity(transaction, user);
  await horseTable.updateRow(transaction, yardHorseId, { ownerId: user.id });
};

const replaceYardProfile = async (request, yardHorseId, horseId) => {
  await requireHorsePermission(request, horseId, 'share');
  if (yardHorseId && yardHorseId !== horseId) {
    await moveHealthRecords(request.transaction, yardHorseId, horseId);
    await horseTable.deleteRow(request.transaction, yardHorseId);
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
  const yardHorseId = hasYardProfile(contract) ? contract.horseId : null;
  if (values.horseId) {
    await replaceYardProfile(request, yardHorseId, horseId);
  } else {
    await adoptYardProfile(request, yardHorseId);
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
