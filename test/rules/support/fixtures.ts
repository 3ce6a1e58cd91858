import { DEFAULT_COLLECTION_NAME } from '@domain/schemas/saved';
import { type DocumentData, serverTimestamp } from 'firebase/firestore';
import { range } from 'lodash-es';

/** Document data by path. Null means that the document is absent. */
export type Documents = Record<string, DocumentData | null>;

export const HOUR_MS = 60 * 60 * 1000;
export const SERVER_TIME = serverTimestamp();
export const PAST_TIME = new Date(Date.now() - HOUR_MS);
export const FUTURE_TIME = new Date('2200-01-01T00:00:00Z');

export const IMAGE = {
  url: 'https://media.example.com/photo.jpg',
  thumbnailUrl: 'https://media.example.com/thumbnail.jpg',
  width: 1600,
  height: 1200,
};

export const PLACE_EDITABLE_FIELDS = {
  title: 'Łódź Courtyard',
  titleFolded: 'lodz courtyard',
  story: 'A mirrored courtyard behind an unmarked gate.',
  category: 'corner',
  tags: ['quiet'],
  lat: 51.7769,
  lng: 19.4547,
  geohash: 'u3jjjm2w0d',
  city: 'Łódź',
  isNearCity: false,
  area: 'Śródmieście',
  country: 'PL',
  cover: IMAGE,
  photoCount: 2,
  updatedAt: SERVER_TIME,
};

export function createUser(handle: string, overrides?: DocumentData): DocumentData {
  const times = { rulesAcceptedAt: SERVER_TIME, createdAt: SERVER_TIME };
  return { handle, displayName: 'Ana K', bio: '', avatarUrl: null, ...times, ...overrides };
}

export function createDefaultCollection(ownerId: string): DocumentData {
  return { ownerId, name: DEFAULT_COLLECTION_NAME, isDefault: true, order: 0 };
}

export function createSignUpDocuments(userId: string, handle: string): Documents {
  return {
    [`users/${userId}`]: createUser(handle),
    [`handles/${handle}`]: { userId },
    [`collections/${userId}_default`]: createDefaultCollection(userId),
  };
}

export function createPlace(ownerId: string, overrides?: DocumentData): DocumentData {
  return { ownerId, ...PLACE_EDITABLE_FIELDS, status: 'published', createdAt: SERVER_TIME, ...overrides };
}

export function createPhoto(placeId: string, order: number): DocumentData {
  return { ownerId: 'owner', placeId, order, ...IMAGE };
}

export function createPhotos(placeId: string, photoCount: number, overrides?: DocumentData): Documents {
  return Object.fromEntries(
    range(photoCount).map((order) => [`photos/${placeId}_${order}`, { ...createPhoto(placeId, order), ...overrides }]),
  );
}

export function createQuota(lastPlaceId: string, overrides?: DocumentData): DocumentData {
  return { windowStartedAt: SERVER_TIME, placeCount: 1, lastPlaceId, updatedAt: SERVER_TIME, ...overrides };
}

/** Stored before every test. "owner" has no server fields yet, as just after sign-up. */
export const BASE_DOCUMENTS: Documents = {
  'users/owner': createUser('owner'),
  'users/stranger': createUser('stranger', { role: 'user', banned: false, deletionRequestedAt: null, isPublic: true }),
  'users/moderator': createUser('moderator', { role: 'moderator', banned: false, deletionRequestedAt: null }),
  'users/author': createUser('author'),
  'places/own': createPlace('owner'),
  'places/other': createPlace('author'),
};
