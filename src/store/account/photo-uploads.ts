import { uploadStoredFile } from '@/services/media-upload';
import { isLocalPath } from '@domain/drafts';
import type { PlaceSubmission } from '@domain/schemas/draft';
import { z } from 'zod';
import { createTableStore, pickReadable, type ReadableTable } from '../core/table-store';
import type { ScopeContext } from './scope-context';

/** Remembers, by place id, the URL of each local file that is uploaded, so that a retry sends only the rest. */
export interface PhotoUploads extends ReadableTable<Record<string, string>> {
  /** Uploads the missing files in order. Stops early when `signal` aborts. */
  uploadPhotos(placeId: string, submission: PlaceSubmission, signal: AbortSignal): Promise<void>;
  /** Replaces the path of each uploaded file by its URL. */
  resolveUrls(placeId: string, submission: PlaceSubmission): PlaceSubmission;
  /** Writes a new record for `placeId`, which tells the clean-up, also after a restart, that it may have new files. */
  trackPlace(placeId: string): void;
  untrackPlace(placeId: string): void;
  listTrackedPlaceIds(): string[];
}

export function listPhotoFiles({ photos }: Pick<PlaceSubmission, 'photos'>): string[] {
  return photos.flatMap((photo) => [photo.url, photo.thumbnailUrl]);
}

export function createPhotoUploads({ storage, services, signal: scopeSignal }: ScopeContext): PhotoUploads {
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
    ...pickReadable(table),
    resolveUrls,
    async uploadPhotos(placeId, submission, signal) {
      for (const path of listPhotoFiles(resolveUrls(placeId, submission)).filter(isLocalPath)) {
        if (signal.aborted) return;
        const url = await uploadStoredFile(services, path);
        // An ended scope cannot store `url`, so the next sign-in uploads the file again.
        if (scopeSignal.aborted) await services.mediaStore?.remove(url);
        else table.set(placeId, { ...table.get(placeId), [path]: url });
      }
    },
    trackPlace: (placeId) => table.set(placeId, { ...table.get(placeId) }),
    untrackPlace: table.remove,
    listTrackedPlaceIds: table.listIds,
  };
}
