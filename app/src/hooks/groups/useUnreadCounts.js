import { announcementType } from '@hoofspoor/shared/groups.js';
import { useIsFocused } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';
import { useAccountStore, useCurrentUser } from '../account/useAccount.js';
import { useLatestPosts } from './useFeedPages.js';
import { useStoreQuery } from '../data/useStoreQuery.js';

const READ_MARKS_TOPIC = 'groupReadMarks';
const MAX_COUNTED_ANNOUNCEMENTS = 100;

const getSettingName = (groupId, tabKey) =>
  `groups.readUntil.${groupId}.${tabKey}`;

const loadReadState = async (store, { id, joinedAt }) => {
  const loadMark = async tabKey =>
    (await store.readSetting(getSettingName(id, tabKey))) ?? joinedAt;
  const announcementsReadUntil = await loadMark('announcements');
  return {
    feedReadUntil: await loadMark('feed'),
    announcementsReadUntil,
    announcements: await store.listRecords(announcementType, {
      index: 'byGroup',
      prefix: [id],
      from: announcementsReadUntil,
      limit: MAX_COUNTED_ANNOUNCEMENTS,
    }),
  };
};

/** Returns the unread `{feed, announcements}` counts of each of `groups`, in the same order. */
export const useUnreadCounts = groups => {
  const user = useCurrentUser();
  const latestPosts = useLatestPosts(groups);
  const { data: readStates } = useStoreQuery({
    key: ['groupReadStates', groups.map(({ id, joinedAt }) => [id, joinedAt])],
    topics: [announcementType, READ_MARKS_TOPIC],
    load: store =>
      Promise.all(groups.map(group => loadReadState(store, group))),
  });

  const countUnread = (items, readUntil) =>
    items.filter(
      item => item.authorId !== user.id && item.createdAt > readUntil,
    ).length;

  if (!readStates) {
    return groups.map(() => ({ feed: 0, announcements: 0 }));
  }
  return readStates.map((state, index) => ({
    feed: countUnread(latestPosts[index], state.feedReadUntil),
    announcements: countUnread(
      state.announcements,
      state.announcementsReadUntil,
    ),
  }));
};

const advanceReadMark = async (store, settingName, readUntil) => {
  if (readUntil > ((await store.readSetting(settingName)) ?? '')) {
    await store.writeSetting(settingName, readUntil);
    store.notifyChange(READ_MARKS_TOPIC);
  }
};

/**
 * Marks `items` (newest first) as read while the screen is in view. The mark is
 * a `createdAt` from the server, so the phone's clock has no effect on it.
 */
export const useMarkAsRead = (groupId, tabKey, items) => {
  const store = useAccountStore();
  const isScreenFocused = useIsFocused();
  const isAppActive = useSyncExternalStore(focusManager.subscribe, () =>
    focusManager.isFocused(),
  );
  const readUntil = items.find(
    item => item.authorId !== store.userId,
  )?.createdAt;

  useEffect(() => {
    if (isScreenFocused && isAppActive && readUntil) {
      advanceReadMark(store, getSettingName(groupId, tabKey), readUntil);
    }
  }, [store, groupId, tabKey, readUntil, isScreenFocused, isAppActive]);
};
