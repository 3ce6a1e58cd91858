import { getActivityPath, getFeedPath, joinIds } from '@domain/documents';
import { targetSchema } from '@domain/schemas/moderation';
import { deleteSignIn } from '../account/delete-sign-in';
import { OWNED_COLLECTION_NAMES, queryOwnedDocuments } from '../account/owned-documents';
import type { Context } from '../context';
import { getCollection, getReference } from '../lib/collections';
import { deleteDocuments, forEachDocument } from '../lib/paging';
import { createMediaRecord } from '../media/media-record';
import { queueUploadPurge } from '../media/upload-purges';
import { syncTarget } from '../moderation/sync-target';
import { getTargetKey, queryByTarget } from '../moderation/target';
import { syncSave } from '../saves/sync-save';
import { syncFollow } from '../social/sync-follow';
import { syncUser } from '../users/sync-user';
import { syncVisits } from '../visits/sync-visit';
import { purgePlace } from './purge-place';

/** Sorts after every character of an id. */
const MAX_ID_CHARACTER = '\uf8ff';

/** Closes the user's reports while they still exist, as nothing else records which cases quote them. */
function withdrawReports(context: Context, userId: string): Promise<void> {
  return forEachDocument(queryOwnedDocuments(context, 'reports', userId), async (report) => {
    if (report.get('status') === 'open') await report.ref.update({ status: 'dismissed' });
    await syncTarget(context, targetSchema.parse(report.data()));
  });
}

async function deleteSourceDocuments(context: Context, userId: string): Promise<void> {
  const noteReports = getCollection(context, 'reports')
    .where('targetId', '>=', joinIds(userId, ''))
    .where('targetId', '<', joinIds(userId, MAX_ID_CHARACTER));
  const queries = [
    ...OWNED_COLLECTION_NAMES.map((name) => queryOwnedDocuments(context, name, userId)),
    getCollection(context, 'follows').where('followeeId', '==', userId),
    getCollection(context, 'blocks').where('blockedId', '==', userId),
    queryByTarget(context, 'reports', { targetType: 'user', targetId: userId }),
    noteReports,
  ];
  for (const query of queries) await deleteDocuments(query);
}

/** The markers outlive the deleted source documents, so they list what is left to correct for other users. */
async function revertContributions(context: Context, userId: string): Promise<void> {
  const saveMarkers = getCollection(context, 'saveMarkers').where('saverId', '==', userId);
  await forEachDocument(saveMarkers, (marker) => syncSave(context, userId, marker.get('placeId')));
  for (const field of ['authorId', 'placeOwnerId']) {
    await syncVisits(context, getCollection(context, 'noteMarkers').where(field, '==', userId));
  }
  for (const field of ['followerId', 'followeeId']) {
    await forEachDocument(getCollection(context, 'followMarkers').where(field, '==', userId), async (marker) => {
      await syncFollow(context, marker.get('followerId'), marker.get('followeeId'));
      await marker.ref.delete();
    });
  }
}

async function purgeModerationRecords(context: Context, userId: string, handle: string): Promise<void> {
  for (const name of ['moderationCases', 'moderationDecisions', 'moderationLog'] as const) {
    await deleteDocuments(getCollection(context, name).where('ownerId', '==', userId));
  }
  const ownActions = getCollection(context, 'moderationLog').where('moderatorHandle', '==', handle);
  await forEachDocument(ownActions, (entry) => entry.ref.update({ moderatorHandle: null }));
}

/** The queued records name no owner, so an outage of the media store does not delay the rest of the purge. */
function queueMediaRemovals(context: Context, userId: string): Promise<void> {
  const records = getCollection(context, 'mediaRecords').where('ownerId', '==', userId);
  return forEachDocument(records, (record) => record.ref.set(createMediaRecord(record.get('url'), null, [])));
}

/** Every step is idempotent and the user document is deleted last, so an interrupted purge runs again. */
export async function purgeAccount(context: Context, userId: string, handle: string): Promise<void> {
  const { firestore } = context;
  await syncUser(context, userId);
  await forEachDocument(queryOwnedDocuments(context, 'places', userId), (place) => purgePlace(context, place));
  await withdrawReports(context, userId);
  await deleteSourceDocuments(context, userId);
  await revertContributions(context, userId);
  await purgeModerationRecords(context, userId, handle);
  await queueMediaRemovals(context, userId);
  await queueUploadPurge(context, userId);
  await deleteDocuments(firestore.collection(getFeedPath(userId)));
  await deleteDocuments(firestore.collection(getActivityPath(userId)));
  await deleteSignIn(context, userId);
  await firestore
    .batch()
    .delete(getReference(context, 'handles', handle))
    .delete(getReference(context, 'quotas', userId))
    // The trigger of a deleted report can flag the profile again for as long as the user document exists.
    .delete(getReference(context, 'moderationCases', getTargetKey({ targetType: 'user', targetId: userId })))
    .delete(getReference(context, 'userMarkers', userId))
    .delete(getReference(context, 'users', userId))
    .commit();
}
