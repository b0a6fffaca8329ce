import { CheckRow } from '../controls/CheckRow.js';
import { Card } from '../layout/Card.js';
import { FieldFrame } from './FieldFrame.js';
import { useFormField } from './useFormField.js';

export const CheckboxField = ({ name, label, ...rowProps }) => {
  const { value, onChange } = useFormField(name);
  return (
    <FieldFrame name={name}>
      <Card isPadded={false}>
        <CheckRow
          title={label}

          isChecked={Boolean(value)}
          onChange={onChange}
          {...rowProps}
        />
      </Card>
    </FieldFrame>
  );
};
