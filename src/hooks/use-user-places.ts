import { fetchPlacesByOwner } from '@/services/api/places';
import { cachePages } from '@/store/actions/place-lists';
import { PAGE_SIZE } from '@domain/limits';
import { type Place, placeSchema } from '@domain/schemas/place';
import type { User } from '@domain/schemas/user';
import { useUpdateEffect } from 'ahooks';
import type { PagedList } from './use-paged-query';
import { usePlaceList } from './use-place-list';
import { useBlockedIds } from './use-relations';
import { useScope } from './use-scope';

/** The places of `user`, newest first. The account's own include those under review. */
export function useUserPlaces(user: User, pageSize = PAGE_SIZE): PagedList<Place> {
  const scope = useScope();
  const isBlocked = useBlockedIds().has(user.id);
  const options = { includesHidden: user.id === scope.userId, pageSize };
  const places = usePlaceList({
    key: ['user-places', user.id, pageSize],
    fetchFirstPage: async () => cachePages(scope, await fetchPlacesByOwner(scope.services.firebase, user.id, options)),
    cacheSchema: placeSchema,
    isEnabled: !isBlocked,
  });
  // The count changes when the server hides or restores a place.
  useUpdateEffect(() => places.retry(), [user.placeCount]);
  return places;
}
