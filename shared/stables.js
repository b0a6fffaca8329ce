import { z } from 'zod';
import {
  emailField,
  idField,
  integerField,
  optionalField,
  textField,
} from './fields.js';
import { defineRecordType } from './recordType.js';

export const DEFAULT_PAYMENT_TERM_DAYS = 7;

/** Digits that may be typed with spaces or hyphens between them. */
const digitsField = (pattern, errorCode) =>
  textField(40)
    .overwrite(text => text.replace(/[\s-]/g, ''))
    .regex(pattern, errorCode);

/** A South African VAT number has ten digits and starts with 4. */
export const vatNumberField = () =>
  digitsField(/^4\d{9}$/, 'invalid_vat_number');

export const phoneField = () =>
  textField(30).regex(/^\+?[\d\s().-]{7,}$/, 'invalid_phone');

/** The index key that sorts names regardless of case and accents. */
export const getNameKey = name => name.normalize('NFD').toLowerCase();

/** Every yard member receives it; the VAT and bank fields are null unless `isManager`. */
export const stableType = defineRecordType({
  name: 'stables',
  schema: z.object({
    name: textField(60),
    address: textField(300),
    phone: optionalField(phoneField()),
    email: optionalField(emailField()),
    vatNumber: optionalField(vatNumberField()),
    bankName: optionalField(textField(60)),
    bankAccountName: optionalField(textField(80)),
    bankAccountNumber: optionalField(
      digitsField(/^\d{6,16}$/, 'invalid_account_number'),
    ),
    bankBranchCode: optionalField(
      digitsField(/^\d{6}$/, 'invalid_branch_code'),
    ),
    paymentTermDays: integerField({ min: 0, max: 90 }).default(
      DEFAULT_PAYMENT_TERM_DAYS,
    ),
  }),
  indexes: { byName: stable => [getNameKey(stable.name)] },
});

export const stableStaffType = defineRecordType({
  name: 'stable-staff',
  schema: z.object({ stableId: idField(), userId: idField() }),
  indexes: { byStable: staff => [staff.stableId] },
});
