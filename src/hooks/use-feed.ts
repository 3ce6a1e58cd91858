import { Failure } from '@/services/failure';
import type { FeedEntry } from '@domain/schemas/social';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import type { PagedList } from './use-paged-query';
import { useFollowedIds } from './use-relations';
import { useIsOnline, useScope } from './use-scope';

/** The feed, without the entries of people whom the account has just unfollowed or blocked. */
export function useFeed(): PagedList<FeedEntry> {
  const { feed } = useScope();
  const isOnline = useIsOnline();
  const followedIds = useFollowedIds();
  const { items: entries, fetchNext, isLive, nextPageStatus } = useStore(feed.state);
  const followedCount = followedIds.size;

  // A follow inserts earlier places anywhere in the feed, so later pages are read again.
  useEffect(() => (followedCount > 0 ? feed.startListening() : undefined), [feed, followedCount]);

  const items = entries.filter((entry) => followedIds.has(entry.ownerId));
  const needsNextPage = items.length === 0 && fetchNext !== null && nextPageStatus === 'idle';
  useEffect(() => {
    if (needsNextPage) void feed.loadNextPage();
  }, [feed, needsNextPage, fetchNext]);

  return {
    items,
    isLoading: followedCount > 0 && ((!isLive && isOnline) || nextPageStatus === 'loading'),
    error: nextPageStatus === 'failed' || (followedCount > 0 && !isLive && !isOnline) ? new Failure('offline') : null,
    hasMore: fetchNext !== null,
    loadMore() {
      if (nextPageStatus === 'idle') void feed.loadNextPage();
    },
    retry: () => void feed.loadNextPage(),
  };
}
