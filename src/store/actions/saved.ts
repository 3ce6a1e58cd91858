import { getDefaultCollectionId, joinIds } from '@domain/documents';
import { createOrder, planReorder, sortByOrder } from '@domain/ordering';
import type { Place } from '@domain/schemas/place';
import { type Collection, DEFAULT_COLLECTION_NAME, type SavedPlace } from '@domain/schemas/saved';
import { compact, uniqBy } from 'lodash-es';
import type { AccountScope } from '../account/account-scope';
import { selectPublishedPlaces } from '../account/caches';

export type PlaceReference = Pick<Place, 'id' | 'title'>;

/** Sorts `collections`, adding "Want to go" while it has not reached this device yet. */
export function arrangeCollections(userId: string, collections: Collection[]): Collection[] {
  const id = getDefaultCollectionId(userId);
  const defaultCollection = { id, ownerId: userId, name: DEFAULT_COLLECTION_NAME, isDefault: true, order: 0 };
  return sortByOrder(uniqBy([...collections, defaultCollection], 'id'));
}

/** Looks up one record per collection, so its cost does not depend on the number of saves. */
export function listSavesOfPlace({ userId, collections, savedPlaces }: AccountScope, placeId: string): SavedPlace[] {
  return compact(arrangeCollections(userId, collections.list()).map(({ id }) => savedPlaces.get(joinIds(id, placeId))));
}

export function putSavedPlace({ outbox }: AccountScope, record: SavedPlace, title: string): void {
  outbox.enqueue({ kind: 'savedPlaces', id: record.id, record }, title);
}

export function savePlace(
  scope: AccountScope,
  place: PlaceReference,
  collectionId = getDefaultCollectionId(scope.userId),
): void {
  const id = joinIds(collectionId, place.id);
  if (scope.savedPlaces.get(id)) return;
  const savedAt = Date.now();
  const order = -createOrder(savedAt);
  putSavedPlace(
    scope,
    { id, ownerId: scope.userId, collectionId, placeId: place.id, order, savedAt, placeChangedAt: null },
    place.title,
  );
}

export function unsavePlace({ outbox }: AccountScope, place: PlaceReference, collectionId: string): void {
  outbox.enqueue({ kind: 'savedPlaces', id: joinIds(collectionId, place.id), record: null }, place.title);
}

export function moveSavedPlace(
  { outbox, caches }: AccountScope,
  sortedSaves: SavedPlace[],
  fromIndex: number,
  toIndex: number,
): void {
  for (const { id, order, placeId } of planReorder(sortedSaves, fromIndex, toIndex)) {
    outbox.enqueue({ kind: 'savedPlaceOrder', id, order }, caches.places.get(placeId)?.title ?? 'a place');
  }
}

function putCollection({ outbox }: AccountScope, record: Collection): void {
  outbox.enqueue({ kind: 'collections', id: record.id, record }, record.name);
}

export function createCollection(scope: AccountScope, name: string): Collection {
  const id = joinIds(scope.userId, scope.createId());
  const collection = { id, ownerId: scope.userId, name, isDefault: false, order: createOrder(Date.now()) };
  putCollection(scope, collection);
  return collection;
}

export function renameCollection(scope: AccountScope, collection: Collection, name: string): void {
  putCollection(scope, { ...collection, name });
}

export function moveCollection(
  scope: AccountScope,
  sortedCollections: Collection[],
  fromIndex: number,
  toIndex: number,
): void {
  for (const collection of planReorder(sortedCollections, fromIndex, toIndex)) putCollection(scope, collection);
}

/** The server deletes the saves of a deleted collection. */
export function deleteCollection({ outbox, walks }: AccountScope, { id, name }: Collection): void {
  outbox.enqueue({ kind: 'collections', id, record: null }, name);
  walks.remove(id);
}

export function selectCollectionSaves(saves: SavedPlace[], collectionId: string): SavedPlace[] {
  return sortByOrder(saves.filter((saved) => saved.collectionId === collectionId));
}

/** The available places of a collection, in its order. */
export function listCollectionPlaces(
  { savedPlaces, caches, blocks, userId }: AccountScope,
  collectionId: string,
): Place[] {
  const places = selectCollectionSaves(savedPlaces.list(), collectionId).map((saved) =>
    caches.places.get(saved.placeId),
  );
  return selectPublishedPlaces(places).filter((place) => !blocks.get(joinIds(userId, place.ownerId)));
}
