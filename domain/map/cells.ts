import { groupBy, mapValues, pickBy, range, sortBy } from 'lodash-es';
import type { Bounds } from '../geo/bounds';
import { countTiles, getQuadkey, listQuadkeys } from '../geo/tiles';
import { type Bucket, type Buckets, mergeBuckets } from './bucket';
import type { Pin } from './pin';

/** A cell is one tile, stored as `mapCells/{quadkey}`. It holds the non-empty buckets of its 4 × 4 grid. */
export type Cell = Buckets;

const ROOT_CELL_LEVEL = 1;
const LEAF_CELL_LEVEL = 18;
const BUCKET_DEPTH = 2;

/** A leaf bucket is 38 m wide at the equator. */
export const LEAF_BUCKET_LEVEL = LEAF_CELL_LEVEL + BUCKET_DEPTH;
const MAX_CELLS_PER_VIEW = 12;

/** From leaf to root. */
const CELL_LEVELS = range(LEAF_CELL_LEVEL, ROOT_CELL_LEVEL - 1);

/** Lists the cells that cover `bounds` at the deepest level that needs at most `MAX_CELLS_PER_VIEW`. */
export function listViewCellIds(bounds: Bounds): string[] {
  const level = CELL_LEVELS.find((candidate) => countTiles(bounds, candidate) <= MAX_CELLS_PER_VIEW);
  return listQuadkeys(bounds, level ?? ROOT_CELL_LEVEL);
}

/** Lists the cells that contain the tile `quadkey`, deepest first. */
export function listAncestorCellIds(quadkey: string): string[] {
  return CELL_LEVELS.filter((level) => level < quadkey.length).map((level) => quadkey.slice(0, level));
}

function createLeafBucket(quadkey: string, pins: Pin[]): Bucket {
  return mergeBuckets(quadkey, [[quadkey, { kind: 'pins', pins: sortBy(pins, 'id') }]]);
}

/** Merges each 2 × 2 block of `buckets` into the bucket one level up. */
function createParentBuckets(buckets: Buckets): Buckets {
  const sourcesByParent = groupBy(Object.entries(buckets), ([quadkey]) => quadkey.slice(0, -1));
  return mapValues(sourcesByParent, (sources, parentKey) => mergeBuckets(parentKey, sources));
}

/**
 * Sets the content of one leaf bucket to `pins` and propagates the change to the root.
 * `ancestorCells` and the result are in the order of `listAncestorCellIds(leafBucketKey)`; a missing cell is `{}`.
 */
export function replaceLeafBucket(leafBucketKey: string, pins: Pin[], ancestorCells: Cell[]): Cell[] {
  const updatedCells: Cell[] = [];
  let childKey = leafBucketKey;
  let childBuckets: Buckets = pins.length > 0 ? { [leafBucketKey]: createLeafBucket(leafBucketKey, pins) } : {};
  for (const [index, cellId] of listAncestorCellIds(leafBucketKey).entries()) {
    const otherBuckets = pickBy(ancestorCells[index], (_, quadkey) => !quadkey.startsWith(childKey));
    const cell = { ...otherBuckets, ...childBuckets };
    updatedCells.push(cell);
    childKey = cellId;
    childBuckets = createParentBuckets(cell);
  }
  return updatedCells;
}

/** Builds every non-empty cell for `pins`, by cell id. */
export function buildAllCells(pins: Pin[]): Map<string, Cell> {
  const cells = new Map<string, Cell>();
  const pinsByBucket = groupBy(pins, (pin) => getQuadkey(pin, LEAF_BUCKET_LEVEL));
  let buckets: Buckets = mapValues(pinsByBucket, (bucketPins, quadkey) => createLeafBucket(quadkey, bucketPins));
  for (const level of CELL_LEVELS) {
    const entriesByCell = groupBy(Object.entries(buckets), ([quadkey]) => quadkey.slice(0, level));
    for (const [cellId, entries] of Object.entries(entriesByCell)) cells.set(cellId, Object.fromEntries(entries));
    buckets = createParentBuckets(buckets);
  }
  return cells;
}
