import { AccountGate } from '@/components/auth/account-gate';
import { PendingScreen } from '@/components/pending/pending-screen';
import type { ReactNode } from 'react';

export default function PendingRoute(): ReactNode {
  return (
    <AccountGate allowsBanned>
      <PendingScreen />
    </AccountGate>
  );
}
