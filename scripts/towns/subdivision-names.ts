import cldr from 'cldr-subdivisions-full/subdivisions/en/en.json';
import { iso31662 } from 'iso-3166';
import { compact, groupBy } from 'lodash-es';
import { foldText } from '../../domain/text/fold';

const ENGLISH_NAMES: Record<string, string | undefined> = cldr.subdivisions.localeDisplayNames.subdivisions;
const SUBDIVISIONS_BY_COUNTRY = groupBy(iso31662, ({ code }) => code.slice(0, 2));

/**
 * Returns the local and English names of the subdivision `name`, such as "Toscana" for "Tuscany". GeoNames has one name
 * and its own codes, so the match is by name: ISO 3166-2 has the local one, and CLDR the English one of each ISO code.
 */
export function listSubdivisionNames(countryCode: string, name: string): string[] {
  return (SUBDIVISIONS_BY_COUNTRY[countryCode] ?? [])
    .map((subdivision) => compact([subdivision.name, ENGLISH_NAMES[subdivision.code.replace('-', '').toLowerCase()]]))
    .filter((names) => names.map(foldText).includes(foldText(name)))
    .flat();
}
