import Wheat from 'lucide-react-native/icons/wheat';
import { useTranslation } from 'react-i18next';
import { useFeedStock } from '../../hooks/stable/useFeedStock.js';
import { useOpenStableTab } from '../../hooks/stable/useStableTab.js';
import { StatusTile } from '../index.js';

export const LowStockTile = ({ stable }) => {
  const { t } = useTranslation('feedStock');
  const { stocks, lowStocks } = useFeedStock(stable.id);
  const openFeedTab = useOpenStableTab(stable.id, 'feed');
  const hasLowStock = lowStocks.length > 0;
  const stockedText = t(stocks.length > 0 ? 'low.none' : 'empty.title');

  return (
    <StatusTile
      icon={Wheat}
      title={t('low.title')}
      value={t('low.count', { count: lowStocks.length })}
      detail={
        hasLowStock
          ? lowStocks.map(({ item }) => item.name).join(', ')
          : stockedText
      }
      tone={hasLowStock ? 'danger' : 'success'}
      onPress={openFeedTab}
    />
  );
};
