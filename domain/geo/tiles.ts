import { type Bounds, splitAtAntimeridian } from './bounds';
import { projectPoint } from './mercator';
import type { LatLng } from './point';

/** A tile is named by its quadkey: one base-4 digit per zoom level, so every prefix names an ancestor. */
export interface Tile {
  column: number;
  row: number;
  level: number;
}

interface TileRange {
  first: Tile;
  last: Tile;
}

function getTile(point: LatLng, level: number): Tile {
  const { x, y } = projectPoint(point);
  const tilesPerSide = 2 ** level;
  const toIndex = (coordinate: number): number => Math.min(tilesPerSide - 1, Math.floor(coordinate * tilesPerSide));
  return { column: toIndex(x), row: toIndex(y), level };
}

function encodeQuadkey({ column, row, level }: Tile): string {
  let quadkey = '';
  for (let bit = level - 1; bit >= 0; bit--) {
    quadkey += ((column >> bit) & 1) + 2 * ((row >> bit) & 1);
  }
  return quadkey;
}

export function decodeQuadkey(quadkey: string): Tile {
  const tile = { column: 0, row: 0, level: quadkey.length };
  for (const digit of quadkey) {
    tile.column = tile.column * 2 + (Number(digit) & 1);
    tile.row = tile.row * 2 + (Number(digit) >> 1);
  }
  return tile;
}

export function getQuadkey(point: LatLng, level: number): string {
  return encodeQuadkey(getTile(point, level));
}

function listTileRanges(bounds: Bounds, level: number): TileRange[] {
  return splitAtAntimeridian(bounds).map((box) => ({
    first: getTile({ lat: box.north, lng: box.west }, level),
    last: getTile({ lat: box.south, lng: box.east }, level),
  }));
}

/** Upper bound of `listQuadkeys(bounds, level).length`, computed without listing the tiles. */
export function countTiles(bounds: Bounds, level: number): number {
  return listTileRanges(bounds, level).reduce(
    (count, { first, last }) => count + (last.column - first.column + 1) * (last.row - first.row + 1),
    0,
  );
}

/** Lists the tiles at `level` that intersect `bounds`. */
export function listQuadkeys(bounds: Bounds, level: number): string[] {
  const quadkeys = new Set<string>();
  for (const { first, last } of listTileRanges(bounds, level)) {
    for (let column = first.column; column <= last.column; column++) {
      for (let row = first.row; row <= last.row; row++) {
        quadkeys.add(encodeQuadkey({ column, row, level }));
      }
    }
  }
  return [...quadkeys];
}
