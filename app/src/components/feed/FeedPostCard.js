import { useExtensions } from '../../hooks/useExtensions.js';
import { PostCard } from '../groups/PostCard.js';
import { AppText } from '../index.js';

export const FeedPostCard = ({ post, group, onOpenMenu }) => {
  const card = useExtensions('feed.cards').find(
    ({ kind }) => kind === post.kind,
  );
  return (
    <PostCard
      post={post}
      onOpenMenu={post.isOwn || group.isAdmin ? () => onOpenMenu(post) : null}
    >
      {post.message ? <AppText selectable>{post.message}</AppText> : null}
      {card && <card.Component post={post} group={group} />}
    </PostCard>
  );
};
