import { AppText } from '../layout/AppText.js';
import { NumberField } from './NumberField.js';

// A number is a stored amount in cents; a string is what the user typed.
const formatAmount = value =>
  typeof value === 'number'
    ? (value / 100).toFixed(value % 100 === 0 ? 0 : 2)
    : value;

export const MoneyField = fieldProps => (
  <NumberField
    formatValue={formatAmount}
    leading={
      <AppText variant="input" tone="secondary">
        R
      </AppText>
    }
    {...fieldProps}
  />
);
