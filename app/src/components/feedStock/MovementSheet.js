import { expenseType } from '@hoofspoor/shared/books/expenses.js';
import { movementFormSchema } from '@hoofspoor/shared/feedStock.js';
import { useTranslation } from 'react-i18next';
import { useAddMovement } from '../../hooks/stable/useFeedStock.js';
import { useRecordActions } from '../../hooks/data/useRecordActions.js';
import { useSastToday } from '../../hooks/useToday.js';
import {
  DateField,
  EditorSheet,
  MoneyField,
  NumberField,
  useSchemaForm,
} from '../index.js';

/** `kind` is 'delivery' or 'stocktake'. */
export const MovementSheet = ({ item, kind, onClose }) => {
  const { t } = useTranslation('feedStock');
  const today = useSastToday();
  const addMovement = useAddMovement();
  const { createRecord: createExpense } = useRecordActions(expenseType);

  const addFeedExpense = ({ amountCents, date }) =>
    createExpense(
      expenseType.schema.parse({
        stableId: item.stableId,
        category: 'feed',
        description: item.name,
        amountCents,
        date,
      }),
    );

  const form = useSchemaForm({
    schema: movementFormSchema,
    defaultValues: { date: today },
    async onSubmit(values) {
      await addMovement(item, { ...values, kind });
      if (values.amountCents) {
        await addFeedExpense(values);
      }
      onClose();
    },
  });

  return (
    <EditorSheet
      title={t(`${kind}.title`)}
      subtitle={item.name}
      form={form}
      onClose={onClose}
    >
      <NumberField
        name="packCount"
        label={t(`${kind}.quantity`)}
        hint={t(`${kind}.hint`)}
        unit={t(`packUnits.${item.packKind}`)}
      />
      <DateField name="date" label={t('labels.date')} maximumDate={today} />
      {kind === 'delivery' ? (
        <MoneyField
          name="amountCents"
          label={t('expenses:fields.amount')}
          hint={t('delivery.amountHint')}
          isOptional
        />
      ) : null}
    </EditorSheet>
  );
};
