import { orderBy } from 'lodash-es';
import { getQuadkey } from '../../domain/geo/tiles';
import type { Settlement } from './geonames';

/** A smaller settlement needs more alternate names, which admits well-known villages such as Hallstatt. */
const NOTABILITY_THRESHOLDS = [
  { minPopulation: 5000, minNameCount: 0 },
  { minPopulation: 2500, minNameCount: 2 },
  { minPopulation: 0, minNameCount: 10 },
];
/** Capitals and the seats of states and counties. */
const SEAT_FEATURE_CODES = ['PPLC', 'PPLA', 'PPLA2'];
/** A tile is 78 km wide at the equator. */
const COVERAGE_TILE_LEVEL = 9;

function isNotable({ featureCode, population, alternateNames }: Settlement): boolean {
  if (SEAT_FEATURE_CODES.includes(featureCode)) return true;
  return NOTABILITY_THRESHOLDS.some(
    ({ minPopulation, minNameCount }) => population >= minPopulation && alternateNames.length >= minNameCount,
  );
}

/** Keeps the notable settlements and, so that remote areas are covered, the largest one of every tile. */
export function selectTowns(settlements: Settlement[]): Settlement[] {
  const coveredTiles = new Set<string>();
  const towns: Settlement[] = [];
  for (const settlement of orderBy(settlements, 'population', 'desc')) {
    const quadkey = getQuadkey(settlement, COVERAGE_TILE_LEVEL);
    if (isNotable(settlement) || !coveredTiles.has(quadkey)) towns.push(settlement);
    coveredTiles.add(quadkey);
  }
  return towns;
}
