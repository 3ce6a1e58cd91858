import { MapScreen } from '@/components/map/map-screen';
import { OnboardingGate } from '@/components/onboarding/onboarding-gate';
import type { ReactNode } from 'react';

export default function MapRoute(): ReactNode {
  return (
    <OnboardingGate>
      <MapScreen />
    </OnboardingGate>
  );
}
