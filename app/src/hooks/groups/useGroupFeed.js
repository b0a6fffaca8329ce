import { feedPostType } from '@hoofspoor/shared/feed.js';
import { min } from 'd3-array';
import { useApi, useCurrentUser } from '../account/useAccount.js';
import { getFeedPath, useFeedPages } from './useFeedPages.js';
import { useRecordActions } from '../data/useRecordActions.js';
import { useRecords } from '../data/useRecords.js';

/** A group's feed, with the user's queued edits and removals applied. */
export const useGroupFeed = groupId => {
  const api = useApi();
  const user = useCurrentUser();
  const { deleteRecord } = useRecordActions(feedPostType);
  const feed = useFeedPages(groupId);
  const ownPosts = useRecords(feedPostType, {
    index: 'byGroup',
    prefix: [groupId],
    from: min(feed.posts, post => post.createdAt),
    shouldKeepPrevious: true,
  });
  const ownPostsById = new Map(ownPosts.records.map(post => [post.id, post]));

  const applyQueuedWrites = post => {
    if (post.authorId !== user.id) {
      return [post];
    }
    const ownPost = ownPostsById.get(post.id);
    return ownPost ? [{ ...post, message: ownPost.message, isOwn: true }] : [];
  };

  /** Removing another member's post needs signal. */
  const removePost = async post => {
    if (post.isOwn) {
      await deleteRecord(post);
    } else {
      await api.delete(`${getFeedPath(groupId)}/${post.id}`);
      await feed.refetch();
    }
  };

  return {
    ...feed,
    posts: ownPosts.isLoading ? [] : feed.posts.flatMap(applyQueuedWrites),
    isLoading: feed.isLoading || ownPosts.isLoading,
    // The server assigns `sequence`.
    unsentCount: ownPosts.records.filter(post => !post.sequence).length,
    removePost,
  };
};
