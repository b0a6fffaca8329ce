import { ApiError } from '../errors.js';
import { findLiveryClient, findLiveryContract } from '../queries/livery.js';
import { findStableOfMember } from '../queries/stables.js';
import { createForbiddenError, requireFeature } from './users.js';

// Each check takes `{context, user, transaction?}` and returns the unmasked stables row.

export const requireYardMember = async (
  { context, user, transaction = context.database },
  stableId,
) => {
  const stable = await findStableOfMember(transaction, {
    stableId,
    userId: user.id,
    now: context.now(),
  });
  if (!stable) {
    throw new ApiError(
      404,
      'stable_not_found',
      'The stable does not exist or is not visible.',
    );
  }
  return stable;
};

/** Checks the role alone: for reads and deletes, which outlast a downgrade. */
export const requireManagerRole = async (request, stableId) => {
  const stable = await requireYardMember(request, stableId);
  if (!stable.isManager) {
    throw createForbiddenError('The user is not a manager of the stable.');
  }
  return stable;
};

/** Checks the role and the tier: for creates and updates. */
export const requireStableManager = async (request, stableId) => {
  const stable = await requireManagerRole(request, stableId);
  requireFeature(request.user, 'stable');
  return stable;
};

/** Returns the livery_clients row, or throws unless it belongs to `stableId`. */
export const requireStableClient = async (
  { context, transaction = context.database },
  stableId,
  clientId,
) => {
  const client = await findLiveryClient(transaction, clientId);
  if (client?.stableId !== stableId) {
    throw new ApiError(
      404,
      'client_not_found',
      'The client does not exist in this stable.',
    );
  }
  return client;
};

/** Throws unless the contract belongs to `stableId`. */
export const requireStableContract = async (
  { transaction },
  stableId,
  contractId,
) => {
  const contract = await findLiveryContract(transaction, contractId);
  if (contract?.stableId !== stableId) {
    throw new ApiError(
      404,
      'contract_not_found',
      'The contract does not exist in this stable.',
    );
  }
};
