import { COLLECTIONS, getDefaultCollectionId, joinIds } from '@domain/documents';
import { encodeGeohash } from '@domain/geo/point';
import { DAY_MS } from '@domain/limits';
import { placeContentSchema } from '@domain/schemas/place';
import { DEFAULT_COLLECTION_NAME } from '@domain/schemas/saved';
import { foldText } from '@domain/text/fold';
import seedrandom from 'seedrandom';
import type { SamplePlace } from './places/sample-place';
import { SAMPLE_ACCOUNTS, type SampleAccount } from './sample-accounts';
import {
  SAMPLE_COLLECTIONS,
  SAMPLE_FOLLOWS,
  SAMPLE_VISITS,
  type SampleCollection,
  type SampleFollow,
  type SampleVisit,
} from './sample-activity';
import { listPlaceImages } from './sample-photos';
import { SAMPLE_PLACES } from './sample-places';

export interface SampleDocument {
  path: string;
  data: Record<string, unknown>;
}

const SIGN_UP_DATE = new Date('2026-01-15T12:00:00Z');
const PUBLISHING_PERIOD_MS = 250 * DAY_MS;
/** Follows and saves are dated after the publishing period. */
const ACTIVITY_DATE = new Date('2026-10-01T12:00:00Z');

function createDocument(
  collection: keyof typeof COLLECTIONS,
  id: string,
  data: SampleDocument['data'],
): SampleDocument {
  return { path: `${COLLECTIONS[collection]}/${id}`, data };
}

function createAccountDocuments({ id, handle, displayName, bio, role }: SampleAccount): SampleDocument[] {
  const profile = { handle, displayName, bio, avatarUrl: null, rulesAcceptedAt: SIGN_UP_DATE, createdAt: SIGN_UP_DATE };
  const defaultCollection = { ownerId: id, name: DEFAULT_COLLECTION_NAME, isDefault: true, order: 0 };
  return [
    createDocument('users', id, role === 'moderator' ? { ...profile, role } : profile),
    createDocument('handles', handle, { userId: id }),
    createDocument('collections', getDefaultCollectionId(id), defaultCollection),
  ];
}

function createPlaceDocuments(place: SamplePlace, devServerOrigin: string): SampleDocument[] {
  const { id: placeId, ownerId } = place;
  const images = listPlaceImages(place, devServerOrigin);
  // Seeded dates mix the owners and categories in a feed.
  const createdAt = new Date(SIGN_UP_DATE.getTime() + seedrandom(placeId)() * PUBLISHING_PERIOD_MS);
  return [
    createDocument('places', placeId, {
      ...placeContentSchema.parse(place),
      ownerId,
      titleFolded: foldText(place.title),
      geohash: encodeGeohash(place),
      cover: images[0],
      photoCount: images.length,
      status: 'published',
      createdAt,
      updatedAt: createdAt,
    }),
    ...images.map((image, order) =>
      createDocument('photos', joinIds(placeId, order), { ...image, ownerId, placeId, order }),
    ),
  ];
}

function createCollectionDocuments({ ownerId, custom, placeIds }: SampleCollection): SampleDocument[] {
  const collectionId = custom ? joinIds(ownerId, custom.uuid) : getDefaultCollectionId(ownerId);
  const saves = placeIds.map((placeId, order) => {
    const save = { ownerId, collectionId, placeId, order, savedAt: ACTIVITY_DATE };
    return createDocument('savedPlaces', joinIds(collectionId, placeId), save);
  });
  if (!custom) return saves;
  const collection = { ownerId, name: custom.name, isDefault: false, order: custom.order };
  return [createDocument('collections', collectionId, collection), ...saves];
}

function createFollowDocument(follow: SampleFollow, index: number): SampleDocument {
  const createdAt = new Date(ACTIVITY_DATE.getTime() + index * DAY_MS);
  return createDocument('follows', joinIds(follow.followerId, follow.followeeId), { ...follow, createdAt });
}

function createVisitDocument({ date, ...visit }: SampleVisit): SampleDocument {
  const visitedAt = new Date(`${date}T12:00:00Z`);
  return createDocument('visits', joinIds(visit.ownerId, visit.placeId), { ...visit, visitedAt });
}

/** Returns the documents that clients would have written. Triggers derive everything else. */
export function createSampleDocuments(devServerOrigin: string): SampleDocument[] {
  return [
    ...SAMPLE_ACCOUNTS.flatMap(createAccountDocuments),
    ...SAMPLE_PLACES.flatMap((place) => createPlaceDocuments(place, devServerOrigin)),
    ...SAMPLE_COLLECTIONS.flatMap(createCollectionDocuments),
    ...SAMPLE_FOLLOWS.map(createFollowDocument),
    ...SAMPLE_VISITS.map(createVisitDocument),
  ];
}
