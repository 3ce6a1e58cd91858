import { FieldValue, GrpcStatus } from 'firebase-admin/firestore';
import { get } from 'lodash-es';
import type { Context } from '../context';
import { getCollection } from '../lib/collections';
import { forEachDocument } from '../lib/paging';

/** Sets `placeChangedAt` on every save of a place, which makes each saver's devices refresh their copy. */
export function markSavesChanged(context: Context, placeId: string): Promise<void> {
  const saves = getCollection(context, 'savedPlaces').where('placeId', '==', placeId).select();
  return forEachDocument(saves, async (save) => {
    try {
      await save.ref.update({ placeChangedAt: FieldValue.serverTimestamp() });
    } catch (error) {
      const wasUnsaved = get(error, 'code') === GrpcStatus.NOT_FOUND;
      if (!wasUnsaved) throw error;
    }
  });
}
