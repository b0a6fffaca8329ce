import { getRecipientId } from '@hoofspoor/shared/feedStock.js';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFeatureGate } from '../../hooks/plans/useFeatureGate.js';
import { useFeedItems } from '../../hooks/stable/useFeedStock.js';
import { PillButton } from '../index.js';
import { FeedItemSheet } from './FeedItemSheet.js';
import { FeedPlanRows } from './FeedPlanRows.js';
import { FeedPlanSheet } from './FeedPlanSheet.js';

/** `recipient` comes from `toContractRecipient` or `listRecipients`. */
export const FeedPlanEditor = ({ recipient }) => {
  const { t } = useTranslation('feedStock');
  const { guardAction } = useFeatureGate('stable');
  const items = useFeedItems(recipient.stableId);
  const [sheet, setSheet] = useState(null);
  const openSheet = guardAction(setSheet);
  const closeSheet = () => setSheet(null);
  const hasItems = items.length > 0;

  return (
    <>
      <FeedPlanRows
        recipientId={getRecipientId(recipient)}
        onSelect={plan => openSheet({ kind: 'plan', plan })}
      />
      <PillButton
        variant="secondary"
        icon={Plus}
        label={t(hasItems ? 'plan.add' : 'plan.addFirstItem')}
        onPress={() => openSheet({ kind: hasItems ? 'plan' : 'item' })}
      />
      {sheet?.kind === 'plan' ? (
        <FeedPlanSheet
          recipient={recipient}
          items={items}
          plan={sheet.plan}
          onClose={closeSheet}
        />
      ) : null}
      {sheet?.kind === 'item' ? (
        <FeedItemSheet stableId={recipient.stableId} onClose={closeSheet} />
      ) : null}
    </>
  );
};
