import { feedPostType, rideShareType } from '@hoofspoor/shared/feed.js';
import { useAccountStore } from '../account/useAccount.js';
import { useContacts } from './useContacts.js';
import { useGroups } from './useGroups.js';
import { useRecords } from '../data/useRecords.js';

/** Queues the writes that leave one record of `recordType` per id in `targetIds`. */
const reconcileShares = async (
  store,
  { recordType, records, targetField, targetIds, subject, message },
) => {
  for (const record of records) {
    if (targetIds.includes(record[targetField])) {
      await store.updateRecord(recordType, record, { message });
    } else {
      await store.deleteRecord(recordType, record);
    }
  }
  const existingIds = records.map(record => record[targetField]);
  for (const targetId of targetIds.filter(id => !existingIds.includes(id))) {
    await store.createRecord(recordType, {
      ...subject,
      [targetField]: targetId,
      message,
    });
  }
};

/** Who can see `subject`, which is `{rideId}` or `{medalId}`, and who it can be shared with. */
export const useShareTargets = subject => {
  const store = useAccountStore();
  const prefix = [subject.rideId ?? subject.medalId];
  const { groups, isLoading: areGroupsLoading } = useGroups();
  const { contacts, contactsById } = useContacts();
  const posts = useRecords(feedPostType, { index: 'bySubject', prefix });
  const shares = useRecords(rideShareType, { index: 'byRide', prefix });

  // Listed so that the ride can still be unshared from them.
  const formerContacts = shares.records
    .filter(
      share => share.recipientName && !contactsById.has(share.recipientId),
    )
    .map(share => ({
      id: share.recipientId,
      displayName: share.recipientName,
    }));

  const saveSelection = async ({ groupIds, recipientIds, message }) => {
    await reconcileShares(store, {
      recordType: feedPostType,
      records: posts.records,
      targetField: 'groupId',
      targetIds: groupIds,
      subject,
      message,
    });
    await reconcileShares(store, {
      recordType: rideShareType,
      records: shares.records,
      targetField: 'recipientId',
      targetIds: recipientIds,
      subject,
      message,
    });
  };

  return {
    groups,
    people: subject.rideId ? [...formerContacts, ...contacts] : [],
    selection: {
      groupIds: posts.records.map(post => post.groupId),
      recipientIds: shares.records.map(share => share.recipientId),
      message: (posts.records[0] ?? shares.records[0])?.message,
    },
    isLoading: areGroupsLoading || posts.isLoading || shares.isLoading,
    saveSelection,
  };
};
