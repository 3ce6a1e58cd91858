import { COLLECTIONS, joinIds } from '@domain/documents';
import { encodeGeohash } from '@domain/geo/point';
import { foldText } from '@domain/text/fold';
import { doc, serverTimestamp } from 'firebase/firestore';
import { Failure, hasFailureCode } from '../failure';
import type { OperationOf } from './operation';
import { consumeQuota, type QuotaRequest } from './quota';
import { runAbortableTransaction, type WriteContext } from './write-context';

function commitPlace(
  context: WriteContext,
  { id: placeId, isNew, submission: { content, photos } }: OperationOf<'place'>,
  { canStartWindow }: Pick<QuotaRequest, 'canStartWindow'>,
): Promise<void> {
  const { firestore, userId } = context;
  const reference = doc(firestore, COLLECTIONS.places, placeId);
  const fields = {
    ...content,
    titleFolded: foldText(content.title),
    geohash: encodeGeohash(content),
    cover: photos[0],
    photoCount: photos.length,
    updatedAt: serverTimestamp(),
  };

  return runAbortableTransaction(context, async (transaction) => {
    const existing = (await transaction.get(reference)).data();
    const wasPurged = !existing && !isNew;
    if (wasPurged || existing?.status === 'deleted') throw new Failure('place_unavailable');
    if (existing) {
      transaction.update(reference, fields);
    } else {
      await consumeQuota(transaction, context, { placeId, canStartWindow });
      transaction.set(reference, { ...fields, ownerId: userId, status: 'published', createdAt: serverTimestamp() });
    }
    for (let order = 0; order < Math.max(photos.length, existing?.photoCount ?? 0); order++) {
      const photoReference = doc(firestore, COLLECTIONS.photos, joinIds(placeId, order));
      if (order < photos.length) transaction.set(photoReference, { ...photos[order], ownerId: userId, placeId, order });
      else transaction.delete(photoReference);
    }
  });
}

/** Creates the place, or updates it when it exists, as it does after a lost reply. Its photos must be uploaded. */
export async function writePlace(context: WriteContext, operation: OperationOf<'place'>): Promise<void> {
  try {
    await commitPlace(context, operation, { canStartWindow: true });
  } catch (error) {
    if (!hasFailureCode(error, 'permission_denied')) throw error;
    await commitPlace(context, operation, { canStartWindow: false });
  }
}

/** Does nothing when the place was never created or is already deleted. */
export function markPlaceDeleted(context: WriteContext, placeId: string): Promise<void> {
  const reference = doc(context.firestore, COLLECTIONS.places, placeId);
  return runAbortableTransaction(context, async (transaction) => {
    const existing = (await transaction.get(reference)).data();
    if (existing && existing.status !== 'deleted') {
      transaction.update(reference, { status: 'deleted', updatedAt: serverTimestamp() });
    }
  });
}
