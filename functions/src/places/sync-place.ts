import type { Context } from '../context';
import { getCollection, getReference } from '../lib/collections';
import { runPendingTasks } from '../lib/run-pending-tasks';
import { syncLeafBuckets } from '../map/sync-leaf-buckets';
import { removeQueuedMedia } from '../media/remove-queued-media';
import { reconcileCase } from '../moderation/reconcile-case';
import { markSavesChanged } from '../saves/mark-saves-changed';
import { syncPlaceInFeeds } from '../social/feed';
import { syncVisits } from '../visits/sync-visit';
import { clearPlaceTasks, type PlaceMarker, type PlaceTask } from './place-marker';
import { reconcilePlace } from './reconcile-place';

function runPlaceTasks(context: Context, placeId: string): Promise<void> {
  return runPendingTasks<PlaceTask, PlaceMarker>(
    context,
    getReference(context, 'placeMarkers', placeId),
    {
      map: (marker) => syncLeafBuckets(context, marker.pendingBucketKeys),
      feeds: (marker) => syncPlaceInFeeds(context, marker.ownerId, placeId),
      saves: () => markSavesChanged(context, placeId),
      visits: () => syncVisits(context, getCollection(context, 'visits').where('placeId', '==', placeId)),
      moderation: () => reconcileCase(context, { targetType: 'place', targetId: placeId }),
      mediaRemoval: (marker) => removeQueuedMedia(context, marker.ownerId),
    },
    clearPlaceTasks,
  );
}

/** Handles the trigger. A write to the place fires it again, so the fan-out is left to that run and happens once. */
export async function handlePlaceWrite(context: Context, placeId: string): Promise<void> {
  const wasPlaceWritten = await reconcilePlace(context, placeId);
  if (!wasPlaceWritten) await runPlaceTasks(context, placeId);
}

/** Updates a place and completes the fan-out without waiting for a trigger. */
export async function syncPlace(context: Context, placeId: string): Promise<void> {
  await reconcilePlace(context, placeId);
  await runPlaceTasks(context, placeId);
}
