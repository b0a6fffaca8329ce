import { DateTimeInput } from '../controls/DateTimeInput.js';
import { FieldFrame } from './FieldFrame.js';
import { useFormField } from './useFormField.js';

export const DateField = ({ name, label, hint, isOptional, ...inputProps }) => {
  const { value, onChange, isInvalid } = useFormField(name);
  return (
    <FieldFrame name={name} label={label} hint={hint} isOptional={isOptional}>
      <DateTimeInput
        label={label}
        value={value}
        onChange={onChange}
        isInvalid={isInvalid}
        isClearable={isOptional}
        {...inputProps}
      />
    </FieldFrame>
  );
};
