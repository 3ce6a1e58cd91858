import { watchCell } from '@/services/api/map-cells';
import { decodeCell } from '@domain/map/cell-codec';
import type { Cell } from '@domain/map/cells';
import { attempt, difference, isError, omit } from 'lodash-es';
import { createStore, type StoreApi } from 'zustand';
import { subscribeWithRetry } from '../core/connectivity';
import type { Caches } from './caches';
import { addScopeCleanup, type ScopeContext } from './scope-context';

export interface CellSubscriptions {
  /** The watched cells that have arrived from the cache or the server, by id. */
  cells: StoreApi<Record<string, Cell>>;
  /** Listens to exactly `cellIds`. Cells that were already watched are not read again. */
  watchCells(cellIds: string[]): void;
}

export function createCellSubscriptions(context: ScopeContext, caches: Caches): CellSubscriptions {
  const cells = createStore<Record<string, Cell>>(() => ({}));
  const unsubscribes = new Map<string, () => void>();

  function setCell(cellId: string, content: string | null): void {
    const cell = content ? attempt(decodeCell, content) : {};
    cells.setState({ [cellId]: isError(cell) ? {} : cell });
  }

  function subscribeToCell(cellId: string): () => void {
    let currentContent = caches.cells.get(cellId);
    if (currentContent !== undefined) setCell(cellId, currentContent);
    return subscribeWithRetry(context.connectivity, watchCell(context.services.firebase, cellId), (content) => {
      if (content !== currentContent) setCell(cellId, content);
      currentContent = content;
      caches.cells.put(cellId, content);
    });
  }

  function watchCells(cellIds: string[]): void {
    const watchedIds = [...unsubscribes.keys()];
    const removedIds = difference(watchedIds, cellIds);
    for (const cellId of removedIds) {
      unsubscribes.get(cellId)?.();
      unsubscribes.delete(cellId);
    }
    if (removedIds.length > 0) cells.setState(omit(cells.getState(), removedIds), true);
    if (context.signal.aborted) return;
    for (const cellId of difference(cellIds, watchedIds)) unsubscribes.set(cellId, subscribeToCell(cellId));
  }

  addScopeCleanup(context, () => watchCells([]));
  return { cells, watchCells };
}
