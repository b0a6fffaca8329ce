import { sumBalances } from '@hoofspoor/shared/books/invoices.js';
import { formatRand } from '@hoofspoor/shared/money.js';
import { useNavigation } from '@react-navigation/native';
import Warehouse from 'lucide-react-native/icons/warehouse';
import { useTranslation } from 'react-i18next';
import { useUnpaidInvoices } from '../../hooks/books/useInvoices.js';
import { useCurrentContracts } from '../../hooks/stable/useLivery.js';
import { useStables } from '../../hooks/stable/useStables.js';
import { useSastToday } from '../../hooks/useToday.js';
import { ListRow } from '../index.js';

const HubShortcut = ({ stable }) => {
  const { t } = useTranslation('stable');
  const navigation = useNavigation();
  const { contracts } = useCurrentContracts(stable.id);
  return (
    <ListRow
      isCard
      icon={Warehouse}
      title={t('title')}
      subtitle={`${stable.name} · ${t('horseCount', { count: contracts.length })}`}
      onPress={() => navigation.navigate('Stable', { stableId: stable.id })}
    />
  );
};

const MyYardShortcut = ({ stable }) => {
  const { t } = useTranslation('livery');
  const navigation = useNavigation();
  const { owedCents, overdueCents } = sumBalances(
    useUnpaidInvoices(stable.id),
    useSastToday(),
  );
  const balanceBadge = {
    label: t('myYard.balance', { amount: formatRand(owedCents) }),
    tone: overdueCents > 0 ? 'danger' : 'accent',
  };
  return (
    <ListRow
      isCard
      icon={Warehouse}
      title={t('myYard.title')}
      subtitle={stable.name}
      badge={owedCents > 0 ? balanceBadge : undefined}
      onPress={() => navigation.navigate('MyYard', { stableId: stable.id })}
    />
  );
};

export const StableShortcuts = () =>
  useStables().stables.map(stable => {
    const Shortcut = stable.isManager ? HubShortcut : MyYardShortcut;
    return <Shortcut key={stable.id} stable={stable} />;
  });
