import { limitWritesTo } from '@/services/storage/key-value-storage';
import type { StoreApi } from 'zustand';
import type { ReadableTable } from '../core/table-store';
import { type Caches, createCaches, selectPublishedPlaces } from './caches';
import { type CellSubscriptions, createCellSubscriptions } from './cell-subscriptions';
import { startDraftFileCleanup } from './draft-file-cleanup';
import { createDrafts, type Drafts } from './drafts';
import { createFeed, type Feed } from './feed';
import { createLocalState, type LocalState } from './local-state';
import { createMapSelection, type MapSelection } from './map-selection';
import { createOfflineAreas, type OfflineAreas } from './offline-areas';
import { createOfflineCovers, type OfflineCovers } from './offline-covers';
import { createOutbox, type Outbox } from './outbox';
import { createOwnPlaceChanges, type OwnPlaceChange } from './own-place-changes';
import { createOwnProfileStore, type OwnProfileStore } from './own-profile';
import { createPhotoUploads, type PhotoUploads } from './photo-uploads';
import { startSavedPlaceSync } from './saved-place-sync';
import type { ScopeContext } from './scope-context';
import { createSyncedTable, type SyncedTable } from './synced-table';
import { createUploadingSender } from './uploading-sender';

/** Everything that belongs to one account. It is created at sign-in and stops when `signal` aborts. */
export interface AccountScope extends ScopeContext, LocalState {
  profile: OwnProfileStore;
  outbox: Outbox;
  uploads: PhotoUploads;
  drafts: Drafts;
  ownPlaceChanges: ReadableTable<OwnPlaceChange>;
  collections: SyncedTable<'collections'>;
  savedPlaces: SyncedTable<'savedPlaces'>;
  follows: SyncedTable<'follows'>;
  blocks: SyncedTable<'blocks'>;
  visits: SyncedTable<'visits'>;
  readMarks: SyncedTable<'readMarks'>;
  caches: Caches;
  covers: OfflineCovers;
  offlineAreas: OfflineAreas;
  cellSubscriptions: CellSubscriptions;
  mapSelection: StoreApi<MapSelection>;
  feed: Feed;
}

export function createAccountScope(baseContext: ScopeContext): AccountScope {
  const context = { ...baseContext, storage: limitWritesTo(baseContext.storage, baseContext.signal) };

  function getOfflinePlaceIds(): Set<string> {
    const savedIds = savedPlaces.list().map((saved) => saved.placeId);
    return new Set([...savedIds, ...offlineAreas.list().flatMap((area) => area.placeIds)]);
  }

  const caches = createCaches(context, {
    getOfflinePlaceIds,
    getWatchedCellIds: () => new Set(Object.keys(cellSubscriptions.cells.getState())),
  });
  const cellSubscriptions: CellSubscriptions = createCellSubscriptions(context, caches);
  const covers = createOfflineCovers(context, () =>
    selectPublishedPlaces([...getOfflinePlaceIds()].map(caches.places.get)),
  );
  const offlineAreas = createOfflineAreas(context, caches, covers);
  const uploads = createPhotoUploads(context);
  const outbox = createOutbox(context, createUploadingSender(context, uploads));
  const ownPlaceChanges = createOwnPlaceChanges(context, { outbox, uploads, caches, cellSubscriptions });
  const drafts = createDrafts(context, outbox, uploads);
  const savedPlaces = createSyncedTable(context, outbox, 'savedPlaces');
  startSavedPlaceSync(context, { savedPlaces, caches, covers });
  startDraftFileCleanup(context, { drafts, outbox, uploads });

  return {
    ...context,
    ...createLocalState(context),
    profile: createOwnProfileStore(context),
    outbox,
    uploads,
    drafts,
    ownPlaceChanges,
    savedPlaces,
    collections: createSyncedTable(context, outbox, 'collections'),
    follows: createSyncedTable(context, outbox, 'follows'),
    blocks: createSyncedTable(context, outbox, 'blocks'),
    visits: createSyncedTable(context, outbox, 'visits'),
    readMarks: createSyncedTable(context, outbox, 'readMarks'),
    caches,
    covers,
    offlineAreas,
    cellSubscriptions,
    mapSelection: createMapSelection(),
    feed: createFeed(context),
  };
}
