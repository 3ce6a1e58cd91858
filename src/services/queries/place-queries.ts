import { COLLECTIONS, getFeedPath, getNotesPath } from '@domain/documents';
import type { Bounds } from '@domain/geo/bounds';
import type { GeohashRange } from '@domain/geo/geohash-ranges';
import { EMPTY_FILTER, type PlaceFilter } from '@domain/map/filter';
import type { TileKeyName } from '@domain/place-index-fields';
import {
  and,
  collection,
  type Firestore,
  orderBy,
  query,
  type Query,
  type QueryConstraint,
  type QueryFieldFilterConstraint,
  where,
} from 'firebase/firestore';
import { createSearchFilter } from './search-filter';

/** Narrows a search to some tiles or to well-known places. */
export interface SearchScope {
  tiles?: { name: TileKeyName; quadkeys: string[] };
  isPopular?: true;
}

/** Sorts after every character. */
const LAST_CODE_POINT = '\u{10FFFF}';

function listPublishedFilters({ categories, mood }: PlaceFilter = EMPTY_FILTER): QueryFieldFilterConstraint[] {
  const filters = [where('status', '==', 'published')];
  if (categories.length > 0) filters.push(where('category', 'in', categories));
  if (mood) filters.push(where('tags', 'array-contains', mood));
  return filters;
}

/** `box` must not cross the antimeridian. */
function listBoxConstraints(box: Bounds): QueryConstraint[] {
  return [
    where('lat', '>=', box.south),
    where('lat', '<=', box.north),
    where('lng', '>=', box.west),
    where('lng', '<=', box.east),
    orderBy('lat'),
    orderBy('lng'),
  ];
}

function queryPlaces(firestore: Firestore, ...constraints: QueryConstraint[]): Query {
  return query(collection(firestore, COLLECTIONS.places), ...constraints);
}

export function queryPlacesInRange(firestore: Firestore, { start, end }: GeohashRange, filter: PlaceFilter): Query {
  const range = [where('geohash', '>=', start), where('geohash', '<', end), orderBy('geohash')];
  return queryPlaces(firestore, ...listPublishedFilters(filter), ...range);
}

export function queryPlacesInBox(firestore: Firestore, box: Bounds, filter: PlaceFilter): Query {
  return queryPlaces(firestore, ...listPublishedFilters(filter), ...listBoxConstraints(box));
}

export function queryFeedInBox(firestore: Firestore, userId: string, box: Bounds): Query {
  return query(collection(firestore, getFeedPath(userId)), ...listBoxConstraints(box));
}

export function queryPlacesByTitlePrefix(firestore: Firestore, prefix: string): Query {
  const range = [where('titleFolded', '>=', prefix), where('titleFolded', '<', prefix + LAST_CODE_POINT)];
  return queryPlaces(firestore, ...listPublishedFilters(), ...range, orderBy('titleFolded'));
}

export function queryPlacesByText(firestore: Firestore, text: string, { tiles, isPopular }: SearchScope): Query {
  const filters = [...listPublishedFilters(), createSearchFilter(text)];
  if (tiles) filters.push(where(`tileKeys.${tiles.name}`, 'in', tiles.quadkeys));
  if (isPopular) filters.push(where('isPopular', '==', true));
  return query(collection(firestore, COLLECTIONS.places), and(...filters));
}

export function queryMostSavedInRegion(firestore: Firestore, quadkeys: string[]): Query {
  const region = where('tileKeys.region', 'in', quadkeys);
  return queryPlaces(firestore, ...listPublishedFilters(), region, orderBy('saveCount', 'desc'));
}

export function queryPlacesByOwner(firestore: Firestore, ownerId: string, includesHidden: boolean): Query {
  const status = includesHidden ? [where('status', 'in', ['published', 'hidden'])] : listPublishedFilters();
  return queryPlaces(firestore, ...status, where('ownerId', '==', ownerId), orderBy('createdAt', 'desc'));
}

export function queryPhotos(firestore: Firestore, placeId: string): Query {
  return query(collection(firestore, COLLECTIONS.photos), where('placeId', '==', placeId));
}

export function queryNotes(firestore: Firestore, placeId: string): Query {
  return query(collection(firestore, getNotesPath(placeId)), orderBy('sequence', 'desc'));
}
