import type { KeyValueStorage } from '@/services/storage/key-value-storage';
import { isEqual, sortBy } from 'lodash-es';
import { z } from 'zod';
import { createMemoizedList, createTableStore, type ReadableTable } from './table-store';

export interface Cache<Value> extends ReadableTable<Value> {
  put(id: string, value: Value): void;
  putAll(entries: (readonly [string, Value])[]): void;
  /** Removes every entry that is not retained. */
  clear(): void;
}

export interface CacheOptions<Value> {
  name: string;
  schema: z.ZodType<Value>;
  /** Entries beyond this many are evicted, least recently put first. Retained entries do not count. */
  capacity: number;
  getRetainedIds?(): Set<string>;
}

/** Eviction reads every entry, so it runs once per this fraction of `capacity` written. */
const EVICTION_INTERVAL = 0.25;

export function createCache<Value>(storage: KeyValueStorage, options: CacheOptions<Value>): Cache<Value> {
  const table = createTableStore(storage, options.name, z.object({ storedAt: z.number(), content: options.schema }));
  const { list, subscribe, invalidate } = createMemoizedList(() => table.list().map((entry) => entry.content));
  table.subscribe(invalidate);
  // The first write evicts too, or short runs of the app would never reach the interval.
  let writeCount = Infinity;
  // `storedAt` alone would evict an entry that was just put: an unchanged one is not rewritten, and clocks get set back.
  const putSequences = new Map<string, number>();
  let lastSequence = 0;

  function evictEntries(capacity: number): void {
    const retainedIds = options.getRetainedIds?.();
    const ids = table.listIds().filter((id) => !retainedIds?.has(id));
    writeCount = 0;
    if (ids.length <= capacity) return;
    const oldestFirst = sortBy(ids, [(id) => putSequences.get(id) ?? 0, (id) => table.get(id)?.storedAt ?? 0]);
    const evictedIds = oldestFirst.slice(0, ids.length - capacity);
    for (const id of evictedIds) putSequences.delete(id);
    table.update(evictedIds.map((id) => [id, undefined]));
  }

  function putAll(entries: (readonly [string, Value])[]): void {
    for (const [id] of entries) putSequences.set(id, ++lastSequence);
    const changedEntries = entries.filter(([id, content]) => !isEqual(table.get(id)?.content, content));
    table.update(changedEntries.map(([id, content]) => [id, { storedAt: Date.now(), content }]));
    writeCount += changedEntries.length;
    if (writeCount >= options.capacity * EVICTION_INTERVAL) evictEntries(options.capacity);
  }

  return {
    get: (id) => table.get(id)?.content,
    list,
    subscribe,
    putAll,
    put: (id, value) => putAll([[id, value]]),
    clear: () => evictEntries(0),
  };
}
