import type { Target } from '@domain/schemas/moderation';
import type { Context } from '../context';
import { reconcilePlace } from '../places/reconcile-place';
import { reconcileUser } from '../users/reconcile-user';
import { syncVisit } from '../visits/sync-visit';
import { reconcileCase } from './reconcile-case';

const VISIBILITY_HANDLERS = { place: reconcilePlace, user: reconcileUser, note: syncVisit };

/** Applies the reports and the moderator's decision on `target` to the queue and to the target's visibility. */
export async function syncTarget(context: Context, target: Target): Promise<void> {
  await reconcileCase(context, target);
  await VISIBILITY_HANDLERS[target.targetType](context, target.targetId);
}
