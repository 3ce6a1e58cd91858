import { feature as findCountryFeature } from '@rapideditor/country-coder';
import { compact, partition, sortBy } from 'lodash-es';
import { getDistanceMeters, type LatLng, pickLatLng } from '../../domain/geo/point';
import { foldText } from '../../domain/text/fold';
import { groupByDivision, listDivisionCodes, type Settlement } from './geonames';
import { computeProminence } from './prominence';
import { listSubdivisionNames } from './subdivision-names';
import type { TownEntry } from './town-entry';

/** A region ranks this many points below its best-known town, so "lisbon" lists the city before the region. */
const PROMINENCE_PENALTY = 6;
/** A second-level division with one settlement is mostly that settlement under another spelling. */
const MIN_COUNTY_SETTLEMENT_COUNT = 2;

const ABBREVIATION = /^[A-Z]+$/;

function getCountryName(countryCode: string, locale: string, style: 'long' | 'short'): string | undefined {
  return new Intl.DisplayNames([locale, 'en'], { type: 'region', style }).of(countryCode);
}

/** Returns the English names, shortest form first, then the native name and the three-letter code. */
function listCountryNames(countryCode: string): string[] {
  const nativeLocale = new Intl.Locale(`und-${countryCode}`).maximize().toString();
  const { nameEn, iso1A3 } = findCountryFeature(countryCode)?.properties ?? {};
  return compact([
    getCountryName(countryCode, 'en', 'short'),
    getCountryName(countryCode, 'en', 'long'),
    nameEn,
    getCountryName(countryCode, nativeLocale, 'long'),
    iso1A3,
  ]);
}

/** A county that is named after one of its towns would only repeat that town in the results. */
function isDistinctCounty(name: string, members: Settlement[]): boolean {
  if (members.length < MIN_COUNTY_SETTLEMENT_COUNT) return false;
  const paddedName = ` ${foldText(name)} `;
  return !members.some((member) => paddedName.includes(` ${foldText(member.name)} `));
}

/** Returns names and abbreviations in order of preference, or an empty list for a division that is left out. */
function listRegionNames(code: string, members: Settlement[], regionNames: Map<string, string>): string[] {
  const [countryCode, stateCode, countyCode] = code.split('.');
  if (!stateCode) return listCountryNames(countryCode);
  const name = regionNames.get(code);
  if (!name) return [];
  if (countyCode && !isDistinctCounty(name, members)) return [];
  const names = [name, ...listSubdivisionNames(countryCode, name)];
  // GeoNames codes US states by their postal abbreviation, as in "Paris, TX".
  return countryCode === 'US' && !countyCode ? [...names, stateCode] : names;
}

function getMedian(values: number[]): number {
  return sortBy(values)[Math.floor(values.length / 2)];
}

/** Returns the position of the member closest to the median position, which is always on land and in the region. */
function findCenter(members: Settlement[]): LatLng {
  const median = { lat: getMedian(members.map(({ lat }) => lat)), lng: getMedian(members.map(({ lng }) => lng)) };
  return pickLatLng(sortBy(members, (member) => getDistanceMeters(member, median))[0]);
}

/** Returns the smallest of `regions` that contains the division `adminPath`. */
export function findEnclosingRegion(adminPath: string[], regions: Map<string, TownEntry>): TownEntry | null {
  return compact(listDivisionCodes(adminPath).map((code) => regions.get(code))).at(-1) ?? null;
}

/** Builds the entries of countries, states and counties, by division code. */
export function buildRegions(settlements: Settlement[], regionNames: Map<string, string>): Map<string, TownEntry> {
  const regions = new Map<string, TownEntry>();
  for (const [code, members] of groupByDivision(settlements)) {
    const names = listRegionNames(code, members, regionNames);
    const [abbreviations, [name, ...alternateNames]] = partition(names, (candidate) => ABBREVIATION.test(candidate));
    if (!name) continue;
    regions.set(code, {
      kind: 'region',
      name,
      alternateNames,
      abbreviations,
      ...findCenter(members),
      population: 1,
      prominence: Math.max(...members.map(computeProminence)) - PROMINENCE_PENALTY,
      parent: findEnclosingRegion(code.split('.'), regions),
    });
  }
  return regions;
}
