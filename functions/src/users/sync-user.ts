import type { Context } from '../context';
import { getCollection, getReference } from '../lib/collections';
import { forEachDocument } from '../lib/paging';
import { runPendingTasks } from '../lib/run-pending-tasks';
import { removeQueuedMedia } from '../media/remove-queued-media';
import { reconcileCase } from '../moderation/reconcile-case';
import { reconcilePlace } from '../places/reconcile-place';
import { reconcileFollow } from '../social/sync-follow';
import { syncVisits } from '../visits/sync-visit';
import { reconcileUser } from './reconcile-user';
import { clearUserTasks, type UserMarker, type UserTask } from './user-state';

async function updateAuthorCopies(context: Context, userId: string): Promise<void> {
  const places = getCollection(context, 'places').where('ownerId', '==', userId).select();
  await forEachDocument(places, (place) => reconcilePlace(context, place.id));
  await syncVisits(context, getCollection(context, 'visits').where('ownerId', '==', userId));
  const follows = getCollection(context, 'follows').where('followerId', '==', userId);
  await forEachDocument(follows, (follow) => reconcileFollow(context, userId, follow.get('followeeId')));
}

function runUserTasks(context: Context, userId: string): Promise<void> {
  return runPendingTasks<UserTask, UserMarker>(
    context,
    getReference(context, 'userMarkers', userId),
    {
      copies: () => updateAuthorCopies(context, userId),
      moderation: () => reconcileCase(context, { targetType: 'user', targetId: userId }),
      mediaRemoval: () => removeQueuedMedia(context, userId),
    },
    clearUserTasks,
  );
}

/** Handles the trigger. A write to the user fires it again, so the fan-out is left to that run and happens once. */
export async function handleUserWrite(context: Context, userId: string): Promise<void> {
  const wasUserWritten = await reconcileUser(context, userId);
  if (!wasUserWritten) await runUserTasks(context, userId);
}

/** Updates a user and completes the fan-out without waiting for a trigger. */
export async function syncUser(context: Context, userId: string): Promise<void> {
  await reconcileUser(context, userId);
  await runUserTasks(context, userId);
}
