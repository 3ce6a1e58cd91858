import { sortBy } from 'lodash-es';

export interface Ordered {
  id: string;
  order: number;
}

/** Orders are sparse integers, so a move usually rewrites one document. */
const ORDER_STEP = 1024;

export function sortByOrder<Item extends Ordered>(items: Item[]): Item[] {
  return sortBy(items, ['order', 'id']);
}

/** Increases with `nowMs`, so a new item gets its order without reading the list. Negate it to insert first. */
export function createOrder(nowMs: number): number {
  return nowMs * ORDER_STEP;
}

export function moveItem<Item>(items: Item[], fromIndex: number, toIndex: number): Item[] {
  const result = items.filter((_, index) => index !== fromIndex);
  result.splice(toIndex, 0, items[fromIndex]);
  return result;
}

/** Returns the items whose order must change, with their new order, to move `sortedItems[fromIndex]` to `toIndex`. */
export function planReorder<Item extends Ordered>(sortedItems: Item[], fromIndex: number, toIndex: number): Item[] {
  if (fromIndex === toIndex) return [];
  const items = moveItem(sortedItems, fromIndex, toIndex);
  if (toIndex === 0) return [{ ...items[0], order: items[1].order - ORDER_STEP }];

  // Renumber the shortest run from `toIndex` that fits between its neighbours.
  const lowerOrder = items[toIndex - 1].order;
  let endIndex = toIndex + 1;
  while (endIndex < items.length && items[endIndex].order - lowerOrder <= endIndex - toIndex) endIndex++;
  const run = items.slice(toIndex, endIndex);
  const step =
    endIndex < items.length ? Math.floor((items[endIndex].order - lowerOrder) / (run.length + 1)) : ORDER_STEP;
  return run.map((item, index) => ({ ...item, order: lowerOrder + step * (index + 1) }));
}
