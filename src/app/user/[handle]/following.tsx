import { FollowListScreen } from '@/components/people/follow-list-screen';
import { UserGate } from '@/components/people/user-gate';
import type { ReactNode } from 'react';

export default function FollowingRoute(): ReactNode {
  return <UserGate>{(user) => <FollowListScreen user={user} direction="following" />}</UserGate>;
}
