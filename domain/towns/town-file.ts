import type { LatLng } from '../geo/point';
import {
  countIntegers,
  findFirstIndex,
  type IntegerColumn,
  readInteger,
  readString,
  type StringColumn,
} from './columns';
import { TOWN_KINDS, type TownKind } from './town';

/**
 * `assets/towns.json`, written by `npm run generate:towns`: a table with one row per town, district or region,
 * sorted by latitude, and an inverted index of their names.
 */
export interface TownFile {
  attribution: string;
  names: StringColumn;
  /** Indexes into `TOWN_KINDS`. */
  kinds: IntegerColumn;
  latitudes: IntegerColumn;
  longitudes: IntegerColumn;
  /** The row that contains each row: district, town, county, state, country. A country refers to itself. */
  parentRows: IntegerColumn;
  /** How well known a row is, in points. A tenfold population adds `POINTS_PER_DECADE`. */
  prominences: IntegerColumn;
  /** `POINTS_PER_DECADE` × log10(population). */
  logPopulations: IntegerColumn;
  /** Folded names without separators, from each word start. Distinct, and sorted by UTF-16 code unit. */
  terms: StringColumn;
  /** The postings of term `index` span from `postingOffsets[index]` to `postingOffsets[index + 1]`. */
  postingOffsets: IntegerColumn;
  /** Each is `row × TERM_SOURCE_COUNT + source`, where `source` is a value of `TERM_SOURCES`. */
  postings: IntegerColumn;
}

/** From `start`, inclusive, to `end`, exclusive. */
export interface IndexRange {
  start: number;
  end: number;
}

/** Where a term comes from, weakest match first. A partial name starts at a later word or is an abbreviation. */
export const TERM_SOURCES = { alternateName: 0, partialName: 1, name: 2 } as const;
export const TERM_SOURCE_COUNT = Object.keys(TERM_SOURCES).length;

export const POINTS_PER_DECADE = 10;

/** One step is at most 56 m. */
const STEPS_PER_DEGREE = 2000;
const ZERO_DEGREES = 180 * STEPS_PER_DEGREE;
const METERS_PER_DEGREE_OF_LATITUDE = 111_195;

export function encodeDegrees(degrees: number): number {
  return Math.round(degrees * STEPS_PER_DEGREE) + ZERO_DEGREES;
}

function readDegrees(column: IntegerColumn, row: number): number {
  return (readInteger(column, row) - ZERO_DEGREES) / STEPS_PER_DEGREE;
}

export function countRows(file: TownFile): number {
  return countIntegers(file.kinds);
}

export function readName(file: TownFile, row: number): string {
  return readString(file.names, row);
}

export function readKind(file: TownFile, row: number): TownKind {
  return TOWN_KINDS[readInteger(file.kinds, row)];
}

export function readPosition(file: TownFile, row: number): LatLng {
  return { lat: readDegrees(file.latitudes, row), lng: readDegrees(file.longitudes, row) };
}

/** Lists the rows that contain `row`, from its parent to its country. */
export function listAncestorRows(file: TownFile, row: number): number[] {
  const parentRow = readInteger(file.parentRows, row);
  return parentRow === row ? [] : [parentRow, ...listAncestorRows(file, parentRow)];
}

/** Returns the rows at most `distanceMeters` north or south of `point`. */
export function findLatitudeBand(file: TownFile, point: LatLng, distanceMeters: number): IndexRange {
  const degrees = distanceMeters / METERS_PER_DEGREE_OF_LATITUDE;
  return {
    start: findFirstIndex(countRows(file), (row) => readDegrees(file.latitudes, row) >= point.lat - degrees),
    end: findFirstIndex(countRows(file), (row) => readDegrees(file.latitudes, row) > point.lat + degrees),
  };
}
