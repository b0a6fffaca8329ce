import { z } from 'zod';
import { defineIdListField } from './fields.js';
import { FREE_HORSE_LIMIT } from './tiers.js';

export const BILLING_PERIODS = ['monthly', 'annual'];

export const purchaseSchema = z.object({
  receipt: z.string('required').min(1, 'required'),
});

export const activeHorsesSchema = z.object({
  horseIds: defineIdListField(FREE_HORSE_LIMIT).refine(
    ids => ids.length === FREE_HORSE_LIMIT,
    `active_horse_count:${FREE_HORSE_LIMIT}`,
  ),
});

export const findPlan = (plans, tier, period) =>
  plans.find(plan => plan.tier === tier && plan.period === period);

/** Twelve monthly payments minus the annual price; 0 if either is not on sale. */
export const computeAnnualSavingCents = (plans, tier) => {
  const monthlyPlan = findPlan(plans, tier, 'monthly');
  const annualPlan = findPlan(plans, tier, 'annual');
  return monthlyPlan && annualPlan
    ? Math.max(0, 12 * monthlyPlan.priceCents - annualPlan.priceCents)
    : 0;
};
