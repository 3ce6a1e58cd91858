import { AccountGate } from '@/components/auth/account-gate';
import { ActivityScreen } from '@/components/feed/activity-screen';
import type { ReactNode } from 'react';

export default function ActivityRoute(): ReactNode {
  return (
    <AccountGate allowsBanned>
      <ActivityScreen />
    </AccountGate>
  );
}
