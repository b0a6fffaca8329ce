import { getMonth } from '@hoofspoor/shared/books/months.js';
import { getRate } from '@hoofspoor/shared/liveryRates.js';
import { formatRand } from '@hoofspoor/shared/money.js';
import { sum } from 'd3-array';
import { useTranslation } from 'react-i18next';
import { useCurrentContracts } from '../../hooks/stable/useLivery.js';
import { useOpenStableTab } from '../../hooks/stable/useStableTab.js';
import { useSastToday } from '../../hooks/useToday.js';
import { HorseIcon, StatusTile } from '../index.js';

export const LiveryTile = ({ stable }) => {
  const { t } = useTranslation('livery');
  const { contracts } = useCurrentContracts(stable.id);
  const openLiveryTab = useOpenStableTab(stable.id, 'livery');
  const month = getMonth(useSastToday());
  const monthlyCents = sum(
    contracts,
    contract => getRate(contract, month).monthlyFeeCents,
  );
  return (
    <StatusTile
      icon={HorseIcon}
      tone="accent"
      title={t('tab')}
      value={t('stable:horseCount', { count: contracts.length })}
      detail={t('monthlyAmount', { amount: formatRand(monthlyCents) })}
      onPress={openLiveryTab}
    />
  );
};
