import { useNavigation } from '@react-navigation/native';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Scale from 'lucide-react-native/icons/scale';
import Wheat from 'lucide-react-native/icons/wheat';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFeatureGate } from '../../hooks/plans/useFeatureGate.js';
import { useFeedStock } from '../../hooks/stable/useFeedStock.js';
import { describeDaysLeft, formatPacks } from '../../utils/feedStockText.js';
import {
  EmptyState,
  ListGroup,
  ListRow,
  Section,
  StatusTile,
  TileGrid,
} from '../index.js';
import { FeedItemSheet } from './FeedItemSheet.js';

const FULL_BAR_DAY_COUNT = 30;

const FeedStockTile = ({ stock }) => {
  const { t } = useTranslation('feedStock');
  const navigation = useNavigation();
  const { item, stockKg, daysLeft, isLow } = stock;
  const daysText = describeDaysLeft(stock);
  return (
    <StatusTile
      title={item.name}
      value={formatPacks(item, stockKg)}
      detail={isLow ? `${daysText} · ${t('stock.reorder')}` : daysText}
      tone={isLow ? 'danger' : 'success'}
      progress={
        daysLeft === null
          ? undefined
          : Math.min(1, daysLeft / FULL_BAR_DAY_COUNT)
      }
      onPress={() => navigation.navigate('FeedItem', { feedItemId: item.id })}
    />
  );
};

export const FeedStockTab = ({ stable }) => {
  const { t } = useTranslation('feedStock');
  const navigation = useNavigation();
  const { guardAction } = useFeatureGate('stable');
  const { stocks, isLoading } = useFeedStock(stable.id);
  const [isAdding, setIsAdding] = useState(false);
  const startAdding = guardAction(() => setIsAdding(true));
  const params = { stableId: stable.id };

  return (
    <>
      {stocks.length > 0 ? (
        <>
          <ListGroup>
            <ListRow
              icon={ClipboardList}
              title={t('sheet.title')}
              subtitle={t('sheet.subtitle')}
              onPress={() => navigation.navigate('FeedRoomSheet', params)}
            />
            <ListRow
              icon={Scale}
              title={t('plans.title')}
              subtitle={t('plans.subtitle')}
              onPress={() => navigation.navigate('FeedPlans', params)}
            />
          </ListGroup>
          <Section
            title={t('stock.title')}
            actionLabel={t('item.add')}
            onAction={startAdding}
          >
            <TileGrid>
              {stocks.map(stock => (
                <FeedStockTile key={stock.item.id} stock={stock} />
              ))}
            </TileGrid>
          </Section>
        </>
      ) : null}
      {stocks.length === 0 && !isLoading ? (
        <EmptyState
          icon={Wheat}
          title={t('empty.title')}
          message={t('empty.message')}
          actionLabel={t('item.add')}
          onAction={startAdding}
        />
      ) : null}
      {isAdding ? (
        <FeedItemSheet
          stableId={stable.id}
          onClose={() => setIsAdding(false)}
        />
      ) : null}
    </>
  );
};
