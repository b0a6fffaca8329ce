import { SwitchRow } from '../controls/SwitchRow.js';
import { Card } from '../layout/Card.js';
import { FieldFrame } from './FieldFrame.js';
import { useFormField } from './useFormField.js';

export const SwitchField = ({ name, label, hint, ...rowProps }) => {
  const { value, onChange } = useFormField(name);
  return (
    <FieldFrame name={name}>
      <Card isPadded={false}>
        <SwitchRow
          title={label}
          subtitle={hint}
          value={value}
          onChange={onChange}
          {...rowProps}
        />
      </Card>
    </FieldFrame>
  );
};
