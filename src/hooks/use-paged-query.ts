import type { Page } from '@domain/page';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { z } from 'zod';
import { useRecord } from './use-records';
import { useScope } from './use-scope';

export interface PagedList<Item> {
  items: Item[];
  /** True while a page is on its way or about to be requested. */
  isLoading: boolean;
  error: Error | null;
  hasMore: boolean;
  loadMore(): void;
  retry(): void;
}

export interface PagedQueryOptions<Item> {
  key: unknown[];
  fetchFirstPage(): Promise<Page<Item>>;
  /** When set, the first page is kept on the device and shown until the server answers. */
  cacheSchema?: z.ZodType<Item>;
  /** Other items are left out, and paging continues past a page that has none left. */
  isVisible?(item: Item): boolean;
  isEnabled?: boolean;
}

export function usePagedQuery<Item>(options: PagedQueryOptions<Item>): PagedList<Item> {
  const { key, fetchFirstPage, cacheSchema, isVisible, isEnabled = true } = options;
  const { userId, caches } = useScope();
  const cacheKey = JSON.stringify(key);
  const storedItems = useRecord(caches.pages, cacheKey);
  const cachedItems = useMemo(
    () => cacheSchema && z.array(cacheSchema).safeParse(storedItems).data,
    [cacheSchema, storedItems],
  );

  const { data, error, isFetching, hasNextPage, isFetchNextPageError, fetchNextPage, refetch } = useInfiniteQuery({
    queryKey: [userId, ...key],
    async queryFn({ pageParam: fetchNext }) {
      if (fetchNext) return fetchNext();
      const page = await fetchFirstPage();
      if (cacheSchema) caches.pages.put(cacheKey, page.items);
      return page;
    },
    initialPageParam: null as Page<Item>['fetchNext'],
    getNextPageParam: (page: Page<Item>) => page.fetchNext,
    enabled: isEnabled,
    // A list that is opened again starts at its first page instead of refetching all that were loaded.
    gcTime: 0,
  });

  const selectVisible = (items: Item[] = []): Item[] => (isVisible ? items.filter(isVisible) : items);
  const canLoadMore = isEnabled && hasNextPage && !isFetching && !error;
  const isLastPageHidden = canLoadMore && selectVisible(data?.pages.at(-1)?.items).length === 0;
  useEffect(() => {
    if (isLastPageHidden) void fetchNextPage();
  }, [isLastPageHidden, fetchNextPage, data]);

  return {
    items: selectVisible(data?.pages.flatMap((page) => page.items) ?? cachedItems),
    isLoading: isFetching || isLastPageHidden,
    error,
    hasMore: hasNextPage,
    loadMore() {
      if (canLoadMore) void fetchNextPage();
    },
    retry() {
      if (isEnabled) void (isFetchNextPageError ? fetchNextPage() : refetch());
    },
  };
}
