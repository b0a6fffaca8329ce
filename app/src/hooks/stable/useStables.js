import { stableType } from '@hoofspoor/shared/stables.js';
import { sort } from 'd3-array';
import { useCurrentUser } from '../account/useAccount.js';
import { useRecord, useRecords } from '../data/useRecords.js';

/** Every yard that the user belongs to. In `managedStables` the user's own comes first. */
export const useStables = () => {
  const user = useCurrentUser();
  const { records, isLoading } = useRecords(stableType, { index: 'byName' });
  return {
    stables: records,
    managedStables: sort(
      records.filter(stable => stable.isManager),
      stable => stable.ownerId !== user.id,
    ),
    isLoading,
  };
};

/** Null while loading, and for a former client who is no longer a yard member. */
export const useStable = stableId => useRecord(stableType, stableId).record;
