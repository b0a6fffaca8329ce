import {
  canDeleteHealthRecord,
  isHealthUnlocked,
} from '@hoofspoor/shared/health/records.js';
import { requireHorsePermission } from './horses.js';
import { createForbiddenError, createTierError } from './users.js';

/** Requires `permission` on the horse, and the Basic tier of the user or its owner. */
export const requireHealthAccess = async (request, horseId, permission) => {
  const horse = await requireHorsePermission(request, horseId, permission);
  if (!isHealthUnlocked(request.user, horse)) {
    throw createTierError('health');
  }
};

/** Requires the record's author, or a role with the editAnyCare permission. */
export const requireHealthRecordEditor = async (request, record) => {
  const horse = await requireHorsePermission(request, record.horseId, 'view');
  if (!canDeleteHealthRecord(request.user, horse, record)) {
    throw createForbiddenError(
      `Role "${horse.role}" may change only its own health records.`,
    );
  }
};
