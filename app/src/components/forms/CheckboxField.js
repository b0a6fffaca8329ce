import { CheckRow } from '../controls/CheckRow.js';
import { Card } from '../layout/Card.js';
import { FieldFrame } from './FieldFrame.js';
import { useFormField } from './useFormField.js';

export const CheckboxField = ({ name, label, hint, style, ...rowProps }) => {
  const { value, onChange } = useFormField(name);
  return (
    <FieldFrame name={name} style={style}>
      <Card isPadded={false}>
        <CheckRow
          title={label}
          subtitle={hint}
          isChecked={Boolean(value)}
          onChange={onChange}
          {...rowProps}
        />
      </Card>
    </FieldFrame>
  );
};
