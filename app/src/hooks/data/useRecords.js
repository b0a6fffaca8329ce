import { useState } from 'react';
import { useStoreQuery } from './useStoreQuery.js';

const NO_RECORDS = [];
const PAGE_SIZE = 30;

/** `query` is `{index, prefix, from, to, before, isDescending, limit}`. */
export const useRecords = (
  recordType,
  { isEnabled, shouldKeepPrevious, ...query } = {},
) => {
  const { data, isLoading } = useStoreQuery({
    key: ['records', recordType.name, query],
    topics: [recordType],
    load: store => store.listRecords(recordType, query),
    isEnabled,
    shouldKeepPrevious,
  });
  return { records: data ?? NO_RECORDS, isLoading };
};

/** For histories: starts with one page and grows by a page on `loadMore`. */
export const usePagedRecords = (recordType, query) => {
  const queryKey = JSON.stringify(query);
  const [paging, setPaging] = useState({ queryKey, limit: PAGE_SIZE });
  const limit = paging.queryKey === queryKey ? paging.limit : PAGE_SIZE;
  const { records, isLoading } = useRecords(recordType, {
    ...query,
    limit,
    shouldKeepPrevious: true,
  });
  const hasMore = records.length === limit;
  const loadMore = () => {
    if (hasMore) {
      setPaging({ queryKey, limit: limit + PAGE_SIZE });
    }
  };
  return { records, isLoading, hasMore, loadMore };
};

export const useRecord = (recordType, id) => {
  const { data, isLoading } = useStoreQuery({
    key: ['record', recordType.name, id],
    topics: [recordType],
    load: store => store.getRecord(recordType, id),
    isEnabled: Boolean(id),
  });
  return { record: data ?? null, isLoading };
};

export const useRecordCount = (recordType, query = {}) => {
  const { data } = useStoreQuery({
    key: ['recordCount', recordType.name, query],
    topics: [recordType],
    load: store => store.countRecords(recordType, query),
  });
  return data ?? 0;
};
