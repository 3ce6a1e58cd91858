import { chunk, range } from 'lodash-es';
import { readAllPages } from '../test/support/read-all-pages';
import { PAGE_SIZE } from './limits';
import { loadPage } from './page';

test.each([1, PAGE_SIZE, PAGE_SIZE + 1, 2 * PAGE_SIZE])('%i keys load with no empty last page', async (keyCount) => {
  const keys = range(keyCount);
  expect(await readAllPages(await loadPage(keys, async (pageKeys) => pageKeys))).toEqual(chunk(keys, PAGE_SIZE));
});
