import { uploadStoredFile } from '@/services/media-upload';
import { getDraftDirectory } from '@/services/storage/paths';
import { isLocalPath } from '@domain/drafts';
import type { PlaceSubmission } from '@domain/schemas/draft';
import { difference } from 'lodash-es';
import { z } from 'zod';
import { createTableStore, type ReadableTable } from '../core/table-store';
import type { ScopeContext } from './scope-context';

/** Remembers, by place id, the URL of each local file that is uploaded, so that a retry sends only the rest. */
export interface PhotoUploads extends ReadableTable<Record<string, string>> {
  /** Uploads the missing files in order. Stops early when `signal` aborts. */
  uploadPhotos(placeId: string, submission: PlaceSubmission, signal: AbortSignal): Promise<void>;
  /** Replaces the path of each uploaded file by its URL. */
  resolveUrls(placeId: string, submission: PlaceSubmission): PlaceSubmission;
  /** Removes the local files of a place, and its uploads that `published` does not use. */
  releaseFiles(placeId: string, published: PlaceSubmission | null): Promise<void>;
}

export function listPhotoFiles({ photos }: PlaceSubmission): string[] {
  return photos.flatMap((photo) => [photo.url, photo.thumbnailUrl]);
}

export function createPhotoUploads({ storage, services, userId }: ScopeContext): PhotoUploads {
  const table = createTableStore(storage, 'uploads', z.record(z.string(), z.string()));

  function resolveUrls(placeId: string, { content, photos }: PlaceSubmission): PlaceSubmission {
    const resolveUrl = (path: string): string => table.get(placeId)?.[path] ?? path;
    return {
      content,
      photos: photos.map((photo) => ({
        ...photo,
        url: resolveUrl(photo.url),
        thumbnailUrl: resolveUrl(photo.thumbnailUrl),
      })),
    };
  }

  return {
    ...table,
    resolveUrls,
    async uploadPhotos(placeId, submission, signal) {
      for (const path of listPhotoFiles(resolveUrls(placeId, submission)).filter(isLocalPath)) {
        if (signal.aborted) return;
        const url = await uploadStoredFile(services, path);
        table.set(placeId, { ...table.get(placeId), [path]: url });
      }
    },
    async releaseFiles(placeId, published) {
      const usedUrls = published ? listPhotoFiles(resolveUrls(placeId, published)) : [];
      const unusedUrls = difference(Object.values(table.get(placeId) ?? {}), usedUrls);
      table.remove(placeId);
      // A failed removal leaves only an unreferenced file.
      await Promise.allSettled([
        services.fileStore.removeDirectory(getDraftDirectory(userId, placeId)),
        ...unusedUrls.map((url) => services.mediaStore?.remove(url)),
      ]);
    },
  };
}
