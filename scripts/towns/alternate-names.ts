import { memoize } from 'lodash-es';
import type { Settlement } from './geonames';

const MAX_NAME_LENGTH = 22;
/** GeoNames writes machine transliterations in lowercase ASCII and airport codes in uppercase. */
const GENERATED_NAME = /^(?:[ -@[-~]+|[A-Z]{3,5})$/;
const LATIN_SCRIPT = /\p{Script=Latin}/u;
const WIDELY_USED_SCRIPTS =
  /[\p{sc=Cyrl}\p{sc=Arab}\p{sc=Hani}\p{sc=Kana}\p{sc=Hang}\p{sc=Grek}\p{sc=Hebr}\p{sc=Thai}]/u;

/** ISO 15924 codes that stand for a variant or a combination of Unicode scripts. */
const UNICODE_SCRIPTS: Record<string, string[]> = {
  Hans: ['Hani'],
  Hant: ['Hani'],
  Jpan: ['Hani', 'Hira', 'Kana'],
  Kore: ['Hang'],
};

const MIN_POPULATION_FOR_LATIN_NAMES = 100_000;
const MIN_POPULATION_FOR_FOREIGN_SCRIPTS = 1_000_000;
/** A town with a name in many languages, such as Venice, is better known than its population suggests. */
const MIN_NAME_COUNT_FOR_LATIN_NAMES = 35;
const MIN_NAME_COUNT_FOR_FOREIGN_SCRIPTS = 60;

const getNativeScriptPattern = memoize((countryCode: string): RegExp => {
  const script = new Intl.Locale(`und-${countryCode}`).maximize().script ?? 'Latn';
  const classes = (UNICODE_SCRIPTS[script] ?? [script]).map((name) => `\\p{Script=${name}}`);
  return new RegExp(classes.join('|'), 'u');
});

/** Alternate names take most of the space in GeoNames, so only well-known towns keep their foreign ones. */
export function selectAlternateNames({ alternateNames, population, adminPath }: Settlement): string[] {
  const nameCount = alternateNames.length;
  const keepsLatinNames = population >= MIN_POPULATION_FOR_LATIN_NAMES || nameCount >= MIN_NAME_COUNT_FOR_LATIN_NAMES;
  const keepsForeignScripts =
    population >= MIN_POPULATION_FOR_FOREIGN_SCRIPTS || nameCount >= MIN_NAME_COUNT_FOR_FOREIGN_SCRIPTS;
  return alternateNames.filter((name) => {
    if (name.length > MAX_NAME_LENGTH || GENERATED_NAME.test(name)) return false;
    if (LATIN_SCRIPT.test(name)) return keepsLatinNames;
    return getNativeScriptPattern(adminPath[0]).test(name) || (keepsForeignScripts && WIDELY_USED_SCRIPTS.test(name));
  });
}

/** Returns the initials of the name, such as "NYC", when GeoNames lists them as an alternate name. */
export function selectAbbreviations({ name, alternateNames }: Settlement): string[] {
  const initials = name.replace(/\P{Lu}/gu, '');
  return alternateNames.filter((alternateName) => alternateName === initials);
}
