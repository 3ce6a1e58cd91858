import { attempt, isString, once } from 'lodash-es';
import { z } from 'zod';
import type { KeyValueStorage } from './key-value-storage';

const STORAGE_FORMAT_VERSION = 1;

/** Validated records under one key each, so that a damaged record affects no other. */
export interface RecordTable<Value> {
  /** Returns undefined for a missing or unreadable record, and the same object until the record is written. */
  get(id: string): Value | undefined;
  set(id: string, value: Value): void;
  remove(id: string): void;
  listIds(): string[];
  listValues(): Value[];
}

export function createRecordTable<Value>(
  storage: KeyValueStorage,
  tableName: string,
  schema: z.ZodType<Value>,
): RecordTable<Value> {
  const keyPrefix = `${tableName}/`;
  const recordSchema = z.object({ version: z.literal(STORAGE_FORMAT_VERSION), value: schema });
  const parsedValues = new Map<string, Value | undefined>();
  const toKey = (id: string): string => keyPrefix + encodeURIComponent(id);
  const getIds = once(() => {
    const keys = storage.getAllKeys().filter((key) => key.startsWith(keyPrefix));
    return new Set(keys.map((key) => attempt(decodeURIComponent, key.slice(keyPrefix.length))).filter(isString));
  });

  function get(id: string): Value | undefined {
    if (!parsedValues.has(id)) {
      const json = storage.getString(toKey(id));
      if (json === undefined) return undefined;
      parsedValues.set(id, recordSchema.safeParse(attempt(JSON.parse, json)).data?.value);
    }
    return parsedValues.get(id);
  }

  return {
    get,
    set(id, value) {
      storage.set(toKey(id), JSON.stringify({ version: STORAGE_FORMAT_VERSION, value }));
      parsedValues.set(id, value);
      getIds().add(id);
    },
    remove(id) {
      storage.remove(toKey(id));
      parsedValues.delete(id);
      getIds().delete(id);
    },
    listIds: () => [...getIds()],
    listValues: () => [...getIds()].map(get).filter((value) => value !== undefined),
  };
}
