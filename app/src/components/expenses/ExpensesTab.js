import { sumAmounts } from '@hoofspoor/shared/books/amounts.js';
import { sumByMonth } from '@hoofspoor/shared/books/costAnalysis.js';
import { getMonth, listMonths } from '@hoofspoor/shared/books/months.js';
import { formatRand } from '@hoofspoor/shared/money.js';
import { useNavigation } from '@react-navigation/native';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Wallet from 'lucide-react-native/icons/wallet';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { colors } from '../../constants/theme.js';
import { useExpenses } from '../../hooks/books/useExpenses.js';
import { useSastToday } from '../../hooks/useToday.js';
import { formatRandTick, listMonthGroups } from '../../utils/booksText.js';
import { BarChart, Card, EmptyState, ListGroup, TextButton } from '../index.js';
import { CsvExportButton } from '../invoices/CsvExportButton.js';
import { MonthPager } from '../invoices/MonthPager.js';
import { ShortcutBar } from '../invoices/ShortcutBar.js';
import { ExpenseRow } from './ExpenseRow.js';

const CHART_MONTH_COUNT = 6;
const CHART_HEIGHT = 140;

export const ExpensesTab = ({ stable }) => {
  const { t } = useTranslation('expenses');
  const navigation = useNavigation();
  const currentMonth = getMonth(useSastToday());
  const [month, setMonth] = useState(currentMonth);
  const months = listMonths(month, CHART_MONTH_COUNT);
  const { expenses, isLoading } = useExpenses(stable.id, months);
  const monthExpenses = expenses.filter(({ date }) => getMonth(date) === month);

  if (isLoading) {
    return null;
  }
  return (
    <>
      <ShortcutBar>
        <TextButton
          icon={ChartColumn}
          label={t('analysis.title')}
          onPress={() =>
            navigation.navigate('CostAnalysis', { stableId: stable.id, month })
          }
        />
        <CsvExportButton stableId={stable.id} defaultKind="expenses" />
      </ShortcutBar>
      <MonthPager
        month={month}
        lastMonth={currentMonth}
        subtitle={t('spent', { amount: formatRand(sumAmounts(monthExpenses)) })}
        onChange={setMonth}
      />
      {expenses.length > 0 ? (
        <Card>
          <BarChart
            title={t('analysis.byMonth')}
            series={[
              {
                key: 'costCents',
                label: t('analysis.costs'),
                color: colors.warning,
              },
            ]}
            groups={listMonthGroups(sumByMonth({ months, expenses }))}
            formatValue={formatRand}
            formatYTick={formatRandTick}
            height={CHART_HEIGHT}
          />
        </Card>
      ) : null}
      <ListGroup>
        {monthExpenses.map(expense => (
          <ExpenseRow key={expense.id} expense={expense} />
        ))}
      </ListGroup>
      {monthExpenses.length === 0 ? (
        <EmptyState
          isCompact
          icon={Wallet}
          title={t('empty.title')}
          message={t('empty.message')}
        />
      ) : null}
    </>
  );
};
