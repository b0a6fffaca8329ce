import { z } from 'zod';
import { defineDateField, defineEnumField } from '../fields.js';

export const EXPORT_KINDS = ['invoices', 'payments', 'expenses'];

export const exportSchema = z
  .object({
    kind: defineEnumField(EXPORT_KINDS),
    firstDate: defineDateField(),
    lastDate: defineDateField(),
  })
  .refine(({ firstDate, lastDate }) => firstDate <= lastDate, {
    path: ['lastDate'],
    message: 'period_ends_before_start',
  });

export const getExportFilename = ({ kind, firstDate, lastDate }) =>
  `${kind}-${firstDate}-to-${lastDate}.csv`;
