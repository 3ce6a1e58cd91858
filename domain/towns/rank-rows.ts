import { sortedLastIndexBy } from 'lodash-es';
import { getDistanceMeters, type LatLng } from '../geo/point';
import { readInteger } from './columns';
import type { RowMatches } from './match-rows';
import { findLatitudeBand, readPosition, type TownFile } from './town-file';

// Scores are in the points of `TownFile.prominences`.

/** More than all other points together, so an exact name always precedes a longer one. */
const EXACT_NAME_POINTS = 1000;
/** For a row that matches every query word without the names of its region and country. */
const OWN_NAME_POINTS = 20;
/** Indexed by the values of `TERM_SOURCES`. */
const PREFIX_SOURCE_POINTS = [0, 12, 20];
/** An alternate name that is typed in full is rarely a coincidence, so it scores close to the display name. */
const EXACT_SOURCE_POINTS = [0, 0, 3];

/** A tenth of the distance adds this many points, from `MAX_PROXIMITY_METERS` down to `MIN_PROXIMITY_METERS`. */
const PROXIMITY_POINTS_PER_DECADE = 20;
const MIN_PROXIMITY_METERS = 10_000;
const MAX_PROXIMITY_METERS = 500_000;

interface ScoredRow {
  row: number;
  score: number;
}

/** Returns the union of the word masks of `row` and its ancestors. */
function mergeAncestorMasks(file: TownFile, masks: Uint8Array, row: number): number {
  const parentRow = readInteger(file.parentRows, row);
  return parentRow === row ? masks[row] : masks[row] | mergeAncestorMasks(file, masks, parentRow);
}

/** Returns null unless every query word matches `row` or one of its ancestors. */
function scoreMatch(file: TownFile, matches: RowMatches, row: number): number | null {
  const { allWordsMask, prefixMasks, exactMasks, sources } = matches;
  const matchesOwnName = prefixMasks[row] === allWordsMask;
  if (!matchesOwnName && mergeAncestorMasks(file, prefixMasks, row) !== allWordsMask) return null;
  const isExact = exactMasks[row] !== 0 && mergeAncestorMasks(file, exactMasks, row) === allWordsMask;
  const namePoints = isExact
    ? EXACT_NAME_POINTS + EXACT_SOURCE_POINTS[sources[row]]
    : PREFIX_SOURCE_POINTS[sources[row]];
  return namePoints + (matchesOwnName ? OWN_NAME_POINTS : 0);
}

function createProximityScorer(file: TownFile, near: LatLng | null): (row: number) => number {
  if (!near) return () => 0;
  const band = findLatitudeBand(file, near, MAX_PROXIMITY_METERS);
  return (row) => {
    if (row < band.start || row >= band.end) return 0;
    const distance = Math.max(MIN_PROXIMITY_METERS, getDistanceMeters(near, readPosition(file, row)));
    return Math.max(0, PROXIMITY_POINTS_PER_DECADE * Math.log10(MAX_PROXIMITY_METERS / distance));
  };
}

/** Returns the best `limit` rows, best first, without sorting all of the matches. */
export function rankRows(file: TownFile, matches: RowMatches, near: LatLng | null, limit: number): number[] {
  const scoreProximity = createProximityScorer(file, near);
  const bestRows: ScoredRow[] = [];
  let cutoffScore = -Infinity;
  for (const row of matches.rows) {
    const matchScore = scoreMatch(file, matches, row);
    if (matchScore === null) continue;
    const score = matchScore + readInteger(file.prominences, row) + scoreProximity(row);
    if (score <= cutoffScore) continue;
    const scoredRow = { row, score };
    const rank = sortedLastIndexBy(bestRows, scoredRow, (other) => -other.score);
    bestRows.splice(rank, 0, scoredRow);
    const [evictedRow] = bestRows.splice(limit);
    if (evictedRow) cutoffScore = evictedRow.score;
  }
  return bestRows.map(({ row }) => row);
}
