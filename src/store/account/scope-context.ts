import type { Services } from '@/services/contracts/services';
import type { Subscribe } from '@/services/firebase/reads';
import type { KeyValueStorage } from '@/services/storage/key-value-storage';
import { type Connectivity, subscribeWithRetry } from '../core/connectivity';

export const GUEST_ID = 'guest';

/** What every store of an account is built from. */
export interface ScopeContext {
  /** The Firebase uid, or `GUEST_ID`. */
  userId: string;
  services: Services;
  connectivity: Connectivity;
  storage: KeyValueStorage;
  /** Aborted when the account signs out. */
  signal: AbortSignal;
  createId(): string;
}

/** Runs `cleanup` when the scope ends, or at once when it has ended. */
export function addScopeCleanup({ signal }: Pick<ScopeContext, 'signal'>, cleanup: () => void): void {
  if (signal.aborted) cleanup();
  else signal.addEventListener('abort', cleanup);
}

/** Listens to the account's own documents until the scope ends. A guest has none. */
export function watchOwnData<Value>(
  context: ScopeContext,
  subscribe: Subscribe<Value>,
  onValue: (value: Value) => void,
): void {
  if (context.userId === GUEST_ID) return;
  addScopeCleanup(context, subscribeWithRetry(context.connectivity, subscribe, onValue));
}
