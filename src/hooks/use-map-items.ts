import { fetchFeedInBounds, MAX_FEED_ENTRIES_PER_VIEW } from '@/services/api/feed';
import { selectPublishedPlaces } from '@/store/account/caches';
import type { MapFilter } from '@/store/account/map-selection';
import type { Bounds } from '@domain/geo/bounds';
import { matchesFilter } from '@domain/map/filter';
import { createPinItem } from '@domain/map/map-items';
import { createPin, type Pin } from '@domain/map/pin';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { listDeviceItems, type MapItems, useCellItems } from './use-cell-items';
import { useRecords } from './use-records';
import { useBlockedIds, useFollowedIds } from './use-relations';
import { useIsOnline, useScope } from './use-scope';

export interface MapContent extends MapItems {
  /** The account's just-added or just-edited places, which the counts in `items` may not include yet. */
  ownPins: Pin[];
  /** True when followed people have more places in view than one query returns. */
  isTruncated: boolean;
}

function useFollowedItems(bounds: Bounds, filter: MapFilter): Omit<MapContent, 'ownPins'> {
  const { services, caches, userId } = useScope();
  const isOnline = useIsOnline();
  const followedIds = useFollowedIds();
  const {
    data: entries = [],
    isSuccess,
    isPlaceholderData,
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
  };
}

/** The unclustered content of the main map for `bounds`. */
export function useMapItems(bounds: Bounds, filter: MapFilter): MapContent {
  const { cellSubscriptions, ownPlaceChanges } = useScope();
  const cellItems = useCellItems(cellSubscriptions, filter.isFollowingOnly ? null : bounds, filter);
  const followedItems = useFollowedItems(bounds, filter);
  const changes = useRecords(ownPlaceChanges);
  const blockedIds = useBlockedIds();
  if (filter.isFollowingOnly) return { ...followedItems, ownPins: [] };

  const changedIds = new Set(changes.map((change) => change.id));
  const ownPlaces = selectPublishedPlaces(changes.map((change) => change.place));
  return {
    items: cellItems.items.filter(({ pin }) => !pin || !(blockedIds.has(pin.ownerId) || changedIds.has(pin.id))),
    ownPins: ownPlaces.filter((place) => matchesFilter(place, filter)).map(createPin),
    isComplete: cellItems.isComplete,
    isTruncated: false,
  };
}
