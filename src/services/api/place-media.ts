import { COLLECTIONS, joinIds } from '@domain/documents';
import { imageSchema, type PlaceImage } from '@domain/schemas/place';
import { doc, runTransaction } from 'firebase/firestore';
import { times } from 'lodash-es';
import type { FirebaseClients } from '../contracts/services';

/**
 * Returns the photos that the server records for `placeId`, or null when the place is missing or deleted.
 * Files are removed on this result, so it rejects on any unreadable document, and it reads in a transaction for the
 * same reason as `fetchCommittedDocument`.
 */
export function fetchCommittedPhotos({ firestore }: FirebaseClients, placeId: string): Promise<PlaceImage[] | null> {
  return runTransaction(firestore, async (transaction) => {
    const place = (await transaction.get(doc(firestore, COLLECTIONS.places, placeId))).data();
    if (!place || place.status === 'deleted') return null;
    const reads = times(place.photoCount, (order) =>
      transaction.get(doc(firestore, COLLECTIONS.photos, joinIds(placeId, order))),
    );
    return (await Promise.all(reads)).map((photo) => imageSchema.parse(photo.data()));
  });
}
