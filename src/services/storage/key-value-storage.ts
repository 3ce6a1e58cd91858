/** The part of MMKV that the app uses. Every call is synchronous and durable when it returns. */
export interface KeyValueStorage {
  getString(key: string): string | undefined;
  set(key: string, value: string): void;
  remove(key: string): unknown;
  getAllKeys(): string[];
  clearAll(): void;
}

/** Returns a view of `storage` that ignores writes once `signal` is aborted, so late replies change nothing. */
export function limitWritesTo(storage: KeyValueStorage, signal: AbortSignal): KeyValueStorage {
  return {
    getString: (key) => storage.getString(key),
    getAllKeys: () => storage.getAllKeys(),
    set(key, value) {
      if (!signal.aborted) storage.set(key, value);
    },
    remove(key) {
      if (!signal.aborted) storage.remove(key);
    },
    clearAll() {
      if (!signal.aborted) storage.clearAll();
    },
  };
}
