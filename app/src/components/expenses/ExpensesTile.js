import { sumAmounts } from '@hoofspoor/shared/books/amounts.js';
import { getMonth } from '@hoofspoor/shared/books/months.js';
import { formatRand } from '@hoofspoor/shared/money.js';
import Wallet from 'lucide-react-native/icons/wallet';
import { useTranslation } from 'react-i18next';
import { useExpenses } from '../../hooks/books/useExpenses.js';
import { useSastToday } from '../../hooks/useToday.js';
import { useOpenStableTab } from '../../hooks/stable/useStableTab.js';
import { StatusTile } from '../index.js';

export const ExpensesTile = ({ stable }) => {
  const { t } = useTranslation('expenses');
  const openTab = useOpenStableTab(stable.id, 'expenses');
  const { expenses } = useExpenses(stable.id, [getMonth(useSastToday())]);
  return (
    <StatusTile
      icon={Wallet}
      tone="accent"
      title={t('tab')}
      value={formatRand(sumAmounts(expenses))}
      detail={t('thisMonth')}
      onPress={openTab}
    />
  );
};
