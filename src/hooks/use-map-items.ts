import { fetchFeedInBounds, MAX_FEED_ENTRIES_PER_VIEW } from '@/services/api/feed';
import { selectPublishedPlaces } from '@/store/account/caches';
import type { MapFilter } from '@/store/account/map-selection';
import type { OwnPlaceChange } from '@/store/account/own-place-changes';
import type { Bounds } from '@domain/geo/bounds';
import { matchesFilter } from '@domain/map/filter';
import { createPinItem, type MapItem, subtractPins } from '@domain/map/map-items';
import { createPin, type Pin } from '@domain/map/pin';
import type { Place } from '@domain/schemas/place';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { differenceBy, map } from 'lodash-es';
import { listDeviceItems, type MapItems, useCellItems } from './use-cell-items';
import { useRecords } from './use-records';
import { useBlockedIds, useFollowedIds } from './use-relations';
import { useIsOnline, useScope } from './use-scope';

export interface MapContent extends MapItems {
  /** The account's just-added or just-edited places, which are also in `items`. */
  ownPins: Pin[];
  /** True when followed people have more places in view than one query returns. */
  isTruncated: boolean;
  /** Set while the query for the view has failed. Listeners of cells retry on their own. */
  retry: (() => void) | null;
}

function useFollowedItems(bounds: Bounds, filter: MapFilter): Omit<MapContent, 'ownPins'> {
  const { services, caches, userId } = useScope();
  const isOnline = useIsOnline();
  const followedIds = useFollowedIds();
  const {
    data: entries = [],
    isSuccess,
    isError,
    isPlaceholderData,
    refetch,
  } = useQuery({
    queryKey: [userId, 'followed-pins', bounds, followedIds.size],
    queryFn: () => fetchFeedInBounds(services.firebase, userId, bounds),
    enabled: filter.isFollowingOnly && isOnline,
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  const items =
    filter.isFollowingOnly && !isOnline
      ? listDeviceItems(caches, filter)
      : entries.filter((entry) => matchesFilter(entry, filter)).map(createPinItem);
  return {
    items: items.filter(({ pin }) => pin && followedIds.has(pin.ownerId)),
    isComplete: isSuccess && !isPlaceholderData,
    isTruncated: entries.length >= MAX_FEED_ENTRIES_PER_VIEW,
    retry: isError && isOnline ? () => void refetch() : null,
  };
}

function listMatchingPins(places: (Place | null)[], filter: MapFilter): Pin[] {
  return selectPublishedPlaces(places)
    .filter((place) => matchesFilter(place, filter))
    .map(createPin);
}

/** Takes the server's version of each changed place out of `items`. */
function omitChangedPlaces(items: MapItem[], changes: OwnPlaceChange[], filter: MapFilter): MapItem[] {
  const countedPins = listMatchingPins(map(changes, 'countedPlace'), filter);
  return differenceBy(subtractPins(items, countedPins), changes, 'id');
}

/** The unclustered content of the main map for `bounds`. */
export function useMapItems(bounds: Bounds, filter: MapFilter): MapContent {
  const { cellSubscriptions, ownPlaceChanges } = useScope();
  const cellItems = useCellItems(cellSubscriptions, filter.isFollowingOnly ? null : bounds, filter);
  const followedItems = useFollowedItems(bounds, filter);
  const changes = useRecords(ownPlaceChanges);
  const blockedIds = useBlockedIds();
  if (filter.isFollowingOnly) return { ...followedItems, ownPins: [] };

  const unblockedItems = cellItems.items.filter(({ pin }) => !pin || !blockedIds.has(pin.ownerId));
  const ownPins = listMatchingPins(map(changes, 'place'), filter);
  return {
    items: [...omitChangedPlaces(unblockedItems, changes, filter), ...ownPins.map(createPinItem)],
    ownPins,
    isComplete: cellItems.isComplete,
    isTruncated: false,
    retry: null,
  };
}
