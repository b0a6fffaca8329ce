import { rideType } from '@hoofspoor/shared/rides.js';
import { useTranslation } from 'react-i18next';
import { confirmAction } from '../../components/index.js';
import { formatRideTotals } from '../../utils/rideText.js';
import { useAccountStore } from '../account/useAccount.js';
import { useStoreQuery } from '../data/useStoreQuery.js';

const NO_DRAFTS = [];

export const useRideDrafts = () => {
  const { data = NO_DRAFTS, isLoading } = useStoreQuery({
    key: ['rideDrafts'],
    topics: [rideType],
    load: store => store.rideDrafts.listDrafts(),
  });
  return { drafts: data, isLoading };
};

/** Reads the draft once, so that its form stays mounted while saving removes it. */
export const useRideDraft = draftId => {
  const { data, isLoading } = useStoreQuery({
    key: ['rideDraft', draftId],
    topics: [],
    load: store => store.rideDrafts.findDraft(draftId),
  });
  return { draft: data, isLoading };
};

export const useRideDraftActions = () => {
  const { t } = useTranslation('rides');
  const { createDraft, saveDraft, discardDraft } = useAccountStore().rideDrafts;

  /** Resolves with whether the user confirmed. */
  const confirmDiscard = async draft => {
    const isConfirmed = await confirmAction({
      title: t('discard.title'),
      message: t('discard.message', { totals: formatRideTotals(draft) }),
      confirmLabel: t('actions.discard'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await discardDraft(draft.id);
    }
    return isConfirmed;
  };

  return { createDraft, saveDraft, confirmDiscard };
};
