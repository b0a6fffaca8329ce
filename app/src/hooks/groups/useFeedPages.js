import {
  useInfiniteQuery,
  useQueries,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { useEffect } from 'react';
import { SERVER_QUERY_KEY } from '../../store/queryCache.js';
import { useApi } from '../account/useAccount.js';
import { useGroups } from './useGroups.js';

const FIRST_PAGE_KEY = [SERVER_QUERY_KEY, 'feed'];

// Not under SERVER_QUERY_KEY, so that only first pages are persisted.
const getHistoryKey = groupId => ['feedHistory', groupId];

export const getFeedPath = groupId => `/api/groups/${groupId}/feed`;

const buildFirstPageQuery = (api, groupId) => ({
  queryKey: [...FIRST_PAGE_KEY, groupId],
  queryFn: () => api.get(getFeedPath(groupId)),
});

const listPagePosts = results => results.map(({ data }) => data?.posts ?? []);

/** Returns the posts on the first page of each of `groups`, in the same order. */
export const useLatestPosts = groups => {
  const api = useApi();
  return useQueries({
    queries: groups.map(group => buildFirstPageQuery(api, group.id)),
    combine: listPagePosts,
  });
};

/** Caches the first page of each of the user's groups, and of no other group. */
export const useFeedCache = () => {
  const queryClient = useQueryClient();
  const { groups, groupsById, isLoading } = useGroups();
  useLatestPosts(groups);

  useEffect(() => {
    if (!isLoading) {
      queryClient.removeQueries({
        queryKey: FIRST_PAGE_KEY,
        predicate: ({ queryKey: [, , groupId] }) => !groupsById.has(groupId),
      });
    }
  }, [queryClient, groupsById, isLoading]);
};

/** A group's feed on the server: its cached first page, or every page since `loadMore`. */
export const useFeedPages = groupId => {
  const api = useApi();
  const queryClient = useQueryClient();
  const firstPage = useQuery(buildFirstPageQuery(api, groupId));
  const history = useInfiniteQuery({
    queryKey: getHistoryKey(groupId),
    queryFn: ({ pageParam }) =>
      api.get(getFeedPath(groupId), { cursor: pageParam }),
    initialPageParam: null,
    getNextPageParam: page => page.nextCursor,
    enabled: false,
    gcTime: 0,
  });
  const refetchHistory = history.refetch;

  useEffect(() => {
    if (queryClient.getQueryData(getHistoryKey(groupId))) {
      refetchHistory();
    }
  }, [queryClient, groupId, refetchHistory, firstPage.dataUpdatedAt]);

  const pages = history.data?.pages ?? (firstPage.data ? [firstPage.data] : []);
  const hasMore = Boolean(pages[pages.length - 1]?.nextCursor);

  const loadMore = () => {
    if (!hasMore || history.isFetching) {
      return;
    }
    if (!history.data) {
      queryClient.setQueryData(getHistoryKey(groupId), {
        pages,
        pageParams: [null],
      });
    }
    history.fetchNextPage();
  };

  return {
    posts: pages.flatMap(page => page.posts),
    isLoading: firstPage.isPending,
    error: firstPage.data ? null : firstPage.error,
    refetch: firstPage.refetch,
    hasMore,
    loadMore,
    isLoadingMore: history.isFetching,
    loadMoreError: history.error,
  };
};
