import { z } from 'zod';
import {
  defineBooleanField,
  defineEnumField,
  defineIdField,
  defineOptionalField,
  defineTextField,
} from './fields.js';
import {
  listTemplateItems,
  PACKING_CATEGORIES,
  TEMPLATE_KEYS,
} from './packingTemplates.js';
import { defineRecordType } from './recordType.js';

export const packingItemType = defineRecordType({
  name: 'packing-items',
  schema: z
    .object({
      outingId: defineIdField(),
      category: defineEnumField(PACKING_CATEGORIES),
      templateKey: defineOptionalField(defineEnumField(TEMPLATE_KEYS)),
      label: defineOptionalField(defineTextField(80)),
      isChecked: defineBooleanField(),
    })
    .refine(item => item.label || item.templateKey, {
      path: ['label'],
      error: 'required',
    })
    .refine(item => !(item.label && item.templateKey), {
      path: ['templateKey'],
      error: 'invalid_choice',
    }),
  indexes: { byOuting: item => [item.outingId, item.createdAt] },
});

/**
 * Returns the outing's template items, then its custom items. A template item
 * that is not among `storedItems` is unchecked and has no `id`.
 */
export const buildPackingList = (outing, storedItems) => {
  const templateItems = listTemplateItems(outing.type).map(
    templateItem =>
      storedItems.find(
        item => item.templateKey === templateItem.templateKey,
      ) ?? {
        ...templateItem,
        outingId: outing.id,
        isChecked: false,
      },
  );
  return [...templateItems, ...storedItems.filter(item => !item.templateKey)];
};
