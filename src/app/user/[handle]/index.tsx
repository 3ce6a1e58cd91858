import { UserGate } from '@/components/people/user-gate';
import { UserScreen } from '@/components/people/user-screen';
import type { ReactNode } from 'react';

export default function UserRoute(): ReactNode {
  return <UserGate>{(user) => <UserScreen user={user} />}</UserGate>;
}
