import { useAccountAction } from '@/hooks/use-account-action';
import { useOwnUser } from '@/hooks/use-scope';
import { useTabBarInset } from '@/hooks/use-tab-bar-inset';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { SignInPrompt } from '../auth/account-gate';
import { RestrictionNotice } from '../auth/restriction-notice';
import { PendingLink } from '../pending/pending-link';
import { Button } from '../ui/button';
import { EmptyState } from '../ui/empty-state';
import { IconButton } from '../ui/icon-button';
import { Screen } from '../ui/screen';
import { ProfileGrid } from './profile-grid';
import { ProfileHeader } from './profile-header';
import { ShareProfileButton } from './share-profile-button';

export function OwnProfileScreen(): ReactNode {
  const user = useOwnUser();
  const bottomInset = useTabBarInset();
  const runAccountAction = useAccountAction();
  const addPlace = { label: 'Add a place', onPress: () => runAccountAction({ kind: 'navigate', path: '/add' }) };
  const actions = (
    <>
      {user && <ShareProfileButton user={user} />}
      <IconButton icon="settings" label="Settings" onPress={() => router.navigate('/settings')} />
    </>
  );
  return (
    <Screen isTab title="Profile" actions={actions}>
      {user ? (
        <ProfileGrid
          user={user}
          bottomInset={bottomInset}
          header={
            <>
              <RestrictionNotice user={user} />
              <ProfileHeader
                user={user}
                action={
                  <Button
                    isCompact
                    variant="neutral"
                    label="Edit profile"
                    onPress={() => router.navigate('/settings/profile')}
                  />
                }
              />
              <PendingLink />
            </>
          }
          empty={
            <EmptyState
              icon="map-pin"
              title="No places yet"
              message="Where would you take a friend who is visiting?"
              action={addPlace}
            />
          }
        />
      ) : (
        <SignInPrompt
          icon="user"
          title="Share what you know"
          message="Sign in to add places and build your reputation as a local."
        />
      )}
    </Screen>
  );
}
