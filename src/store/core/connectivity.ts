import { Failure } from '@/services/failure';
import type { Subscribe } from '@/services/firebase/reads';
import { createStore, type StoreApi } from 'zustand';
import { getBackoffDelayMs } from './backoff';

export interface ConnectivityState {
  hasNetwork: boolean;
  isFirebaseReachable: boolean;
  failedListenerCount: number;
}

export type Connectivity = StoreApi<ConnectivityState>;

export function createConnectivity(): Connectivity {
  return createStore<ConnectivityState>(() => ({
    hasNetwork: true,
    isFirebaseReachable: true,
    failedListenerCount: 0,
  }));
}

export function selectIsOnline(state: ConnectivityState): boolean {
  return state.hasNetwork && state.isFirebaseReachable;
}

export function assertOnline(connectivity: Connectivity): void {
  if (!selectIsOnline(connectivity.getState())) throw new Failure('offline');
}

export function watchReconnects(connectivity: Connectivity, onReconnect: () => void): () => void {
  return connectivity.subscribe((state, previous) => {
    if (selectIsOnline(state) && !selectIsOnline(previous)) onReconnect();
  });
}

/** Runs a listener until the returned function is called. After an error it counts as failed until a retry succeeds. */
export function subscribeWithRetry<Value>(
  connectivity: Connectivity,
  subscribe: Subscribe<Value>,
  onValue: (value: Value) => void,
): () => void {
  let failureCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let unsubscribe = subscribe(handleValue, handleError);

  function setFailureCount(count: number): void {
    const change = Math.sign(count) - Math.sign(failureCount);
    failureCount = count;
    if (change !== 0) connectivity.setState((state) => ({ failedListenerCount: state.failedListenerCount + change }));
  }

  function handleValue(value: Value): void {
    setFailureCount(0);
    onValue(value);
  }

  function handleError(): void {
    setFailureCount(failureCount + 1);
    retryTimer = setTimeout(() => {
      unsubscribe = subscribe(handleValue, handleError);
    }, getBackoffDelayMs(failureCount));
  }

  return () => {
    clearTimeout(retryTimer);
    unsubscribe();
    setFailureCount(0);
  };
}
