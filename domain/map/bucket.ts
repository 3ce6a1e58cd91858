import { groupBy, sortBy, sumBy } from 'lodash-es';
import { type Bounds, getPointBounds, mergeBounds } from '../geo/bounds';
import { projectPoint, type WorldPoint } from '../geo/mercator';
import { decodeQuadkey, type Tile } from '../geo/tiles';
import { CATEGORIES, type Category, type Mood, MOODS } from '../schemas/place';
import type { Pin } from './pin';

/** A bucket with more places than this holds counts instead of pins. */
const MAX_PINS_PER_BUCKET = 3;

/** A center is stored as an integer offset from the north-west corner of its bucket, in this many steps per side. */
const CENTER_RESOLUTION = 99;

/** A category with one mood, or with `mood: null` for all places of the category. */
export interface Facet {
  category: Category;
  mood: Mood | null;
}

export const FACETS: Facet[] = CATEGORIES.flatMap((category) => [null, ...MOODS].map((mood) => ({ category, mood })));

export interface FacetCount {
  /** Index into `FACETS`. */
  facetIndex: number;
  count: number;
  offsetX: number;
  offsetY: number;
}

/** The published places in one tile. */
export type Bucket = { kind: 'pins'; pins: Pin[] } | { kind: 'counts'; bounds: Bounds; counts: FacetCount[] };

/** Buckets by the quadkey of their tile. */
export type Buckets = Record<string, Bucket>;

interface WeightedPoint extends WorldPoint {
  facetIndex: number;
  count: number;
}

export function getWeightedCenter(points: WeightedPoint[]): WorldPoint {
  const totalCount = sumBy(points, 'count');
  return {
    x: sumBy(points, (point) => point.x * point.count) / totalCount,
    y: sumBy(points, (point) => point.y * point.count) / totalCount,
  };
}

export function listWeightedPoints(quadkey: string, bucket: Bucket): WeightedPoint[] {
  if (bucket.kind === 'pins') return bucket.pins.flatMap(listPinPoints);
  const { column, row, level } = decodeQuadkey(quadkey);
  return bucket.counts.map(({ facetIndex, count, offsetX, offsetY }) => ({
    facetIndex,
    count,
    x: (column + offsetX / CENTER_RESOLUTION) / 2 ** level,
    y: (row + offsetY / CENTER_RESOLUTION) / 2 ** level,
  }));
}

function listPinPoints(pin: Pin): WeightedPoint[] {
  const { x, y } = projectPoint(pin);
  return [null, ...pin.tags].map((mood) => {
    const facetIndex = FACETS.findIndex((facet) => facet.category === pin.category && facet.mood === mood);
    return { facetIndex, count: 1, x, y };
  });
}

function createFacetCount(points: WeightedPoint[], { column, row, level }: Tile): FacetCount {
  const center = getWeightedCenter(points);
  const toOffset = (fraction: number): number => Math.max(0, Math.round(fraction * CENTER_RESOLUTION));
  return {
    facetIndex: points[0].facetIndex,
    count: sumBy(points, 'count'),
    offsetX: toOffset(center.x * 2 ** level - column),
    offsetY: toOffset(center.y * 2 ** level - row),
  };
}

function getBucketBounds(bucket: Bucket): Bounds {
  return bucket.kind === 'counts' ? bucket.bounds : mergeBounds(bucket.pins.map(getPointBounds));
}

/**
 * Summarizes the non-empty `sources`, which lie inside the tile `quadkey`, as the bucket of that tile.
 * The result does not depend on the order of `sources`.
 */
export function mergeBuckets(quadkey: string, sources: [string, Bucket][]): Bucket {
  const sortedSources = sortBy(sources, ([sourceKey]) => sourceKey);
  const buckets = sortedSources.map(([, bucket]) => bucket);
  if (buckets.every((bucket) => bucket.kind === 'pins')) {
    const pins = buckets.flatMap((bucket) => bucket.pins);
    if (pins.length <= MAX_PINS_PER_BUCKET) return { kind: 'pins', pins };
  }
  const tile = decodeQuadkey(quadkey);
  const points = sortedSources.flatMap(([sourceKey, bucket]) => listWeightedPoints(sourceKey, bucket));
  return {
    kind: 'counts',
    bounds: mergeBounds(buckets.map(getBucketBounds)),
    counts: Object.values(groupBy(points, 'facetIndex')).map((facetPoints) => createFacetCount(facetPoints, tile)),
  };
}
