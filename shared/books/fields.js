import { defineDecimalField, defineMoneyField } from '../fields.js';

export const defineQuantityField = () =>
  defineDecimalField({ min: 0.01, max: 9999 }).refine(
    quantity => Number(quantity.toFixed(2)) === quantity,
    'too_many_decimals:2',
  );

export const definePositiveMoneyField = () =>
  defineMoneyField().refine(cents => cents > 0, 'zero_amount');
