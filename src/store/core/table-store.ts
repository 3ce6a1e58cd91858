import type { KeyValueStorage } from '@/services/storage/key-value-storage';
import { createRecordTable } from '@/services/storage/record-table';
import { once } from 'lodash-es';
import type { z } from 'zod';
import { createStore } from 'zustand';

/** Records that components can subscribe to. `get` and `list` return the same object until something changes. */
export interface ReadableTable<Value> {
  get(id: string): Value | undefined;
  list(): Value[];
  subscribe(listener: () => void): () => void;
}

export interface TableStore<Value> extends ReadableTable<Value> {
  listIds(): string[];
  set(id: string, value: Value): void;
  remove(id: string): void;
  /** Applies all `changes`, where undefined removes a record, and notifies subscribers once. */
  update(changes: (readonly [string, Value | undefined])[]): void;
}

/** Returns `table` without its write methods. */
export function pickReadable<Value>({ get, list, subscribe }: ReadableTable<Value>): ReadableTable<Value> {
  return { get, list, subscribe };
}

type MemoizedList<Value> = Pick<ReadableTable<Value>, 'list' | 'subscribe'> & { invalidate(): void };

/** `computeList` runs at the first `list()` after each `invalidate()`, so a write costs nothing while nobody lists. */
export function createMemoizedList<Value>(computeList: () => Value[]): MemoizedList<Value> {
  const store = createStore(() => ({ getList: once(computeList) }));
  return {
    list: () => store.getState().getList(),
    subscribe: store.subscribe,
    invalidate: () => store.setState({ getList: once(computeList) }),
  };
}

/** Creates a persistent table whose records are parsed on first use, so its size does not affect start-up. */
export function createTableStore<Value>(
  storage: KeyValueStorage,
  name: string,
  schema: z.ZodType<Value>,
): TableStore<Value> {
  const table = createRecordTable(storage, name, schema);
  const { list, subscribe, invalidate } = createMemoizedList(table.listValues);

  function update(changes: (readonly [string, Value | undefined])[]): void {
    for (const [id, value] of changes) {
      if (value === undefined) table.remove(id);
      else table.set(id, value);
    }
    if (changes.length > 0) invalidate();
  }

  return {
    get: table.get,
    listIds: table.listIds,
    list,
    subscribe,
    update,
    set: (id, value) => update([[id, value]]),
    remove: (id) => update([[id, undefined]]),
  };
}
