import { listClientBalances } from '@hoofspoor/shared/books/invoices.js';
import { formatRand } from '@hoofspoor/shared/money.js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSastToday } from '../../hooks/useToday.js';
import { ListGroup, ListRow } from '../index.js';

export const ClientBalanceList = ({ unpaidInvoices, emptyState }) => {
  const { t } = useTranslation('invoices');
  const navigation = useNavigation();
  const balances = listClientBalances(unpaidInvoices, useSastToday());

  if (balances.length === 0) {
    return emptyState;
  }
  return (
    <ListGroup>
      {balances.map(({ clientId, ...balance }) => (
        <ListRow
          key={clientId}
          title={balance.clientName}
          subtitle={t('balance.invoiceCount', { count: balance.invoiceCount })}
          value={formatRand(balance.owedCents)}
          badge={
            balance.overdueCents > 0
              ? { label: t('statuses.overdue'), tone: 'danger' }
              : { label: t('balance.notDue'), tone: 'neutral' }
          }
          onPress={() => navigation.navigate('LiveryClient', { clientId })}
        />
      ))}
    </ListGroup>
  );
};
