import * as logger from 'firebase-functions/logger';
import type { Context } from '../context';
import { getCollection, getReference } from '../lib/collections';
import { forEachDocument } from '../lib/paging';

// No document names the upload of a draft that was never published, so only the media store can find it.

export async function queueUploadPurge(context: Context, userId: string): Promise<void> {
  await getReference(context, 'uploadPurges', userId).set({});
}

/** A failed purge stays queued for the next scheduled run. */
export async function runUploadPurges(context: Context): Promise<void> {
  const { mediaStore } = context;
  if (!mediaStore) return;
  await forEachDocument(getCollection(context, 'uploadPurges'), async (purge) => {
    try {
      await mediaStore.removeUserUploads(purge.id);
    } catch (error) {
      logger.warn(`mediaStore.removeUserUploads failed, so ${purge.ref.path} stays queued.`, error);
      return;
    }
    await purge.ref.delete();
  });
}
