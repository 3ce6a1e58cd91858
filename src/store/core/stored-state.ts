import type { KeyValueStorage } from '@/services/storage/key-value-storage';
import { createRecordTable } from '@/services/storage/record-table';
import type { z } from 'zod';
import { create, type StoreApi, type UseBoundStore } from 'zustand';

/** Creates a zustand store that is written to `storage` on every change. */
export function createStoredState<State extends object>(
  storage: KeyValueStorage,
  name: string,
  schema: z.ZodType<State>,
  initialState: NoInfer<State>,
): UseBoundStore<StoreApi<State>> {
  const table = createRecordTable(storage, 'state', schema);
  const store = create<State>(() => table.get(name) ?? initialState);
  store.subscribe((state) => table.set(name, state));
  return store;
}
