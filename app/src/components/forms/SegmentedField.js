import { SegmentedControl } from '../controls/SegmentedControl.js';
import { FieldFrame } from './FieldFrame.js';
import { useFormField } from './useFormField.js';

export const SegmentedField = ({ name, label, options, ...frameProps }) => {
  const { value, onChange } = useFormField(name);
  return (
    <FieldFrame name={name} label={label} {...frameProps}>
      <SegmentedControl
        label={label}
        options={options}
        value={value}
        onChange={onChange}
      />
    </FieldFrame>
  );
};
