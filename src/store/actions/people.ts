import { joinIds } from '@domain/documents';
import type { User } from '@domain/schemas/user';
import type { AccountScope } from '../account/account-scope';

export type UserReference = Pick<User, 'id' | 'displayName'>;

export function setFollowing(
  { userId, follows, outbox }: AccountScope,
  user: UserReference,
  isFollowing: boolean,
): void {
  const id = joinIds(userId, user.id);
  if (user.id === userId || Boolean(follows.get(id)) === isFollowing) return;
  const record = isFollowing ? { id, followerId: userId, followeeId: user.id, createdAt: Date.now() } : null;
  outbox.enqueue({ kind: 'follows', id, record }, user.displayName);
}

/** The server ends the blocked user's follow of this account. */
export function setBlocked(scope: AccountScope, user: UserReference, isBlocked: boolean): void {
  const id = joinIds(scope.userId, user.id);
  if (isBlocked) setFollowing(scope, user, false);
  const record = isBlocked ? { id, ownerId: scope.userId, blockedId: user.id, createdAt: Date.now() } : null;
  scope.outbox.enqueue({ kind: 'blocks', id, record }, user.displayName);
}

export function markActivityRead({ userId, profile, outbox }: AccountScope): void {
  const record = { id: userId, ownerId: userId, activityReadAt: profile.getState().latestActivityAt };
  outbox.enqueue({ kind: 'readMarks', id: userId, record }, 'Activity');
}
