import { performIntent } from '@/hooks/use-account-action';
import { useScope } from '@/hooks/use-scope';
import { goBack } from '@/lib/navigation';
import { showInfo } from '@/lib/toast';
import type { AccountScope } from '@/store/account/account-scope';
import { GUEST_ID } from '@/store/account/scope-context';
import { EMPTY_SIGN_IN_REQUEST, useSignInRequest } from '@/store/use-sign-in-request';
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { Screen } from '../ui/screen';
import { ScrollContent } from '../ui/scroll-content';
import { SkeletonRows } from '../ui/skeleton';
import { CredentialsStep } from './credentials-step';
import { ProfileStep } from './profile-step';

/** Leaves the screen and performs the action that asked for sign-in. */
function finishSignIn(scope: AccountScope): void {
  const { intent } = useSignInRequest.getState();
  useSignInRequest.setState(EMPTY_SIGN_IN_REQUEST);
  goBack();
  if (intent) performIntent(scope, intent);
}

export function SignInScreen(): ReactNode {
  const scope = useScope();
  const { oobCode } = useLocalSearchParams<{ oobCode?: string }>();
  const hasProfile = useStore(scope.profile, (state) => state.user !== null);
  const isProfileMissing = useStore(scope.profile, (state) => state.isMissing);
  const isGuest = scope.userId === GUEST_ID;

  // A link that is opened while someone is signed in may belong to another account.
  const [isLinkUnused] = useState(hasProfile && oobCode !== undefined);

  useEffect(() => {
    if (isLinkUnused) showInfo('You’re already signed in. To use this link, sign out in Settings and open it again.');
    if (hasProfile) finishSignIn(scope);
  }, [hasProfile, isLinkUnused, scope]);

  return (
    <Screen title={null}>
      <ScrollContent>
        {isGuest && <CredentialsStep key={oobCode} linkCode={oobCode} />}
        {!isGuest && (isProfileMissing ? <ProfileStep /> : <SkeletonRows rowCount={2} />)}
      </ScrollContent>
    </Screen>
  );
}
