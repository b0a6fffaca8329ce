import { z } from 'zod';
import {
  dateField,
  enumField,
  idField,
  idListField,
  optionalField,
  textField,
} from '../fields.js';
import { defineRecordType } from '../recordType.js';
import { positiveMoneyField, quantityField } from './fields.js';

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
    stableId: idField(),
    contractId: idField(),
    kind: enumField(EXTRA_KINDS),
    description: optionalField(textField(100)),
    quantity: quantityField().default(1),
    unitCents: positiveMoneyField(),
    date: dateField(),
  }),
  indexes: {
    unbilled: extra => (extra.invoiceId ? null : [extra.stableId, extra.date]),
  },
});

/** The form that logs the same extra for several horses. */
export const extraBatchSchema = extraType.schema
  .omit({ contractId: true })
  .extend({
    contractIds: idListField(500).refine(ids => ids.length > 0, 'required'),
  });
