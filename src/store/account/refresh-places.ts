import { fetchPlace } from '@/services/api/places';
import type { Caches } from './caches';
import type { ScopeContext } from './scope-context';

/** Reads each of `placeIds` from the server into the cache. A hidden or deleted place is cached as null. */
export async function refreshPlaces({ services }: ScopeContext, caches: Caches, placeIds: string[]): Promise<void> {
  const reads = placeIds.map(async (placeId) => [placeId, await fetchPlace(services.firebase, placeId)] as const);
  caches.places.putAll(await Promise.all(reads));
}
