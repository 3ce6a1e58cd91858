import type { Follow } from '@domain/schemas/social';
import { type DocumentData, Timestamp } from 'firebase-admin/firestore';
import type { Author } from '../users/user-state';

/** `followMarkers/{followerId}_{followeeId}`. It outlives the follow, so following again is not new activity. */
export interface FollowMarker {
  followerId: string;
  followeeId: string;
  isCounted: boolean;
  firstFollowedAt: number;
}

/** `follow` is null when the follow does not exist or a block ends it. */
export function deriveFollowMarker(follow: Follow | null, previous: FollowMarker | null): FollowMarker | null {
  if (!follow) return previous && { ...previous, isCounted: false };
  const { followerId, followeeId, createdAt } = follow;
  return { followerId, followeeId, isCounted: true, firstFollowedAt: previous?.firstFollowedAt ?? createdAt };
}

export function deriveFollowActivity(marker: FollowMarker | null, follower: Author | null): DocumentData | null {
  if (!marker?.isCounted || !follower?.summary) return null;
  return {
    type: 'follow',
    actorId: marker.followerId,
    actor: follower.summary,
    createdAt: Timestamp.fromMillis(marker.firstFollowedAt),
  };
}
