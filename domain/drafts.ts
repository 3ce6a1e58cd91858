import { difference, intersection, isEqual } from 'lodash-es';
import { type DraftValues, placeFormSchema, type PlaceSubmission } from './schemas/draft';
import { MOODS, UNKNOWN_COUNTRY } from './schemas/place';

export const EMPTY_DRAFT_VALUES: DraftValues = {
  position: null,
  photos: [],
  title: '',
  category: null,
  story: '',
  moods: [],
  tagText: '',
  city: '',
  isNearCity: false,
  area: '',
  country: UNKNOWN_COUNTRY,
};

/** The inverse of `placeFormSchema`. */
export function createDraftValues({ content, photos }: PlaceSubmission): DraftValues {
  const { lat, lng, title, category, story, tags, city, isNearCity, area, country } = content;
  return {
    position: { lat, lng },
    photos: photos.map(({ url, thumbnailUrl, width, height }) => ({ url, thumbnailUrl, width, height })),
    title,
    category,
    story,
    moods: intersection(tags, MOODS),
    tagText: difference(tags, MOODS).join(', '),
    city,
    isNearCity,
    area,
    country,
  };
}

/** True when submitting `values` would publish the same place as `submission`. */
export function matchesSubmission(values: DraftValues, submission: PlaceSubmission): boolean {
  const result = placeFormSchema.safeParse(values);
  return result.success && isEqual(createDraftValues(result.data), createDraftValues(submission));
}

/** True for a path in the device's file store, false for a URL. */
export function isLocalPath(pathOrUrl: string): boolean {
  return pathOrUrl.startsWith('accounts/');
}
