import * as logger from 'firebase-functions/logger';
import type { Context } from '../context';
import { getCollection } from '../lib/collections';
import { forEachDocument } from '../lib/paging';
import { reconcileDocuments } from '../lib/reconcile';

/** Removes the queued files of `ownerId`, or of everyone. A failed removal stays queued for the scheduled run. */
export async function removeQueuedMedia(context: Context, ownerId?: string): Promise<void> {
  const { mediaStore } = context;
  if (!mediaStore) return;
  const queue = getCollection(context, 'mediaRecords').where('isQueuedForRemoval', '==', true);
  await forEachDocument(ownerId ? queue.where('ownerId', '==', ownerId) : queue, async (record) => {
    try {
      await mediaStore.remove(record.get('url'));
    } catch (error) {
      logger.warn(`mediaStore.remove failed, so ${record.ref.path} stays queued.`, error);
      return;
    }
    await reconcileDocuments(context, async (plan) => {
      const snapshot = await record.ref.get();
      if (snapshot.get('isQueuedForRemoval')) plan.replaceDocument(snapshot, null);
    });
  });
}
