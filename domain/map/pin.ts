import { z } from 'zod';
import { categorySchema, MOODS, moodSchema, type Place } from '../schemas/place';

/** What the map needs to draw and filter one place. */
export const pinSchema = z.object({
  id: z.string(),
  ownerId: z.string(),
  title: z.string(),
  lat: z.number(),
  lng: z.number(),
  category: categorySchema,
  /** Only the tags that are moods. */
  tags: z.array(moodSchema),
  thumbnailUrl: z.string(),
});
export type Pin = z.output<typeof pinSchema>;

export type PinSource = Pick<Place, 'id' | 'ownerId' | 'title' | 'lat' | 'lng' | 'category' | 'tags' | 'cover'>;

export function createPin({ id, ownerId, title, lat, lng, category, tags, cover }: PinSource): Pin {
  const moods = MOODS.filter((mood) => tags.includes(mood));
  return { id, ownerId, title, lat, lng, category, tags: moods, thumbnailUrl: cover.thumbnailUrl };
}
