import type { Services } from '@/services/contracts/services';
import { watchNetwork } from '@/services/device/network';
import { watchSignedInUser } from '@/services/firebase/auth';
import { setNetworkEnabled, watchReachability } from '@/services/firebase/connection';
import { deviceStorage, openAccountStorage } from '@/services/storage/mmkv';
import { randomUUID } from 'expo-crypto';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';
import { type AccountScope, createAccountScope } from './account/account-scope';
import { GUEST_ID } from './account/scope-context';
import { type Connectivity, createConnectivity } from './core/connectivity';
import { createStoredState } from './core/stored-state';
import { eraseAccountWhenDeleted, erasePurgedAccounts } from './erase-account';

export interface Session {
  state: StoreApi<{ scope: AccountScope }>;
  stop(): void;
}

function monitorConnectivity({ firebase }: Services, connectivity: Connectivity): (() => void)[] {
  return [
    watchReachability(firebase, (isFirebaseReachable) => connectivity.setState({ isFirebaseReachable })),
    watchNetwork((hasNetwork) => {
      if (hasNetwork === connectivity.getState().hasNetwork) return;
      connectivity.setState({ hasNetwork });
      void setNetworkEnabled(firebase, hasNetwork);
    }),
  ];
}

/** Keeps one account scope open for whoever is signed in, or for a guest. */
export function startSession(services: Services): Session {
  // Firebase Auth contacts its server before it reports the stored user, so start-up uses this copy of the id.
  const lastAccount = createStoredState(deviceStorage, 'lastAccount', z.object({ userId: z.string() }), {
    userId: GUEST_ID,
  });
  const connectivity = createConnectivity();
  let controller = new AbortController();

  function openScope(userId: string): AccountScope {
    controller.abort();
    controller = new AbortController();
    const storage = openAccountStorage(userId);
    const scope = createAccountScope({
      userId,
      services,
      connectivity,
      storage,
      signal: controller.signal,
      createId: randomUUID,
    });
    eraseAccountWhenDeleted(scope);
    erasePurgedAccounts(scope);
    return scope;
  }

  const state = createStore(() => ({ scope: openScope(lastAccount.getState().userId) }));

  function switchScope(userId: string): void {
    if (userId === state.getState().scope.userId) return;
    lastAccount.setState({ userId });
    state.setState({ scope: openScope(userId) });
  }

  const cleanups = [
    ...monitorConnectivity(services, connectivity),
    watchSignedInUser(services.firebase, (userId) => switchScope(userId ?? GUEST_ID)),
    () => controller.abort(),
  ];
  return { state, stop: () => cleanups.forEach((cleanup) => cleanup()) };
}
