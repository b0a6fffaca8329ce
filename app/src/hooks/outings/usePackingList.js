import {
  buildPackingList,
  packingItemType,
} from '@hoofspoor/shared/packing.js';
import { v5 as deriveUuid } from 'uuid';
import { useRecordActions } from '../data/useRecordActions.js';
import { useRecords } from '../data/useRecords.js';

export const usePackingList = outing => {
  const { records, isLoading } = useRecords(packingItemType, {
    index: 'byOuting',
    prefix: [outing.id],
  });
  const items = buildPackingList(outing, records);
  return {
    items,
    packedCount: items.filter(item => item.isChecked).length,
    isLoading,
  };
};

/** Returns `(item, isChecked)`, which queues the change for an item of `usePackingList`. */
export const useSetItemChecked = () => {
  const { createRecord, updateRecord } = useRecordActions(packingItemType);

  // Every phone derives the same id, and the server ignores a repeated create.
  // isChecked is therefore sent as an update, which it merges by edit time.
  const storeTemplateItem = item =>
    createRecord(item, { id: deriveUuid(item.templateKey, item.outingId) });

  return async (item, isChecked) => {
    const record = item.id ? item : await storeTemplateItem(item);
    await updateRecord(record, { isChecked });
  };
};
