import type { LatLng } from '@domain/geo/point';
import { listTilesAround } from '@domain/place-index-fields';
import { type Place, placeSchema } from '@domain/schemas/place';
import { rankPlaces } from '@domain/search/ranking';
import { foldText } from '@domain/text/fold';
import type { FirebaseClients } from '../contracts/services';
import { fetchDocuments } from '../firebase/reads';
import { queryPlacesByText, queryPlacesByTitlePrefix, type SearchScope } from '../queries/place-queries';

/** Documents per query. They add up to the budget of 60 for one search. */
const READ_LIMITS = { world: 12, titlePrefix: 12, town: 18, region: 8, country: 4, popular: 6 } as const;

export async function searchPlaces({ firestore }: FirebaseClients, text: string, center: LatLng): Promise<Place[]> {
  const fetchScope = (scope: SearchScope, maxCount: number): Promise<Place[]> =>
    fetchDocuments(queryPlacesByText(firestore, text, scope), placeSchema, maxCount);
  const fetchAround = (name: 'town' | 'region' | 'country'): Promise<Place[]> =>
    fetchScope({ tiles: { name, quadkeys: listTilesAround(center, name) } }, READ_LIMITS[name]);

  const [worldMatches, prefixMatches] = await Promise.all([
    fetchScope({}, READ_LIMITS.world),
    fetchDocuments(queryPlacesByTitlePrefix(firestore, foldText(text)), placeSchema, READ_LIMITS.titlePrefix),
  ]);
  // Narrower scopes add nothing when the unscoped query returned every match.
  const scopedMatches =
    worldMatches.length < READ_LIMITS.world
      ? []
      : await Promise.all([
          fetchAround('town'),
          fetchAround('region'),
          fetchAround('country'),
          fetchScope({ isPopular: true }, READ_LIMITS.popular),
        ]);
  return rankPlaces([...worldMatches, ...prefixMatches, ...scopedMatches.flat()], text, center);
}
