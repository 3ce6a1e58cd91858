import { DAY_MS, DELETED_PLACE_RETENTION_DAYS } from '@domain/limits';
import { Timestamp } from 'firebase-admin/firestore';
import type { Context } from '../context';
import { deleteExpiredRateLimits } from '../feedback/rate-limit';
import { getCollection } from '../lib/collections';
import { forEachDocument, runOperations } from '../lib/paging';
import { removeQueuedMedia } from '../media/remove-queued-media';
import { runUploadPurges } from '../media/upload-purges';
import { purgeAccount } from './purge-account';
import { purgePlace } from './purge-place';

/** Outlasts ID tokens and trigger retries, and leaves most of the promised 30 days for repeating a failed purge. */
const ACCOUNT_PURGE_DELAY_DAYS = 7;

function purgeAccounts(context: Context, now: number): Promise<void> {
  const cutoff = Timestamp.fromMillis(now - ACCOUNT_PURGE_DELAY_DAYS * DAY_MS);
  const users = getCollection(context, 'users').where('deletionRequestedAt', '<=', cutoff);
  return forEachDocument(users, (user) => purgeAccount(context, user.id, user.get('handle')));
}

function purgeDeletedPlaces(context: Context, now: number): Promise<void> {
  const cutoff = Timestamp.fromMillis(now - DELETED_PLACE_RETENTION_DAYS * DAY_MS);
  const places = getCollection(context, 'places').where('status', '==', 'deleted').where('updatedAt', '<=', cutoff);
  return forEachDocument(places, (place) => purgePlace(context, place));
}

/** Removes all that has expired at `now`, in epoch milliseconds, and then retries the queued media removals. */
export async function purgeExpiredData(context: Context, now: number): Promise<void> {
  try {
    await runOperations([
      () => purgeAccounts(context, now),
      () => purgeDeletedPlaces(context, now),
      () => deleteExpiredRateLimits(context, now),
    ]);
  } finally {
    await removeQueuedMedia(context);
    await runUploadPurges(context);
  }
}
