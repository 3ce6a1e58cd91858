import type { LatLng } from '../../domain/geo/point';
import type { TownKind } from '../../domain/towns/town';

/** One row of the town file before it is encoded. */
export interface TownEntry extends LatLng {
  kind: TownKind;
  name: string;
  /** Searchable, but never displayed. */
  alternateNames: string[];
  /** Searchable like `alternateNames`, but never an exact match, so "al" does not put Alabama first. */
  abbreviations: string[];
  /** At least 1. */
  population: number;
  /** In the points of `TownFile.prominences`. */
  prominence: number;
  /** Null for a country. */
  parent: TownEntry | null;
}
