import { Chip } from '../controls/Chip.js';
import { Row } from '../layout/Row.js';
import { FieldFrame } from './FieldFrame.js';
import { useSelectionField } from './useSelectionField.js';

export const ChipsField = ({
  name,
  label,
  options,
  isMultiple = false,
  isOptional,
  ...frameProps
}) => {
  const { selectedValues, toggleValue } = useSelectionField({
    name,
    isMultiple,
    isOptional,
  });
  return (
    <FieldFrame
      name={name}
      label={label}
      isOptional={isOptional}
      {...frameProps}
    >
      <Row
        role={isMultiple ? 'group' : 'radiogroup'}
        aria-label={label}
        isWrapping
      >
        {options.map(option => (
          <Chip
            key={String(option.value)}
            role={isMultiple ? 'checkbox' : 'radio'}
            label={option.label}
            icon={option.icon}
            color={option.color}
            isSelected={selectedValues.includes(option.value)}
            onPress={() => toggleValue(option.value)}
          />
        ))}
      </Row>
    </FieldFrame>
  );
};
