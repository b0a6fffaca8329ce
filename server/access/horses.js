import {
  canOwnAnotherHorse,
  hasHorsePermission,
  hasRolePermission,
} from '@hoofspoor/shared/horses.js';
import { ApiError } from '../errors.js';
import { horseTable, lockAndCountOwnedHorses } from '../queries/horses.js';
import { createForbiddenError, createTierError } from './users.js';

/**
 * Returns the horse as `user` sees it (with `role`, `ownerTier`, `isReadOnly`),
 * or throws. `permission` is one of those in shared/horses.js.
 */
export const requireHorsePermission = async (
  { context, user, transaction = context.database },
  horseId,
  permission,
) => {
  const [horse] = await context.records.loadRecords(
    transaction,
    user.id,
    horseTable,
    [horseId],
  );
  if (!horse) {
    throw new ApiError(
      404,
      'horse_not_found',
      'The horse does not exist or is not visible.',
    );
  }
  if (!hasRolePermission(horse.role, permission)) {
    throw createForbiddenError(
      `Role "${horse.role}" lacks permission "${permission}".`,
    );
  }
  if (!hasHorsePermission(horse, permission)) {
    throw createTierError('unlimitedHorses', 'horse_read_only');
  }
  return horse;
};

/** Checks the `horseId` that a create or update assigns. An unchanged one outlasts the user's access. */
export const requireAssignableHorse = async (request, permission) => {
  const { record, values } = request;
  if (values.horseId && values.horseId !== record?.horseId) {
    await requireHorsePermission(request, values.horseId, permission);
  }
};

export const requireHorseCapacity = async (transaction, owner) => {
  if (
    !canOwnAnotherHorse(
      owner.tier,
      await lockAndCountOwnedHorses(transaction, owner.id),
    )
  ) {
    throw createTierError('unlimitedHorses', 'horse_limit_reached');
  }
};
