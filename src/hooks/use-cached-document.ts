import type { FirebaseClients } from '@/services/contracts/services';
import { Failure } from '@/services/failure';
import type { Subscribe } from '@/services/firebase/reads';
import type { Cache } from '@/store/core/cache';
import { subscribeWithRetry } from '@/store/core/connectivity';
import { idSchema } from '@domain/schemas/fields';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useRecord } from './use-records';
import { useIsOnline, useScope } from './use-scope';

export interface CachedDocument<Value> {
  /** Undefined while unknown; null when the document is missing or hidden. */
  value: Value | null | undefined;
  /** Why `value` is still unknown. */
  error: Error | null;
  retry(): void;
}

export interface DocumentSource<Value> {
  name: string;
  fetchDocument(firebase: FirebaseClients, id: string): Promise<Value | null>;
  watchDocument(firebase: FirebaseClients, id: string): Subscribe<Value | null>;
}

/** "live" listens while mounted; "once" reads the document unless it was read recently. */
export type Freshness = 'live' | 'once';

const FRESH_FOR_MS = 5 * 60_000;

/** Returns the cached copy of a document at once, and refreshes it. A malformed `id` counts as missing. */
export function useCachedDocument<Value>(
  cache: Cache<Value | null>,
  source: DocumentSource<Value>,
  id: string,
  freshness: Freshness,
): CachedDocument<Value> {
  const { services, connectivity, userId } = useScope();
  const isOnline = useIsOnline();
  const isValidId = idSchema.safeParse(id).success;
  const value = useRecord(cache, id);

  const { error, refetch } = useQuery({
    queryKey: [userId, source.name, id],
    async queryFn() {
      cache.put(id, await source.fetchDocument(services.firebase, id));
      return null;
    },
    enabled: isValidId && isOnline && freshness === 'once',
    staleTime: value === undefined ? 0 : FRESH_FOR_MS,
  });

  useEffect(() => {
    if (!isValidId || freshness !== 'live') return;
    return subscribeWithRetry(connectivity, source.watchDocument(services.firebase, id), (next) => cache.put(id, next));
  }, [cache, connectivity, freshness, id, isValidId, services, source]);

  // Eviction and "Clear cache" can remove a document that is on screen.
  useEffect(() => {
    if (value === undefined) return;
    return cache.subscribe(() => {
      if (cache.get(id) === undefined) void refetch({ cancelRefetch: false });
    });
  }, [cache, id, refetch, value]);

  return {
    value: isValidId ? value : null,
    error: isOnline ? error : new Failure('offline'),
    retry: () => void refetch(),
  };
}
