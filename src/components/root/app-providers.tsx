import { usePreferredColorScheme } from '@/hooks/use-color-scheme';
import { AccountScopeContext } from '@/hooks/use-scope';
import { watchReconnects } from '@/store/core/connectivity';
import type { Session } from '@/store/session';
import { tamaguiConfig } from '@/tamagui.config';
import { TamaguiProvider, Theme } from '@tamagui/core';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { type ReactNode, useEffect, useState } from 'react';
import { useStore } from 'zustand';

/** The Firestore SDK retries on its own, and offline answers come from the account's caches. */
function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { retry: false, networkMode: 'always', refetchOnWindowFocus: false },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

export function AppProviders({ session, children }: { session: Session; children: ReactNode }): ReactNode {
  const scope = useStore(session.state, (state) => state.scope);
  const colorScheme = usePreferredColorScheme();
  const [queryClient] = useState(createQueryClient);

  // Every query key starts with the user id.
  useEffect(() => {
    const filters = { queryKey: [scope.userId] };
    const stopWatching = watchReconnects(scope.connectivity, () => {
      void queryClient.refetchQueries({
        ...filters,
        type: 'active',
        predicate: (query) => query.state.status === 'error',
      });
    });
    return () => {
      stopWatching();
      queryClient.removeQueries(filters);
    };
  }, [queryClient, scope]);

  return (
    <AccountScopeContext value={scope}>
      <QueryClientProvider client={queryClient}>
        <TamaguiProvider config={tamaguiConfig} defaultTheme={colorScheme}>
          <Theme name={colorScheme}>{children}</Theme>
        </TamaguiProvider>
      </QueryClientProvider>
    </AccountScopeContext>
  );
}
