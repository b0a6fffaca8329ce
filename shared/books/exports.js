import { z } from 'zod';
import { dateField, enumField } from '../fields.js';

export const EXPORT_KINDS = ['invoices', 'payments', 'expenses'];

export const exportSchema = z
  .object({
    kind: enumField(EXPORT_KINDS),
    firstDate: dateField(),
    lastDate: dateField(),
  })
  .refine(({ firstDate, lastDate }) => firstDate <= lastDate, {
    path: ['lastDate'],
    message: 'period_ends_before_start',
  });

export const getExportFilename = ({ kind, firstDate, lastDate }) =>
  `${kind}-${firstDate}-to-${lastDate}.csv`;
