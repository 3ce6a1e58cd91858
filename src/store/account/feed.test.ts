import { watchFeed } from '@/services/api/feed';
import type { Page } from '@domain/page';
import type { FeedEntry } from '@domain/schemas/social';
import fc from 'fast-check';
import { difference, map, range } from 'lodash-es';
import { createMemoryStorage } from '../../../test/support/memory-storage';
import { readAllPages } from '../../../test/support/read-all-pages';
import { createConnectivity } from '../core/connectivity';
import { createFeed, mergeFirstPage } from './feed';
import type { ScopeContext } from './scope-context';

jest.mock('@/services/api/feed', () => ({ watchFeed: jest.fn() }));

const PAGE_SIZE = 3;

/** The first `length` of `ids`, followed by the rest in pages. */
function createPage(ids: string[], length = PAGE_SIZE): Page<FeedEntry> {
  const items = ids.slice(0, length).map((id) => ({ id }) as FeedEntry);
  return { items, fetchNext: items.length === length ? async () => createPage(ids.slice(length)) : null };
}

function startFeed() {
  const unsubscribe = jest.fn();
  const subscribe = jest.fn((_onValue) => unsubscribe);
  jest.mocked(watchFeed).mockReturnValue(subscribe);
  const controller = new AbortController();
  const context = { storage: createMemoryStorage(), services: {}, connectivity: createConnectivity() };
  const feed = createFeed({ ...context, signal: controller.signal } as ScopeContext);
  feed.startListening();
  return { feed, sendFirstPage: subscribe.mock.lastCall[0], controller, unsubscribe };
}

test("after entries enter or leave the first page, the merged list and its later pages equal the server's feed", async () => {
  const oldIds = range(12).map((index) => `old${index}`);
  const serverIdsArbitrary = fc.oneof(
    fc.subarray([...'abcde']).map((addedIds) => [...addedIds, ...oldIds]),
    fc.subarray(oldIds.slice(0, PAGE_SIZE)).map((removedIds) => difference(oldIds, removedIds)),
  );
  const pageCountArbitrary = fc.integer({ min: 1, max: 5 });
  const property = fc.asyncProperty(serverIdsArbitrary, pageCountArbitrary, async (serverIds, loadedPageCount) => {
    const merged = mergeFirstPage(createPage(serverIds), createPage(oldIds, loadedPageCount * PAGE_SIZE));
    expect(map((await readAllPages(merged)).flat(), 'id')).toEqual(serverIds);
  });
  await fc.assert(property, { seed: 1 });
});

test('an entry that moves from a later page to the top is listed once', () => {
  const merged = mergeFirstPage(createPage([...'eabcdf']), createPage([...'abcdef'], 6));
  expect(map(merged.items, 'id')).toEqual([...'eabcdf']);
});

test('the next page still loads when a snapshot arrives during its request', async () => {
  const { feed, sendFirstPage } = startFeed();
  sendFirstPage(createPage([...'bcdefg']));
  const loading = feed.loadNextPage();
  sendFirstPage(createPage([...'abcdefg']));
  await loading;
  expect(map(feed.state.getState().items, 'id')).toEqual([...'abcdef']);
});

test('a failed page keeps the loaded entries and its request', async () => {
  const { feed, sendFirstPage } = startFeed();
  const firstPage = { ...createPage([...'abc']), fetchNext: () => Promise.reject(new Error('offline')) };
  sendFirstPage(firstPage);
  await feed.loadNextPage();
  expect(feed.state.getState()).toMatchObject({ ...firstPage, nextPageStatus: 'failed' });
});

test('the listener stops with the scope', () => {
  const { controller, unsubscribe } = startFeed();
  controller.abort();
  expect(unsubscribe).toHaveBeenCalled();
});
