import type { Bounds } from '@domain/geo/bounds';
import { type Camera, ZOOM_LEVELS } from '@domain/geo/camera';
import type { LatLng } from '@domain/geo/point';
import { EMPTY_FILTER, type PlaceFilter } from '@domain/map/filter';
import { createStore, type StoreApi } from 'zustand';

export interface MapFilter extends PlaceFilter {
  isFollowingOnly: boolean;
}

export const EMPTY_MAP_FILTER: MapFilter = { ...EMPTY_FILTER, isFollowingOnly: false };

/** The list in the sheet over the map. */
export type MapList = { kind: 'near_me' | 'area'; center: LatLng } | { kind: 'spot'; bounds: Bounds };

export interface MapSelection {
  filter: MapFilter;
  placeId: string | null;
  list: MapList | null;
  /** Set by other screens to move the map; the map resets it to null. */
  requestedCamera: Camera | null;
}

export function createMapSelection(): StoreApi<MapSelection> {
  return createStore<MapSelection>(() => ({
    filter: EMPTY_MAP_FILTER,
    placeId: null,
    list: null,
    requestedCamera: null,
  }));
}

export function isFilterActive({ categories, mood, isFollowingOnly }: MapFilter): boolean {
  return categories.length > 0 || mood !== null || isFollowingOnly;
}

/** Centers the map on `place` and opens its card. The filter is cleared, since it could exclude the place. */
export function selectOnMap(selection: StoreApi<MapSelection>, { id, lat, lng }: LatLng & { id: string }): void {
  selection.setState({
    filter: EMPTY_MAP_FILTER,
    placeId: id,
    list: null,
    requestedCamera: { lat, lng, zoom: ZOOM_LEVELS.street },
  });
}
