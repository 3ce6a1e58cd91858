import fc from 'fast-check';
import { map, unionBy } from 'lodash-es';
import { createOrder, planReorder, sortByOrder } from './ordering';

const createItems = (orders: number[]) => sortByOrder(orders.map((order, index) => ({ id: `item${index}`, order })));

/** Small orders collide and leave no gaps. */
const orderArbitrary = fc.oneof(fc.integer({ min: -3, max: 3 }), fc.constant(createOrder(Date.UTC(2100, 0))), fc.nat());

test('after any series of moves, sorting by the planned orders gives the moved list', () => {
  const movesArbitrary = fc.array(fc.tuple(fc.nat(), fc.nat()), { minLength: 1, maxLength: 30 });
  const property = fc.property(fc.array(orderArbitrary, { minLength: 1 }), movesArbitrary, (orders, moves) => {
    let items = createItems(orders);
    const expectedIds = map(items, 'id');
    for (const move of moves) {
      const [fromIndex, toIndex] = move.map((index) => index % items.length);
      expectedIds.splice(toIndex, 0, ...expectedIds.splice(fromIndex, 1));
      items = sortByOrder(unionBy(planReorder(items, fromIndex, toIndex), items, 'id'));
      expect(map(items, 'id')).toEqual(expectedIds);
      expect(map(items, 'order').every(Number.isSafeInteger)).toBe(true);
    }
  });
  fc.assert(property, { seed: 1, numRuns: 300 });
});

test('a move into a gap rewrites only the moved item', () => {
  expect(planReorder(createItems([0, 1024, 2048]), 2, 1)).toEqual([{ id: 'item2', order: 512 }]);
});

test('a move to the same index rewrites nothing', () => {
  expect(planReorder(createItems([0, 1024]), 1, 1)).toEqual([]);
});
