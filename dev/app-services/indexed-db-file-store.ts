import type { FileStore } from '@/services/contracts/file-store';
import { delMany, get, getMany, keys, set } from 'idb-keyval';
import { sumBy } from 'lodash-es';

async function listPaths(directory: string): Promise<string[]> {
  return (await keys<string>()).filter((path) => path.startsWith(`${directory}/`));
}

async function getUri(path: string): Promise<string | null> {
  const blob = await get<Blob>(path);
  return blob ? URL.createObjectURL(blob) : null;
}

/** The browser's `FileStore`. Sharing a file downloads it. */
export const indexedDbFileStore: FileStore = {
  getUri,
  async saveFile(path, sourceUri) {
    const response = await fetch(sourceUri);
    if (!response.ok) throw new Error(`GET ${sourceUri} failed with status ${response.status}.`);
    await set(path, await response.blob());
  },
  saveText: (path, text) => set(path, new Blob([text])),
  getDirectorySize: async (directory) => sumBy(await getMany<Blob>(await listPaths(directory)), 'size'),
  removeFile: (path) => delMany([path]),
  removeDirectory: async (directory) => delMany(await listPaths(directory)),
  async shareFile(path) {
    Object.assign(document.createElement('a'), { href: await getUri(path), download: path.split('/').at(-1) }).click();
  },
};
