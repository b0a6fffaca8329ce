/** Ascending order: each tier includes the features of those before it. */
export const TIERS = ['free', 'basic', 'premium', 'professional'];

export const FREE_HORSE_LIMIT = 2;

/** The lowest tier for each gated feature. Unlisted features are free. */
export const FEATURE_TIERS = {
  unlimitedHorses: 'basic',
  rideAnalysis: 'basic',
  trails: 'basic',
  exercises: 'basic',
  health: 'basic',
  outings: 'basic',
  basicChallenges: 'basic',
  achievements: 'basic',
  lessonBooking: 'basic',
  stable: 'premium',
  coaching: 'professional',
  shows: 'professional',
};

export const isTierAtLeast = (tier, requiredTier) =>
  TIERS.indexOf(tier) >= TIERS.indexOf(requiredTier);

export const hasFeature = (tier, feature) => {
  if (!(feature in FEATURE_TIERS)) {
    throw new Error(`feature "${feature}" is not in FEATURE_TIERS`);
  }
  return isTierAtLeast(tier, FEATURE_TIERS[feature]);
};
