import { type Caches, selectPublishedPlaces } from '@/store/account/caches';
import type { CellSubscriptions } from '@/store/account/cell-subscriptions';
import type { Bounds } from '@domain/geo/bounds';
import { decodeCell } from '@domain/map/cell-codec';
import { type Cell, listAncestorCellIds, listViewCellIds } from '@domain/map/cells';
import { matchesFilter, type PlaceFilter } from '@domain/map/filter';
import { createPinItem, listMapItems, type MapItem } from '@domain/map/map-items';
import { mergeOfflineItems } from '@domain/map/offline-items';
import { createPin } from '@domain/map/pin';
import { useLayoutEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { useHasLasted } from './use-has-lasted';
import { useIsOnline, useScope } from './use-scope';

export interface MapItems {
  items: MapItem[];
  /** False while `items` may lack places that are in view. */
  isComplete: boolean;
}

/** After this long without an answer, the places on the device replace the previous view's markers. */
const SLOW_LOAD_MS = 1200;

export function listDeviceItems(caches: Caches, filter: PlaceFilter): MapItem[] {
  const places = selectPublishedPlaces(caches.places.list()).filter((place) => matchesFilter(place, filter));
  return places.map((place) => createPinItem(createPin(place)));
}

/** Pins of the deepest cached ancestor of `cellId`. Its counts describe a larger area, so they are left out. */
function listAncestorPins(caches: Caches, cellId: string, filter: PlaceFilter): MapItem[] {
  const content = listAncestorCellIds(cellId).map(caches.cells.get).find(Boolean);
  return content ? listMapItems(decodeCell(content), filter).filter((item) => item.pin) : [];
}

function listOfflineItems(
  caches: Caches,
  cellIds: string[],
  cells: Record<string, Cell>,
  filter: PlaceFilter,
): MapItem[] {
  const cellItems = cellIds.flatMap((id) =>
    id in cells ? listMapItems(cells[id], filter) : listAncestorPins(caches, id, filter),
  );
  const availableItems = cellItems.filter((item) => caches.places.get(item.id) !== null);
  return mergeOfflineItems(availableItems, listDeviceItems(caches, filter));
}

/** Listens to the map cells that cover `bounds`, or to none when it is null. Changing `filter` reads nothing. */
export function useCellItems(
  cellSubscriptions: CellSubscriptions,
  bounds: Bounds | null,
  filter: PlaceFilter,
): MapItems {
  const { caches } = useScope();
  const isOnline = useIsOnline();
  const viewKey = bounds ? listViewCellIds(bounds).join() : '';
  const cellIds = useMemo(() => viewKey.split(',').filter(Boolean), [viewKey]);

  // A layout effect, so that cached pins are in the first frame.
  useLayoutEffect(() => cellSubscriptions.watchCells(cellIds), [cellSubscriptions, cellIds]);
  useLayoutEffect(() => () => cellSubscriptions.watchCells([]), [cellSubscriptions]);

  const cells = useStore(cellSubscriptions.cells);
  const isComplete = cellIds.every((cellId) => cellId in cells);
  const [lastCompleteCells, setLastCompleteCells] = useState(cells);
  if (isComplete && cells !== lastCompleteCells) setLastCompleteCells(cells);

  const isSlow = useHasLasted(!isComplete, SLOW_LOAD_MS);
  const usesDevicePlaces = !isOnline || isSlow;

  const items = useMemo(() => {
    if (usesDevicePlaces) return listOfflineItems(caches, cellIds, cells, filter);
    return Object.values(lastCompleteCells).flatMap((cell) => listMapItems(cell, filter));
  }, [usesDevicePlaces, caches, cellIds, cells, lastCompleteCells, filter]);

  return { items, isComplete };
}
