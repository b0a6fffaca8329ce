import { z } from 'zod';
import {
  defineEmailField,
  defineIdField,
  defineIntegerField,
  defineOptionalField,
  defineTextField,
} from './fields.js';
import { defineRecordType, getNameKey } from './recordType.js';

export const DEFAULT_PAYMENT_TERM_DAYS = 7;

/** Digits that may be typed with spaces or hyphens between them. */
const defineDigitsField = (pattern, errorCode) =>
  defineTextField(40)
    .overwrite(text => text.replace(/[\s-]/g, ''))
    .regex(pattern, errorCode);

/** A South African VAT number has ten digits and starts with 4. */
export const defineVatNumberField = () =>
  defineDigitsField(/^4\d{9}$/, 'invalid_vat_number');

export const definePhoneField = () =>
  defineTextField(30).regex(/^\+?[\d\s().-]{7,}$/, 'invalid_phone');

/** Every yard member receives it; the VAT and bank fields are null unless `isManager`. */
export const stableType = defineRecordType({
  name: 'stables',
  schema: z.object({
    name: defineTextField(60),
    address: defineTextField(300),
    phone: defineOptionalField(definePhoneField()),
    email: defineOptionalField(defineEmailField()),
    vatNumber: defineOptionalField(defineVatNumberField()),
    bankName: defineOptionalField(defineTextField(60)),
    bankAccountName: defineOptionalField(defineTextField(80)),
    bankAccountNumber: defineOptionalField(
      defineDigitsField(/^\d{6,16}$/, 'invalid_account_number'),
    ),
    bankBranchCode: defineOptionalField(
      defineDigitsField(/^\d{6}$/, 'invalid_branch_code'),
    ),
    paymentTermDays: defineIntegerField({ min: 0, max: 90 }).default(
      DEFAULT_PAYMENT_TERM_DAYS,
    ),
  }),
  indexes: { byName: stable => [getNameKey(stable.name)] },
});

export const stableStaffType = defineRecordType({
  name: 'stable-staff',
  schema: z.object({ stableId: defineIdField(), userId: defineIdField() }),
  indexes: { byStable: staff => [staff.stableId] },
});
