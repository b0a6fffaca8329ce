import { FEATURE_TIERS, hasFeature } from '@hoofspoor/shared/tiers.js';
import { ApiError } from '../errors.js';

export const createForbiddenError = message =>
  new ApiError(403, 'forbidden', message);

export const createTierError = (feature, code = 'tier_required') =>
  new ApiError(
    403,
    code,
    `Feature "${feature}" requires tier "${FEATURE_TIERS[feature]}".`,
    { requiredTier: FEATURE_TIERS[feature] },
  );

export const requireFeature = (user, feature) => {
  if (!hasFeature(user.tier, feature)) {
    throw createTierError(feature);
  }
};

export const requireSameUser = (user, userId) => {
  if (user.id !== userId) {
    throw createForbiddenError('The record belongs to another user.');
  }
};
