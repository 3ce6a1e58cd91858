import { COLLECTIONS } from '@domain/documents';
import { collectionSchema } from '@domain/schemas/saved';
import { doc } from 'firebase/firestore';
import { fetchPlace } from '../api/places';
import { fetchUser } from '../api/users';
import type { FirebaseClients } from '../contracts/services';
import type { FailureCode } from '../failure';
import { fetchDocument } from '../firebase/reads';
import type { Operation } from './operation';

/** The rules give no reason for a refusal, so this reads the documents that decide it. Null when none does. */
export async function findRefusalCause(
  firebase: FirebaseClients,
  userId: string,
  operation: Operation,
): Promise<FailureCode | null> {
  if ((await fetchUser(firebase, userId))?.banned) return 'banned';
  if (operation.kind === 'follows') return 'user_unavailable';
  if ((operation.kind === 'savedPlaces' || operation.kind === 'visits') && operation.record) {
    const place = await fetchPlace(firebase, operation.record.placeId);
    if (place?.status !== 'published') return 'place_unavailable';
  }
  if (operation.kind === 'savedPlaces' && operation.record) {
    const reference = doc(firebase.firestore, COLLECTIONS.collections, operation.record.collectionId);
    // With its place and its collection present the save is valid now, so it is retried.
    return (await fetchDocument(reference, collectionSchema)) ? 'unknown' : 'collection_missing';
  }
  return null;
}
