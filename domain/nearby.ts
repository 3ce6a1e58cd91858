import { sortBy } from 'lodash-es';
import type { Bounds } from './geo/bounds';
import { type GeohashRange, joinAdjacentRanges, listGeohashRanges } from './geo/geohash-ranges';
import { getDistanceMeters, type LatLng, wrapLongitude } from './geo/point';
import { NEARBY_RADIUS_METERS, PAGE_SIZE } from './limits';
import type { Page } from './page';

const RING_RADII_METERS = [75, 150, 300, 600, 1200, 2400, NEARBY_RADIUS_METERS];
const METERS_PER_DEGREE = 111_000;
/** Up to this many items are read in one ring, since each further ring costs a round trip and about ten queries. */
const MAX_SINGLE_RING_COUNT = 3 * PAGE_SIZE;
/** Items tend to cluster at the center, so the first ring is sized for this multiple of the mean density. */
const CENTER_DENSITY_FACTOR = 16;

export interface NearbySource<Item> {
  countInBounds(bounds: Bounds): Promise<number>;
  readRange(range: GeohashRange): Promise<Item[]>;
}

interface RingSearch<Item> {
  /** Every item within this distance has been read. */
  radiusMeters: number;
  readRanges: GeohashRange[];
  /** Read but not yet returned in a page. */
  candidates: Item[];
}

export function listNearestFirst<Item extends LatLng>(items: Item[], center: LatLng, radiusMeters: number): Item[] {
  const itemsInRadius = items.filter((item) => getDistanceMeters(center, item) <= radiusMeters);
  return sortBy(itemsInRadius, (item) => getDistanceMeters(center, item));
}

/** Returns a box that contains the circle of `radiusMeters` around `center`. */
export function getCircleBounds({ lat, lng }: LatLng, radiusMeters: number): Bounds {
  const latDelta = radiusMeters / METERS_PER_DEGREE;
  const lngDelta = latDelta / Math.cos(((Math.abs(lat) + latDelta) * Math.PI) / 180);
  return {
    west: wrapLongitude(lng - lngDelta),
    south: lat - latDelta,
    east: wrapLongitude(lng + lngDelta),
    north: lat + latDelta,
  };
}

/** Covers each quadrant of the circle separately. That halves the geohash cells, so they reach less far outside it. */
function listRingRanges(center: LatLng, radiusMeters: number, readRanges: GeohashRange[]): GeohashRange[] {
  const { west, south, east, north } = getCircleBounds(center, radiusMeters / 2);
  const ranges: GeohashRange[] = [];
  for (const lat of [south, north]) {
    for (const lng of [west, east]) {
      ranges.push(...listGeohashRanges({ lat, lng }, radiusMeters / 2, [...readRanges, ...ranges]));
    }
  }
  return joinAdjacentRanges(ranges);
}

/** Omits the rings that are too small to fill a page, given about `itemCount` items within the largest. */
function listRingRadii(itemCount: number): number[] {
  if (itemCount === 0) return [];
  if (itemCount <= MAX_SINGLE_RING_COUNT) return [NEARBY_RADIUS_METERS];
  const minRadius = NEARBY_RADIUS_METERS * Math.sqrt(PAGE_SIZE / (itemCount * CENTER_DENSITY_FACTOR));
  return RING_RADII_METERS.filter((radius) => radius >= minRadius);
}

/**
 * Pages through the items within `NEARBY_RADIUS_METERS` of `center`, nearest first.
 * It widens the radius only until a page is full, and never passes the same geohash to `readRange` twice.
 */
export async function fetchNearbyPage<Item extends LatLng>(
  center: LatLng,
  { countInBounds, readRange }: NearbySource<Item>,
): Promise<Page<Item>> {
  const ringRadii = listRingRadii(await countInBounds(getCircleBounds(center, NEARBY_RADIUS_METERS)));

  async function fetchPage({ radiusMeters, readRanges, candidates }: RingSearch<Item>): Promise<Page<Item>> {
    const nearest = listNearestFirst(candidates, center, radiusMeters);
    const nextRadius = ringRadii.find((radius) => radius > radiusMeters);

    if (nearest.length < PAGE_SIZE && nextRadius) {
      const ringRanges = listRingRanges(center, nextRadius, readRanges);
      const ringItems = await Promise.all(ringRanges.map(readRange));
      return fetchPage({
        radiusMeters: nextRadius,
        readRanges: [...readRanges, ...ringRanges],
        candidates: [...candidates, ...ringItems.flat()],
      });
    }

    const items = nearest.slice(0, PAGE_SIZE);
    const remaining = { radiusMeters, readRanges, candidates: candidates.filter((item) => !items.includes(item)) };
    return { items, fetchNext: nextRadius || nearest.length > PAGE_SIZE ? () => fetchPage(remaining) : null };
  }

  return fetchPage({ radiusMeters: 0, readRanges: [], candidates: [] });
}
