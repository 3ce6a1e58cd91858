import { getFileDirectory } from '@/services/storage/paths';
import type { Place } from '@domain/schemas/place';
import pLimit from 'p-limit';
import { z } from 'zod';
import { createTableStore, pickReadable, type ReadableTable } from '../core/table-store';
import type { ScopeContext } from './scope-context';

/** Maps the URL of a cover's small version to its path in the file store. */
export interface OfflineCovers extends ReadableTable<string> {
  /** Downloads the covers that are missing. Resolves to false when any is still missing. */
  downloadCovers(places: Place[], signal: AbortSignal): Promise<boolean>;
  /** Removes the covers of places that are no longer saved or in an offline area. */
  removeUnusedCovers(): Promise<void>;
}

const DOWNLOAD_CONCURRENCY = 4;

export function createOfflineCovers(context: ScopeContext, listOfflinePlaces: () => Place[]): OfflineCovers {
  const { fileStore } = context.services;
  const table = createTableStore(context.storage, 'covers', z.string());
  const limitConcurrency = pLimit(DOWNLOAD_CONCURRENCY);

  async function downloadCover(url: string, signal: AbortSignal): Promise<void> {
    if (signal.aborted || table.get(url)) return;
    const path = `${getFileDirectory(context.userId, 'covers')}/${context.createId()}.jpg`;
    await fileStore.saveFile(path, url);
    if (context.signal.aborted || table.get(url)) await fileStore.removeFile(path);
    else table.set(url, path);
  }

  return {
    ...pickReadable(table),
    async downloadCovers(places, signal) {
      const missingUrls = places.map((place) => place.cover.thumbnailUrl).filter((url) => !table.get(url));
      await Promise.allSettled(missingUrls.map((url) => limitConcurrency(downloadCover, url, signal)));
      return missingUrls.every((url) => table.get(url));
    },
    async removeUnusedCovers() {
      if (context.signal.aborted) return;
      const usedUrls = new Set(listOfflinePlaces().map((place) => place.cover.thumbnailUrl));
      const unusedUrls = table.listIds().filter((url) => !usedUrls.has(url));
      const paths = unusedUrls.flatMap((url) => table.get(url) ?? []);
      table.update(unusedUrls.map((url) => [url, undefined]));
      await Promise.allSettled(paths.map((path) => fileStore.removeFile(path)));
    },
  };
}
