import {
  EXPENSE_CATEGORIES,
  expenseType,
  MAX_RECEIPT_PHOTOS,
} from '@hoofspoor/shared/books/expenses.js';
import { useTranslation } from 'react-i18next';
import {
  ChipsField,
  DateField,
  FormScreen,
  MoneyField,
  SelectField,
  showToast,
  TextField,
} from '../../components/index.js';
import { PhotoField } from '../../components/photos/PhotoField.js';
import { RecordLoader } from '../../components/records/RecordLoader.js';
import { useExpenseForm } from '../../hooks/books/useExpenseForm.js';
import { useSastToday } from '../../hooks/useToday.js';
import { formatMonth } from '../../utils/format.js';

const ExpenseForm = ({ stableId, expense, navigation }) => {
  const { t } = useTranslation('expenses');
  const today = useSastToday();
  const { form, subjectOptions } = useExpenseForm({
    stableId,
    expense,
    onSaved({ date }) {
      showToast(t('saved', { month: formatMonth(date) }));
      navigation.goBack();
    },
  });

  return (
    <FormScreen title={t(expense ? 'edit' : 'add')} form={form}>
      <MoneyField name="amountCents" label={t('fields.amount')} />
      <ChipsField
        name="category"
        label={t('fields.category')}
        options={EXPENSE_CATEGORIES.map(value => ({
          value,
          label: t(`categories.${value}`),
        }))}
      />
      <TextField
        name="description"
        label={t('fields.description')}
        isOptional
      />
      <DateField name="date" label={t('labels.date')} maximumDate={today} />
      <SelectField
        name="subjectId"
        label={t('labels.horse')}
        placeholder={t('fields.wholeYard')}
        options={subjectOptions}
        emptyMessage={t('invoices:extras.noHorses')}
        isOptional
      />
      <PhotoField label={t('fields.receipt')} maxCount={MAX_RECEIPT_PHOTOS} />
    </FormScreen>
  );
};

export const ExpenseFormScreen = ({ navigation, route }) => {
  const { stableId, expenseId } = route.params;
  return (
    <RecordLoader recordType={expenseType} id={expenseId}>
      {expense => (
        <ExpenseForm
          stableId={stableId}
          expense={expense}
          navigation={navigation}
        />
      )}
    </RecordLoader>
  );
};
