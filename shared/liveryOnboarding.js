// The forms of the onboarding steps and of ending a contract, derived from the record schemas.
import { mode } from 'd3-array';
import { z } from 'zod';
import { defineDateField, defineEnumField, defineIdField } from './fields.js';
import { horseType } from './horses.js';
import {
  END_BEFORE_START_ISSUE,
  isDateRangeOrdered,
  liveryClientType,
  VACCINATION_CHECKS,
} from './livery.js';

/** Either the values of a new record, or the id of an existing one. */
const defineNewOrExistingSchema = recordType =>
  z.discriminatedUnion('source', [
    recordType.schema.extend({ source: z.literal('new') }),
    z.object({ source: z.literal('existing'), existingId: defineIdField() }),
  ]);

export const clientStepSchema = defineNewOrExistingSchema(liveryClientType);

export const horseStepSchema = defineNewOrExistingSchema(horseType);

export const vaccinationStepSchema = z.object({
  vaccinationCheck: defineEnumField(VACCINATION_CHECKS),
});

export const endContractSchema = z
  .object({ startDate: defineDateField(), endDate: defineDateField() })
  .refine(isDateRangeOrdered, END_BEFORE_START_ISSUE);

/** The most common fee among the active `contracts` of `type`, or null. */
export const findUsualFeeCents = (contracts, type) =>
  mode(
    contracts.filter(
      contract => contract.status === 'active' && contract.type === type,
    ),
    contract => contract.monthlyFeeCents,
  ) ?? null;
