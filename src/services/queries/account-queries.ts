import { COLLECTIONS, getActivityPath, getFeedPath } from '@domain/documents';
import { and, collection, type Firestore, orderBy, query, type Query, where } from 'firebase/firestore';
import { createSearchFilter } from './search-filter';

export function queryOwnedDocuments(firestore: Firestore, collectionName: string, ownerId: string): Query {
  return query(collection(firestore, collectionName), where('ownerId', '==', ownerId));
}

export function queryFollows(firestore: Firestore, field: 'followerId' | 'followeeId', userId: string): Query {
  return query(collection(firestore, COLLECTIONS.follows), where(field, '==', userId), orderBy('createdAt', 'desc'));
}

export function queryUsersByText(firestore: Firestore, text: string): Query {
  return query(collection(firestore, COLLECTIONS.users), and(where('isPublic', '==', true), createSearchFilter(text)));
}

export function queryFeed(firestore: Firestore, userId: string): Query {
  return query(collection(firestore, getFeedPath(userId)), orderBy('publishedAt', 'desc'));
}

export function queryActivity(firestore: Firestore, userId: string): Query {
  return query(collection(firestore, getActivityPath(userId)), orderBy('createdAt', 'desc'));
}
