import { countPlacesInBounds, fetchPlacesInBounds } from '@/services/api/places-by-location';
import { Failure, type FailureCode, toFailure } from '@/services/failure';
import { MAX_OFFLINE_AREA_PLACES } from '@domain/limits';
import { EMPTY_FILTER } from '@domain/map/filter';
import type { Page } from '@domain/page';
import { boundsSchema } from '@domain/schemas/fields';
import type { Place } from '@domain/schemas/place';
import { difference, union } from 'lodash-es';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';
import { createTableStore, pickReadable, type ReadableTable } from '../core/table-store';
import { cachePlaces, type Caches } from './caches';
import type { OfflineCovers } from './offline-covers';
import { refreshPlaces } from './refresh-places';
import { addScopeCleanup, type ScopeContext } from './scope-context';

const offlineAreaSchema = z.object({
  id: z.string(),
  name: z.string(),
  bounds: boundsSchema,
  placeIds: z.array(z.string()),
  /** Null until a download has finished. */
  completedAt: z.number().nullable(),
});
export type OfflineArea = z.output<typeof offlineAreaSchema>;

export type AreaDownload =
  { status: 'running'; doneCount: number; totalCount: number } | { status: 'failed'; failureCode: FailureCode };

export interface OfflineAreas extends ReadableTable<OfflineArea> {
  /** By area id. */
  downloads: StoreApi<Record<string, AreaDownload | undefined>>;
  addArea(area: Pick<OfflineArea, 'name' | 'bounds'>): Promise<void>;
  /** Resumes or refreshes an area. Covers already on the device are not downloaded again. */
  downloadArea(area: Pick<OfflineArea, 'id'>): Promise<void>;
  cancelDownload(areaId: string): void;
  removeArea(areaId: string): Promise<void>;
}

const DOWNLOAD_PAGE_SIZE = 40;

export function createOfflineAreas(context: ScopeContext, caches: Caches, covers: OfflineCovers): OfflineAreas {
  const { firebase } = context.services;
  const table = createTableStore(context.storage, 'offlineAreas', offlineAreaSchema);
  const downloads = createStore<Record<string, AreaDownload | undefined>>(() => ({}));
  const controllers = new Map<string, AbortController>();
  addScopeCleanup(context, () => controllers.forEach((controller) => controller.abort()));

  async function fetchAreaContent(area: OfflineArea, signal: AbortSignal): Promise<void> {
    const totalCount = await countPlacesInBounds(firebase, area.bounds);
    if (totalCount > MAX_OFFLINE_AREA_PLACES) throw new Failure('area_too_large');
    const placeIds: string[] = [];
    let hasAllCovers = true;
    let fetchNext: Page<Place>['fetchNext'] = () =>
      fetchPlacesInBounds(firebase, area.bounds, EMPTY_FILTER, DOWNLOAD_PAGE_SIZE);

    while (fetchNext && !signal.aborted) {
      downloads.setState({ [area.id]: { status: 'running', doneCount: placeIds.length, totalCount } });
      const page: Page<Place> = await fetchNext();
      if (signal.aborted) return;
      placeIds.push(...page.items.map((place) => place.id));
      // The area lists the places before they are cached, so that the cache never evicts them.
      table.set(area.id, { ...area, placeIds: union(area.placeIds, placeIds) });
      cachePlaces(caches, page.items);
      if (!(await covers.downloadCovers(page.items, signal))) hasAllCovers = false;
      fetchNext = page.fetchNext;
    }

    if (!signal.aborted) await refreshPlaces(context, caches, difference(area.placeIds, placeIds));
    if (signal.aborted) return;
    table.set(area.id, { ...area, placeIds, completedAt: hasAllCovers ? Date.now() : area.completedAt });
    await covers.removeUnusedCovers();
    if (!hasAllCovers) throw new Failure('covers_missing');
  }

  function cancelDownload(areaId: string): void {
    controllers.get(areaId)?.abort();
    downloads.setState({ [areaId]: undefined });
  }

  async function downloadArea({ id }: Pick<OfflineArea, 'id'>): Promise<void> {
    const area = table.get(id);
    if (!area || context.signal.aborted) return;
    cancelDownload(area.id);
    const controller = new AbortController();
    controllers.set(area.id, controller);
    downloads.setState({ [area.id]: { status: 'running', doneCount: 0, totalCount: area.placeIds.length } });
    const failure = await fetchAreaContent(area, controller.signal).then(() => null, toFailure);
    if (controller.signal.aborted) return;
    downloads.setState({ [area.id]: failure ? { status: 'failed', failureCode: failure.code } : undefined });
  }

  return {
    ...pickReadable(table),
    downloads,
    downloadArea,
    cancelDownload,
    addArea({ name, bounds }) {
      const area = { id: context.createId(), name, bounds, placeIds: [], completedAt: null };
      table.set(area.id, area);
      return downloadArea(area);
    },
    removeArea(areaId) {
      cancelDownload(areaId);
      table.remove(areaId);
      return covers.removeUnusedCovers();
    },
  };
}
