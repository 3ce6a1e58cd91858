import {
  type AccountRecord,
  getRecordSchema,
  type RecordKind,
  watchAccountRecords,
} from '@/services/api/account-records';
import { getDocumentPath, type Operation } from '@/services/outbox/operation';
import { difference, isEqual } from 'lodash-es';
import { createMemoizedList, createTableStore, type ReadableTable } from '../core/table-store';
import type { Outbox } from './outbox';
import { type ScopeContext, watchOwnData } from './scope-context';

export type SyncedTable<Kind extends RecordKind> = ReadableTable<AccountRecord<Kind>>;

/** Mirrors one of the account's collections on the device, and shows it with the outbox's changes applied. */
export function createSyncedTable<Kind extends RecordKind>(
  context: ScopeContext,
  outbox: Outbox,
  kind: Kind,
): SyncedTable<Kind> {
  type Value = AccountRecord<Kind>;
  const confirmed = createTableStore(context.storage, kind, getRecordSchema(kind));
  const isRelevant = (operation: Operation): boolean => getDocumentPath(operation).startsWith(`${kind}/`);
  /** Undefined marks a pending deletion. */
  let pending = computePendingRecords();

  function applyOperation(record: Value | undefined, operation: Operation): Value | undefined {
    if ('record' in operation) return (operation.record ?? undefined) as Value | undefined;
    return record && 'order' in operation ? { ...record, order: operation.order } : record;
  }

  function computePendingRecords(): Map<string, Value | undefined> {
    const records = new Map<string, Value | undefined>();
    for (const operation of outbox
      .list()
      .map((entry) => entry.operation)
      .filter(isRelevant)) {
      const current = records.has(operation.id) ? records.get(operation.id) : confirmed.get(operation.id);
      records.set(operation.id, applyOperation(current, operation));
    }
    return records;
  }

  const { list, subscribe, invalidate } = createMemoizedList(() => [
    ...confirmed.list().filter((record) => !pending.has(record.id)),
    ...[...pending.values()].filter((record) => record !== undefined),
  ]);

  function refreshView(): void {
    pending = computePendingRecords();
    invalidate();
  }

  confirmed.subscribe(refreshView);
  outbox.subscribe(() => {
    if (pending.size > 0 || outbox.list().some((entry) => isRelevant(entry.operation))) refreshView();
  });
  outbox.addListener(({ type, entry: { operation } }) => {
    // The listener can lag behind the write's reply, and the screen must not flip back meanwhile.
    if (type === 'sent' && isRelevant(operation)) {
      confirmed.update([[operation.id, applyOperation(confirmed.get(operation.id), operation)]]);
    }
  });
  watchOwnData(context, watchAccountRecords(context.services.firebase, context.userId, kind), (records) => {
    const removedIds = difference(
      confirmed.listIds(),
      records.map((record) => record.id),
    );
    const changedRecords = records.filter((record) => !isEqual(confirmed.get(record.id), record));
    confirmed.update([
      ...removedIds.map((id) => [id, undefined] as const),
      ...changedRecords.map((record) => [record.id, record] as const),
    ]);
  });

  return { get: (id) => (pending.has(id) ? pending.get(id) : confirmed.get(id)), list, subscribe };
}
