import fc from 'fast-check';
import { difference, uniq } from 'lodash-es';
import { z } from 'zod';
import { createMemoryStorage } from '../../../test/support/memory-storage';
import { createCache } from './cache';

const CAPACITY = 8;
const RETAINED_IDS = ['0', '1', '2'];

function openCache(storage = createMemoryStorage(), capacity = CAPACITY) {
  const getRetainedIds = () => new Set(RETAINED_IDS);
  return createCache(storage, { name: 'cache', schema: z.string(), capacity, getRetainedIds });
}

/** Checks `assertion` after each of a random series of puts, between which the clock jumps in both directions. */
function assertAfterEachPut(assertion: (cachedIds: string[], latestIdsFirst: string[]) => void) {
  const putsArbitrary = fc.array(fc.tuple(fc.nat(19).map(String), fc.nat()), { maxLength: 60, size: 'max' });
  const property = fc.property(putsArbitrary, (puts) => {
    const cache = openCache();
    const putIds: string[] = [];
    for (const [id, now] of puts) {
      jest.setSystemTime(now);
      cache.put(id, id);
      putIds.unshift(id);
      assertion(cache.list(), uniq(putIds));
    }
  });
  fc.assert(property, { seed: 1 });
}

beforeEach(() => jest.useFakeTimers());

test('the cache exceeds its capacity by at most a quarter', () => {
  assertAfterEachPut((cachedIds) => {
    expect(difference(cachedIds, RETAINED_IDS).length).toBeLessThanOrEqual(CAPACITY * 1.25);
  });
});

test('the most recently put entries are kept', () => {
  assertAfterEachPut((cachedIds, latestIdsFirst) => {
    expect(difference(latestIdsFirst.slice(0, CAPACITY), cachedIds)).toEqual([]);
  });
});

test('a retained entry is never evicted', () => {
  assertAfterEachPut((cachedIds, putIds) => {
    expect(difference(putIds, cachedIds).filter((id) => RETAINED_IDS.includes(id))).toEqual([]);
  });
});

test('runs of the app with one write each still evict the oldest entry', () => {
  const storage = createMemoryStorage();
  for (const id of ['first', 'second', 'third']) {
    jest.advanceTimersByTime(1);
    openCache(storage, 2).put(id, id);
  }
  expect(openCache(storage).list()).toEqual(['second', 'third']);
});

test('clear keeps only the retained entries', () => {
  const cache = openCache();
  for (const id of ['0', 'other']) cache.put(id, id);
  cache.clear();
  expect(cache.list()).toEqual(['0']);
});
