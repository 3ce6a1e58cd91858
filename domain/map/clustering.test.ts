import fc from 'fast-check';
import { map, sumBy, times, uniq } from 'lodash-es';
import { createNearbyPinsArbitrary } from '../../test/support/nearby-pins-arbitrary';
import { containsPoint } from '../geo/bounds';
import { getCameraBounds } from '../geo/camera';
import { getQuadkey } from '../geo/tiles';
import { CATEGORIES, MOODS } from '../schemas/place';
import { buildAllCells, listViewCellIds } from './cells';
import { clusterMapItems, MAX_MARKERS } from './clustering';
import { createPinItem, listMapItems } from './map-items';
import type { Pin } from './pin';

const PHONE_SIZE = { width: 390, height: 844 };
const WORLD_BOUNDS = { west: -180, south: -90, east: 180, north: 90 };
const PARAMETERS = { seed: 1, numRuns: 150 };

const viewArbitrary = fc
  .record({
    town: createNearbyPinsArbitrary([0, 0.0005, 0.02, 1, 60], 60),
    zoom: fc.nat(200).map((tenths) => tenths / 10),
    filter: fc.record({ categories: fc.subarray([...CATEGORIES]), mood: fc.constantFrom(null, null, ...MOODS) }),
  })
  .map(({ town: { center, pins }, zoom, filter }) => {
    const bounds = getCameraBounds({ ...center, zoom }, PHONE_SIZE);
    const cells = buildAllCells(pins);
    const cellIds = listViewCellIds(bounds);
    const items = cellIds.flatMap((cellId) => listMapItems(cells.get(cellId) ?? {}, filter));
    const matches = pins
      .filter((pin) => filter.categories.length === 0 || filter.categories.includes(pin.category))
      .filter((pin) => !filter.mood || pin.tags.includes(filter.mood));
    return { bounds, zoom, cellIds, items, matches };
  });

const isInTile = (pin: Pin, quadkey: string) => getQuadkey(pin, quadkey.length) === quadkey;
const createItem = (id: string, lat: number, lng: number) => createPinItem({ id, lat, lng } as Pin);

test('each item counts exactly the matching places that it stands for', () => {
  const property = fc.property(viewArbitrary, ({ items, matches }) => {
    for (const item of items) {
      expect(matches.filter((pin) => (item.pin ? pin.id === item.id : isInTile(pin, item.id)))).toHaveLength(
        item.count,
      );
    }
  });
  fc.assert(property, PARAMETERS);
});

test('the markers add up to the matching places in the loaded cells', () => {
  const property = fc.property(viewArbitrary, ({ zoom, cellIds, items, matches }) => {
    const expectedPins = matches.filter((pin) => cellIds.some((cellId) => isInTile(pin, cellId)));
    expect(sumBy(clusterMapItems(items, WORLD_BOUNDS, zoom), 'count')).toBe(expectedPins.length);
  });
  fc.assert(property, PARAMETERS);
});

test('every matching place in view belongs to a marker', () => {
  const property = fc.property(viewArbitrary, ({ bounds, zoom, items, matches }) => {
    const markers = clusterMapItems(items, bounds, zoom);
    const visiblePins = matches.filter((pin) => containsPoint(bounds, pin));
    expect(visiblePins.filter((pin) => !markers.some((marker) => containsPoint(marker.bounds, pin)))).toEqual([]);
  });
  fc.assert(property, PARAMETERS);
});

test('marker ids are unique', () => {
  const property = fc.property(viewArbitrary, ({ bounds, zoom, items }) => {
    const markerIds = map(clusterMapItems(items, bounds, zoom), 'id');
    expect(markerIds).toEqual(uniq(markerIds));
  });
  fc.assert(property, PARAMETERS);
});

test('a view across 180° has markers for both sides and for nothing else', () => {
  const items = [createItem('west', 0, 175), createItem('east', 0, -175), createItem('outside', 0, 0)];
  const markers = clusterMapItems(items, { west: 170, east: -170, south: -5, north: 5 }, 6);
  expect(map(markers, 'id').sort()).toEqual(['east', 'west']);
});

test('a large screen gets at most MAX_MARKERS markers, which still count every place', () => {
  const items = times(900, (index) => createItem(`place${index}`, index % 30, Math.floor(index / 30)));
  const markers = clusterMapItems(items, WORLD_BOUNDS, 8);
  expect(markers.length).toBeLessThanOrEqual(MAX_MARKERS);
  expect(sumBy(markers, 'count')).toBe(items.length);
});
