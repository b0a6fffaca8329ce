import { z } from 'zod';
import { definePositiveMoneyField } from './books/fields.js';
import {
  defineDateField,
  defineDecimalField,
  defineEnumField,
  defineIdField,
  defineMoneyField,
  defineOptionalField,
  defineTextField,
} from './fields.js';
import { defineRecordType, getNameKey } from './recordType.js';

export const PACK_KINDS = ['bag', 'bale', 'tub'];
export const MEALS = ['morning', 'midday', 'evening', 'night'];

const KILOGRAM_PATTERN = /kg$/i;
const MAX_PACK_KG = 1000;
const MAX_PACK_COUNT = 100000;

const definePackCountField = () =>
  defineDecimalField({ min: 0, max: MAX_PACK_COUNT });

/** The server adds `stockKg`, which includes the usage of each day before `stockDate`. */
export const feedItemType = defineRecordType({
  name: 'feed-items',
  schema: z.object({
    stableId: defineIdField(),
    name: defineTextField(60),
    packKind: defineEnumField(PACK_KINDS),
    packKg: defineDecimalField({
      min: 0.1,
      max: MAX_PACK_KG,
      unitPattern: KILOGRAM_PATTERN,
    }),
    packPriceCents: defineOptionalField(defineMoneyField()),
    reorderPackCount: definePackCountField(),
  }),
  indexes: { byStable: item => [item.stableId, getNameKey(item.name)] },
});

export const feedItemFormSchema = feedItemType.schema.extend({
  openingPackCount: defineOptionalField(definePackCountField()),
});

export const feedMovementType = defineRecordType({
  name: 'feed-movements',
  schema: z.object({
    stableId: defineIdField(),
    feedItemId: defineIdField(),
    kind: defineEnumField(['delivery', 'stocktake']),
    date: defineDateField(),
    quantityKg: defineDecimalField({
      min: 0,
      max: MAX_PACK_KG * MAX_PACK_COUNT,
    }),
  }),
  indexes: {
    byItem: movement => [
      movement.feedItemId,
      movement.date,
      movement.createdAt,
    ],
    pending: movement =>
      movement.isPending ? [movement.stableId, movement.createdAt] : null,
  },
});

/** Movements are typed in packs and stored in kilograms. */
/** A delivery's `amountCents` is saved as an expense. */
export const movementFormSchema = z.object({
  packCount: definePackCountField(),
  amountCents: defineOptionalField(definePositiveMoneyField()),
  date: defineDateField(),
});

/**
 * A plan names either a livery contract or one of the yard's own horses. The server
 * adds `horseName`, `feedName`, and the contract's `contractStatus`, `startDate` and `endDate`.
 */
export const feedPlanType = defineRecordType({
  name: 'feed-plans',
  schema: z
    .object({
      stableId: defineIdField(),
      feedItemId: defineIdField(),
      contractId: defineOptionalField(defineIdField()),
      horseId: defineOptionalField(defineIdField()),
      amountPerFeedKg: defineDecimalField({
        min: 0.001,
        max: 50,
        unitPattern: KILOGRAM_PATTERN,
      }),
      meals: z
        .array(defineEnumField(MEALS), 'meal_required')
        .min(1, 'meal_required')
        .transform(meals => MEALS.filter(meal => meals.includes(meal))),
    })
    .refine(plan => Boolean(plan.contractId) !== Boolean(plan.horseId), {
      path: ['horseId'],
      message: 'invalid_choice',
    }),
  indexes: {
    current: plan =>
      plan.contractStatus === 'ended'
        ? null
        : [
            plan.stableId,
            getNameKey(plan.horseName),
            getNameKey(plan.feedName),
          ],
    byRecipient: plan => [getRecipientId(plan), getNameKey(plan.feedName)],
  },
});

/** Identifies the horse that a plan feeds. */
export const getRecipientId = ({ contractId, horseId }) =>
  contractId ?? horseId;

/** A recipient holds the fields that all of one horse's plans share. */
export const toContractRecipient = contract => ({
  stableId: contract.stableId,
  contractId: contract.id,
  horseName: contract.horseName,
  contractStatus: contract.status,
  startDate: contract.startDate,
  endDate: contract.endDate,
});

/** Lists the livery horses, then the other `horses` and those that only `plans` name. */
export const listRecipients = ({ stableId, contracts, horses, plans }) => {
  const liveryHorseIds = new Set(contracts.map(contract => contract.horseId));
  const otherNamesById = new Map([
    ...horses
      .filter(horse => !liveryHorseIds.has(horse.id))
      .map(horse => [horse.id, horse.name]),
    ...plans
      .filter(plan => plan.horseId)
      .map(plan => [plan.horseId, plan.horseName]),
  ]);
  return [
    ...contracts.map(toContractRecipient),
    ...[...otherNamesById].map(([horseId, horseName]) => ({
      stableId,
      horseId,
      horseName,
    })),
  ];
};
