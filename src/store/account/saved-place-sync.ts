import { chunk, debounce } from 'lodash-es';
import pLimit from 'p-limit';
import { z } from 'zod';
import { selectIsOnline, watchReconnects } from '../core/connectivity';
import { createTableStore } from '../core/table-store';
import { type Caches, selectPublishedPlaces } from './caches';
import type { OfflineCovers } from './offline-covers';
import { refreshPlaces } from './refresh-places';
import { addScopeCleanup, type ScopeContext } from './scope-context';
import type { SyncedTable } from './synced-table';

const SYNC_DELAY_MS = 300;
/** The first run parses every saved place, which must not delay the first screen. */
const FIRST_SYNC_DELAY_MS = 3000;
const RETRY_DELAY_MS = 60_000;
const READ_BATCH_SIZE = 50;

/** Keeps a current copy and the cover of every saved place on the device. */
export function startSavedPlaceSync(
  context: ScopeContext,
  { savedPlaces, caches, covers }: { savedPlaces: SyncedTable<'savedPlaces'>; caches: Caches; covers: OfflineCovers },
): void {
  const syncedRevisions = createTableStore(context.storage, 'savedRevisions', z.number());
  const runExclusively = pLimit(1);

  /** The revision of a place changes when it is saved and each time the server marks it as changed. */
  function getCurrentRevisions(): Map<string, number> {
    const revisions = new Map<string, number>();
    for (const { placeId, savedAt, placeChangedAt } of savedPlaces.list()) {
      revisions.set(placeId, Math.max(revisions.get(placeId) ?? 0, placeChangedAt ?? savedAt));
    }
    return revisions;
  }

  /** Resolves to false when something is still missing. */
  async function syncPlaces(): Promise<boolean> {
    const revisions = getCurrentRevisions();
    const placeIds = [...revisions.keys()];
    const staleIds = placeIds.filter(
      (id) => syncedRevisions.get(id) !== revisions.get(id) || caches.places.get(id) === undefined,
    );
    for (const batchIds of chunk(staleIds, READ_BATCH_SIZE)) {
      if (context.signal.aborted) return true;
      await refreshPlaces(context, caches, batchIds);
      syncedRevisions.update(batchIds.map((id) => [id, revisions.get(id)]));
    }
    const unsavedIds = syncedRevisions.listIds().filter((id) => !revisions.has(id));
    syncedRevisions.update(unsavedIds.map((id) => [id, undefined]));
    await covers.removeUnusedCovers();
    return covers.downloadCovers(selectPublishedPlaces(placeIds.map(caches.places.get)), context.signal);
  }

  async function runSync(): Promise<void> {
    // A queued run reads the saves when it starts, so it covers this request too.
    if (runExclusively.pendingCount > 0 || !selectIsOnline(context.connectivity.getState())) return;
    const isComplete = await runExclusively(syncPlaces).catch(() => false);
    if (!isComplete && !context.signal.aborted) void scheduleRetry();
  }

  const scheduleSync = debounce(runSync, SYNC_DELAY_MS);
  const scheduleRetry = debounce(runSync, RETRY_DELAY_MS);
  const firstSyncTimer = setTimeout(runSync, FIRST_SYNC_DELAY_MS);
  const cleanups = [
    () => clearTimeout(firstSyncTimer),
    savedPlaces.subscribe(scheduleSync),
    watchReconnects(context.connectivity, scheduleSync),
    scheduleSync.cancel,
    scheduleRetry.cancel,
  ];
  for (const cleanup of cleanups) addScopeCleanup(context, cleanup);
}
