import { AccountGate } from '@/components/auth/account-gate';
import { AddPlaceScreen } from '@/components/place-form/add-place-screen';
import type { ReactNode } from 'react';

export default function AddPlaceRoute(): ReactNode {
  return (
    <AccountGate>
      <AddPlaceScreen />
    </AccountGate>
  );
}
