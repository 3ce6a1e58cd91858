import { type Bounds, splitAtAntimeridian } from '@domain/geo/bounds';
import { listGeohashRanges } from '@domain/geo/geohash-ranges';
import type { LatLng } from '@domain/geo/point';
import { DUPLICATE_RADIUS_METERS } from '@domain/limits';
import { EMPTY_FILTER, type PlaceFilter } from '@domain/map/filter';
import { fetchNearbyPage } from '@domain/nearby';
import type { Page } from '@domain/page';
import { type Category, type Place, placeSchema } from '@domain/schemas/place';
import { getCountFromServer } from 'firebase/firestore';
import { sumBy } from 'lodash-es';
import type { FirebaseClients } from '../contracts/services';
import { fetchDocuments, fetchPage } from '../firebase/reads';
import { queryPlacesInBox, queryPlacesInRange } from '../queries/place-queries';

export function fetchNearbyPlaces(
  firebase: FirebaseClients,
  center: LatLng,
  filter: PlaceFilter,
): Promise<Page<Place>> {
  return fetchNearbyPage(center, {
    countInBounds: (bounds) => countPlacesInBounds(firebase, bounds, filter),
    readRange: (range) => fetchDocuments(queryPlacesInRange(firebase.firestore, range, filter), placeSchema),
  });
}

export async function fetchDuplicateCandidates(
  { firestore }: FirebaseClients,
  center: LatLng,
  category: Category,
): Promise<Place[]> {
  const filter = { ...EMPTY_FILTER, categories: [category] };
  const reads = listGeohashRanges(center, DUPLICATE_RADIUS_METERS).map((range) =>
    fetchDocuments(queryPlacesInRange(firestore, range, filter), placeSchema),
  );
  return (await Promise.all(reads)).flat();
}

/** Returns `page` and its successors, followed by the pages of `fetchRest`. */
function appendPages(page: Page<Place>, fetchRest: () => Promise<Page<Place>>): Page<Place> {
  const { items, fetchNext } = page;
  return { items, fetchNext: fetchNext ? async () => appendPages(await fetchNext(), fetchRest) : fetchRest };
}

export async function fetchPlacesInBounds(
  { firestore }: FirebaseClients,
  bounds: Bounds,
  filter: PlaceFilter,
  pageSize?: number,
): Promise<Page<Place>> {
  const fetchBox = (box: Bounds): Promise<Page<Place>> =>
    fetchPage(queryPlacesInBox(firestore, box, filter), placeSchema, pageSize);
  const [firstBox, secondBox] = splitAtAntimeridian(bounds);
  const firstPage = await fetchBox(firstBox);
  return secondBox ? appendPages(firstPage, () => fetchBox(secondBox)) : firstPage;
}

export async function countPlacesInBounds(
  { firestore }: FirebaseClients,
  bounds: Bounds,
  filter: PlaceFilter = EMPTY_FILTER,
): Promise<number> {
  const queries = splitAtAntimeridian(bounds).map((box) => queryPlacesInBox(firestore, box, filter));
  return sumBy(await Promise.all(queries.map(getCountFromServer)), (snapshot) => snapshot.data().count);
}
