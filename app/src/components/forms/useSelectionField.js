import { useFormField } from './useFormField.js';

/** Binds a field that holds one option value, or an array of them when `isMultiple`. */
export const useSelectionField = ({ name, isMultiple, isOptional }) => {
  const { value, onChange, isInvalid } = useFormField(name);
  const selectedValues = isMultiple ? (value ?? []) : [value];

  const toggleValue = optionValue => {
    const isSelected = selectedValues.includes(optionValue);
    if (!isMultiple) {
      onChange(isSelected && isOptional ? null : optionValue);
    } else if (isSelected) {
      onChange(selectedValues.filter(selected => selected !== optionValue));
    } else {
      onChange([...selectedValues, optionValue]);
    }
  };

  return { selectedValues, toggleValue, onChange, isInvalid };
};
