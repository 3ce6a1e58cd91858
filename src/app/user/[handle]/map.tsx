import { UserGate } from '@/components/people/user-gate';
import { UserMapScreen } from '@/components/people/user-map-screen';
import type { ReactNode } from 'react';

export default function UserMapRoute(): ReactNode {
  return <UserGate>{(user) => <UserMapScreen user={user} />}</UserGate>;
}
