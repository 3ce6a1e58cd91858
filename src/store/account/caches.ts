import { decodeCell } from '@domain/map/cell-codec';
import { imageSchema, type Place, type PlaceImage, placeSchema } from '@domain/schemas/place';
import { type User, userSchema } from '@domain/schemas/user';
import { attempt, isError } from 'lodash-es';
import { z } from 'zod';
import { type Cache, createCache } from '../core/cache';
import type { ScopeContext } from './scope-context';

/** Copies of server data. Null records that the server had no readable document. */
export interface Caches {
  places: Cache<Place | null>;
  /** By place id. */
  photos: Cache<PlaceImage[]>;
  users: Cache<User | null>;
  /** Encoded map cells. */
  cells: Cache<string | null>;
  /** The first page of a list, by query key. */
  pages: Cache<unknown[]>;
}

const encodedCellSchema = z.string().refine((content) => !isError(attempt(decodeCell, content)));

/** The entries that must survive eviction. */
interface RetainedIds {
  getOfflinePlaceIds(): Set<string>;
  getWatchedCellIds(): Set<string>;
}

export function createCaches(
  { storage }: ScopeContext,
  { getOfflinePlaceIds, getWatchedCellIds }: RetainedIds,
): Caches {
  return {
    places: createCache(storage, {
      name: 'places',
      schema: placeSchema.nullable(),
      capacity: 500,
      getRetainedIds: getOfflinePlaceIds,
    }),
    photos: createCache(storage, { name: 'photos', schema: z.array(imageSchema), capacity: 100 }),
    users: createCache(storage, { name: 'users', schema: userSchema.nullable(), capacity: 200 }),
    cells: createCache(storage, {
      name: 'cells',
      schema: encodedCellSchema.nullable(),
      capacity: 240,
      getRetainedIds: getWatchedCellIds,
    }),
    pages: createCache(storage, { name: 'pages', schema: z.array(z.unknown()), capacity: 40 }),
  };
}

export function cachePlaces(caches: Caches, places: Place[]): void {
  caches.places.putAll(places.map((place) => [place.id, place]));
}

export function selectPublishedPlaces(places: (Place | null | undefined)[]): Place[] {
  return places.filter((place): place is Place => place?.status === 'published');
}
