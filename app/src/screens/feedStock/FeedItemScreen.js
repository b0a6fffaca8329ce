import { feedItemType, feedMovementType } from '@hoofspoor/shared/feedStock.js';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import Truck from 'lucide-react-native/icons/truck';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FeedItemSheet } from '../../components/feedStock/FeedItemSheet.js';
import { FeedItemSummary } from '../../components/feedStock/FeedItemSummary.js';
import { MovementSheet } from '../../components/feedStock/MovementSheet.js';
import {
  AppText,
  IconButton,
  ListRow,
  ListScreen,
  PillButton,
  Row,
  Section,
} from '../../components/index.js';
import { RecordLoader } from '../../components/records/RecordLoader.js';
import { useConfirmedDelete } from '../../hooks/data/useConfirmedDelete.js';
import { useFeatureGate } from '../../hooks/plans/useFeatureGate.js';
import { useFeedStock } from '../../hooks/stable/useFeedStock.js';
import { usePagedRecords } from '../../hooks/data/useRecords.js';
import { formatPacks } from '../../utils/feedStockText.js';
import { formatShortDate } from '../../utils/format.js';

const MovementRow = ({ item, movement }) => {
  const { t } = useTranslation('feedStock');
  const isDelivery = movement.kind === 'delivery';
  const quantity = formatPacks(item, movement.quantityKg);
  return (
    <ListRow
      isCard
      icon={isDelivery ? Truck : ClipboardCheck}
      tone={isDelivery ? 'success' : 'accent'}
      title={t(`${movement.kind}.title`)}
      subtitle={formatShortDate(movement.date)}
      value={isDelivery ? `+${quantity}` : quantity}
    />
  );
};

const FeedItem = ({ item, navigation }) => {
  const { t } = useTranslation('feedStock');
  const { guardAction } = useFeatureGate('stable');
  const confirmDelete = useConfirmedDelete(feedItemType);
  const [isEditing, setIsEditing] = useState(false);
  const [movementKind, setMovementKind] = useState(null);
  const { stocks } = useFeedStock(item.stableId);
  const stock = stocks.find(candidate => candidate.item.id === item.id);
  const { records, isLoading, loadMore } = usePagedRecords(feedMovementType, {
    index: 'byItem',
    prefix: [item.id],
    isDescending: true,
  });

  const deleteItem = () =>
    confirmDelete(item, {
      title: t('item.deleteTitle', { name: item.name }),
      message: t('item.deleteMessage'),
      onDeleted: () => navigation.goBack(),
    });

  const renderMovementButton = (kind, variant) => (
    <PillButton
      isFlexible
      variant={variant}
      label={t(`${kind}.title`)}
      onPress={guardAction(() => setMovementKind(kind))}
    />
  );

  return (
    <>
      <ListScreen
        title={item.name}
        actions={
          <IconButton
            icon={Pencil}
            label={t('item.edit')}
            onPress={guardAction(() => setIsEditing(true))}
          />
        }
        header={
          <>
            {stock ? <FeedItemSummary stock={stock} /> : null}
            <Section title={t('item.history')} />
          </>
        }
        data={records}
        renderItem={({ item: movement }) => (
          <MovementRow item={item} movement={movement} />
        )}
        isLoading={isLoading}
        onEndReached={loadMore}
        emptyState={<AppText tone="secondary">{t('item.noHistory')}</AppText>}
        listFooter={
          <PillButton
            variant="danger"
            icon={Trash}
            label={t('item.delete')}
            onPress={deleteItem}
          />
        }
        footer={
          <Row>
            {renderMovementButton('stocktake', 'secondary')}
            {renderMovementButton('delivery', 'primary')}
          </Row>
        }
      />
      {isEditing ? (
        <FeedItemSheet item={item} onClose={() => setIsEditing(false)} />
      ) : null}
      {movementKind ? (
        <MovementSheet
          item={item}
          kind={movementKind}
          onClose={() => setMovementKind(null)}
        />
      ) : null}
    </>
  );
};

export const FeedItemScreen = ({ navigation, route }) => (
  <RecordLoader recordType={feedItemType} id={route.params.feedItemId}>
    {item => <FeedItem item={item} navigation={navigation} />}
  </RecordLoader>
);
