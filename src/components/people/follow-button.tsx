import { useAccountAction } from '@/hooks/use-account-action';
import { useOwnRecord } from '@/hooks/use-records';
import { useScope } from '@/hooks/use-scope';
import { showInfo } from '@/lib/toast';
import { setBlocked, setFollowing, type UserReference } from '@/store/actions/people';
import type { ReactNode } from 'react';
import { Button } from '../ui/button';

/** Follow, Following or Unblock. Nothing for the account's own user. */
export function FollowButton({ user: { id, displayName } }: { user: UserReference }): ReactNode {
  const scope = useScope();
  const runAccountAction = useAccountAction();
  const follow = useOwnRecord(scope.follows, id);
  const block = useOwnRecord(scope.blocks, id);
  const user = { id, displayName };

  function unfollowUser(): void {
    setFollowing(scope, user, false);
    showInfo(`Unfollowed ${displayName}`, { label: 'Undo', onPress: () => setFollowing(scope, user, true) });
  }

  if (id === scope.userId) return null;
  if (block)
    return (
      <Button
        isCompact
        variant="neutral"
        label="Unblock"
        aria-label={`Unblock ${displayName}`}
        onPress={() => setBlocked(scope, user, false)}
      />
    );
  if (follow)
    return (
      <Button
        isCompact
        variant="neutral"
        label="Following"
        aria-label={`Following ${displayName}`}
        onPress={unfollowUser}
      />
    );
  return (
    <Button
      isCompact
      variant="secondary"
      label="Follow"
      aria-label={`Follow ${displayName}`}
      onPress={() => runAccountAction({ kind: 'follow', user })}
    />
  );
}
