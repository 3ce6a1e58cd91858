import { getActivityPath, getDefaultCollectionId, getFeedPath } from '@domain/documents';
import { encodeCell } from '@domain/map/cell-codec';
import { buildAllCells } from '@domain/map/cells';
import { createPin } from '@domain/map/pin';
import { placeSchema } from '@domain/schemas/place';
import { USER_ID } from './auth-server';

export const CAMERA = { lat: 38.7105, lng: -9.13, zoom: 16 };
export const COLLECTION_ID = getDefaultCollectionId(USER_ID);
export const CUSTOM_COLLECTION_ID = `${USER_ID}_lisbon`;

const createdAt = Date.UTC(2026, 0, 15);
const ANA = { handle: 'ana', displayName: 'Ana', avatarUrl: null };
const RUI = { handle: 'rui', displayName: 'Rui', avatarUrl: 'https://media.example.com/rui.jpg' };
const IMAGE = {
  url: 'https://media.example.com/full.jpg',
  thumbnailUrl: 'https://media.example.com/thumbnail.jpg',
  width: 1600,
  height: 1200,
};
const SECOND_IMAGE = { ...IMAGE, url: 'https://media.example.com/second.jpg' };

const PLACES = [
  { id: 'courtyard', title: 'Tiled courtyard', ownerId: 'rui', owner: RUI, lat: 38.709 },
  { id: 'stairs', title: 'Painted stairs', ownerId: USER_ID, owner: ANA, lat: 38.712 },
].map((fields) =>
  placeSchema.parse({
    lng: CAMERA.lng,
    story: 'Come before nine, when the light reaches the tiles.',
    category: 'corner',
    tags: ['quiet', 'tiles'],
    city: 'Lisbon',
    isNearCity: false,
    area: 'Alfama',
    country: 'PT',
    cover: IMAGE,
    photoCount: 2,
    status: 'published',
    createdAt,
    updatedAt: createdAt,
    ...fields,
  }),
);

const placeEntries = PLACES.flatMap((place, order) => [
  [`places/${place.id}`, place],
  [`photos/${place.id}_0`, { ...IMAGE, ownerId: place.ownerId, placeId: place.id, order: 0 }],
  [`photos/${place.id}_1`, { ...SECOND_IMAGE, ownerId: place.ownerId, placeId: place.id, order: 1 }],
  [
    `savedPlaces/${COLLECTION_ID}_${place.id}`,
    { ownerId: USER_ID, collectionId: COLLECTION_ID, placeId: place.id, order, savedAt: createdAt },
  ],
]);
const cellEntries = [...buildAllCells(PLACES.map(createPin))].map(([id, cell]) => [
  `mapCells/${id}`,
  { content: encodeCell(cell) },
]);

/** Firestore documents by path: enough for every screen to show content. */
export const DOCUMENTS: Record<string, object> = {
  ...Object.fromEntries([...placeEntries, ...cellEntries]),
  [`users/${USER_ID}`]: { ...ANA, bio: '', role: 'moderator', createdAt },
  'users/rui': { ...RUI, bio: 'Walks everywhere.', createdAt },
  'handles/ana': { userId: USER_ID },
  'handles/rui': { userId: 'rui' },
  [`follows/${USER_ID}_rui`]: { followerId: USER_ID, followeeId: 'rui', createdAt },
  [`collections/${COLLECTION_ID}`]: { ownerId: USER_ID, name: 'Want to go', isDefault: true, order: 0 },
  [`collections/${CUSTOM_COLLECTION_ID}`]: { ownerId: USER_ID, name: 'Lisbon', isDefault: false, order: 1 },
  [`${getFeedPath(USER_ID)}/courtyard`]: { ...createPin(PLACES[0]), publishedAt: createdAt },
  [`${getActivityPath(USER_ID)}/follow`]: { type: 'follow', actorId: 'rui', actor: RUI, createdAt },
  'moderationCases/place_courtyard': {
    targetType: 'place',
    targetId: 'courtyard',
    ownerId: 'rui',
    ownerHandle: 'rui',
    title: 'Tiled courtyard',
    text: '',
    imageUrl: IMAGE.thumbnailUrl,
    reportCount: 1,
    reports: [{ reason: 'spam', note: '' }],
    isAutoHidden: false,
    isFlaggedByFilter: false,
    updatedAt: createdAt,
  },
};
