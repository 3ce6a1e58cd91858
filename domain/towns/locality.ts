import { minBy, uniq } from 'lodash-es';
import { getDistanceMeters, type LatLng } from '../geo/point';
import { TEXT_LIMITS } from '../limits';
import { truncateCodePoints } from '../text/normalize';
import { readInteger } from './columns';
import type { Locality } from './town';
import {
  findLatitudeBand,
  listAncestorRows,
  POINTS_PER_DECADE,
  readKind,
  readName,
  readPosition,
  type TownFile,
} from './town-file';

const MAX_NEAR_DISTANCE_METERS = 100_000;
/** A point up to this many estimated radii from the center of a town is in the town rather than near it. */
const MAX_RELATIVE_DISTANCE_IN_TOWN = 1.5;
/** Many districts are missing from the data, so the closest one is named only when its center is this close. */
const MAX_DISTRICT_DISTANCE_METERS = 1500;

/** A town or a district. */
interface Settlement {
  row: number;
  /** The row itself for a town, and its parent for a district. */
  townRow: number;
  /** To its center. */
  distanceMeters: number;
  /** `distanceMeters` in multiples of its estimated radius. */
  relativeDistance: number;
}

/** The data has no boundaries, so a settlement is modeled as a disc: 1.7 km for 10,000 people, 9.5 km for a million. */
export function estimateRadiusMeters(population: number): number {
  return 50 * population ** 0.38;
}

function listSettlementsInRange(file: TownFile, point: LatLng): Settlement[] {
  const { start, end } = findLatitudeBand(file, point, MAX_NEAR_DISTANCE_METERS);
  const settlements: Settlement[] = [];
  for (let row = start; row < end; row++) {
    const distanceMeters = getDistanceMeters(point, readPosition(file, row));
    if (distanceMeters > MAX_NEAR_DISTANCE_METERS || readKind(file, row) === 'region') continue;
    const population = 10 ** (readInteger(file.logPopulations, row) / POINTS_PER_DECADE);
    settlements.push({
      row,
      townRow: readKind(file, row) === 'district' ? readInteger(file.parentRows, row) : row,
      distanceMeters,
      relativeDistance: distanceMeters / estimateRadiusMeters(population),
    });
  }
  return settlements;
}

export function findLocality(file: TownFile, point: LatLng): Locality {
  const settlements = listSettlementsInRange(file, point);
  const closest = minBy(settlements, 'relativeDistance');
  if (!closest) return { city: '', isNearCity: false, area: '' };

  const nearbyDistricts = settlements.filter(
    ({ row, townRow, distanceMeters }) =>
      townRow === closest.townRow && row !== townRow && distanceMeters <= MAX_DISTRICT_DISTANCE_METERS,
  );
  const districtRow = minBy(nearbyDistricts, 'relativeDistance')?.row;
  const stateRow = listAncestorRows(file, closest.townRow).at(-2);
  const areaNames = [districtRow, stateRow].filter((row) => row !== undefined).map((row) => readName(file, row));
  return {
    city: truncateCodePoints(readName(file, closest.townRow), TEXT_LIMITS.city.max),
    isNearCity: closest.relativeDistance > MAX_RELATIVE_DISTANCE_IN_TOWN,
    area: truncateCodePoints(uniq(areaNames).join(', '), TEXT_LIMITS.area.max),
  };
}
