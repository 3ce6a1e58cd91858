import { usePreferences } from '@/store/use-preferences';
import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';

/** Only the map is gated, so a shared link opens its place on a first launch too. */
export function OnboardingGate({ children }: { children: ReactNode }): ReactNode {
  const hasFinishedOnboarding = usePreferences((state) => state.hasFinishedOnboarding);
  return hasFinishedOnboarding ? children : <Redirect href="/welcome" />;
}
