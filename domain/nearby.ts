import { sortBy } from 'lodash-es';
import type { Bounds } from './geo/bounds';
import { type GeohashRange, joinAdjacentRanges, listGeohashRanges } from './geo/geohash-ranges';
import { getDistanceMeters, type LatLng, wrapLongitude } from './geo/point';
import { NEARBY_RADIUS_METERS, PAGE_SIZE } from './limits';
import type { Page } from './page';

const RING_RADII_METERS = [75, 150, 300, 600, 1200, 2400, NEARBY_RADIUS_METERS];
const METERS_PER_DEGREE = 111_000;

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

/**
 * Pages through the items within `NEARBY_RADIUS_METERS` of `center`, nearest first.
 * It widens the radius only until a page is full, and never passes the same geohash to `readRange` twice.
 */
export function fetchNearbyPage<Item extends LatLng>(
  center: LatLng,
  readRange: (range: GeohashRange) => Promise<Item[]>,
): Promise<Page<Item>> {
  async function fetchPage({ radiusMeters, readRanges, candidates }: RingSearch<Item>): Promise<Page<Item>> {
    const nearest = listNearestFirst(candidates, center, radiusMeters);
    const nextRadius = RING_RADII_METERS.find((radius) => radius > radiusMeters);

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
