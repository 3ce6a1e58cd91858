// Replaces `firebase/firestore` through `jest.mock`, so that a query builder returns its `QueryShape` list.
import type { QueryShape } from './firestore-indexes';

/** A filter in disjunctive normal form. */
type Alternatives = QueryShape['filters'][];
type Order = QueryShape['orders'][number];

export const collection = (_firestore: unknown, path: string) => path.split('/').at(-1);
export const orderBy = (fieldPath: string, direction: Order['direction'] = 'asc'): Order => ({ fieldPath, direction });
export const where = (fieldPath: string, operator: string): Alternatives => [[{ fieldPath, operator }]];
export const or = (...operands: Alternatives[]): Alternatives => operands.flat();

export function and(...operands: Alternatives[]): Alternatives {
  let alternatives: Alternatives = [[]];
  for (const operand of operands) {
    alternatives = alternatives.flatMap((left) => operand.map((right) => [...left, ...right]));
  }
  return alternatives;
}

export function query(collectionId: string, ...constraints: (Alternatives | Order)[]): QueryShape[] {
  const orders = constraints.filter((constraint) => 'direction' in constraint);
  const alternatives = and(...constraints.filter((constraint) => Array.isArray(constraint)));
  return alternatives.map((filters) => ({ collectionId, queryScope: 'COLLECTION', filters, orders }));
}
