import { AccountGate } from '@/components/auth/account-gate';
import { PlaceGate } from '@/components/place/place-gate';
import { CollectionPickerScreen } from '@/components/saved/collection-picker-screen';
import type { ReactNode } from 'react';

export default function CollectionPickerRoute(): ReactNode {
  return (
    <AccountGate>
      <PlaceGate>{(place) => <CollectionPickerScreen place={place} />}</PlaceGate>
    </AccountGate>
  );
}
