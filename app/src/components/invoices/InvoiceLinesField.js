import { sumLines } from '@hoofspoor/shared/books/amounts.js';
import {
  lineAmountSchema,
  MAX_INVOICE_LINES,
} from '@hoofspoor/shared/books/invoices.js';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useFieldArray, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  Card,
  FieldRow,
  IconButton,
  MoneyField,
  NumberField,
  PillButton,
  Row,
  Stack,
  TextField,
} from '../index.js';
import { InvoiceTotalRows } from './InvoiceTotalRows.js';

export const BLANK_LINE = { description: '', quantity: 1, unitCents: '' };

const LineFields = ({ index, onRemove }) => {
  const { t } = useTranslation('invoices');
  const number = index + 1;
  return (
    <Stack role="group" aria-label={t('form.line', { number })}>
      <Row justify="space-between">
        <AppText variant="cardTitle" isHeading>
          {t('form.line', { number })}
        </AppText>
        {onRemove ? (
          <IconButton
            icon={X}
            size="small"
            label={t('form.removeLine', { number })}
            onPress={onRemove}
          />
        ) : null}
      </Row>
      <TextField
        name={`lines.${index}.description`}
        label={t('form.description')}
      />
      <FieldRow>
        <NumberField
          name={`lines.${index}.quantity`}
          label={t('form.quantity')}
        />
        <MoneyField
          name={`lines.${index}.unitCents`}
          label={t('form.unitPrice')}
          isSigned
        />
      </FieldRow>
    </Stack>
  );
};

/** Adds up the lines whose quantity and price are valid so far. */
const RunningTotalCard = ({ vatPercent }) => {
  const { t } = useTranslation('invoices');
  const validLines = useWatch({ name: 'lines' }).flatMap(
    line => lineAmountSchema.safeParse(line).data ?? [],
  );
  return (
    <Card testID="running-total">
      <InvoiceTotalRows
        totalCents={sumLines(validLines)}
        vatPercent={vatPercent}
      />
      <AppText variant="detail" tone="secondary">
        {t('form.discountHint')}
      </AppText>
    </Card>
  );
};

export const InvoiceLinesField = ({ vatPercent }) => {
  const { t } = useTranslation('invoices');
  const { fields, append, remove } = useFieldArray({ name: 'lines' });
  return (
    <>
      {fields.map((field, index) => (
        <LineFields
          key={field.id}
          index={index}
          onRemove={fields.length > 1 ? () => remove(index) : undefined}
        />
      ))}
      <PillButton
        variant="secondary"
        size="small"
        icon={Plus}
        label={t('form.addLine')}
        isDisabled={fields.length >= MAX_INVOICE_LINES}
        onPress={() => append(BLANK_LINE)}
      />
      <RunningTotalCard vatPercent={vatPercent} />
    </>
  );
};
