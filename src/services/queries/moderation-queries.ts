import { COLLECTIONS } from '@domain/documents';
import { collection, type Firestore, orderBy, query, type Query } from 'firebase/firestore';

export function queryModerationCases(firestore: Firestore): Query {
  const order = [orderBy('isAutoHidden', 'desc'), orderBy('updatedAt', 'desc')];
  return query(collection(firestore, COLLECTIONS.moderationCases), ...order);
}

export function queryModerationLog(firestore: Firestore): Query {
  return query(collection(firestore, COLLECTIONS.moderationLog), orderBy('createdAt', 'desc'));
}

export function queryFeedback(firestore: Firestore): Query {
  return query(collection(firestore, COLLECTIONS.feedback), orderBy('createdAt', 'desc'));
}
