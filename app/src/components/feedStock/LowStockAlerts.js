import Wheat from 'lucide-react-native/icons/wheat';
import { useTranslation } from 'react-i18next';
import { useFeatureGate } from '../../hooks/plans/useFeatureGate.js';
import { useFeedStock } from '../../hooks/stable/useFeedStock.js';
import { useStables } from '../../hooks/stable/useStables.js';
import { useOpenStableTab } from '../../hooks/stable/useStableTab.js';
import { Banner } from '../index.js';

const LowStockBanner = ({ stable }) => {
  const { t } = useTranslation('feedStock');
  const { lowStocks } = useFeedStock(stable.id);
  const openFeedTab = useOpenStableTab(stable.id, 'feed');
  if (lowStocks.length === 0) {
    return null;
  }
  const names = lowStocks.map(({ item }) => item.name).join(', ');
  return (
    <Banner
      tone="warning"
      icon={Wheat}
      message={t('low.alert', { names })}
      onPress={openFeedTab}
    />
  );
};

export const LowStockAlerts = () => {
  const { managedStables } = useStables();
  // After a downgrade no delivery can be recorded, so the alert could never clear.
  const { isUnlocked } = useFeatureGate('stable');
  return isUnlocked
    ? managedStables.map(stable => (
        <LowStockBanner key={stable.id} stable={stable} />
      ))
    : null;
};
