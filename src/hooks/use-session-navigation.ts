import { dismissToasts } from '@/lib/toast';
import { GUEST_ID } from '@/store/account/scope-context';
import { useSignInRequest } from '@/store/use-sign-in-request';
import { router, usePathname } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import { useStore } from 'zustand';
import { useScope } from './use-scope';

function resetNavigation(): void {
  if (router.canDismiss()) router.dismissAll();
  router.replace('/');
  if (!useSignInRequest.getState().isSwitchingAccount) return;
  useSignInRequest.setState({ isSwitchingAccount: false });
  router.push('/sign-in');
}

/**
 * Resets navigation after a sign-out and resumes an unfinished sign-up.
 * Returns a key for the navigator, which changes at each sign-out so that no screen outlives its account.
 */
export function useSessionNavigation(): number {
  const { userId, profile, signal } = useScope();
  const pathname = usePathname();
  const isProfileMissing = useStore(profile, (state) => state.isMissing);
  const [session, setSession] = useState({ userId, signOutCount: 0 });
  if (session.userId !== userId) {
    setSession({ userId, signOutCount: session.signOutCount + (session.userId === GUEST_ID ? 0 : 1) });
  }

  useEffect(() => signal.addEventListener('abort', dismissToasts), [signal]);

  useEffect(() => {
    if (session.signOutCount > 0) resetNavigation();
  }, [session.signOutCount]);

  const resumeSignUp = useEffectEvent(() => {
    if (pathname !== '/sign-in') router.push('/sign-in');
  });
  useEffect(() => {
    if (isProfileMissing) resumeSignUp();
  }, [isProfileMissing]);

  return session.signOutCount;
}
