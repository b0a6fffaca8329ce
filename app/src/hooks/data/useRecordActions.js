import { useMemo } from 'react';
import { useAccountStore } from '../account/useAccount.js';

/** Queued writes for one record type. See store/records/recordWriter.js for the options. */
export const useRecordActions = recordType => {
  const store = useAccountStore();
  return useMemo(
    () => ({
      createRecord: (values, options) =>
        store.createRecord(recordType, values, options),
      updateRecord: (record, values, options) =>
        store.updateRecord(recordType, record, values, options),
      deleteRecord: (record, options) =>
        store.deleteRecord(recordType, record, options),
      runAction: (record, action, options) =>
        store.runAction(recordType, record, action, options),
    }),
    [store, recordType],
  );
};
