import type { Target } from '@domain/schemas/moderation';
import type { QueryDocumentSnapshot } from 'firebase-admin/firestore';
import type { Context } from '../context';
import { getCollection, getReference, readDocuments } from '../lib/collections';
import { deleteDocuments, forEachDocument } from '../lib/paging';
import { reconcileDocuments } from '../lib/reconcile';
import { getTargetKey, queryByTarget } from '../moderation/target';
import { PLACE_TOMBSTONE } from '../places/place-state';
import { syncPlace } from '../places/sync-place';
import { getActivityEntryPath } from '../social/activity';

async function deleteModerationData(context: Context, target: Target): Promise<void> {
  await deleteDocuments(queryByTarget(context, 'reports', target));
  await reconcileDocuments(context, async (plan) => {
    const targetKey = getTargetKey(target);
    const snapshots = await readDocuments(context, ['moderationCases', targetKey], ['moderationDecisions', targetKey]);
    for (const snapshot of snapshots) plan.replaceDocument(snapshot, null);
  });
}

/** Removes a place and all that refers to it. The tombstone is written last, so an interrupted purge runs again. */
export async function purgePlace(context: Context, place: QueryDocumentSnapshot): Promise<void> {
  const { firestore } = context;
  if (place.get('status') !== 'deleted') await place.ref.update({ status: 'deleted' });
  await syncPlace(context, place.id);

  await deleteModerationData(context, { targetType: 'place', targetId: place.id });
  await forEachDocument(getCollection(context, 'visits').where('placeId', '==', place.id), (visit) =>
    deleteModerationData(context, { targetType: 'note', targetId: visit.id }),
  );
  for (const name of ['savedPlaces', 'saveMarkers', 'visits', 'photos'] as const) {
    await deleteDocuments(getCollection(context, name).where('placeId', '==', place.id));
  }

  await firestore
    .batch()
    .delete(firestore.doc(getActivityEntryPath(place.get('ownerId'), 'place_hidden', place.id)))
    .delete(firestore.doc(getActivityEntryPath(place.get('ownerId'), 'place_restored', place.id)))
    .delete(getReference(context, 'noteCounters', place.id))
    .delete(getReference(context, 'placeMarkers', place.id))
    .set(place.ref, PLACE_TOMBSTONE)
    .commit();
}
