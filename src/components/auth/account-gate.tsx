import { openSignIn } from '@/hooks/use-account-action';
import { useOwnUser, useScope } from '@/hooks/use-scope';
import { GUEST_ID } from '@/store/account/scope-context';
import type { ReactNode } from 'react';
import { EmptyState, type EmptyStateProps } from '../ui/empty-state';
import { Screen } from '../ui/screen';
import { ScrollContent } from '../ui/scroll-content';
import { RestrictionNotice } from './restriction-notice';

export function SignInPrompt(props: Omit<EmptyStateProps, 'action'>): ReactNode {
  const label = useScope().userId === GUEST_ID ? 'Sign in' : 'Finish signing up';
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
