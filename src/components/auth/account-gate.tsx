import { openSignIn } from '@/hooks/use-account-action';
import { useOwnUser, useScope } from '@/hooks/use-scope';
import { GUEST_ID } from '@/store/account/scope-context';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { EmptyState, type EmptyStateProps } from '../ui/empty-state';
import { Screen } from '../ui/screen';
import { ScrollContent } from '../ui/scroll-content';
import { SkeletonRows } from '../ui/skeleton';
import { RestrictionNotice } from './restriction-notice';

/** Shown while the account has no profile: to a guest, during sign-up, or until the profile has loaded. */
export function SignInPrompt(props: Omit<EmptyStateProps, 'action'>): ReactNode {
  const { userId, profile } = useScope();
  const isProfileMissing = useStore(profile, (state) => state.isMissing);
  if (userId !== GUEST_ID && !isProfileMissing) return <SkeletonRows rowCount={2} />;
  const label = isProfileMissing ? 'Finish signing up' : 'Sign in';
  return <EmptyState {...props} action={{ label, onPress: openSignIn }} />;
}

/** Shows `children` only to a signed-in user who is not banned, unless `allowsBanned` is set. */
export function AccountGate({
  allowsBanned = false,
  children,
}: {
  allowsBanned?: boolean;
  children: ReactNode;
}): ReactNode {
  const user = useOwnUser();
  if (user && (allowsBanned || !user.banned)) return children;
  return (
    <Screen title={null}>
      <ScrollContent>
        {user ? (
          <RestrictionNotice user={user} />
        ) : (
          <SignInPrompt icon="lock" title="Sign in to continue" message="This part of Backlane needs an account." />
        )}
      </ScrollContent>
    </Screen>
  );
}
