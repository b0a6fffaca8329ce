import { decimalField, moneyField } from '../fields.js';

export const quantityField = () =>
  decimalField({ min: 0.01, max: 9999 }).refine(
    quantity => Number(quantity.toFixed(2)) === quantity,
    'too_many_decimals:2',
  );

export const positiveMoneyField = () =>
  moneyField().refine(cents => cents > 0, 'zero_amount');
