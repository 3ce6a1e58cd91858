import { AccountGate } from '@/components/auth/account-gate';
import { PlaceGate } from '@/components/place/place-gate';
import { VisitScreen } from '@/components/place/visit-screen';
import type { ReactNode } from 'react';

export default function VisitRoute(): ReactNode {
  return (
    <AccountGate>
      <PlaceGate>{(place) => <VisitScreen place={place} />}</PlaceGate>
    </AccountGate>
  );
}
