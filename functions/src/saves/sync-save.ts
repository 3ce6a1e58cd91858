import { joinIds } from '@domain/documents';
import type { Context } from '../context';
import { getCollection, getReference, readDocuments } from '../lib/collections';
import { deleteDocuments } from '../lib/paging';
import { reconcileDocuments } from '../lib/reconcile';
import { parsePlace } from '../places/place-state';
import { deriveSaveMarker } from './save-marker';

/** Updates `saveCount`. The trigger of the place then passes the change on to the owner's reputation. */
export async function syncSave(context: Context, saverId: string, placeId: string): Promise<void> {
  const saveQuery = getCollection(context, 'savedPlaces')
    .where('ownerId', '==', saverId)
    .where('placeId', '==', placeId)
    .limit(1);
  await reconcileDocuments(context, async (plan) => {
    const [saves, [markerSnapshot, placeSnapshot]] = await Promise.all([
      saveQuery.get(),
      readDocuments(context, ['saveMarkers', joinIds(saverId, placeId)], ['places', placeId]),
    ]);
    const place = parsePlace(placeSnapshot);
    const marker = saves.empty ? null : deriveSaveMarker(saverId, place);
    plan.replaceDocument(markerSnapshot, marker);
    if (place)
      plan.incrementFields(placeSnapshot.ref, { saveCount: Number(marker !== null) - Number(markerSnapshot.exists) });
  });
}

/** Deletes the saves of a collection that no longer exists. Their own triggers update the counts. */
export async function deleteOrphanedSaves(context: Context, collectionId: string): Promise<void> {
  const collection = await getReference(context, 'collections', collectionId).get();
  if (collection.exists) return;
  await deleteDocuments(getCollection(context, 'savedPlaces').where('collectionId', '==', collectionId));
}
