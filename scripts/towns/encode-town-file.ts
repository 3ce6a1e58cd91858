import { sortBy } from 'lodash-es';
import { normalizeLine } from '../../domain/text/normalize';
import { encodeIntegers, encodeStrings } from '../../domain/towns/columns';
import { TOWN_KINDS } from '../../domain/towns/town';
import { encodeDegrees, POINTS_PER_DECADE, type TownFile } from '../../domain/towns/town-file';
import { encodeInvertedIndex } from './inverted-index';
import type { TownEntry } from './town-entry';

const ATTRIBUTION =
  'Derived from GeoNames (geonames.org), CC BY 4.0, with region names from ISO 3166-2 and Unicode CLDR';

/** `entries` must include the parent of every entry. */
export function encodeTownFile(entries: TownEntry[]): TownFile {
  const rows = sortBy(entries, 'lat');
  const rowsByEntry = new Map<TownEntry | null, number>(rows.map((entry, row) => [entry, row]));
  return {
    attribution: ATTRIBUTION,
    names: encodeStrings(rows.map(({ name }) => normalizeLine(name))),
    kinds: encodeIntegers(rows.map(({ kind }) => TOWN_KINDS.indexOf(kind))),
    latitudes: encodeIntegers(rows.map(({ lat }) => encodeDegrees(lat))),
    longitudes: encodeIntegers(rows.map(({ lng }) => encodeDegrees(lng))),
    parentRows: encodeIntegers(rows.map(({ parent }, row) => rowsByEntry.get(parent) ?? row)),
    prominences: encodeIntegers(rows.map(({ prominence }) => Math.round(prominence))),
    logPopulations: encodeIntegers(
      rows.map(({ population }) => Math.round(POINTS_PER_DECADE * Math.log10(population))),
    ),
    ...encodeInvertedIndex(rows),
  };
}
