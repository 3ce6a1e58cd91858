import { AccountGate } from '@/components/auth/account-gate';
import { ModerationScreen } from '@/components/moderation/moderation-screen';
import type { ReactNode } from 'react';

export default function ModerationRoute(): ReactNode {
  return (
    <AccountGate>
      <ModerationScreen />
    </AccountGate>
  );
}
