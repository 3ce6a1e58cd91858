import type { ReadableTable } from '@/store/core/table-store';
import { joinIds } from '@domain/documents';
import { useSyncExternalStore } from 'react';
import { useScope } from './use-scope';

export function useRecord<Value>(table: ReadableTable<Value>, id: string): Value | undefined {
  return useSyncExternalStore(table.subscribe, () => table.get(id));
}

/** Returns the account's record about `targetId`: its follow or block of a user, or its visit to a place. */
export function useOwnRecord<Value>(table: ReadableTable<Value>, targetId: string): Value | undefined {
  return useRecord(table, joinIds(useScope().userId, targetId));
}

export function useRecords<Value>(table: Pick<ReadableTable<Value>, 'list' | 'subscribe'>): Value[] {
  return useSyncExternalStore(table.subscribe, table.list);
}
