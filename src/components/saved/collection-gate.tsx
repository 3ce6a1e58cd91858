import { useCollections } from '@/hooks/use-saved';
import type { Collection } from '@domain/schemas/saved';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { AccountGate } from '../auth/account-gate';
import { UnavailableScreen } from '../root/not-found-screen';

/** Finds the account's collection named by the route's `id`. */
export function CollectionGate({ children }: { children(collection: Collection): ReactNode }): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const collection = useCollections().find((candidate) => candidate.id === id);
  return (
    <AccountGate allowsBanned>
      {collection ? (
        children(collection)
      ) : (
        <UnavailableScreen
          icon="bookmark"
          title="Collection not found"
          message="It was deleted, or belongs to another account."
        />
      )}
    </AccountGate>
  );
}
