import { openSignIn } from '@/hooks/use-account-action';
import { useIsOnline, useOwnUser, useScope } from '@/hooks/use-scope';
import { showFailure } from '@/lib/toast';
import { downloadAccountData, signOut } from '@/store/actions/account';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { showMenu } from '../ui/menu';
import { Row, RowGroup } from '../ui/row';

export function AccountRows(): ReactNode {
  const scope = useScope();
  const user = useOwnUser();
  const isOnline = useIsOnline();

  function leaveAccount(isSwitchingAccount: boolean): void {
    const signOutNow = (): void => void signOut(scope, { isSwitchingAccount });
    if (isOnline) return signOutNow();
    showMenu({
      title: 'You’re offline',
      message:
        'You can’t sign in again until you’re back online. Your saved places and unsent changes will wait for you.',
      actions: [{ title: 'Sign out anyway', icon: 'log-out', isDestructive: true, onSelect: signOutNow }],
    });
  }

  if (!user) {
    return (
      <RowGroup title="Account">
        <Row
          role="link"
          icon="log-in"
          title="Sign in"
          description="To save, follow and add places"
          onPress={openSignIn}
        />
      </RowGroup>
    );
  }
  return (
    <RowGroup title="Account">
      <Row
        role="link"
        icon="user"
        title="Edit profile"
        description={`@${user.handle}`}
        onPress={() => router.navigate('/settings/profile')}
      />
      <Row
        role="link"
        icon="cloud-upload"
        title="Drafts and pending changes"
        description="What hasn’t been sent yet"
        onPress={() => router.navigate('/pending')}
      />
      <Row
        role="link"
        icon="ban"
        title="Blocked people"
        description="You don’t see their places or notes"
        onPress={() => router.navigate('/settings/blocked')}
      />
      {user.role === 'moderator' && (
        <Row
          role="link"
          icon="shield"
          title="Moderation"
          description="Reports, history and feedback"
          onPress={() => router.navigate('/moderation')}
        />
      )}
      <Row
        icon="arrow-left-right"
        title="Switch account"
        description="Unsent work waits until you return"
        onPress={() => leaveAccount(true)}
      />
      <Row icon="log-out" title="Sign out" onPress={() => leaveAccount(false)} />
    </RowGroup>
  );
}

export function AccountDataRows(): ReactNode {
  const scope = useScope();
  const user = useOwnUser();
  const download = useMutation({ mutationFn: () => downloadAccountData(scope), onError: showFailure });
  if (!user) return null;
  return (
    <RowGroup title="Your data">
      <Row
        icon="file-down"
        title="Download my data"
        description={download.isPending ? 'Preparing your file…' : 'Everything you added, in one file'}
        disabled={download.isPending}
        onPress={download.mutate}
      />
      <Row
        role="link"
        icon="trash"
        title="Delete account"
        isDestructive
        onPress={() => router.navigate('/settings/delete-account')}
      />
    </RowGroup>
  );
}
