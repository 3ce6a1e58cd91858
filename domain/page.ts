import { PAGE_SIZE } from './limits';

export interface Page<Item> {
  items: Item[];
  /** Null on the last page. It can be called again after a failure. */
  fetchNext: (() => Promise<Page<Item>>) | null;
}

/** Pages through `keys`, calling `loadItems` for one page of them at a time. */
export async function loadPage<Key, Item>(
  keys: Key[],
  loadItems: (keys: Key[]) => Promise<Item[]>,
): Promise<Page<Item>> {
  return {
    items: await loadItems(keys.slice(0, PAGE_SIZE)),
    fetchNext: keys.length > PAGE_SIZE ? () => loadPage(keys.slice(PAGE_SIZE), loadItems) : null,
  };
}
