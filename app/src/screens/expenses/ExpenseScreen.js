import { expenseType } from '@hoofspoor/shared/books/expenses.js';
import { formatRand } from '@hoofspoor/shared/money.js';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import {
  Card,
  DetailRow,
  IconButton,
  PillButton,
  Screen,
} from '../../components/index.js';
import { PhotoGrid } from '../../components/photos/PhotoGrid.js';
import { RecordLoader } from '../../components/records/RecordLoader.js';
import { useConfirmedDelete } from '../../hooks/data/useConfirmedDelete.js';
import { useFeatureGate } from '../../hooks/plans/useFeatureGate.js';
import { formatDate } from '../../utils/format.js';

const ExpenseDetail = ({ expense, navigation }) => {
  const { t } = useTranslation('expenses');
  const { guardAction } = useFeatureGate('stable');
  const confirmDelete = useConfirmedDelete(expenseType);
  const { id: expenseId, stableId, photoKeys } = expense;

  const deleteExpense = () =>
    confirmDelete(expense, {
      title: t('deleteTitle'),
      message: t('deleteMessage'),
      onDeleted: () => navigation.goBack(),
    });

  return (
    <Screen
      title={formatRand(expense.amountCents)}
      subtitle={expense.description}
      actions={
        <IconButton
          icon={Pencil}
          label={t('edit')}
          onPress={guardAction(() =>
            navigation.navigate('ExpenseForm', { stableId, expenseId }),
          )}
        />
      }
    >
      <Card>
        <DetailRow
          label={t('fields.category')}
          value={t(`categories.${expense.category}`)}
        />
        <DetailRow label={t('labels.date')} value={formatDate(expense.date)} />
        <DetailRow
          label={t('labels.horse')}
          value={expense.horseName ?? t('fields.wholeYard')}
        />
      </Card>
      {photoKeys.length > 0 ? (
        <Card title={t('fields.receipt')}>
          <PhotoGrid photoKeys={photoKeys} />
        </Card>
      ) : null}
      <PillButton
        variant="danger"
        icon={Trash}
        label={t('delete')}
        onPress={deleteExpense}
      />
    </Screen>
  );
};

export const ExpenseScreen = ({ navigation, route }) => (
  <RecordLoader recordType={expenseType} id={route.params.expenseId}>
    {expense => <ExpenseDetail expense={expense} navigation={navigation} />}
  </RecordLoader>
);
