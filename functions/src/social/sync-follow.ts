import { joinIds } from '@domain/documents';
import { followSchema } from '@domain/schemas/social';
import type { Context } from '../context';
import { getServerData, parseDocument, readDocuments } from '../lib/collections';
import { reconcileDocuments } from '../lib/reconcile';
import type { WritePlan } from '../lib/write-plan';
import { readAuthor } from '../users/read-user';
import { planCountChanges } from '../users/user-counts';
import { getActivityEntryPath } from './activity';
import { syncFolloweeInFeed } from './feed';
import { deriveFollowActivity, deriveFollowMarker, type FollowMarker } from './follow-state';

async function planFollow(context: Context, plan: WritePlan, followerId: string, followeeId: string): Promise<void> {
  const followId = joinIds(followerId, followeeId);
  const [follower, activitySnapshot, [followSnapshot, markerSnapshot, followee, ...blocks]] = await Promise.all([
    readAuthor(context, followerId),
    context.firestore.doc(getActivityEntryPath(followeeId, 'follow', followerId)).get(),
    readDocuments(
      context,
      ['follows', followId],
      ['followMarkers', followId],
      ['users', followeeId],
      ['blocks', followId],
      ['blocks', joinIds(followeeId, followerId)],
    ),
  ]);
  const isBlocked = blocks.some((block) => block.exists);
  if (isBlocked) plan.replaceDocument(followSnapshot, null);

  const follow = isBlocked ? null : parseDocument(followSchema, followSnapshot);
  const previous = getServerData<FollowMarker>(markerSnapshot);
  const marker = follower && followee.exists ? deriveFollowMarker(follow, previous) : null;
  plan.replaceDocument(markerSnapshot, marker);
  plan.replaceDocument(activitySnapshot, deriveFollowActivity(marker, follower));

  const delta = (marker?.isCounted ? 1 : 0) - (previous?.isCounted ? 1 : 0);
  if (follower) planCountChanges(context, plan, followerId, { followingCount: delta });
  if (followee.exists) planCountChanges(context, plan, followeeId, { followerCount: delta });
}

/** Updates both users' counts and the activity entry, and deletes the follow when either user blocks the other. */
export async function reconcileFollow(context: Context, followerId: string, followeeId: string): Promise<void> {
  await reconcileDocuments(context, (plan) => planFollow(context, plan, followerId, followeeId));
}

export async function syncFollow(context: Context, followerId: string, followeeId: string): Promise<void> {
  await reconcileFollow(context, followerId, followeeId);
  await syncFolloweeInFeed(context, followerId, followeeId);
}
