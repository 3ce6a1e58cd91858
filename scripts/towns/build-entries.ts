import { pickLatLng } from '../../domain/geo/point';
import type { TownKind } from '../../domain/towns/town';
import { selectAbbreviations, selectAlternateNames } from './alternate-names';
import { findParentTowns } from './districts';
import type { Settlement } from './geonames';
import { computeProminence, estimatePopulation } from './prominence';
import { buildRegions, findEnclosingRegion } from './regions';
import { selectTowns } from './select-towns';
import type { TownEntry } from './town-entry';

function createEntry(kind: TownKind, settlement: Settlement, parent: TownEntry | null): TownEntry {
  return {
    kind,
    name: settlement.name,
    alternateNames: selectAlternateNames(settlement),
    abbreviations: selectAbbreviations(settlement),
    ...pickLatLng(settlement),
    population: estimatePopulation(settlement),
    prominence: computeProminence(settlement),
    parent,
  };
}

export function buildEntries(settlements: Settlement[], regionNames: Map<string, string>): TownEntry[] {
  const regions = buildRegions(settlements, regionNames);
  const parentTowns = findParentTowns(settlements);
  const towns = new Map<Settlement, TownEntry>();
  for (const town of selectTowns(settlements.filter((settlement) => !parentTowns.has(settlement)))) {
    towns.set(town, createEntry('town', town, findEnclosingRegion(town.adminPath, regions)));
  }
  const districts = Array.from(parentTowns, ([district, town]) =>
    createEntry('district', district, towns.get(town) ?? null),
  );
  return [...regions.values(), ...towns.values(), ...districts];
}
