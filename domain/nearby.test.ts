import fc from 'fast-check';
import { map, sortBy, times } from 'lodash-es';
import { setImmediate } from 'node:timers/promises';
import { createNearbyPinsArbitrary } from '../test/support/nearby-pins-arbitrary';
import { readAllPages } from '../test/support/read-all-pages';
import { type Bounds, containsPoint } from './geo/bounds';
import type { GeohashRange } from './geo/geohash-ranges';
import { encodeGeohash, getDistanceMeters, type LatLng } from './geo/point';
import { NEARBY_RADIUS_METERS, PAGE_SIZE } from './limits';
import { fetchNearbyPage, getCircleBounds } from './nearby';

const LISBON = { lat: 38.71, lng: -9.14 };
const CENTRAL_PLACES = times(PAGE_SIZE, () => ({ ...LISBON }));
const DISTANT_PLACES = times(5 * PAGE_SIZE, () => ({ ...LISBON, lat: LISBON.lat + 0.04 }));
const townArbitrary = createNearbyPinsArbitrary([0, 0.001, 0.01, 0.06], 120);
const PARAMETERS = { seed: 1, numRuns: 300 };

function createSource<Item extends LatLng>(items: Item[]) {
  const geohashes = items.map(encodeGeohash);
  return {
    countInBounds: async (bounds: Bounds) => items.filter((item) => containsPoint(bounds, item)).length,
    readRange: jest.fn(async ({ start, end }: GeohashRange) =>
      items.filter((_, index) => geohashes[index] >= start && geohashes[index] < end),
    ),
  };
}

test('the pages hold each place within 5 km once, nearest first', async () => {
  const property = fc.asyncProperty(townArbitrary, async ({ center, pins }) => {
    const getDistance = (point: LatLng) => getDistanceMeters(center, point);
    const expectedPins = pins.filter((pin) => getDistance(pin) <= NEARBY_RADIUS_METERS);
    const items = (await readAllPages(await fetchNearbyPage(center, createSource(pins)))).flat();
    expect(map(items, 'id').sort()).toEqual(map(expectedPins, 'id').sort());
    expect(items.map(getDistance)).toEqual(sortBy(items.map(getDistance)));
  });
  await fc.assert(property, PARAMETERS);
});

test('no geohash is read twice', async () => {
  const property = fc.asyncProperty(townArbitrary, async ({ center, pins }) => {
    const source = createSource(pins);
    await readAllPages(await fetchNearbyPage(center, source));
    const ranges = sortBy(source.readRange.mock.calls.flat(), 'start');
    expect(ranges.filter((range, index) => index > 0 && range.start < ranges[index - 1].end)).toEqual([]);
  });
  await fc.assert(property, PARAMETERS);
});

test('a first page that fills nearby reads no distant place', async () => {
  const source = createSource([...CENTRAL_PLACES, ...DISTANT_PLACES]);
  const { items } = await fetchNearbyPage(LISBON, source);
  expect(items).toHaveLength(PAGE_SIZE);
  expect((await Promise.all(map(source.readRange.mock.results, 'value'))).flat()).toEqual(CENTRAL_PLACES);
});

test('an area without places reads no range', async () => {
  const source = createSource([]);
  expect(await fetchNearbyPage(LISBON, source)).toEqual({ items: [], fetchNext: null });
  expect(source.readRange).not.toHaveBeenCalled();
});

test('a sparse area requests all of its ranges before the first reply', async () => {
  const source = createSource([{ ...LISBON, lat: LISBON.lat + 0.04 }]);
  const requestCountsAtReply = [];
  source.readRange.mockImplementation(async () => {
    await setImmediate();
    requestCountsAtReply.push(source.readRange.mock.calls.length);
    return [];
  });
  await fetchNearbyPage(LISBON, source);
  expect(source.readRange).toHaveBeenCalledTimes(requestCountsAtReply[0]);
});

test('a page that failed can be fetched again', async () => {
  const source = createSource([...CENTRAL_PLACES, ...DISTANT_PLACES]);
  const { fetchNext } = await fetchNearbyPage(LISBON, source);
  source.readRange.mockRejectedValueOnce(new Error('offline'));
  await expect(fetchNext()).rejects.toThrow('offline');
  expect((await fetchNext()).items).toEqual(DISTANT_PLACES.slice(0, PAGE_SIZE));
});

test('getCircleBounds contains every point of the circle', () => {
  const property = fc.property(townArbitrary, ({ center, pins }) => {
    const bounds = getCircleBounds(center, NEARBY_RADIUS_METERS);
    const pinsInCircle = pins.filter((pin) => getDistanceMeters(center, pin) <= NEARBY_RADIUS_METERS);
    expect(pinsInCircle.filter((pin) => !containsPoint(bounds, pin))).toEqual([]);
  });
  fc.assert(property, PARAMETERS);
});
