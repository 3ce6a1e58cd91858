/** Inclusive length range, counted in Unicode code points. */
export interface LengthRange {
  min: number;
  max: number;
}

/** `firestore.rules` repeats these limits; `test/rules` checks that both give the same verdict. */
export const TEXT_LIMITS = {
  handle: { min: 3, max: 20 },
  displayName: { min: 1, max: 50 },
  bio: { min: 0, max: 300 },
  password: { min: 8, max: 128 },
  title: { min: 3, max: 80 },
  story: { min: 20, max: 1000 },
  tag: { min: 1, max: 24 },
  city: { min: 0, max: 80 },
  area: { min: 0, max: 160 },
  collectionName: { min: 1, max: 40 },
  visitNote: { min: 0, max: 280 },
  reportNote: { min: 0, max: 500 },
  feedback: { min: 10, max: 2000 },
  searchQuery: { min: 2, max: 100 },
  mediaUrl: { min: 1, max: 500 },
} as const satisfies Record<string, LengthRange>;

/** Input longer than this, in UTF-16 code units, is refused before it is normalized, stored or laid out. */
export const MAX_RAW_TEXT_LENGTH = 20_000;

export const MAX_TAGS = 5;
export const MAX_PHOTOS = 5;
export const MAX_PLACES_PER_DAY = 20;
export const MAX_WALK_STOPS = 25;
export const MAX_OFFLINE_AREA_PLACES = 2000;

/** Decoding takes 4 bytes a pixel, so a larger image risks the app being killed for memory. */
export const MAX_PHOTO_MEGAPIXELS = 65;

/** The Web Mercator projection, and so the map, ends at this latitude. */
export const MAX_LATITUDE = 85;

export const PAGE_SIZE = 20;
export const NEARBY_RADIUS_METERS = 5000;
export const DUPLICATE_RADIUS_METERS = 30;
export const AUTO_HIDE_REPORT_COUNT = 3;

export const DAY_MS = 24 * 60 * 60 * 1000;
export const DELETED_PLACE_RETENTION_DAYS = 30;
