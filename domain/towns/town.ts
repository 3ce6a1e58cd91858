import type { LatLng } from '../geo/point';

/** The town file stores indexes into this list: regenerate the file after changing it. */
export const TOWN_KINDS = ['town', 'district', 'region'] as const;
export type TownKind = (typeof TOWN_KINDS)[number];

export interface Town extends LatLng {
  /** Unique within one version of the town file. */
  id: string;
  /** A "district" is part of a town. A "region" is a county, a state or a country. */
  kind: TownKind;
  name: string;
  /** Where it lies, e.g. "Lisbon, Portugal" for a district. Empty for a country. */
  context: string;
}

export interface Locality {
  /** Empty when no town is in range. */
  city: string;
  isNearCity: boolean;
  /** "District, Region", without the parts that are unknown. */
  area: string;
}
