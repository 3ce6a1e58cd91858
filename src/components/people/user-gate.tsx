import { useUserByHandle } from '@/hooks/use-user';
import type { User } from '@domain/schemas/user';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { LoadingScreen } from '../root/loading-screen';
import { UnavailableScreen } from '../root/not-found-screen';

/** Loads the user named by the route's `handle`, and shows the loading, error and unavailable states. */
export function UserGate({ children }: { children(user: User): ReactNode }): ReactNode {
  const { handle } = useLocalSearchParams<{ handle: string }>();
  const { value: user, error, retry } = useUserByHandle(handle);
  if (user === undefined) return <LoadingScreen error={error} retry={retry} />;
  if (user === null) {
    return (
      <UnavailableScreen
        icon="user-search"
        title="Profile not available"
        message="The handle may be mistyped, or the account is closed."
      />
    );
  }
  return children(user);
}
