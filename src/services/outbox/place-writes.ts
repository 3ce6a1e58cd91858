import { COLLECTIONS, joinIds } from '@domain/documents';
import { encodeGeohash } from '@domain/geo/point';
import { DAY_MS, MAX_PLACES_PER_DAY } from '@domain/limits';
import type { PlaceSubmission } from '@domain/schemas/draft';
import { quotaSchema } from '@domain/schemas/place';
import { foldText } from '@domain/text/fold';
import { doc, type Firestore, runTransaction, serverTimestamp, type Transaction } from 'firebase/firestore';
import { Failure } from '../failure';

interface PlaceAddress {
  firestore: Firestore;
  userId: string;
  placeId: string;
}

/** Counts one new place against the daily limit, as the rules require of every create. */
async function consumeQuota(transaction: Transaction, { firestore, userId, placeId }: PlaceAddress): Promise<void> {
  const reference = doc(firestore, COLLECTIONS.quotas, userId);
  const quota = quotaSchema.optional().parse((await transaction.get(reference)).data());
  const fields = { lastPlaceId: placeId, updatedAt: serverTimestamp() };
  if (!quota || Date.now() >= quota.windowStartedAt + DAY_MS) {
    transaction.set(reference, { ...fields, windowStartedAt: serverTimestamp(), placeCount: 1 });
  } else if (quota.placeCount < MAX_PLACES_PER_DAY) {
    transaction.update(reference, { ...fields, placeCount: quota.placeCount + 1 });
  } else {
    throw new Failure('daily_limit', { retryAt: quota.windowStartedAt + DAY_MS });
  }
}

/** Creates the place, or updates it when it exists, as it does after a lost reply. `photos` must be uploaded. */
export function writePlace(address: PlaceAddress, { content, photos }: PlaceSubmission): Promise<void> {
  const { firestore, userId, placeId } = address;
  const reference = doc(firestore, COLLECTIONS.places, placeId);
  const fields = {
    ...content,
    titleFolded: foldText(content.title),
    geohash: encodeGeohash(content),
    cover: photos[0],
    photoCount: photos.length,
    updatedAt: serverTimestamp(),
  };

  return runTransaction(firestore, async (transaction) => {
    const existing = (await transaction.get(reference)).data();
    if (existing?.status === 'deleted') throw new Failure('place_unavailable');
    if (existing) {
      transaction.update(reference, fields);
    } else {
      await consumeQuota(transaction, address);
      transaction.set(reference, { ...fields, ownerId: userId, status: 'published', createdAt: serverTimestamp() });
    }
    for (let order = 0; order < Math.max(photos.length, existing?.photoCount ?? 0); order++) {
      const photoReference = doc(firestore, COLLECTIONS.photos, joinIds(placeId, order));
      if (order < photos.length) transaction.set(photoReference, { ...photos[order], ownerId: userId, placeId, order });
      else transaction.delete(photoReference);
    }
  });
}

/** Does nothing when the place was never created or is already deleted. */
export function markPlaceDeleted({ firestore, placeId }: PlaceAddress): Promise<void> {
  const reference = doc(firestore, COLLECTIONS.places, placeId);
  return runTransaction(firestore, async (transaction) => {
    const existing = (await transaction.get(reference)).data();
    if (existing && existing.status !== 'deleted') {
      transaction.update(reference, { status: 'deleted', updatedAt: serverTimestamp() });
    }
  });
}
