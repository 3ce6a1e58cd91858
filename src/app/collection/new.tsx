import { AccountGate } from '@/components/auth/account-gate';
import { CollectionNameScreen } from '@/components/saved/collection-name-screen';
import type { ReactNode } from 'react';

export default function NewCollectionRoute(): ReactNode {
  return (
    <AccountGate>
      <CollectionNameScreen />
    </AccountGate>
  );
}
