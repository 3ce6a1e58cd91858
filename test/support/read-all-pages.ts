import type { Page } from '@domain/page';

/** Returns the items of `page` and of each page after it. */
export async function readAllPages<Item>({ items, fetchNext }: Page<Item>): Promise<Item[][]> {
  return fetchNext ? [items, ...(await readAllPages(await fetchNext()))] : [items];
}
