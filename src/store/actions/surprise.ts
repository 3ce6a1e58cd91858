import { joinIds } from '@domain/documents';
import type { Bounds } from '@domain/geo/bounds';
import { MAX_LATITUDE } from '@domain/limits';
import type { MapItem } from '@domain/map/map-items';
import { createPin, type Pin } from '@domain/map/pin';
import { random, sample } from 'lodash-es';
import type { AccountScope } from '../account/account-scope';
import { fetchMapList } from './place-lists';

const WORLD_BOUNDS: Bounds = { west: -180, south: -MAX_LATITUDE, east: 180, north: MAX_LATITUDE };

/** Picks a random unselected place among `visibleItems`, or anywhere when there is none. It honours the map's filter. */
export async function pickRandomPin(scope: AccountScope, visibleItems: MapItem[]): Promise<Pin | null> {
  const { filter, placeId: selectedId } = scope.mapSelection.getState();
  const item = sample(visibleItems.filter(({ id }) => id !== selectedId));
  if (item?.pin) return item.pin;

  const bounds = item?.bounds ?? WORLD_BOUNDS;
  // Results are sorted by latitude, so a random southern edge varies the first page.
  for (const south of [random(bounds.south, bounds.north, true), bounds.south]) {
    const { items } = await fetchMapList(scope, { kind: 'spot', bounds: { ...bounds, south } }, filter);
    const place = sample(
      items.filter(({ id, ownerId }) => id !== selectedId && !scope.blocks.get(joinIds(scope.userId, ownerId))),
    );
    if (place) return createPin(place);
  }
  return null;
}
