import { outingType } from '@hoofspoor/shared/outings.js';
import { PACKING_CATEGORIES } from '@hoofspoor/shared/packingTemplates.js';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ListGroup,
  LoadingState,
  PillButton,
  Row,
  Screen,
  Stack,
} from '../../components/index.js';
import { PackingItemRow } from '../../components/outings/PackingItemRow.js';
import { PackingItemSheet } from '../../components/outings/PackingItemSheet.js';
import { PackingProgress } from '../../components/outings/PackingProgress.js';
import { ReadOnlyBanner } from '../../components/plans/ReadOnlyBanner.js';
import { RecordLoader } from '../../components/records/RecordLoader.js';
import { useFeatureGate } from '../../hooks/plans/useFeatureGate.js';
import { usePackingList } from '../../hooks/outings/usePackingList.js';
import { useRefresh } from '../../hooks/sync/useSyncStatus.js';
import { formatOutingType } from '../../utils/outingText.js';

const PackingList = ({ outing }) => {
  const { t } = useTranslation('outings');
  const { items, isLoading } = usePackingList(outing);
  const { guardAction } = useFeatureGate('outings');
  const refresh = useRefresh();
  // Null while closed; its `item` is null when adding.
  const [sheet, setSheet] = useState(null);
  const openSheet = guardAction(item => setSheet({ item }));

  const renderCategory = category => (
    <ListGroup key={category} title={t(`categories.${category}`)}>
      {items
        .filter(item => item.category === category)
        .map(item => (
          <PackingItemRow
            key={item.templateKey ?? item.id}
            item={item}
            onEdit={() => openSheet(item)}
          />
        ))}
    </ListGroup>
  );

  return (
    <Screen
      title={t('packing.title')}
      subtitle={`${formatOutingType(outing)} · ${outing.venue}`}
      onRefresh={refresh}
      footer={
        <Row gap="lg">
          <Stack isFlexible>
            <PackingProgress outing={outing} />
          </Stack>
          <PillButton
            icon={Plus}
            label={t('packing.add')}
            onPress={() => openSheet(null)}
          />
        </Row>
      }
    >
      <ReadOnlyBanner feature="outings" />
      {isLoading ? <LoadingState /> : PACKING_CATEGORIES.map(renderCategory)}
      {sheet ? (
        <PackingItemSheet
          outingId={outing.id}
          item={sheet.item}
          onClose={() => setSheet(null)}
        />
      ) : null}
    </Screen>
  );
};

export const PackingListScreen = ({ route }) => (
  <RecordLoader recordType={outingType} id={route.params.outingId}>
    {outing => <PackingList outing={outing} />}
  </RecordLoader>
);
