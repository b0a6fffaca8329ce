import { z } from 'zod';
import {
  defineBooleanField,
  defineDateField,
  defineIdField,
  defineNotesField,
  defineOptionalField,
  defineTextField,
  defineTimeField,
} from './fields.js';
import { defineRecordType } from './recordType.js';

export const yardEventType = defineRecordType({
  name: 'yard-events',
  schema: z.object({
    stableId: defineIdField(),
    title: defineTextField(80),
    date: defineDateField(),
    time: defineOptionalField(defineTimeField()),
    notes: defineNotesField(),
    isVisibleToYard: defineBooleanField(),
  }),
  indexes: { byStable: event => [event.stableId, event.date, event.time] },
});
