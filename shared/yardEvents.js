import { z } from 'zod';
import {
  booleanField,
  dateField,
  idField,
  notesField,
  optionalField,
  textField,
  timeField,
} from './fields.js';
import { defineRecordType } from './recordType.js';

export const yardEventType = defineRecordType({
  name: 'yard-events',
  schema: z.object({
    stableId: idField(),
    title: textField(80),
    date: dateField(),
    time: optionalField(timeField()),
    notes: notesField(),
    isVisibleToYard: booleanField(),
  }),
  indexes: { byStable: event => [event.stableId, event.date, event.time] },
});
