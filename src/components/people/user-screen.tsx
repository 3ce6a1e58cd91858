import { useAccountAction } from '@/hooks/use-account-action';
import { useBlockedIds } from '@/hooks/use-relations';
import { useOwnUser, useScope } from '@/hooks/use-scope';
import { getReportPath } from '@/lib/navigation';
import { showInfo } from '@/lib/toast';
import { setBlocked } from '@/store/actions/people';
import type { User } from '@domain/schemas/user';
import type { ReactNode } from 'react';
import { EmptyState } from '../ui/empty-state';
import { IconButton } from '../ui/icon-button';
import { showMenu } from '../ui/menu';
import { Screen } from '../ui/screen';
import { FollowButton } from './follow-button';
import { ProfileGrid } from './profile-grid';
import { ProfileHeader } from './profile-header';
import { ShareProfileButton } from './share-profile-button';

function UserMenuButton({ user, isBlocked }: { user: User; isBlocked: boolean }): ReactNode {
  const scope = useScope();
  const canBlock = useOwnUser() !== null && !isBlocked;
  const runAccountAction = useAccountAction();

  function blockUser(): void {
    setBlocked(scope, user, true);
    showInfo(`Blocked ${user.displayName}`);
  }

  function confirmBlock(): void {
    showMenu({
      title: `Block ${user.displayName}?`,
      message:
        'You won’t see their places or notes, and you stop following each other. They can’t follow you or write on your places.',
      actions: [{ title: 'Yes, block them', icon: 'ban', isDestructive: true, onSelect: blockUser }],
    });
  }

  function showUserMenu(): void {
    const path = getReportPath({ targetType: 'user', targetId: user.id });
    showMenu({
      title: user.displayName,
      actions: [
        { title: 'Report', icon: 'flag', onSelect: () => runAccountAction({ kind: 'navigate', path }) },
        canBlock && { title: 'Block', icon: 'ban', isDestructive: true, onSelect: confirmBlock },
      ],
    });
  }

  return user.id !== scope.userId && <IconButton icon="ellipsis" label="More" onPress={showUserMenu} />;
}

export function UserScreen({ user }: { user: User }): ReactNode {
  const isBlocked = useBlockedIds().has(user.id);
  const actions = (
    <>
      <ShareProfileButton user={user} />
      <UserMenuButton user={user} isBlocked={isBlocked} />
    </>
  );
  return (
    <Screen title="Profile" actions={actions}>
      <ProfileGrid
        user={user}
        header={<ProfileHeader user={user} action={<FollowButton user={user} />} />}
        empty={
          isBlocked ? (
            <EmptyState icon="ban" title="You blocked this person" message="Unblock them to see their places." />
          ) : (
            <EmptyState icon="map-pin" title="No places yet" message="Places they add will appear here." />
          )
        }
      />
    </Screen>
  );
}
