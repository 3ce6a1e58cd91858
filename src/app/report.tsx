import { AccountGate } from '@/components/auth/account-gate';
import { ReportScreen } from '@/components/moderation/report-screen';
import type { ReactNode } from 'react';

export default function ReportRoute(): ReactNode {
  return (
    <AccountGate>
      <ReportScreen />
    </AccountGate>
  );
}
