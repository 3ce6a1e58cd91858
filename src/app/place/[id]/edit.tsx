import { AccountGate } from '@/components/auth/account-gate';
import { EditPlaceScreen } from '@/components/place-form/edit-place-screen';
import type { ReactNode } from 'react';

export default function EditPlaceRoute(): ReactNode {
  return (
    <AccountGate>
      <EditPlaceScreen />
    </AccountGate>
  );
}
