import { featuresContaining } from '@rapideditor/country-coder';
import type { LatLng } from '../geo/point';
import { UNKNOWN_COUNTRY } from '../schemas/place';

/** The status of codes that name no country, such as "EA" for Ceuta and "EU". */
const EXCEPTIONALLY_RESERVED = 'excRes';

/**
 * Returns the ISO 3166-1 alpha-2 code of the country or territory at `point`, coastal waters included.
 * country-coder builds its polygon index on import, so this module should not load at startup.
 */
export function findCountryCode({ lat, lng }: LatLng): string {
  const regions = featuresContaining([lng, lat]).map((feature) => feature.properties);
  const smallestCountry = regions.find(({ iso1A2, isoStatus }) => iso1A2 && isoStatus !== EXCEPTIONALLY_RESERVED);
  return smallestCountry?.iso1A2 ?? UNKNOWN_COUNTRY;
}
