import { type Failure, toFailure } from '@/services/failure';
import { areOrderDependent, type Operation, operationSchema } from '@/services/outbox/operation';
import type { SendOperation } from '@/services/outbox/send-operation';
import { findLast, map, min, sortBy, union } from 'lodash-es';
import { getBackoffDelayMs } from '../core/backoff';
import { selectIsOnline, watchReconnects } from '../core/connectivity';
import { createMemoizedList, createTableStore, type ReadableTable } from '../core/table-store';
import { type OutboxEntry, outboxEntrySchema, type OutboxEvent } from './outbox-entry';
import { addScopeCleanup, type ScopeContext } from './scope-context';

/** The account's unsent changes, oldest first. */
export interface Outbox extends Pick<ReadableTable<OutboxEntry>, 'list' | 'subscribe'> {
  /** Stores `operation` before it returns. */
  enqueue(operation: Operation, subject: string): void;
  /** Removes `entry`. A write already handed to Firestore can still land; later entries wait for it. */
  cancel(entry: OutboxEntry): void;
  /** Sends `entry` without waiting for its `retryAt`. */
  retry(entry: OutboxEntry): void;
  /** The operations that can still reach the server: those of all entries, and cancelled ones that are in flight. */
  listUnsettledOperations(): Operation[];
  addListener(listener: (event: OutboxEvent) => void): () => void;
}

/** The device's clock can change during a wait, and a delay over 2^31 ms makes `setTimeout` fire at once. */
const MAX_TIMER_DELAY_MS = 60_000;
/** Two frames. A write makes the SDK recompute every open query, and the change must be drawn before that. */
export const SEND_DELAY_MS = 32;

export function createOutbox(context: ScopeContext, sendOperation: SendOperation): Outbox {
  const table = createTableStore(context.storage, 'outbox', outboxEntrySchema);
  const { list, subscribe, invalidate } = createMemoizedList(() => sortBy(table.list(), 'sequence'));
  const attempts = new Map<number, { operation: Operation; controller: AbortController }>();
  const listeners = new Set<(event: OutboxEvent) => void>();
  let lastSequence = list().at(-1)?.sequence ?? 0;
  let timer: ReturnType<typeof setTimeout> | undefined;

  const saveEntry = (entry: OutboxEntry): void => table.set(String(entry.sequence), entry);
  const removeEntry = (entry: OutboxEntry): void => table.remove(String(entry.sequence));
  const listOperationsInFlight = (): Operation[] => [...attempts.values()].map((attempt) => attempt.operation);
  const emitEvent = (event: OutboxEvent): void => listeners.forEach((listener) => listener(event));

  function scheduleSending(delayMs: number): void {
    clearTimeout(timer);
    if (!context.signal.aborted) timer = setTimeout(sendDueEntries, Math.min(delayMs, MAX_TIMER_DELAY_MS));
  }

  function sendDueEntries(): void {
    if (!selectIsOnline(context.connectivity.getState())) return;
    const earlierOperations = listOperationsInFlight();
    const retryTimes: number[] = [];
    for (const entry of list().filter(({ sequence }) => !attempts.has(sequence))) {
      if (entry.retryAt > Date.now()) retryTimes.push(entry.retryAt);
      else if (!earlierOperations.some((earlier) => areOrderDependent(earlier, entry.operation))) void sendEntry(entry);
      earlierOperations.push(entry.operation);
    }
    const nextRetryAt = min(retryTimes);
    if (nextRetryAt) scheduleSending(nextRetryAt - Date.now());
  }

  async function sendEntry(entry: OutboxEntry): Promise<void> {
    const controller = new AbortController();
    attempts.set(entry.sequence, { operation: entry.operation, controller });
    const failure = await sendOperation(entry.operation, controller.signal).then(() => null, toFailure);
    attempts.delete(entry.sequence);
    // A cancelled attempt has no entry left to settle, but later entries and subscribers wait for its end.
    if (controller.signal.aborted) invalidate();
    else settleEntry(entry, failure);
  }

  function settleEntry(entry: OutboxEntry, failure: Failure | null): void {
    if (failure?.isTransient) {
      const failureCount = entry.failureCount + 1;
      const retryAt = failure.retryAt ?? Date.now() + getBackoffDelayMs(failureCount);
      saveEntry({ ...entry, failureCode: failure.code, failureCount, retryAt });
      emitEvent({ type: 'postponed', entry, failure });
    } else {
      emitEvent(failure ? { type: 'refused', entry, failure } : { type: 'sent', entry });
      removeEntry(entry);
    }
  }

  function enqueue(input: Operation, subject: string): void {
    // Parsing strips extra keys, which the rules refuse, and throws on an entry that a restart could not read.
    const operation = operationSchema.parse(input);
    const previous = findLast(list(), (entry) => areOrderDependent(entry.operation, operation));
    const canMerge = previous?.operation.kind === operation.kind && !attempts.has(previous.sequence);
    const sequence = canMerge ? previous.sequence : ++lastSequence;
    saveEntry({ sequence, operation, subject, failureCode: null, failureCount: 0, retryAt: 0 });
  }

  function retry({ sequence }: OutboxEntry): void {
    const entry = table.get(String(sequence));
    if (entry?.failureCode) saveEntry({ ...entry, failureCode: null, retryAt: 0 });
  }

  function skipBackoff(): void {
    list()
      .filter((entry) => entry.failureCode !== 'daily_limit')
      .forEach(retry);
    scheduleSending(0);
  }

  table.subscribe(invalidate);
  subscribe(() => scheduleSending(SEND_DELAY_MS));
  addScopeCleanup(context, watchReconnects(context.connectivity, skipBackoff));
  addScopeCleanup(context, () => {
    clearTimeout(timer);
    attempts.forEach((attempt) => attempt.controller.abort());
  });
  skipBackoff();

  return {
    list,
    subscribe,
    enqueue,
    retry,
    listUnsettledOperations: () => union(listOperationsInFlight(), map(list(), 'operation')),
    cancel(entry) {
      attempts.get(entry.sequence)?.controller.abort();
      removeEntry(entry);
    },
    addListener(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
