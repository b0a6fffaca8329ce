import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Newspaper from 'lucide-react-native/icons/newspaper';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useGroupFeed } from '../../hooks/groups/useGroupFeed.js';
import { useMarkAsRead } from '../../hooks/groups/useUnreadCounts.js';
import {
  Banner,
  EmptyState,
  ErrorState,
  ListScreen,
  TextButton,
} from '../index.js';
import { FeedPostCard } from './FeedPostCard.js';
import { FeedPostMenu } from './FeedPostMenu.js';
import { ShareRidePrompt } from './ShareRidePrompt.js';

const OlderPostsFooter = ({ feed }) => {
  const { t } = useTranslation('feed');
  return feed.loadMoreError ? (
    <ErrorState isCompact error={feed.loadMoreError} onRetry={feed.loadMore} />
  ) : (
    <TextButton label={t('showOlder')} onPress={feed.loadMore} />
  );
};

export const FeedTab = ({ group, screenProps }) => {
  const { t } = useTranslation('feed');
  const feed = useGroupFeed(group.id);
  const [selectedPost, setSelectedPost] = useState(null);
  useMarkAsRead(group.id, 'feed', feed.posts);

  return (
    <>
      <ListScreen
        {...screenProps}
        gap="md"
        data={feed.posts}
        initialNumToRender={4}
        renderItem={({ item }) => (
          <FeedPostCard
            post={item}
            group={group}
            onOpenMenu={setSelectedPost}
          />
        )}
        isLoading={feed.isLoading}
        isLoadingMore={feed.hasMore && feed.isLoadingMore}
        onEndReached={feed.loadMoreError ? undefined : feed.loadMore}
        onRefresh={() => Promise.all([screenProps.onRefresh(), feed.refetch()])}
        header={
          <>
            <ShareRidePrompt groupId={group.id} />
            {feed.unsentCount > 0 && (
              <Banner
                icon={CloudUpload}
                message={t('unsent', { count: feed.unsentCount })}
              />
            )}
          </>
        }
        emptyState={
          feed.error && !group.isPending ? (
            <ErrorState error={feed.error} onRetry={feed.refetch} />
          ) : (
            <EmptyState
              icon={Newspaper}
              title={t('empty.title')}
              message={t('empty.message')}
            />
          )
        }
        listFooter={
          feed.hasMore && !feed.isLoadingMore ? (
            <OlderPostsFooter feed={feed} />
          ) : null
        }
      />
      {selectedPost && (
        <FeedPostMenu
          post={selectedPost}
          onRemove={feed.removePost}
          onClose={() => setSelectedPost(null)}
        />
      )}
    </>
  );
};
