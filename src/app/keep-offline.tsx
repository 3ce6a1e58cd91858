import { AccountGate } from '@/components/auth/account-gate';
import { KeepOfflineScreen } from '@/components/offline-areas/keep-offline-screen';
import type { ReactNode } from 'react';

export default function KeepOfflineRoute(): ReactNode {
  return (
    <AccountGate>
      <KeepOfflineScreen />
    </AccountGate>
  );
}
