import { z } from 'zod';
import {
  defineDateField,
  defineEnumField,
  defineIdField,
  defineIdListField,
  defineOptionalField,
  defineTextField,
} from '../fields.js';
import { defineRecordType } from '../recordType.js';
import { definePositiveMoneyField, defineQuantityField } from './fields.js';

/** The names are for documents, which the server writes in English. */
export const EXTRA_KIND_NAMES = {
  farrier: 'Farrier',
  clipping: 'Clipping',
  transport: 'Transport',
  vet: 'Vet',
  feed: 'Extra feed',
  schooling: 'Schooling',
  other: 'Extra',
};
export const EXTRA_KINDS = Object.keys(EXTRA_KIND_NAMES);

/** The server adds `horseName` and `invoiceId`, which is null until it is billed. */
export const extraType = defineRecordType({
  name: 'livery-extras',
  schema: z.object({
    stableId: defineIdField(),
    contractId: defineIdField(),
    kind: defineEnumField(EXTRA_KINDS),
    description: defineOptionalField(defineTextField(100)),
    quantity: defineQuantityField().default(1),
    unitCents: definePositiveMoneyField(),
    date: defineDateField(),
  }),
  indexes: {
    unbilled: extra => (extra.invoiceId ? null : [extra.stableId, extra.date]),
  },
});

/** The form that logs the same extra for several horses. */
export const extraBatchSchema = extraType.schema
  .omit({ contractId: true })
  .extend({
    contractIds: defineIdListField(500).refine(
      ids => ids.length > 0,
      'required',
    ),
  });
