import type { Query } from 'firebase-admin/firestore';
import type { Context } from '../context';
import { getCollection } from '../lib/collections';

/** For each collection of documents that users write, the field that holds the writer's id. */
const OWNER_FIELDS = {
  places: 'ownerId',
  photos: 'ownerId',
  collections: 'ownerId',
  savedPlaces: 'ownerId',
  visits: 'ownerId',
  follows: 'followerId',
  blocks: 'ownerId',
  readMarks: 'ownerId',
  reports: 'reporterId',
  feedback: 'userId',
} as const;

export type OwnedCollectionName = keyof typeof OWNER_FIELDS;
export const OWNED_COLLECTION_NAMES = Object.keys(OWNER_FIELDS) as OwnedCollectionName[];

export function queryOwnedDocuments(context: Context, name: OwnedCollectionName, userId: string): Query {
  return getCollection(context, name).where(OWNER_FIELDS[name], '==', userId);
}
