import { uniq } from 'lodash-es';
import type { LatLng } from '../geo/point';
import { splitFoldedWords } from '../text/fold';
import { findLocality } from './locality';
import { matchRows } from './match-rows';
import { rankRows } from './rank-rows';
import type { Locality, Town } from './town';
import { listAncestorRows, readKind, readName, readPosition, type TownFile } from './town-file';

export type { TownFile };

export interface TownIndex {
  /** Exact names come first; after that, the better known and the closer to `near`. */
  searchTowns(query: string, near: LatLng | null, limit: number): Town[];
  findLocality(point: LatLng): Locality;
}

/** Returns "Town, Country" for a district and "State, Country" otherwise, omitting a state named like the row. */
function formatContext(file: TownFile, row: number): string {
  const ancestorNames = listAncestorRows(file, row).map((ancestorRow) => readName(file, ancestorRow));
  const enclosingName = readKind(file, row) === 'district' ? ancestorNames[0] : ancestorNames.at(-2);
  const countryName = ancestorNames.at(-1);
  const names = enclosingName === readName(file, row) ? [countryName] : [enclosingName, countryName];
  return uniq(names).filter(Boolean).join(', ');
}

function readTown(file: TownFile, row: number): Town {
  return {
    id: String(row),
    kind: readKind(file, row),
    name: readName(file, row),
    context: formatContext(file, row),
    ...readPosition(file, row),
  };
}

/** Takes constant time: `file` already holds the index, and lookups read it in place. */
export function createTownIndex(file: TownFile): TownIndex {
  return {
    searchTowns(query: string, near: LatLng | null, limit: number): Town[] {
      const matches = matchRows(file, splitFoldedWords(query));
      return rankRows(file, matches, near, limit).map((row) => readTown(file, row));
    },
    findLocality(point: LatLng): Locality {
      return findLocality(file, point);
    },
  };
}
