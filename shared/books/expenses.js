import { z } from 'zod';
import {
  defineDateField,
  defineEnumField,
  defineIdField,
  defineOptionalField,
  definePhotoKeysField,
  defineTextField,
} from '../fields.js';
import { defineRecordType } from '../recordType.js';
import { definePositiveMoneyField } from './fields.js';

export const MAX_RECEIPT_PHOTOS = 4;

/** The names are for documents, which the server writes in English. */
export const EXPENSE_CATEGORY_NAMES = {
  feed: 'Feed',
  bedding: 'Bedding',
  wages: 'Wages',
  farrier: 'Farrier',
  vet: 'Vet',
  maintenance: 'Maintenance',
  utilities: 'Utilities',
  rent: 'Rent',
  transport: 'Transport',
  insurance: 'Insurance',
  other: 'Other',
};
export const EXPENSE_CATEGORIES = Object.keys(EXPENSE_CATEGORY_NAMES);

/**
 * `contractId` names a livery horse and `horseId` one of the yard's own; with
 * neither, the expense is shared. The server adds `horseName`.
 */
export const expenseType = defineRecordType({
  name: 'expenses',
  schema: z.object({
    stableId: defineIdField(),
    category: defineEnumField(EXPENSE_CATEGORIES),
    amountCents: definePositiveMoneyField(),
    date: defineDateField(),
    description: defineOptionalField(defineTextField(200)),
    contractId: defineOptionalField(defineIdField()),
    horseId: defineOptionalField(defineIdField()),
    photoKeys: definePhotoKeysField(MAX_RECEIPT_PHOTOS),
  }),
  indexes: { byDate: expense => [expense.stableId, expense.date] },
});

/** The id of the contract or horse that `expense` belongs to, or null if it is shared. */
export const getSubjectId = expense =>
  expense.contractId ?? expense.horseId ?? null;

/** The form offers contracts and the yard's own horses in one list. */
export const expenseFormSchema = expenseType.schema
  .omit({ contractId: true, horseId: true })
  .extend({ subjectId: defineOptionalField(defineIdField()) });
