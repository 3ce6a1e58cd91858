import { z } from 'zod';
import { MAX_TAGS, TEXT_LIMITS } from '../limits';
import { createLineSchema, createParagraphsSchema, latLngSchema, mediaUrlSchema, timestampSchema } from './fields';
import { userSummarySchema } from './user';
import { visitSummarySchema } from './visit';

/** Map cells store indexes into `CATEGORIES` and `MOODS`: rebuild derived data after changing either list. */
export const CATEGORIES = ['nature', 'cafe_bar', 'stay', 'story_spot', 'corner'] as const;
export const categorySchema = z.enum(CATEGORIES, 'Choose a category.');
export type Category = z.output<typeof categorySchema>;

/** A mood is a tag that the map can filter by. */
export const MOODS = ['quiet', 'romantic', 'lively', 'adventurous', 'cosy', 'curious'] as const;
export const moodSchema = z.enum(MOODS);
export type Mood = z.output<typeof moodSchema>;

export const tagSchema = z
  .string()
  .transform((text) => text.replace(/^[#\s\p{Cf}]+/u, '').toLowerCase())
  .pipe(createLineSchema(TEXT_LIMITS.tag));

export const tagsSchema = z
  .array(tagSchema)
  .transform((tags) => [...new Set(tags)])
  .refine((tags) => tags.length <= MAX_TAGS, `Use at most ${MAX_TAGS} moods and tags together.`);

/** The ISO 3166 user-assigned code for a point that lies in no country. */
export const UNKNOWN_COUNTRY = 'ZZ';

/** The fields of a place that its owner enters. */
export const placeContentSchema = latLngSchema.extend({
  title: createLineSchema(TEXT_LIMITS.title),
  story: createParagraphsSchema(TEXT_LIMITS.story),
  category: categorySchema,
  tags: tagsSchema,
  city: createLineSchema(TEXT_LIMITS.city),
  /** True when the place lies outside `city`, which is then shown as "near …". */
  isNearCity: z.boolean(),
  /** District and region names, separated by commas. Search matches them. */
  area: createLineSchema(TEXT_LIMITS.area),
  country: z.string().regex(/^[A-Z]{2}$/),
});
export type PlaceContent = z.output<typeof placeContentSchema>;

export const imageSchema = z.object({
  url: mediaUrlSchema,
  thumbnailUrl: mediaUrlSchema,
  width: z.int().positive(),
  height: z.int().positive(),
});
export type PlaceImage = z.output<typeof imageSchema>;

/** `photos/{placeId}_{order}`, with `order` from 0 to `MAX_PHOTOS - 1`. */
export const photoSchema = imageSchema.extend({
  id: z.string(),
  ownerId: z.string(),
  placeId: z.string(),
  order: z.int(),
});
export type Photo = z.output<typeof photoSchema>;

export const hiddenReasonSchema = z.enum(['reports', 'moderator', 'ban', 'account_deletion', 'invalid_media']);
export type HiddenReason = z.output<typeof hiddenReasonSchema>;

/**
 * `places/{placeId}`. Fields with a default are written only by the server and are absent right after publishing.
 * Drafts exist only on the device, so no stored place has the status "draft".
 */
export const placeSchema = latLngSchema.extend({
  id: z.string(),
  ownerId: z.string(),
  title: z.string(),
  story: z.string(),
  category: categorySchema,
  tags: z.array(z.string()),
  city: z.string(),
  isNearCity: z.boolean(),
  area: z.string(),
  country: z.string(),
  /** A copy of the first photo, so that a list needs no photo reads. */
  cover: imageSchema,
  photoCount: z.int(),
  status: z.enum(['draft', 'published', 'hidden', 'deleted']),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  owner: userSummarySchema.nullable().default(null),
  saveCount: z.number().default(0),
  hiddenReasons: z.array(hiddenReasonSchema).default([]),
  visitSummary: visitSummarySchema.nullable().default(null),
});
export type Place = z.output<typeof placeSchema>;

/** `quotas/{userId}`: places created in the 24 hours from `windowStartedAt`. */
export const quotaSchema = z.object({
  windowStartedAt: timestampSchema,
  placeCount: z.int(),
  lastPlaceId: z.string(),
  updatedAt: timestampSchema,
});
export type Quota = z.output<typeof quotaSchema>;

export function listPlaceSearchTexts(place: Pick<Place, 'title' | 'city' | 'area'>): string[] {
  return [place.title, place.city, ...place.area.split(',')];
}
