import { DateField } from './DateField.js';

export const TimeField = fieldProps => (
  <DateField mode="time" {...fieldProps} />
);
