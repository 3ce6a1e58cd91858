import { clearImageCache } from '@/services/device/image-cache';
import { getAccountDirectory, getFileDirectory } from '@/services/storage/paths';
import { sumBy } from 'lodash-es';
import type { AccountScope } from '../account/account-scope';

interface TextFile {
  fileName: string;
  mimeType: string;
  text: string;
}

export async function shareTextFile(
  { services, userId }: AccountScope,
  { fileName, mimeType, text }: TextFile,
): Promise<void> {
  const path = `${getFileDirectory(userId, 'exports')}/${fileName}`;
  await services.fileStore.saveText(path, text);
  await services.fileStore.shareFile(path, mimeType);
}

/** Approximate bytes of the account's records and files. expo-image does not report the size of its cache. */
export async function measureStorageBytes({ storage, services, userId }: AccountScope): Promise<number> {
  const recordBytes = sumBy(storage.getAllKeys(), (key) => key.length + (storage.getString(key)?.length ?? 0));
  return recordBytes + (await services.fileStore.getDirectorySize(getAccountDirectory(userId)));
}

/** Keeps drafts, unsent changes, saved places and offline areas. */
export async function clearCaches({ caches, services, userId }: AccountScope): Promise<void> {
  for (const cache of Object.values(caches)) cache.clear();
  await services.fileStore.removeDirectory(getFileDirectory(userId, 'exports'));
  await clearImageCache();
}
