import type { AccountScope } from '@/store/account/account-scope';
import { selectIsOnline } from '@/store/core/connectivity';
import type { User } from '@domain/schemas/user';
import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

export const AccountScopeContext = createContext<AccountScope | null>(null);

export function useScope(): AccountScope {
  const scope = useContext(AccountScopeContext);
  if (!scope) throw new Error('useScope was called outside AppProviders.');
  return scope;
}

/** Null for a guest and until sign-up is finished. */
export function useOwnUser(): User | null {
  return useStore(useScope().profile, (state) => state.user);
}

export function useIsOnline(): boolean {
  return useStore(useScope().connectivity, selectIsOnline);
}
