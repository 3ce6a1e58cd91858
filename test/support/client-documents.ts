import { encodeGeohash } from '@domain/geo/point';
import type { PlaceContent, PlaceImage } from '@domain/schemas/place';
import { foldText } from '@domain/text/fold';
import { type DocumentData, FieldValue } from 'firebase-admin/firestore';
import { randomBytes } from 'node:crypto';
import { createMediaUrl } from './admin';

export interface TestUser {
  id: string;
  handle: string;
  displayName: string;
  bio: string;
  avatarUrl: string | null;
  email: string;
  password: string;
}

export interface TestPlace extends PlaceContent {
  id: string;
  ownerId: string;
  photos: PlaceImage[];
}

export function createId(): string {
  return randomBytes(6).toString('hex');
}

export function createImage(): PlaceImage {
  return { url: createMediaUrl(), thumbnailUrl: createMediaUrl(), width: 1600, height: 1200 };
}

export function createTestUser(overrides: Partial<TestUser>): TestUser {
  // These letters spell nothing, whereas the word filter reads random digits as disguised words.
  const suffix = Array.from(randomBytes(10), (byte) => 'hjlmnqrz'[byte % 8]).join('');
  const handle = overrides.handle ?? `user_${suffix}`;
  const credentials = { email: `${handle}@example.com`, password: 'test-password' };
  return {
    id: createId(),
    handle,
    displayName: `Traveller ${suffix}`,
    bio: '',
    avatarUrl: null,
    ...credentials,
    ...overrides,
  };
}

export function createTestPlace(ownerId: string, overrides: Partial<TestPlace>): TestPlace {
  return {
    id: createId(),
    ownerId,
    title: 'Quiet Courtyard',
    story: 'A fig tree and two benches behind an unmarked green door.',
    category: 'corner',
    tags: [],
    lat: -34.9066,
    lng: -56.2002,
    city: 'Montevideo',
    isNearCity: false,
    area: 'Ciudad Vieja',
    country: 'UY',
    photos: [createImage()],
    ...overrides,
  };
}

/** The fields that a client writes both when it publishes a place and when it edits one. */
export function createEditableFields({ id, ownerId, photos, ...content }: TestPlace): DocumentData {
  return {
    ...content,
    titleFolded: foldText(content.title),
    geohash: encodeGeohash(content),
    cover: photos[0],
    photoCount: photos.length,
    updatedAt: FieldValue.serverTimestamp(),
  };
}
