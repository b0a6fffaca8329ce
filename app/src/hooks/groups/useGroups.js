import { groupMemberType, groupType } from '@hoofspoor/shared/groups.js';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useCurrentUser } from '../account/useAccount.js';
import { useRecordCount, useRecords } from '../data/useRecords.js';

/** The user's groups, by name. */
export const useGroups = () => {
  const { records, isLoading } = useRecords(groupType, { index: 'byName' });
  return useMemo(
    () => ({
      groups: records,
      groupsById: new Map(records.map(group => [group.id, group])),
      isLoading,
    }),
    [records, isLoading],
  );
};

/** A group's members, by name. */
export const useGroupMembers = groupId => {
  const { records, isLoading } = useRecords(groupMemberType, {
    index: 'byGroup',
    prefix: [groupId],
  });
  return { members: records, isLoading };
};

/** The user's own member record, or null until it has synced. */
export const useMembership = groupId => {
  const user = useCurrentUser();
  const { records } = useRecords(groupMemberType, {
    index: 'byUser',
    prefix: [user.id, groupId],
  });
  return records[0] ?? null;
};

/** "Yard · 12 members" */
export const useGroupSubtitle = group => {
  const { t } = useTranslation('groups');
  const memberCount = useRecordCount(groupMemberType, {
    index: 'byGroup',
    prefix: [group.id],
  });
  // The creator's member record arrives only after a new group has synced.
  const count = Math.max(1, memberCount);
  return `${t(`kinds.${group.kind}`)} · ${t('memberCount', { count })}`;
};
