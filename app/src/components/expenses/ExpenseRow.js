import { formatRand } from '@hoofspoor/shared/money.js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { describeExpense } from '../../utils/booksText.js';
import { formatDayMonth, joinDetails } from '../../utils/format.js';
import { ListRow } from '../index.js';
import { CATEGORY_ICONS } from './categoryIcons.js';

export const ExpenseRow = ({ expense }) => {
  const { t } = useTranslation('expenses');
  const navigation = useNavigation();
  return (
    <ListRow
      icon={CATEGORY_ICONS[expense.category]}
      tone="neutral"
      title={describeExpense(expense)}
      subtitle={joinDetails([
        formatDayMonth(expense.date),
        expense.horseName,
        expense.photoKeys.length > 0 && t('fields.receipt'),
      ])}
      value={formatRand(expense.amountCents)}
      hasChevron={false}
      onPress={() => navigation.navigate('Expense', { expenseId: expense.id })}
    />
  );
};
