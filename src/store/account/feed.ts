import { watchFeed } from '@/services/api/feed';
import type { Page } from '@domain/page';
import { type FeedEntry, feedEntrySchema } from '@domain/schemas/social';
import { uniqBy } from 'lodash-es';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';
import { subscribeWithRetry } from '../core/connectivity';
import { createStoredState } from '../core/stored-state';
import { addScopeCleanup, type ScopeContext } from './scope-context';

export interface FeedState extends Page<FeedEntry> {
  /** False until the server has answered; `items` are then from the last run. */
  isLive: boolean;
  nextPageStatus: 'idle' | 'loading' | 'failed';
}

export interface Feed {
  state: StoreApi<FeedState>;
  /** Listens to the first page until the returned function is called. Later pages are dropped at each start. */
  startListening(): () => void;
  loadNextPage(): Promise<void>;
}

/** Puts `firstPage` in front of the entries of `loaded` that follow it. Drops them when there may be a gap between. */
export function mergeFirstPage(firstPage: Page<FeedEntry>, loaded: Page<FeedEntry>): Page<FeedEntry> {
  const overlapIndex = loaded.items.findIndex((entry) => entry.id === firstPage.items.at(-1)?.id);
  const laterItems = loaded.items.slice(overlapIndex + 1);
  if (!firstPage.fetchNext || overlapIndex === -1 || laterItems.length === 0) return firstPage;
  return { items: uniqBy([...firstPage.items, ...laterItems], 'id'), fetchNext: loaded.fetchNext };
}

export function createFeed(context: ScopeContext): Feed {
  const { storage, services, connectivity, userId } = context;
  const stored = createStoredState(storage, 'feed', z.object({ items: z.array(feedEntrySchema) }), { items: [] });
  const state = createStore<FeedState>(() => ({
    ...stored.getState(),
    fetchNext: null,
    isLive: false,
    nextPageStatus: 'idle',
  }));
  let hasLaterPages = false;

  function applyFirstPage(firstPage: Page<FeedEntry>): void {
    stored.setState({ items: firstPage.items });
    state.setState((loaded) => ({ ...(hasLaterPages ? mergeFirstPage(firstPage, loaded) : firstPage), isLive: true }));
  }

  function startListening(): () => void {
    hasLaterPages = false;
    const stopListening = subscribeWithRetry(connectivity, watchFeed(services.firebase, userId), applyFirstPage);
    addScopeCleanup(context, stopListening);
    return stopListening;
  }

  async function loadNextPage(): Promise<void> {
    const { fetchNext, nextPageStatus } = state.getState();
    if (!fetchNext || nextPageStatus === 'loading') return;
    state.setState({ nextPageStatus: 'loading' });
    const page = await fetchNext().catch(() => null);
    if (!page) return state.setState({ nextPageStatus: 'failed' });
    // A snapshot that replaced the list meanwhile makes `page` the continuation of a different list.
    if (state.getState().fetchNext !== fetchNext) {
      state.setState({ nextPageStatus: 'idle' });
      return loadNextPage();
    }
    hasLaterPages = true;
    const items = uniqBy([...state.getState().items, ...page.items], 'id');
    state.setState({ items, fetchNext: page.fetchNext, nextPageStatus: 'idle' });
  }

  return { state, startListening, loadNextPage };
}
