import type { FileStore } from '@/services/contracts/file-store';
import type { KeyValueStorage } from '@/services/storage/key-value-storage';
import { sumBy } from 'lodash-es';

/** Called before each write, which is dropped when it returns false. */
type AllowWrite = () => boolean;

export function createMemoryStorage(
  records = new Map<string, string>(),
  allowWrite: AllowWrite = () => true,
): KeyValueStorage {
  return {
    getString: (key) => records.get(key),
    getAllKeys: () => [...records.keys()],
    set: (key, value) => allowWrite() && records.set(key, value),
    remove: (key) => allowWrite() && records.delete(key),
    clearAll: () => allowWrite() && records.clear(),
  };
}

/** `files` maps each path to the URI that it was copied from. The URI of a stored file is its path. */
export function createMemoryFileStore(files: Map<string, string>, allowWrite: AllowWrite = () => true): FileStore {
  const listPaths = (directory: string) => [...files.keys()].filter((path) => path.startsWith(`${directory}/`));

  async function saveFile(path: string, content: string) {
    if (allowWrite()) files.set(path, content);
  }

  async function removeFile(path: string) {
    if (allowWrite()) files.delete(path);
  }

  return {
    saveFile,
    saveText: saveFile,
    removeFile,
    removeDirectory: async (directory) => listPaths(directory).forEach(removeFile),
    getUri: async (path) => (files.has(path) ? path : null),
    getDirectorySize: async (directory) => sumBy(listPaths(directory), (path) => files.get(path)!.length),
    shareFile: async () => {},
  };
}
