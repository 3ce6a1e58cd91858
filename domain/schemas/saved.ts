import { z } from 'zod';
import { MAX_WALK_STOPS, TEXT_LIMITS } from '../limits';
import { createLineSchema, idSchema, latLngSchema, timestampSchema } from './fields';

export const DEFAULT_COLLECTION_NAME = 'Want to go';

export const collectionNameSchema = createLineSchema(TEXT_LIMITS.collectionName);

/** `collections/{ownerId}_{uuid}`, or `collections/{ownerId}_default` for "Want to go". Sorted by ascending `order`. */
export const collectionSchema = z.object({
  id: z.string(),
  ownerId: z.string(),
  name: z.string(),
  isDefault: z.boolean(),
  order: z.int(),
});
export type Collection = z.output<typeof collectionSchema>;

/** `savedPlaces/{collectionId}_{placeId}`. It holds no copy of the place. */
export const savedPlaceSchema = z.object({
  id: z.string(),
  ownerId: z.string(),
  collectionId: z.string(),
  placeId: z.string(),
  order: z.int(),
  savedAt: timestampSchema,
  /** Written by the server when the content or status of the place changes, so that devices refresh their copy. */
  placeChangedAt: timestampSchema.nullable().default(null),
});
export type SavedPlace = z.output<typeof savedPlaceSchema>;

/** A planned walk. It is stored on the device only, because `start` can be the user's position. */
export const walkSchema = z.object({
  /** Null starts the walk at its first stop. */
  start: latLngSchema.nullable(),
  placeIds: z.array(idSchema).max(MAX_WALK_STOPS),
  completedPlaceIds: z.array(idSchema),
});
export type Walk = z.output<typeof walkSchema>;
