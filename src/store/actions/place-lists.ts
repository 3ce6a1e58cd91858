import { fetchFeedInBounds } from '@/services/api/feed';
import { searchPlaces } from '@/services/api/place-search';
import { fetchDuplicateCandidates, fetchNearbyPlaces, fetchPlacesInBounds } from '@/services/api/places-by-location';
import { hasFailureCode } from '@/services/failure';
import { joinIds } from '@domain/documents';
import { containsPoint } from '@domain/geo/bounds';
import type { LatLng } from '@domain/geo/point';
import { NEARBY_RADIUS_METERS } from '@domain/limits';
import { matchesFilter } from '@domain/map/filter';
import { getCircleBounds, listNearestFirst } from '@domain/nearby';
import { loadPage, type Page } from '@domain/page';
import type { Category, Place } from '@domain/schemas/place';
import { rankPlaces } from '@domain/search/ranking';
import type { AccountScope } from '../account/account-scope';
import { cachePlaces, selectPublishedPlaces } from '../account/caches';
import type { MapFilter, MapList } from '../account/map-selection';
import { refreshPlaces } from '../account/refresh-places';
import { selectIsOnline } from '../core/connectivity';

/** Makes `page` and its successors write their places to the cache. */
export function cachePages(scope: AccountScope, { items, fetchNext }: Page<Place>): Page<Place> {
  cachePlaces(scope.caches, items);
  return { items, fetchNext: fetchNext && (async () => cachePages(scope, await fetchNext())) };
}

function listDevicePlaces({ caches, ownPlaceChanges }: AccountScope): Place[] {
  const unchangedPlaces = caches.places.list().filter((place) => place && !ownPlaceChanges.get(place.id));
  return selectPublishedPlaces([...ownPlaceChanges.list().map((change) => change.place), ...unchangedPlaces]);
}

/** Answers from the server, or from the places on the device when the server is unreachable. */
async function fetchOrSelectCached(
  scope: AccountScope,
  fetchFromServer: () => Promise<Page<Place>>,
  selectFromCache: (places: Place[]) => Place[],
): Promise<Page<Place>> {
  try {
    if (selectIsOnline(scope.connectivity.getState())) return cachePages(scope, await fetchFromServer());
  } catch (error) {
    if (!hasFailureCode(error, 'offline')) throw error;
  }
  return { items: selectFromCache(listDevicePlaces(scope)), fetchNext: null };
}

function selectListItems<Item extends LatLng & Pick<Place, 'ownerId' | 'category' | 'tags'>>(
  { userId, follows }: AccountScope,
  items: Item[],
  list: MapList,
  filter: MapFilter,
): Item[] {
  const matches = items.filter(
    (item) => matchesFilter(item, filter) && (!filter.isFollowingOnly || follows.get(joinIds(userId, item.ownerId))),
  );
  if (list.kind === 'spot') return matches.filter((item) => containsPoint(list.bounds, item));
  return listNearestFirst(matches, list.center, NEARBY_RADIUS_METERS);
}

async function fetchFollowedList(scope: AccountScope, list: MapList, filter: MapFilter): Promise<Page<Place>> {
  const bounds = list.kind === 'spot' ? list.bounds : getCircleBounds(list.center, NEARBY_RADIUS_METERS);
  const entries = await fetchFeedInBounds(scope.services.firebase, scope.userId, bounds);
  const placeIds = selectListItems(scope, entries, list, filter).map((entry) => entry.id);
  return loadPage(placeIds, async (pageIds) => {
    await refreshPlaces(scope, scope.caches, pageIds);
    return selectPublishedPlaces(pageIds.map(scope.caches.places.get));
  });
}

export function fetchMapList(scope: AccountScope, list: MapList, filter: MapFilter): Promise<Page<Place>> {
  const { firebase } = scope.services;
  function fetchFromServer(): Promise<Page<Place>> {
    if (filter.isFollowingOnly) return fetchFollowedList(scope, list, filter);
    if (list.kind === 'spot') return fetchPlacesInBounds(firebase, list.bounds, filter);
    return fetchNearbyPlaces(firebase, list.center, filter);
  }
  return fetchOrSelectCached(scope, fetchFromServer, (places) => selectListItems(scope, places, list, filter));
}

export function fetchSearchResults(scope: AccountScope, text: string, center: LatLng): Promise<Page<Place>> {
  return fetchOrSelectCached(
    scope,
    async () => ({ items: await searchPlaces(scope.services.firebase, text, center), fetchNext: null }),
    (places) => rankPlaces(places, text, center),
  );
}

/** Returns a superset of the places that a new place at `center` could duplicate. */
export function fetchNeighbours(scope: AccountScope, center: LatLng, category: Category): Promise<Page<Place>> {
  return fetchOrSelectCached(
    scope,
    async () => ({ items: await fetchDuplicateCandidates(scope.services.firebase, center, category), fetchNext: null }),
    (places) => places.filter((place) => place.category === category),
  );
}
