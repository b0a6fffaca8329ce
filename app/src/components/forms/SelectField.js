import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PickerButton } from '../controls/PickerButton.js';
import { FieldFrame } from './FieldFrame.js';
import { SelectSheet } from './SelectSheet.js';
import { useSelectionField } from './useSelectionField.js';

const MAX_LISTED_LABEL_COUNT = 3;

export const SelectField = ({
  name,
  label,
  options,
  placeholder,
  emptyMessage,
  isMultiple = false,
  isOptional,
  ...frameProps
}) => {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const { selectedValues, toggleValue, onChange, isInvalid } =
    useSelectionField({ name, isMultiple });
  const labels = options
    .filter(option => selectedValues.includes(option.value))
    .map(option => option.label);
  const valueText =
    labels.length > MAX_LISTED_LABEL_COUNT
      ? t('form.selectedCount', { value: labels.length })
      : labels.join(', ');

  const selectValue = value => {
    toggleValue(value);
    if (!isMultiple) {
      setIsOpen(false);
    }
  };

  return (
    <FieldFrame
      name={name}
      label={label}
      isOptional={isOptional}
      {...frameProps}
    >
      <PickerButton
        label={label}
        valueText={valueText}
        placeholder={placeholder ?? t('form.choose')}
        icon={ChevronDown}
        isInvalid={isInvalid}
        onPress={() => setIsOpen(true)}
        onClear={
          isOptional ? () => onChange(isMultiple ? [] : null) : undefined
        }
      />
      {isOpen && (
        <SelectSheet
          title={label}
          options={options}
          selectedValues={selectedValues}
          isMultiple={isMultiple}
          emptyMessage={emptyMessage}
          onToggle={selectValue}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </FieldFrame>
  );
};
