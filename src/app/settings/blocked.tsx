import { AccountGate } from '@/components/auth/account-gate';
import { BlockedScreen } from '@/components/settings/blocked-screen';
import type { ReactNode } from 'react';

export default function BlockedRoute(): ReactNode {
  return (
    <AccountGate allowsBanned>
      <BlockedScreen />
    </AccountGate>
  );
}
