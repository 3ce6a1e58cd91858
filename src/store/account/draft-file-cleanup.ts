import { fetchCommittedPhotos } from '@/services/api/place-media';
import { isPlaceOperation } from '@/services/outbox/operation';
import { getDraftDirectory } from '@/services/storage/paths';
import { difference } from 'lodash-es';
import { assertOnline, watchReconnects } from '../core/connectivity';
import type { Drafts } from './drafts';
import type { Outbox } from './outbox';
import { listPhotoFiles, type PhotoUploads } from './photo-uploads';
import { addScopeCleanup, type ScopeContext } from './scope-context';

/** Removes the local files and the unpublished uploads of each place that has no draft and no unsettled write. */
export function startDraftFileCleanup(
  context: ScopeContext,
  { drafts, outbox, uploads }: { drafts: Drafts; outbox: Outbox; uploads: PhotoUploads },
): void {
  const { services, connectivity, userId, signal } = context;
  const runningIds = new Set<string>();
  /** Tried again at the next reconnect or start. */
  const failedIds = new Set<string>();

  function canRemoveFiles(placeId: string): boolean {
    if (signal.aborted || drafts.get(placeId)) return false;
    return !outbox
      .listUnsettledOperations()
      .some((operation) => isPlaceOperation(operation) && operation.id === placeId);
  }

  /** A write can land after it was cancelled or its reply was lost, so only the server knows which `urls` are used. */
  async function removeUnusedUploads(placeId: string, urls: string[]): Promise<void> {
    if (urls.length === 0) return;
    assertOnline(connectivity);
    const photos = (await fetchCommittedPhotos(services.firebase, placeId)) ?? [];
    await Promise.all(difference(urls, listPhotoFiles({ photos })).map((url) => services.mediaStore?.remove(url)));
  }

  async function removeFiles(placeId: string): Promise<void> {
    const urlsByPath = uploads.get(placeId);
    runningIds.add(placeId);
    try {
      await services.fileStore.removeDirectory(getDraftDirectory(userId, placeId));
      await removeUnusedUploads(placeId, Object.values(urlsByPath ?? {}));
      // An edit that started meanwhile has files of its own.
      if (uploads.get(placeId) === urlsByPath) uploads.untrackPlace(placeId);
    } catch {
      failedIds.add(placeId);
    }
    runningIds.delete(placeId);
    removeUnusedFiles();
  }

  function removeUnusedFiles(): void {
    const placeIds = difference(uploads.listTrackedPlaceIds(), [...runningIds, ...failedIds]);
    for (const placeId of placeIds.filter(canRemoveFiles)) void removeFiles(placeId);
  }

  function retryFailedRemovals(): void {
    failedIds.clear();
    removeUnusedFiles();
  }

  drafts.subscribe(removeUnusedFiles);
  outbox.subscribe(removeUnusedFiles);
  addScopeCleanup(context, watchReconnects(connectivity, retryFailedRemovals));
  removeUnusedFiles();
}
