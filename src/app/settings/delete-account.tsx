import { AccountGate } from '@/components/auth/account-gate';
import { DeleteAccountScreen } from '@/components/settings/delete-account-screen';
import type { ReactNode } from 'react';

export default function DeleteAccountRoute(): ReactNode {
  return (
    <AccountGate allowsBanned>
      <DeleteAccountScreen />
    </AccountGate>
  );
}
