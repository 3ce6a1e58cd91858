import { AccountGate } from '@/components/auth/account-gate';
import { EditProfileScreen } from '@/components/settings/edit-profile-screen';
import type { ReactNode } from 'react';

export default function EditProfileRoute(): ReactNode {
  return (
    <AccountGate>
      <EditProfileScreen />
    </AccountGate>
  );
}
