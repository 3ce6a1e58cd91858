import { AccountGate } from '@/components/auth/account-gate';
import { ReorderCollectionsScreen } from '@/components/saved/reorder-screens';
import type { ReactNode } from 'react';

export default function ReorderCollectionsRoute(): ReactNode {
  return (
    <AccountGate>
      <ReorderCollectionsScreen />
    </AccountGate>
  );
}
