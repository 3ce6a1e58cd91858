import { COLLECTIONS } from '@domain/documents';
import { placeSchema } from '@domain/schemas/place';
import { collectionSchema } from '@domain/schemas/saved';
import { userSchema } from '@domain/schemas/user';
import { doc } from 'firebase/firestore';
import type { FirebaseClients } from '../contracts/services';
import type { FailureCode } from '../failure';
import { fetchCommittedDocument } from '../firebase/reads';
import type { Operation } from './operation';

/** The rules give no reason for a refusal, so this reads the documents that decide it. Null when none does. */
export async function findRefusalCause(
  { firestore }: FirebaseClients,
  userId: string,
  operation: Operation,
): Promise<FailureCode | null> {
  const user = await fetchCommittedDocument(doc(firestore, COLLECTIONS.users, userId), userSchema);
  if (user?.banned) return 'banned';
  if (operation.kind === 'follows') return 'user_unavailable';
  if ((operation.kind === 'savedPlaces' || operation.kind === 'visits') && operation.record) {
    const reference = doc(firestore, COLLECTIONS.places, operation.record.placeId);
    const place = await fetchCommittedDocument(reference, placeSchema);
    if (place?.status !== 'published') return 'place_unavailable';
  }
  if (operation.kind === 'savedPlaces' && operation.record) {
    const reference = doc(firestore, COLLECTIONS.collections, operation.record.collectionId);
    // With its place and its collection present the save is valid now, so it is retried.
    return (await fetchCommittedDocument(reference, collectionSchema)) ? 'unknown' : 'collection_missing';
  }
  return null;
}
