import type { Category, Mood, Place } from '../schemas/place';

export interface PlaceFilter {
  /** An empty list matches every category. */
  categories: Category[];
  mood: Mood | null;
}

export const EMPTY_FILTER: PlaceFilter = { categories: [], mood: null };

export function matchesCategory(category: Category, filter: PlaceFilter): boolean {
  return filter.categories.length === 0 || filter.categories.includes(category);
}

export function matchesFilter(place: Pick<Place, 'category' | 'tags'>, filter: PlaceFilter): boolean {
  return matchesCategory(place.category, filter) && (filter.mood === null || place.tags.includes(filter.mood));
}
